import { reportRange } from "../../domain/analytics/periods.js";
import { Tally } from "../../domain/analytics/Tally.js";
import { tradeEntries } from "../../domain/checkout/books/entries.js";
import { parseInput } from "../../domain/core/fields.js";
import { toIso } from "../../domain/time/units.js";
import { recordsStarting } from "../records/lookups.js";
import { readSpan, tallyDays } from "../records/tallyDays.js";

const talliesByDay = tallyDays({
  column: "tally",
  version: Tally.version,
  async count(db, businessId, span) {
    const tally = new Tally();
    for (const one of await recordsStarting(db, businessId, "appointments", span)) tally.addAppointment(one);
    for (const entry of await readSpan(db, businessId, tradeEntries, span)) tally.addTrade(entry);
    return tally.toJSON();
  },
});

export function analyticsRoutes(app, services) {
  const { records, now } = services;

  app.get(
    "/analytics",
    { config: { access: "seeReports", perMinute: 120 } },
    async ({ actor: { businessId }, query }) => {
      const range = parseInput(reportRange, query);
      const tally = new Tally();
      for (const { totals } of await talliesByDay(services, businessId, range)) tally.addTally(totals);
      return { ...range, madeAt: toIso(now()), ...(await records.read(businessId, (db) => tally.report(db))) };
    },
  );
}
