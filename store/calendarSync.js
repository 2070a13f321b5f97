import {
  blocksFromEvents,
  countUnreadable,
  sameTimes,
  storedBlocks,
  syncedRange,
} from "../domain/deviceCalendar/busyTimes.js";
import { limits } from "../domain/core/limits.js";
import { toIso } from "../domain/time/units.js";
import { dateOf } from "../domain/time/zone.js";
import { mayReadCalendar, readCalendar } from "../utils/deviceCalendar";
import { suggestedRegion } from "../utils/locale.js";
import { phone } from "./phone.js";

export const UNREADABLE_EVENTS = "unreadableEvents";

function upcomingRange() {
  const { timeZone } = phone.read((db) => db.business());
  return { timeZone, range: syncedRange(dateOf(phone.now(), timeZone), timeZone) };
}

async function replaceBlocks(range, blocks) {
  const { staffId } = phone.state.getState().user;
  if (sameTimes(blocks, phone.read(storedBlocks, staffId, range))) return;
  await phone.dispatch("calendarBlocks.replace", { staffId, from: toIso(range[0]), to: toIso(range[1]), blocks });
}

/**
 * Brings this member's blocks into step with the phone's calendar. Without permission, there are none.
 * `onUnreadable` gets the number of events that could not be read, when that has grown.
 */
export async function refreshCalendar(onUnreadable) {
  const { user } = phone.state.getState();
  const { range, timeZone } = upcomingRange();
  const allowed = await mayReadCalendar();
  const events = allowed ? await readCalendar(range) : [];
  // Reading takes a moment, in which the member may have signed out or turned sync off.
  if (phone.state.getState().user !== user || !phone.getLocal("calendarSync")) return;

  const blocks = blocksFromEvents(events, { range, timeZone, phoneZone: suggestedRegion().timeZone });
  const unreadable = countUnreadable(events);
  if (unreadable > (phone.getLocal(UNREADABLE_EVENTS) ?? 0)) onUnreadable(unreadable);
  await Promise.all([
    phone.setLocal(UNREADABLE_EVENTS, unreadable || null),
    phone.setLocal("calendarSync", allowed ? "on" : "denied"),
    replaceBlocks(range, blocks.slice(0, limits.calendarBlocks)),
  ]);
}

export async function stopCalendarSync() {
  await Promise.all([
    phone.setLocal("calendarSync", null),
    phone.setLocal(UNREADABLE_EVENTS, null),
    replaceBlocks(upcomingRange().range, []),
  ]);
}
