import { contactOf } from "../clients/contact.js";
import { toIso } from "../time/units.js";
import { holdsTime, isOpen } from "./heldTime.js";

// What a client is told. The server sends by these rules, and the screens promise by them.

function statusEvent(before, after) {
  if (!before) return { requested: "requested", confirmed: "confirmed", completed: "confirmed" }[after.status];
  if (after.status === "cancelled") return after.cancelledAs ?? "cancelled";
  if (!isOpen(after)) return null;
  if (before.status === "requested") return "accepted";
  if (before.status !== "cancelled" || before.cancelledQuietly) return null;
  return after.status === "requested" ? "requested" : "reinstated";
}

function eventOf(before, after) {
  if (before?.status !== after.status) return statusEvent(before, after);
  if (!holdsTime(after)) return null;
  if (before.start !== after.start) return "moved";
  if (before.serviceId !== after.serviceId) return "changed";
  if (before.staffId !== after.staffId) return "reassigned";
  return before.end === after.end ? null : "resized";
}

/** An appointment that changes hands is cancelled for one client and booked for the other. */
function eventsOf({ before, after }) {
  if (!before || before.clientId === after.clientId) return [[after.clientId, eventOf(before, after), before, after]];
  if (!isOpen(after)) return [];
  return [
    [before.clientId, "cancelled", null, before],
    [after.clientId, after.status, null, after],
  ];
}

/** Whether a write, `{ before, after }`, is to an appointment that is, or until now was, still to come. */
export const isUpcoming = ({ before, after }, now) => after.end > now || before?.end > now;

/** The notices that writes to appointments call for, as `{ clientId, event, writes }`: one for a whole visit or series. */
export function noticesFor(writes, now) {
  const notices = new Map();
  for (const write of writes.filter((candidate) => isUpcoming(candidate, toIso(now)))) {
    for (const [clientId, event, before, after] of eventsOf(write)) {
      if (!clientId || !event) continue;
      // Dates that one act changed in different ways still share a notice.
      const key = `${clientId} ${before?.status === after.status ? "altered" : event}`;
      if (!notices.has(key)) notices.set(key, { clientId, event, writes: [] });
      const notice = notices.get(key);
      if (notice.event !== event) notice.event = "changed";
      notice.writes.push({ before, after });
    }
  }
  return [...notices.values()];
}

/** Who would hear of these writes, as `{ name, channel }`. The channel is null for a client with no contact. */
export function* whoIsTold(db, writes, now) {
  const told = [];
  for (const { clientId } of noticesFor(writes, now)) {
    const client = yield* db.get("clients", clientId);
    if (client) told.push({ name: client.name, channel: contactOf(client)?.channel ?? null });
  }
  return told;
}

const CHANNELS = { email: { name: "email", setting: "emailLeaves" }, sms: { name: "text", setting: "textsLeave" } };

/** What a screen may say about `whoIsTold`, as `{ canTell, words }`, given the server's `config` and the switch. */
export function promiseOf(told, tells, config) {
  const promises = told.map(({ name, channel }) => {
    if (!channel) return { words: `${name} has no email or phone, so will not be told.` };
    const by = CHANNELS[channel];
    const leaves = !config || config[by.setting];
    if (!leaves && !config.localMode)
      return { words: `${name} has no email and texts are not set up, so will not be told.` };
    if (!tells) return { canTell: true, words: `${name} will not be told.` };
    return {
      canTell: true,
      words: leaves ? `${name} will be told by ${by.name}.` : `The ${by.name} to ${name} will be saved locally.`,
    };
  });
  return { canTell: promises.some(({ canTell }) => canTell), words: promises.map(({ words }) => words).join(" ") };
}
