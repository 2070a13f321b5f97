import { activeStaff } from "../../business/queries.js";
import { checkPlacement } from "../conflicts.js";
import { performs } from "../workingHours.js";

/** Who else could take an appointment at its time, the free ones first, as `{ member, free, words }`. */
export function* colleaguesFor(db, id, now) {
  const appointment = yield* db.get("appointments", id);
  const options = [];
  for (const member of appointment ? yield* activeStaff(db) : []) {
    if (member.id === appointment.staffId || !performs(member, appointment.serviceId)) continue;
    const { headline, cautions } = yield* checkPlacement(db, { ...appointment, staffId: member.id }, now);
    const obstacle = headline ?? cautions.find(({ code }) => code === "outside_hours")?.message;
    options.push({ member, free: !obstacle, words: obstacle ?? "Free then" });
  }
  return options.sort((a, b) => b.free - a.free);
}
