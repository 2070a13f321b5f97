import { blocksFromEvents, sameTimes, storedBlocks, syncedRange } from "../domain/deviceCalendar/busyTimes.js";
import { limits } from "../domain/core/limits.js";
import { toIso } from "../domain/time/units.js";
import { dateOf } from "../domain/time/zone.js";
import { mayReadCalendar, readCalendar } from "../utils/deviceCalendar";
import { suggestedRegion } from "../utils/locale.js";
import { phone } from "./phone.js";

function upcomingRange() {
  const { timeZone } = phone.read((db) => db.business());
  return { timeZone, range: syncedRange(dateOf(phone.now(), timeZone), timeZone) };
}

async function replaceBlocks(range, blocks) {
  const { staffId } = phone.state.getState().user;
  if (sameTimes(blocks, phone.read(storedBlocks, staffId, range))) return;
  await phone.dispatch("calendarBlocks.replace", { staffId, from: toIso(range[0]), to: toIso(range[1]), blocks });
}

/** Brings this member's blocks into step with the phone's calendar. Without permission, there are none. */
export async function refreshCalendar() {
  const { user } = phone.state.getState();
  const { range, timeZone } = upcomingRange();
  const allowed = await mayReadCalendar();
  const events = allowed ? await readCalendar(range) : [];
  // Reading takes a moment, in which the member may have signed out or turned sync off.
  if (phone.state.getState().user !== user || !phone.getLocal("calendarSync")) return;

  const blocks = blocksFromEvents(events, { range, timeZone, phoneZone: suggestedRegion().timeZone });
  await Promise.all([
    phone.setLocal("calendarSync", allowed ? "on" : "denied"),
    replaceBlocks(range, blocks.slice(0, limits.calendarBlocks)),
  ]);
}

export async function stopCalendarSync() {
  await Promise.all([phone.setLocal("calendarSync", null), replaceBlocks(upcomingRange().range, [])]);
}
