import { carriesMoney } from "../../domain/applyChange.js";
import { CARD_ATTEMPTS } from "../cards/cardAttempts.js";
import { idsOf } from "./ChangeQueue.js";

/** Removes a former member's records from the disk. Only what may be the sole trace of money stays. */
export async function eraseWorkspace(storage, prefix, queue) {
  await queue.rows.erase(idsOf(queue.entries.filter(({ change, clock }) => clock || !carriesMoney(change))));
  const isKept = (key) => key.startsWith(queue.rows.prefix) || key.endsWith(`/${CARD_ATTEMPTS}`);
  await storage.removeMany((await storage.keys()).filter((key) => key.startsWith(prefix) && !isKept(key)));
}
