import { addDays, daysBetween, minutesOfClock, WEEKDAY_NAMES, weekdayOf } from "../../time/dates.js";
import { formatTimeOfDay } from "../../time/format.js";
import { dateOf } from "../../time/zone.js";
import { byStart } from "../heldTime.js";
import { whenOf } from "./drafts.js";

const USUAL_WEEKS_BETWEEN_VISITS = 4;

/**
 * What a client's next visit starts from: `weeks` after the date `from`, at the `clock` and with the `parts` of the visit
 * that `appointmentId` belongs to, or of their latest. `from` is on that visit's weekday. With no visit, it is today.
 */
export function* habitOf(db, client, appointmentId, now) {
  const { timeZone } = yield* db.business();
  const today = dateOf(now, timeZone);
  const weeks = client.rebookAfterDays
    ? Math.max(1, Math.round(client.rebookAfterDays / 7))
    : USUAL_WEEKS_BETWEEN_VISITS;
  const history = yield* db.find("appointments", "clientId", client.id);
  const completed = history.filter(({ status }) => status === "completed").sort(byStart);
  const last = completed.find(({ id }) => id === appointmentId) ?? completed.at(-1);
  if (!last) return { weeks, from: today };

  const visit = completed.filter((part) => part === last || (part.visitId && part.visitId === last.visitId));
  const { date, clock } = whenOf(visit[0].start, timeZone);
  return {
    weeks,
    clock,
    from: addDays(date, Math.max(0, Math.floor(daysBetween(date, today) / 7)) * 7),
    memberName: (yield* db.need("staff", visit[0].staffId)).name,
    parts: visit.map(({ serviceId, staffId }) => ({ serviceId, staffId })),
  };
}

/** Says whether a draft keeps the weekday, time and member of the last visit. */
export function describeHabit({ from, clock, memberName, parts }, draft, business) {
  const usual = `${WEEKDAY_NAMES[weekdayOf(from)]} at ${formatTimeOfDay(minutesOfClock(clock), business)} with ${memberName}`;
  const sameTime = weekdayOf(draft.when.date) === weekdayOf(from) && draft.when.clock === clock;
  return sameTime && draft.parts[0].staffId === parts[0].staffId
    ? `As last time: ${usual}.`
    : `Last time was ${usual}.`;
}
