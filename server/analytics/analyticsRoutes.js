import { setImmediate } from "node:timers/promises";

import { reportRange } from "../../domain/analytics/periods.js";
import { Tally } from "../../domain/analytics/Tally.js";
import { parseInput } from "../../domain/core/fields.js";
import { DAY, toIso } from "../../domain/time/units.js";
import { rangeOfDates } from "../../domain/time/zone.js";
import { keyColumn } from "../records/lookups.js";

// Other requests get a turn between slices.
const SLICE = 7 * DAY;

const startingIn = (db, businessId, kind, [from, to]) =>
  db
    .selectFrom("records")
    .select(["id", "body"])
    .where("businessId", "=", businessId)
    .where("kind", "=", kind)
    .where("startsAt", ">=", from)
    .where("startsAt", "<", to)
    .where("body", "is not", null);

async function tallySlice(db, businessId, slice, tally) {
  const appointments = await startingIn(db, businessId, "appointments", slice).execute();
  for (const { body } of appointments) tally.addAppointment(JSON.parse(body));

  const closed = startingIn(db, businessId, "sales", slice);
  const sales = new Map((await closed.execute()).map(({ id, body }) => [id, JSON.parse(body)]));
  const lines = await db
    .selectFrom("records")
    .select("body")
    .where(keyColumn("saleLines", "saleId"), "in", closed.clearSelect().select("id"))
    .where("kind", "=", "saleLines")
    .where("businessId", "=", businessId)
    .where("body", "is not", null)
    .execute();
  for (const { body } of lines) {
    const line = JSON.parse(body);
    // A sale that closed between the two reads waits for the next report.
    if (sales.has(line.saleId)) tally.addLine(sales.get(line.saleId), line);
  }
}

export function analyticsRoutes(app, { db, records, now }) {
  app.get("/analytics", { config: { access: "owner", perMinute: 120 } }, async ({ actor: { businessId }, query }) => {
    const range = parseInput(reportRange, query);
    const { timeZone } = await records.read(businessId, (reader) => reader.business());
    const [from, to] = rangeOfDates(range.from, range.to, timeZone);
    const tally = new Tally();
    for (let start = from; start < to; start += SLICE) {
      await tallySlice(db, businessId, [start, Math.min(to, start + SLICE)], tally);
      await setImmediate();
    }
    return { ...range, madeAt: toIso(now()), ...(await records.read(businessId, (reader) => tally.report(reader))) };
  });
}
