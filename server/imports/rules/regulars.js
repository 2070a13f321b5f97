import { countingVisits, tallyVisits } from "../../../domain/schedule/visits.js";
import { dateOf, rangeOfDates } from "../../../domain/time/zone.js";

const MANY_VISITS = 12;

/** Whether a client's history is too long to read again for each of their rows. */
export const isRegular = (client) => client?.visitCount + client?.noShowCount >= MANY_VISITS;

/** `countingVisits` for a `write` of these appointments. Of a regular's history it reads only their days. */
export function* countingVisitsOn(ctx, client, appointments, write) {
  if (!isRegular(client)) return yield* countingVisits(ctx, client.id, write);
  const { timeZone } = yield* ctx.business();
  const dates = new Set(appointments.map(({ start }) => dateOf(start, timeZone)));
  const days = [...dates].map((date) => rangeOfDates(date, date, timeZone));
  return yield* countingVisits(ctx, client.id, write, function* figuresOnDays(db) {
    const theirs = [];
    for (const day of days) {
      theirs.push(...(yield* db.during("appointments", ...day)).filter(({ clientId }) => clientId === client.id));
    }
    return tallyVisits(theirs, client, timeZone);
  });
}
