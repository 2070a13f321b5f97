import assert from "node:assert/strict";

import { addDays } from "../domain/time/dates.js";
import { formatDate } from "../domain/time/format.js";
import { toIso } from "../domain/time/units.js";
import { dateOf, instantAt } from "../domain/time/zone.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";
import { faultsOn } from "./support/screenFaults.js";

const LANDSCAPE = { width: 1180, height: 820 };
const UPRIGHT = { width: 820, height: 1180 };

journey("a desk keeps the diary and its lists live beside what they open", async ({ server, open }) => {
  const { owner, business, service, addClient } = await server.createSalon({ country: "GB" });
  const date = addDays(dateOf(Date.now(), business.timeZone), 7);
  const at = (hour) => toIso(instantAt(date, hour * 60, business.timeZone));
  for (const name of ["Ben", "Chloe"]) await owner.change("staff.save", { id: newId(), name });
  async function book(name, hour) {
    const visit = { id: newId(), serviceId: service.id, staffId: owner.user.staffId, start: at(hour) };
    await owner.change("appointment.book", { ...visit, clientId: (await addClient({ name })).id });
  }
  await book("Dana Reyes", 10);
  const app = await open({ as: owner, path: `/app/Schedule?date=${date}`, viewport: LANDSCAPE });
  const checkScreen = async (name) => assert.deepEqual(await faultsOn(app, name, { widths: [1000, 1180] }), []);
  async function tapSlot(member, hour) {
    const column = app.control(`Book with ${member}`);
    await column.click({ position: { x: 40, y: ((await column.boundingBox()).height * (hour + 0.1)) / 24 } });
  }

  // A second appointment takes the place of the first, so one Close leaves the diary alone.
  await app.tap("Dana Reyes, Cut");
  await app.control("Close").waitFor();
  await book("Eli Moreau", 13);
  await app.control(/^Eli Moreau.*13:00 – 14:00/).press("Enter");
  await app.see("Eli Moreau");
  await checkScreen("desk appointment");
  await app.tap("Close");
  await app.seeNo("Reschedule");

  // Another slot moves the open form, and turning the tablet keeps it.
  await tapSlot("Ana", 11);
  await app.tap("Walk-in");
  await app.tap("Cut");
  await tapSlot("Ben", 14);
  await app.see("Until 15:00");
  await app.page.setViewportSize(UPRIGHT);
  await app.control("Back").waitFor();
  await app.page.setViewportSize(LANDSCAPE);
  await app.tap("Save appointment");
  await app.control(/^Walk-in.*14:00 – 15:00, with Ben/).waitFor();

  // The diary follows a move to another day, and to someone whom the filter left out.
  await app.tap("Filter by member");
  await app.tap("Ana");
  await app.tap("Done");
  await app.seeNo("Chloe");
  await app.tap("Dana Reyes, Cut");
  await app.tap("Reschedule");
  await app.tap(/^Chloe$/);
  await app.type("Date", addDays(date, 1));
  await app.tap(/^Move/);
  await app.control(/^Dana Reyes, Cut.*with Chloe/).waitFor();
  await app.control(`Book with Chloe, ${formatDate(addDays(date, 1), business)}`).waitFor();
  await app.see("Only Ana, Chloe");

  // Neither the list nor the rail drops typing unasked.
  await app.tap("Add");
  await app.tap("New client");
  await app.type("Name", "Half Typed");
  for (const way of ["Schedule", "Eli Moreau"]) {
    await app.tap(way);
    await app.tap("Keep editing");
    assert.equal(await app.field("Name").inputValue(), "Half Typed");
  }
  await app.tap("Eli Moreau");
  await app.tap("Discard");
  await app.see("Total spend");
  assert.equal(await app.control("Eli Moreau").getAttribute("aria-current"), "true");
  await checkScreen("desk client");
  await app.tap("Close");
  await app.see("Choose a client");
});
