import { sql } from "kysely";

import { kinds } from "../../domain/core/kinds.js";
import { precompiled } from "../database/precompiled.js";
import { followSaleWords } from "../sales/saleWords.js";
import { stampDays } from "./days.js";
import { KEY_COLUMNS, keyColumn, lookupColumnsOf } from "./lookups.js";

const REPLACED = ["clock", "viewers", "agesAt", "startsAt", "endsAt", ...KEY_COLUMNS, "body"];

const childrenOf = (parentKind) => Object.entries(kinds).filter(([, { parent }]) => parent?.kind === parentKind);

/** Who sees a record, as a list of staff ids in one string (null for everyone), and when it ages. */
function reachOf(kind, record) {
  const { viewers, agesAt } = kinds[kind];
  return { viewers: viewers ? viewers(record).join(" ") : null, agesAt: agesAt?.(record) ?? null };
}

/** Adds to each write the `viewers` and `agesAt` that its row gets, a child's from its parent. */
export function* withReach(ctx, writes) {
  const placed = [];
  for (const write of writes) {
    const record = write.after ?? write.before;
    const { parent } = kinds[write.kind];
    const source = record && parent ? yield* ctx.get(parent.kind, record[parent.key]) : record;
    const reach = source ? reachOf(parent?.kind ?? write.kind, source) : { viewers: "", agesAt: null };
    placed.push(Object.assign(reach, write));
  }
  return placed;
}

function rowOf({ kind, id, after, viewers, agesAt }) {
  return {
    kind,
    id,
    viewers,
    pastViewers: viewers,
    ...lookupColumnsOf(kind, after),
    // A removal is history from the start: a phone's first sync has no use for it.
    agesAt: after ? agesAt : 0,
    body: after && JSON.stringify(after),
  };
}

// Whoever once saw a record must be told when they no longer may.
const rememberViewers = (viewers) => sql`case
  when ${viewers} is null or "records"."pastViewers" like '%' || ${viewers} || '%' then "records"."pastViewers"
  else "records"."pastViewers" || ' ' || ${viewers} end`;

const replacements = {
  ...Object.fromEntries(REPLACED.map((column) => [column, sql.ref(`excluded.${column}`)])),
  pastViewers: rememberViewers(sql.ref("excluded.viewers")),
};

const upsert = precompiled((db, slot) =>
  db
    .insertInto("records")
    .values(
      Object.fromEntries(
        ["businessId", "kind", "id", "pastViewers", ...REPLACED].map((column) => [column, slot[column]]),
      ),
    )
    .onConflict((conflict) => conflict.columns(["businessId", "kind", "id"]).doUpdateSet(replacements)),
);

/** Writes one change's records at `clock`. A removed record keeps a row with no body. */
export async function storeWrites(trx, businessId, clock, writes) {
  for (const write of writes) await passReachToChildren(trx, businessId, clock, write);
  for (const write of writes) await upsert(trx, { businessId, clock, ...rowOf(write) });
  await stampDays(trx, businessId, clock, writes);
  await followSaleWords(trx, businessId, writes);
}

async function passReachToChildren(trx, businessId, clock, { kind, id, before, after, viewers, agesAt }) {
  const children = childrenOf(kind);
  if (!children.length || !before || !after) return;
  const previous = reachOf(kind, before);
  if (previous.viewers === viewers && previous.agesAt === agesAt) return;
  for (const [childKind, { parent }] of children) {
    await trx
      .updateTable("records")
      .set({ clock, viewers, agesAt, pastViewers: rememberViewers(sql`cast(${viewers} as text)`) })
      .where(keyColumn(childKind, parent.key), "=", id)
      .where("kind", "=", childKind)
      .where("businessId", "=", businessId)
      .execute();
  }
}
