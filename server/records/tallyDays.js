import { bookSpans } from "../../domain/business/pastDetails.js";
import { RecordReader, runAsync } from "../../domain/core/RecordReader.js";
import { DAY } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";
import { givingWay } from "../giveWay.js";
import { dayNumberOf } from "./days.js";
import { answerFrom, keyColumn } from "./lookups.js";

const linesClosed = precompiled((db, { businessId, from, to }) => {
  const ofKind = (kind) => db.selectFrom("records").where("businessId", "=", businessId).where("kind", "=", kind);
  const sales = ofKind("sales").select("id").where("startsAt", ">=", from).where("startsAt", "<", to);
  return ofKind("saleLines").select("body").where(keyColumn("saleLines", "saleId"), "in", sales);
});

async function linesBySale(db, businessId, [from, to]) {
  const lines = new Map();
  for (const { body } of await linesClosed(db, { businessId, from, to })) {
    const line = JSON.parse(body);
    lines.set(line.saleId, [...(lines.get(line.saleId) ?? []), line]);
  }
  return lines;
}

/** Runs `query(db, span, ...args)`, reading the lines of all the span's sales at once. */
export function readSpan(db, businessId, query, span, ...args) {
  const answer = answerFrom(db, businessId);
  let lines;
  return runAsync(query(new RecordReader(businessId), span, ...args), async (lookup) => {
    if (lookup.kind !== "saleLines" || lookup.key !== "saleId") return answer(lookup);
    lines ??= await linesBySale(db, businessId, span);
    return lines.get(lookup.value) ?? answer(lookup);
  });
}

const partsByDay = ([from, to]) =>
  Array.from({ length: dayNumberOf(to - 1) - dayNumberOf(from) + 1 }, (_, index) => {
    const day = dayNumberOf(from) + index;
    return { day, span: [Math.max(from, day * DAY), Math.min(to, (day + 1) * DAY)] };
  });

/**
 * Makes `(services, businessId, { from, to })`, which gives `{ span, totals }` for each UTC day's part of those
 * dates, in order. `count(db, businessId, span)` makes the totals. A whole day's are kept in `column` of `days`
 * until that day changes or `version` does, so a report reads only what is new.
 */
export function tallyDays({ column, version, count }) {
  const keep = precompiled((db, { businessId, day, clock, tally }) =>
    db
      .insertInto("days")
      .values({ businessId, day, clock, [column]: tally })
      .onConflict((conflict) =>
        conflict
          .columns(["businessId", "day"])
          .doUpdateSet({ [column]: tally })
          .where("days.clock", "=", clock),
      ),
  );

  return async ({ db, records }, businessId, { from, to }) => {
    const business = await records.read(businessId, (reader) => reader.business());
    const parts = bookSpans(business, from, to).flatMap(partsByDay);
    if (!parts.length) return [];
    const rows = await db
      .selectFrom("days")
      .select(["day", "clock", `${column} as tally`])
      .where("businessId", "=", businessId)
      .where("day", ">=", parts[0].day)
      .where("day", "<=", parts.at(-1).day)
      .execute();
    const stored = new Map(rows.map((row) => [row.day, row]));
    const [tallies, fresh] = [[], []];
    const giveWay = givingWay();

    for (const { day, span } of parts) {
      const isWhole = span[1] - span[0] === DAY;
      const { clock = 0, tally } = stored.get(day) ?? {};
      let known = isWhole && tally ? JSON.parse(tally) : null;
      if (known?.version !== version) {
        known = { version, totals: await count(db, businessId, span) };
        if (isWhole) fresh.push({ businessId, day, clock, tally: JSON.stringify(known) });
        await giveWay();
      }
      tallies.push({ span, totals: known.totals });
    }

    if (fresh.length) {
      await records.transact(businessId, async ({ trx }) => {
        for (const row of fresh) await keep(trx, row);
      });
    }
    return tallies;
  };
}
