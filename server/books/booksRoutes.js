import { z } from "zod";

import { reportRange } from "../../domain/analytics/periods.js";
import { figureName } from "../../domain/checkout/books/books.js";
import { earningsLines, earningsReport } from "../../domain/checkout/books/earnings.js";
import { owedReport } from "../../domain/checkout/books/owed.js";
import { tillReport } from "../../domain/checkout/books/till.js";
import { may } from "../../domain/core/capabilities.js";
import { id, instant, localDate, parseInput } from "../../domain/core/fields.js";
import { limits } from "../../domain/core/limits.js";
import { daysBetween } from "../../domain/time/dates.js";
import { readBooks, readEntries } from "./readBooks.js";

const tillQuery = z.object({ date: localDate("The date") });
const entriesQuery = reportRange.safeExtend({ figure: figureName, before: instant("before").optional() });
const earningsQuery = reportRange.refine(({ from, to }) => daysBetween(from, to) < limits.earningsDays, {
  path: ["to"],
  error: `Earnings can cover at most ${limits.earningsDays} days.`,
});
const linesQuery = earningsQuery.safeExtend({ staffId: id.optional() });

const forMembers = { config: { access: "member" } };
const forReports = { config: { access: "seeReports", perMinute: 120 } };

const onlyStaffIdFor = (actor) => (may(actor, "seePay") ? null : actor.staffId);

export function booksRoutes(app, services) {
  const { records } = services;

  app.get("/books", forReports, async ({ actor, query }) => {
    const range = parseInput(reportRange, query);
    return { ...range, ...(await readBooks(services, actor.businessId, range)) };
  });

  app.get("/books/entries", forReports, ({ actor, query }) =>
    readEntries(services, actor.businessId, parseInput(entriesQuery, query)),
  );

  app.get("/books/owed", forReports, ({ actor }) => records.read(actor.businessId, owedReport));

  app.get("/till", { config: { access: "runTill" } }, ({ actor, query }) =>
    records.read(actor.businessId, tillReport, parseInput(tillQuery, query).date),
  );

  app.get("/earnings", forMembers, ({ actor, query }) =>
    records.read(actor.businessId, earningsReport, parseInput(earningsQuery, query), onlyStaffIdFor(actor)),
  );

  app.get("/earnings/lines", forMembers, ({ actor, query }) => {
    const { staffId, ...range } = parseInput(linesQuery, query);
    return records.read(
      actor.businessId,
      earningsLines,
      { ...range, staffId: onlyStaffIdFor(actor) ?? staffId },
      actor,
    );
  });
}
