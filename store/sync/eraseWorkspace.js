import { carriesMoney } from "../../domain/applyChange.js";
import { CARD_ATTEMPTS } from "../cards/cardAttempts.js";

/** Removes a former member's records from the disk. Only what may be the sole trace of money stays. */
export async function eraseWorkspace(storage, prefix, queue) {
  const money = queue.entries.filter(({ change, clock }) => !clock && carriesMoney(change));
  const kept = [CARD_ATTEMPTS, ...money.map(({ change }) => change.id)];
  const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
  await storage.removeMany(keys.filter((key) => !kept.some((name) => key.endsWith(`/${name}`))));
}
