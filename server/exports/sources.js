import { dateFromUtc } from "../../domain/time/dates.js";
import { DAY, toMs } from "../../domain/time/units.js";
import { dayNumberOf } from "../records/days.js";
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

/** When the first record of any of these kinds starts, at or after `from`. Infinity if none does. */
async function firstStart({ services: { db }, actor: { businessId } }, kinds, from) {
  const times = [];
  for (const kind of kinds) {
    const later = db
      .selectFrom("records")
      .select("startsAt")
      .where((eb) => eb.and({ businessId, kind }))
      .where("startsAt", ">=", from);
    times.push((await later.orderBy("startsAt").limit(1).executeTakeFirst())?.startsAt ?? Infinity);
  }
  return Math.min(...times);
}

/** Each date of the range on which records of these kinds may fall, in any zone. */
export async function* datesWith(kinds, source) {
  const { from = "1970-01-01", to = "2199-12-31" } = source.range;
  // A refund may be settled on any later day, until now.
  const refundedSince = await firstStart(
    source,
    kinds.filter((kind) => kind === "refunds"),
    0,
  );
  for (let day = toMs(from); day <= toMs(to); day += DAY) {
    if (day < refundedSince || day > source.services.now() + DAY) {
      day = Math.max(day, (dayNumberOf(await firstStart(source, kinds, day - DAY)) - 1) * DAY);
    }
    if (day <= toMs(to)) yield dateFromUtc(day);
  }
}

/** The rows that `query(db, { from, to }, actor)` gives, a day at a time. */
export const byDates = (kinds, query) =>
  async function* (source) {
    for await (const date of datesWith(kinds, source)) yield source.read(query, { from: date, to: date }, source.actor);
  };
