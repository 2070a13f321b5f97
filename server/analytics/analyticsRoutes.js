import { reportRange } from "../../domain/analytics/periods.js";
import { parseInput } from "../../domain/core/fields.js";
import { toIso } from "../../domain/time/units.js";
import { rangeOfDates } from "../../domain/time/zone.js";
import { tallyPeriod } from "./tallyPeriod.js";

export function analyticsRoutes(app, services) {
  const { records, now } = services;

  app.get(
    "/analytics",
    { config: { access: "seeReports", perMinute: 120 } },
    async ({ actor: { businessId }, query }) => {
      const range = parseInput(reportRange, query);
      const { timeZone } = await records.read(businessId, (db) => db.business());
      const tally = await tallyPeriod(services, businessId, rangeOfDates(range.from, range.to, timeZone));
      return { ...range, madeAt: toIso(now()), ...(await records.read(businessId, (db) => tally.report(db))) };
    },
  );
}
