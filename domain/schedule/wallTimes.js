import { toIso, toMs } from "../time/units.js";
import { dateOf, instantAt, minutesOf } from "../time/zone.js";
import { byStart, END_OF_TIME, holdsTime, isOpen } from "./heldTime.js";
import { startingAt } from "./placements.js";

/** What the team has planned by the clock: `appointments`, `timeOff` and `campaigns`. Calendar blocks are true instants. */
function* plannedByClock(db, timeZone, now) {
  // Today's unfinished appointments go too, or the later ones could land on top of them.
  const today = instantAt(dateOf(now, timeZone), 0, timeZone);
  const appointments = yield* db.during("appointments", today, END_OF_TIME);
  return {
    appointments: appointments.filter((appointment) => isOpen(appointment) || toMs(appointment.start) > toMs(now)),
    timeOff: yield* db.during("timeOff", toMs(now), END_OF_TIME),
    campaigns: (yield* db.all("campaigns")).filter(({ state, sendAt }) => state === "scheduled" && sendAt > toIso(now)),
  };
}

/** How many appointments are ahead, and the `example` instant of something planned, if anything is. */
export function* plannedInBrief(db, now) {
  const { appointments, timeOff, campaigns } = yield* plannedByClock(db, (yield* db.business()).timeZone, now);
  const held = appointments.filter(holdsTime).sort(byStart);
  return { appointmentCount: held.length, example: held[0]?.start ?? timeOff[0]?.start ?? campaigns[0]?.sendAt };
}

/** When the business changes zone: moves what is planned, so that 10:00 is still 10:00. */
export function* keepWallTimes(ctx, timeZone, newZone) {
  const kept = (instant) => toIso(instantAt(dateOf(instant, timeZone), minutesOf(instant, timeZone), newZone));
  const { appointments, timeOff, campaigns } = yield* plannedByClock(ctx, timeZone, ctx.now);
  for (const appointment of appointments) ctx.put("appointments", startingAt(appointment, kept(appointment.start)));
  for (const period of timeOff) ctx.put("timeOff", { ...period, start: kept(period.start), end: kept(period.end) });
  for (const campaign of campaigns) ctx.put("campaigns", { ...campaign, sendAt: kept(campaign.sendAt) });
}
