import { fireEvent } from "@testing-library/react-native";
import { getCalendarPermissions, getCalendars, listEvents, requestCalendarPermissions } from "expo-calendar";
import { Linking } from "react-native";

import { addDays } from "../../domain/time/dates.js";
import { formatDate } from "../../domain/time/format.js";
import { toIso } from "../../domain/time/units.js";
import { dateOf, instantAt } from "../../domain/time/zone.js";
import { openApp, returnToApp, serverForThisFile, touchOn } from "../../testing/nativeApp.js";
import { tones } from "../../theme/index.js";
import { SCALE } from "./timeline/metrics.js";

const ZONE = "America/New_York";
const server = serverForThisFile();

test("acceptance 10, calendar block: a personal event shows grey, and booking over it warns", async () => {
  const { owner } = await server.createSalon();
  const today = dateOf(Date.now(), ZONE);
  const date = addDays(today, 28);
  const at = (hour) => toIso(instantAt(date, hour * 60, ZONE));
  const event = (id, hour, attendees = []) => ({
    id,
    calendarId: "home",
    title: "Dentist",
    startDate: at(hour),
    endDate: at(hour + 1),
    getAttendees: async () => attendees,
  });
  requestCalendarPermissions.mockResolvedValue({ granted: true });
  getCalendarPermissions.mockResolvedValue({ granted: true });
  getCalendars.mockResolvedValue([{ id: "home", ownerAccount: "ana@example.com" }]);
  listEvents.mockResolvedValue([
    event("kept", 14),
    event("declined on iOS", 10, [{ isCurrentUser: true, status: "declined" }]),
    event("declined on Android", 11, [{ email: "ana@example.com", status: "declined" }]),
  ]);

  const app = await openApp({ as: owner });
  await app.tap("More");
  await app.tap("Calendar sync");
  await app.tap("Sync my calendar");
  await app.see("1 busy time");
  await app.tap("Back");
  await app.tap("Schedule");
  await app.tap("Jump to a date");
  await app.tap("+4 wk from today");
  const block = await app.screen.findByLabelText("Busy, 2:00 – 3:00 pm");
  expect(block).toHaveStyle({ backgroundColor: tones.blocked.fill, top: 14 * 60 * SCALE, height: 60 * SCALE });

  await app.phone.sync();
  const stored = await owner.records("calendarBlocks");
  expect(stored).toEqual([expect.objectContaining({ start: at(14), end: at(15) })]);
  expect(JSON.stringify(stored)).not.toContain("Dentist");

  const column = `Book with Ana, ${formatDate(date, {})}`;
  const slots = await app.control(column);
  fireEvent(slots, "pressIn", touchOn(slots, 14.5 * 60 * SCALE + 1));
  await app.tap(column);
  await app.tap("Walk-in");
  await app.tap("Cut");
  await app.see("Ana is busy in their calendar");
  await app.tap("Save appointment");
  await app.control("Override and double-book Ana");
  await app.tap("Go back");
  expect(app.phone.read((db) => db.all("appointments"))).toEqual([]);
  await app.tap("Back");

  // As Android gives it on a phone set to Arabic.
  const inArabic = (hour) => at(hour).replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]);
  listEvents.mockResolvedValue([
    { ...event("kept", 15), startDate: inArabic(15), endDate: inArabic(16) },
    { ...event("broken", 9), endDate: null },
  ]);
  await returnToApp();
  await app.see("1 event in your calendar could not be read");
  await app.screen.findByLabelText("Busy, 3:00 – 4:00 pm");
  expect(app.screen.queryByLabelText("Busy, 2:00 – 3:00 pm")).toBeNull();

  getCalendarPermissions.mockResolvedValue({ granted: false });
  await returnToApp();
  await app.tap("Calendar access is off");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(app.screen.queryByLabelText(/^Busy/)).toBeNull();
});
