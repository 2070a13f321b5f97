import { addDays, dateFromUtc } from "../../domain/time/dates.js";
import { DAY } from "../../domain/time/units.js";
import { pagesOf } from "../records/pagesOf.js";

// A table's `rows(source)` yields its rows a few at a time. A source is `{ services, actor, range, read }`.

/** Every record of a kind, each through `query(db, record)` if that is given. */
export const everyRecord = (kind, query) =>
  async function* ({ services, actor, read }) {
    for await (const page of pagesOf(services.db, actor.businessId, kind)) {
      if (!query) yield page;
      else for (const record of page) yield [await read(query, record)];
    }
  };

/** Each date of the range on which records of these kinds may fall. */
export async function* datesWith(kinds, { services: { db, now }, actor, range }) {
  // A refund may be settled on any day until now.
  const times = [now()];
  for (const kind of kinds) {
    const dated = db
      .selectFrom("records")
      .select("startsAt")
      .where("businessId", "=", actor.businessId)
      .where("kind", "=", kind);
    for (const direction of ["asc", "desc"]) {
      const row = await dated
        .where("startsAt", "is not", null)
        .orderBy("startsAt", direction)
        .limit(1)
        .executeTakeFirst();
      if (row) times.push(row.startsAt);
    }
  }
  const [earliest, latest] = [dateFromUtc(Math.min(...times) - DAY), dateFromUtc(Math.max(...times) + DAY)];
  const last = range.to < latest ? range.to : latest;
  for (let date = range.from > earliest ? range.from : earliest; date <= last; date = addDays(date, 1)) yield date;
}

/** The rows that `query(db, { from, to }, actor)` gives, a day at a time. */
export const byDates = (kinds, query) =>
  async function* (source) {
    for await (const date of datesWith(kinds, source)) yield source.read(query, { from: date, to: date }, source.actor);
  };
