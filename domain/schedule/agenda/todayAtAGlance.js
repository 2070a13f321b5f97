import { may } from "../../core/capabilities.js";
import { formatDate } from "../../time/format.js";
import { dayList } from "./entries.js";
import { dateOf } from "../../time/zone.js";

/** Today's appointments that `actor` may see, in words, for a phone that does not hold its records yet. */
export function* todayAtAGlance(db, actor, now) {
  const business = yield* db.business();
  const date = dateOf(now, business.timeZone);
  const { entries } = yield* dayList(db, date, may(actor, "allSchedules") ? null : [actor.staffId]);
  const appointments = entries
    .filter(({ status }) => status !== "cancelled")
    .map(({ id, start, end, status, times, clientName, serviceName, staffName }) => ({
      id,
      start,
      end,
      status,
      times,
      clientName,
      serviceName,
      staffName,
    }));
  return { date, dayName: formatDate(date, business), appointments };
}
