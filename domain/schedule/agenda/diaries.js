import { activeStaff, takesAppointments } from "../../business/queries.js";
import { commonRanges, gapsAround, mergeRanges, rangeOf } from "../../time/ranges.js";
import { activeRooms, roomHoldsDuring } from "../rooms.js";
import { blocksDuring } from "../stranded.js";
import { readRoster, workingMinutes } from "../workingHours.js";
import { rangeOfDates } from "../../time/zone.js";

// A diary is what one member or room has on some dates: { id, name, appointments, blocks, workingOn }.
// `workingOn[date]` lists [from, to) in minutes on the wall clock.

function* membersShown(db, staffIds) {
  const team = yield* activeStaff(db);
  if (staffIds) return team.filter(({ id }) => staffIds.includes(id));
  return team.some(takesAppointments) ? team.filter(takesAppointments) : team;
}

/** Members' diaries for dates in a row. Without `staffIds`: all who take appointments, and anyone else who has one. */
export function* diariesOn(db, dates, staffIds) {
  const roster = yield* readRoster(db, dates[0], dates.at(-1));
  const range = rangeOfDates(dates[0], dates.at(-1), roster.timeZone);
  const diaryOf = (member) => ({
    id: member.id,
    name: member.name,
    appointments: [],
    blocks: [],
    workingOn: Object.fromEntries(
      dates.map((date) => [date, member.active ? workingMinutes(roster, member, date) : []]),
    ),
  });
  const diaries = new Map((yield* membersShown(db, staffIds)).map((member) => [member.id, diaryOf(member)]));
  for (const appointment of yield* db.during("appointments", ...range)) {
    if (!staffIds && !diaries.has(appointment.staffId) && appointment.status !== "cancelled") {
      diaries.set(appointment.staffId, diaryOf(yield* db.need("staff", appointment.staffId)));
    }
    diaries.get(appointment.staffId)?.appointments.push(appointment);
  }
  for (const block of yield* blocksDuring(db, ...range)) diaries.get(block.staffId)?.blocks.push(block);
  return [...diaries.values()];
}

/** Each room's day, open while anyone works. An appointment that this phone may not see is a block. */
export function* roomDiariesOn(db, date) {
  const roster = yield* readRoster(db, date);
  const open = mergeRanges((yield* membersShown(db)).flatMap((member) => workingMinutes(roster, member, date)));
  const holds = yield* roomHoldsDuring(db, ...rangeOfDates(date, date, roster.timeZone));
  return (yield* activeRooms(db)).map(({ id, name }) => {
    const records = holds.filter(({ resourceId }) => resourceId === id).map(({ record }) => record);
    return {
      id,
      name,
      isRoom: true,
      appointments: records.filter(({ serviceId }) => serviceId),
      blocks: records.filter(({ serviceId }) => !serviceId).map((hold) => ({ ...hold, kind: "resourceHolds" })),
      workingOn: { [date]: open },
    };
  });
}

/** What is left of `working` minutes around the `places` on the grid, of which any may be null. */
export const timeAround = (working, places) =>
  commonRanges([working, gapsAround(mergeRanges(places.filter(Boolean).map(({ from, to }) => [from, to])))]);

/** Whether someone has nothing booked on a date, and no hours that time off leaves. */
export function isOff({ appointments, blocks, workingOn }, date, onGrid) {
  const placeOf = (record) => onGrid(rangeOf(record));
  const timeOff = blocks.filter(({ kind }) => kind === "timeOff").map(placeOf);
  if (timeAround(workingOn[date], timeOff).length) return false;
  return !appointments.some((appointment) => appointment.status !== "cancelled" && placeOf(appointment));
}
