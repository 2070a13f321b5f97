import { setImmediate } from "node:timers/promises";

import { Tally } from "../../domain/analytics/Tally.js";
import { DAY } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";
import { dayNumberOf } from "../records/days.js";
import { keyColumn, recordsStarting } from "../records/lookups.js";

const linesClosed = precompiled((db, { businessId, from, to }) => {
  const ofKind = (kind) => db.selectFrom("records").where("businessId", "=", businessId).where("kind", "=", kind);
  const sales = ofKind("sales").select("id").where("startsAt", ">=", from).where("startsAt", "<", to);
  return ofKind("saleLines").select("body").where(keyColumn("saleLines", "saleId"), "in", sales);
});

const keepTally = precompiled((db, { businessId, day, clock, tally }) =>
  db
    .insertInto("days")
    .values({ businessId, day, clock, tally })
    .onConflict((conflict) =>
      conflict.columns(["businessId", "day"]).doUpdateSet({ tally }).where("days.clock", "=", clock),
    ),
);

async function tallyRecords(db, businessId, [from, to]) {
  const tally = new Tally();
  for (const appointment of await recordsStarting(db, businessId, "appointments", [from, to])) {
    tally.addAppointment(appointment);
  }
  const sales = new Map((await recordsStarting(db, businessId, "sales", [from, to])).map((sale) => [sale.id, sale]));
  for (const { body } of await linesClosed(db, { businessId, from, to })) {
    const line = JSON.parse(body);
    // A sale that closed between the two reads waits for the next report.
    if (sales.has(line.saleId)) tally.addLine(sales.get(line.saleId), line);
  }
  return tally.toJSON();
}

/** Adds up [from, to). A whole UTC day's tally is kept until that day changes, so a report reads only what is new. */
export async function tallyPeriod({ db, records }, businessId, [from, to]) {
  const [first, last] = [from, to - 1].map(dayNumberOf);
  const rows = await db
    .selectFrom("days")
    .selectAll()
    .where("businessId", "=", businessId)
    .where("day", ">=", first)
    .where("day", "<=", last)
    .execute();
  const stored = new Map(rows.map((row) => [row.day, row]));
  const total = new Tally();
  const fresh = [];

  for (let day = first; day <= last; day += 1) {
    const part = [Math.max(from, day * DAY), Math.min(to, (day + 1) * DAY)];
    const isWhole = part[1] - part[0] === DAY;
    const { clock = 0, tally } = stored.get(day) ?? {};
    if (isWhole && tally) {
      total.addTally(JSON.parse(tally));
      continue;
    }
    const counted = await tallyRecords(db, businessId, part);
    total.addTally(counted);
    if (isWhole) fresh.push({ businessId, day, clock, tally: JSON.stringify(counted) });
    // Other requests get a turn.
    await setImmediate();
  }

  if (fresh.length) {
    await records.transact(businessId, async ({ trx }) => {
      for (const row of fresh) await keepTally(trx, row);
    });
  }
  return total;
}
