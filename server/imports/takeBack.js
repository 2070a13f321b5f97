import { hash, randomUUID } from "node:crypto";

import { ANY_ID } from "../../domain/core/ids.js";
import { countingVisits } from "../../domain/schedule/visits.js";
import { givingWay } from "../giveWay.js";
import { slicesOf } from "./importLog.js";
import { countingVisitsOn } from "./rules/regulars.js";
import { inSlices } from "./slices.js";

// What names another record goes first, so that it does not count as a use of that one.
const ROUNDS = [
  ["appointments", "giftCards", "clientPackages"],
  ["clients", "services", "products"],
];
// These only follow from other records.
const ECHOES = ["resourceHolds", "notifications"];
const ROWS_AT_A_TIME = 500;

/** Changes when someone edits a record. A client's visits come and go with their appointments, so are left out. */
export function fingerprintOf(kind, record) {
  const { updatedAt, lastVisitAt, visitCount, noShowCount, ...lasting } = record;
  return hash("sha256", JSON.stringify(kind === "clients" ? lasting : record), "base64").slice(0, 12);
}

/** Gives `(db) => ids`: those of `wanted` that some other record names. Each call reads only what was written since. */
function watchUses(businessId, wanted, sinceClock) {
  const used = new Set();
  let after = sinceClock - 1;
  return async (db) => {
    const giveWay = givingWay();
    const rows = db.selectFrom("records").where("businessId", "=", businessId);
    for (;;) {
      const later = rows.where("clock", ">", after);
      const clocks = await later.select("clock").orderBy("clock").limit(ROWS_AT_A_TIME).execute();
      if (!clocks.length) return used;
      after = clocks.at(-1).clock;
      for (const { kind, id, body } of await later
        .select(["kind", "id", "body"])
        .where("clock", "<=", after)
        .execute()) {
        if (!body || ECHOES.includes(kind)) continue;
        for (const named of body.match(ANY_ID) ?? []) if (named !== id && wanted.has(named)) used.add(named);
      }
      await giveWay();
    }
  };
}

function* removeUnused(ctx, added, used) {
  const counts = { removed: 0, kept: 0 };
  const visits = new Map();
  for (const [kind, id, fingerprint] of added) {
    const record = yield* ctx.get(kind, id);
    if (!record) continue;
    const isKept = used.has(id) || fingerprintOf(kind, record) !== fingerprint;
    counts[isKept ? "kept" : "removed"] += 1;
    if (isKept) continue;
    if (kind === "appointments") visits.set(record.clientId, [...(visits.get(record.clientId) ?? []), record]);
    else ctx.remove(kind, id);
  }
  for (const [clientId, theirs] of visits) {
    const remove = () => theirs.forEach(({ id }) => ctx.remove("appointments", id));
    const client = yield* ctx.get("clients", clientId);
    // Only the whole history shows which visit came before the last.
    const keepsLast =
      client && theirs.every(({ status, start }) => status !== "completed" || start < client.lastVisitAt);
    yield* keepsLast ? countingVisitsOn(ctx, client, theirs, remove) : countingVisits(ctx, clientId, remove);
  }
  return counts;
}

/** Removes what an import added and nobody has edited or used since, telling no client. Gives `{ removed, kept }`. */
export async function takeBack({ db, records }, actor, importId) {
  const added = new Map();
  let firstClock;
  for await (const slice of slicesOf(db, importId, "added")) {
    firstClock ??= slice.clock;
    for (const entry of slice.records) added.set(entry[1], entry);
  }

  const total = { removed: 0, kept: 0 };
  for (const kinds of ROUNDS) {
    const entries = [...added.values()].filter(([kind]) => kinds.includes(kind));
    if (!entries.length) continue;
    const usedBy = watchUses(actor.businessId, added, firstClock);
    await usedBy(db);
    await inSlices([entries], (slice, timed) =>
      records.transact(actor.businessId, async ({ trx, commit }) => {
        const used = await usedBy(trx);
        const change = { id: randomUUID(), type: "import.takeBack", inBulk: true, data: { notify: false } };
        const { result } = await timed(() => commit((ctx) => removeUnused(ctx, slice, used), { actor, change }));
        total.removed += result.removed;
        total.kept += result.kept;
      }),
    );
  }
  return total;
}
