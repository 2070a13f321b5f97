import { kinds, redactFor, seesAll } from "../../domain/core/kinds.js";
import { limits } from "../../domain/core/limits.js";
import { DAY } from "../../domain/time/units.js";

const PAGE_ROWS = 2000;
const KINDS = Object.keys(kinds);

/**
 * What changed for `actor` after `since`, as one snapshot. With `trimTo`, history written up to
 * that clock value is left out, which keeps a phone's first sync to the last 90 days. `only` lists
 * the kinds wanted, if not all.
 */
export function readSyncPage({ db, now }, actor, { since, trimTo, only }) {
  return db
    .transaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only")
    .execute(async (trx) => {
      const { clock } = await trx
        .selectFrom("businessClocks")
        .select("clock")
        .where("businessId", "=", actor.businessId)
        .executeTakeFirstOrThrow();
      const changed = rowsFor(trx, actor, trimTo, now())
        .$if(Boolean(only), (rows) => rows.where("kind", "in", only))
        .select(["kind", "id", "clock", "viewers", "body"]);

      let rows = await changed.where("clock", ">", since).orderBy("clock").limit(PAGE_ROWS).execute();
      let until = clock;
      if (rows.length === PAGE_ROWS) {
        // A page never splits a clock value, so its last one is read again, whole.
        until = rows.at(-1).clock;
        rows = rows.filter((row) => row.clock < until).concat(await changed.where("clock", "=", until).execute());
      }

      const applied = await trx
        .selectFrom("appliedChanges")
        .select("id")
        .where("userId", "=", actor.userId)
        .where("clock", ">", Math.max(since, Math.min(trimTo ?? 0, clock)))
        .where("clock", "<=", until)
        .where("businessId", "=", actor.businessId)
        .execute();
      return {
        ...sortRows(rows, actor),
        appliedChanges: applied.map(({ id }) => id),
        until,
        more: until < clock,
        clock,
      };
    });
}

function rowsFor(db, actor, trimTo, now) {
  const oldest = now - limits.historyDaysOnPhone * DAY;
  const overseen = KINDS.filter((kind) => seesAll(actor, kind));
  return db
    .selectFrom("records")
    .where("businessId", "=", actor.businessId)
    .$if(Boolean(trimTo), (rows) =>
      rows.where((eb) => eb.or([eb("agesAt", "is", null), eb("agesAt", ">=", oldest), eb("clock", ">", trimTo)])),
    )
    .$if(overseen.length < KINDS.length, (rows) =>
      rows.where((eb) =>
        eb.or([
          eb("pastViewers", "is", null),
          eb("pastViewers", "like", `%${actor.staffId}%`),
          ...overseen.map((kind) => eb("kind", "=", kind)),
        ]),
      ),
    );
}

function sortRows(rows, actor) {
  const records = {};
  const removed = {};
  for (const { kind, id, viewers, body } of rows) {
    if (kinds[kind].serverOnly) continue;
    const visible = seesAll(actor, kind) || viewers === null || viewers.includes(actor.staffId);
    if (body && visible) (records[kind] ??= []).push(redactFor(actor, kind, JSON.parse(body)));
    else (removed[kind] ??= []).push(id);
  }
  return { records, removed };
}
