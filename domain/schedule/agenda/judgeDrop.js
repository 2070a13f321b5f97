import { checkPlacement } from "../conflicts.js";
import { performs } from "../workingHours.js";
import { formatDuration, formatTimeRange } from "../../time/format.js";

/** How a drop would go: its `times`, a `level` of free, caution, conflict or impossible, and why in `words`. */
export function* judgeDrop(db, move, now) {
  const times = formatTimeRange(move.start, move.end, yield* db.business());
  const appointment = yield* db.get("appointments", move.id);
  if (!appointment) return { times, level: "impossible", words: "No longer on this schedule" };

  const { member, conflicts, cautions, headline } = yield* checkPlacement(db, { ...appointment, ...move }, now);
  if (!member.active) return { times, level: "impossible", words: `${member.name} is no longer on the team` };
  if (member.id !== appointment.staffId && !performs(member, appointment.serviceId)) {
    return { times, level: "impossible", words: `${member.name} does not perform this service` };
  }
  if (headline)
    return { times, level: "conflict", words: `${headline}, overlaps by ${formatDuration(conflicts[0].overlapMin)}` };
  if (cautions.length) return { times, level: "caution", words: cautions[0].message };
  return { times, level: "free", words: `${member.name} is free` };
}
