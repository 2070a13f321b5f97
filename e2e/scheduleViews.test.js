import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";

import { addDays, minutesOfClock } from "../domain/time/dates.js";
import { formatDate } from "../domain/time/format.js";
import { toIso } from "../domain/time/units.js";
import { dateOf, instantAt } from "../domain/time/zone.js";
import { newId } from "../server/testing/testClient.js";
import { fingerOn } from "./support/finger.js";
import { journey } from "./support/journey.js";

const ZONE = "America/New_York";

/** Ana's salon with some colleagues, and ways to fill a day next week. */
async function salonWith(server, colleagues) {
  const salon = await server.createSalon();
  const { owner, service } = salon;
  const date = addDays(dateOf(Date.now(), ZONE), 7);
  const at = (clock) => toIso(instantAt(date, minutesOfClock(clock), ZONE));
  const staff = { Ana: owner.user.staffId };
  for (const name of colleagues) staff[name] = (await owner.change("staff.save", { id: newId(), name })).id;

  async function book(name, member, clock, fields) {
    const client = await salon.addClient({ name });
    const data = { id: newId(), clientId: client.id, serviceId: service.id, staffId: staff[member], start: at(clock) };
    return (await owner.change("appointment.book", { ...data, ...fields })).id;
  }

  /** Waits until the server's copy of an appointment has these fields. */
  async function saved(id, fields) {
    const read = async () => {
      const record = await owner.record("appointments", id);
      return Object.fromEntries(Object.keys(fields).map((field) => [field, record[field]]));
    };
    const deadline = Date.now() + 15_000;
    while (Date.now() < deadline && JSON.stringify(await read()) !== JSON.stringify(fields)) await setTimeout(50);
    assert.deepEqual(await read(), fields);
  }

  return { ...salon, date, at, staff, book, saved, path: `/app/Schedule?date=${date}` };
}

async function boxOf(app, name) {
  await app.control(name).click({ trial: true });
  return app.control(name).boundingBox();
}

journey("a long press drags or resizes an appointment, and nothing moves until confirmed", async ({ server, open }) => {
  const { owner, at, staff, book, saved, path } = await salonWith(server, ["Ben", "Chloe", "Dev", "Esme", "Finn"]);
  const id = await book("Ivo Petrov", "Ana", "10:00");
  await book("Hana Silva", "Ben", "10:00");
  const app = await open({ as: owner, path });
  const finger = await fingerOn(app.page);
  let card = await boxOf(app, "Ivo Petrov");
  const [hour, column] = [card.height + 2, card.width + 4];

  await finger.hold({ x: card.x + 30, y: card.y + 20 });
  await finger.slide({ right: column, down: hour / 2 });
  await app.see("Ben is already booked, overlaps by 30 min");
  await app.screenshot("schedule-drag-conflict");
  await finger.up();
  await app.see("Hana Silva · Cut");
  await app.tap("Go back");
  await saved(id, { start: at("10:00"), staffId: staff.Ana });

  await app.seeNo("Next free");
  await finger.hold({ x: card.x + 30, y: card.y + 20 });
  await finger.slide({ right: 2 * column, down: hour * (66 / 60) });
  await app.see("11:05 am – 12:05 pm");
  await app.see("Chloe is free");
  await finger.up();
  await app.see("Ivo Petrov has no email or phone, so will not be told.");
  await app.tap("Move appointment");
  await saved(id, { start: at("11:05"), end: at("12:05"), staffId: staff.Chloe });

  card = await boxOf(app, /^Ivo Petrov.*with Chloe/);
  await finger.hold({ x: card.x + 30, y: card.y + card.height - 6 });
  await finger.slide({ down: hour / 2 });
  await app.see("11:05 am – 12:35 pm");
  await app.screenshot("schedule-resize");
  await finger.up();
  await app.tap("Change length");
  await saved(id, { start: at("11:05"), end: at("12:35") });

  // With a mouse, letting go over the card must not open it.
  card = await boxOf(app, "Hana Silva");
  await app.page.mouse.move(card.x + 30, card.y + 10);
  await app.page.mouse.down();
  await app.see("Ben is free");
  await app.page.mouse.move(card.x + 30, card.y + 10 + hour / 4, { steps: 4 });
  await app.page.mouse.up();
  await app.tap("Keep as it was");

  await app.page.touchscreen.tap(card.x + 30, card.y + hour * 2.6);
  await app.see("New appointment");
  const { searchParams } = new URL(app.page.url());
  assert.deepEqual([searchParams.get("start"), searchParams.get("staffId")], [at("12:30"), staff.Ben]);
  await app.tap("Back");

  // Held at an edge, a drag turns to more members, and scrolls the day.
  card = await boxOf(app, "Hana Silva");
  await finger.hold({ x: card.x + 30, y: card.y + 20 });
  await finger.slide({ right: 385 - card.x - 30 });
  await app.see("Finn is free");
  await finger.slide({ right: -1.5 * column, down: 770 - card.y - 20 });
  await app.see("outside Esme's working hours");
  await finger.up();
  await app.see("with Esme");
});

journey("a sick day: time off lists its appointments, to reassign, move or cancel", async ({ server, open }) => {
  const { owner, date, at, staff, book, saved, path } = await salonWith(server, ["Ben", "Chloe"]);
  const dana = await book("Dana Reyes", "Ben", "09:00");
  const eli = await book("Eli Moreau", "Ben", "11:00");
  const gus = await book("Gus Tanaka", "Ben", "13:00");
  await book("Hana Silva", "Ana", "09:30");
  const app = await open({ as: owner, path, viewport: { width: 360, height: 740 } });

  await app.tap("Add");
  await app.tap("Time off");
  await app.tap("Who");
  await app.tap("Ben");
  assert.equal(await app.field("First day").inputValue(), date);
  await app.type("Last day", addDays(date, -1));
  await app.type("Note", "Sick");
  await app.tap("Save time off");
  await app.see("The end must be after the start.");
  await app.type("Last day", date);
  await app.see("This covers 3 appointments");
  await app.screenshot("time-off-form");
  await app.tap("Save time off");
  await app.see("3 appointments to sort out");
  await app.screenshot("time-off-affected");

  await app.tap("Done");
  await app.see("To be moved");
  await app.screenshot("schedule-sick-day");
  await app.tap("Time off, Sick");

  await app.tap("Reassign Dana Reyes");
  await app.see("Ana is already booked");
  await app.tap("Chloe");
  await app.tap("Reassign appointment");
  await saved(dana, { staffId: staff.Chloe, start: at("09:00") });

  await app.tap("Move Eli Moreau");
  await app.tap("Ana");
  await app.tap("Reassign appointment");
  await saved(eli, { staffId: staff.Ana });

  await app.tap("Cancel Gus Tanaka");
  await app.tap("Staff unavailable");
  await app.screenshot("appointment-cancel");
  await app.tap("Cancel appointment");
  await saved(gus, { status: "cancelled", cancelReason: "Staff unavailable" });
  await app.see("No appointments in the way");

  await app.tap("Remove time off");
  await app.tap("Remove");
  await app.see("Dana R.");
  await app.seeNo("Sick");
});

journey("a team of twelve: swipe, jump, filter, week, list, requests and statuses", async ({ server, open }) => {
  const names = "Ben,Chloe,Dev,Esme,Finn,Gia,Hugo,Ines,Jun,Kit,Maximiliana Featherstonehaugh".split(",");
  const salon = await salonWith(server, names);
  const { owner, business, service, date, at, staff, book, saved, path } = salon;
  const colour = { id: newId(), name: "Colour", durationMin: 90, priceCents: 9500, gapStartMin: 30, gapMin: 40 };
  await owner.change("service.save", { ...colour, bufferMin: 15 });
  const dana = await book("Dana Reyes", "Ana", "09:00");
  await book("Eli Moreau", "Ana", "10:00", { serviceId: colour.id });
  await book("Jo Walker", "Ben", "09:30", { end: at("09:45") });
  await book("Kemi Adeyemi", "Chloe", "11:00");
  await book("Wolfeschlegelsteinhausen Bergerdorff", "Chloe", "11:30", { override: true });
  await book("Vera Novak", "Dev", "10:00");
  const blocks = [{ deviceEventId: "e1", start: at("13:00"), end: at("14:00") }];
  await owner.change("calendarBlocks.replace", { staffId: staff.Ana, from: at("00:00"), to: at("24:00"), blocks });
  const [gus, hana] = [newId(), newId()];
  for (const [id, name, clock] of [
    [gus, "Gus Tanaka", "10:30"],
    [hana, "Hana Silva", "12:30"],
  ]) {
    const request = { id, name, serviceId: service.id, staffId: staff.Ben, start: at(clock), source: "marketplace" };
    await server.request("POST", `/public/businesses/${business.id}/bookings`, {
      ...request,
      email: `${id}@example.com`,
    });
  }

  const tablet = await open({ as: owner, path, viewport: { width: 1180, height: 820 } });
  await tablet.see("Vera N.");
  await tablet.screenshot("schedule-tablet");
  await tablet.page.close();

  const app = await open({ as: owner, path });
  const finger = await fingerOn(app.page);
  await app.see("free to book");
  await app.screenshot("schedule-day");
  const card = await boxOf(app, "Gus Tanaka");
  await finger.swipe({ x: card.x + 30, y: card.y + 30 }, { down: -150 });
  assert.ok((await app.control("Gus Tanaka").boundingBox()).y < card.y, "A card does not stop the day scrolling.");
  await app.tap("Next members, 9 more");
  await app.see("Vera N.");
  await finger.swipe({ x: 320, y: 600 }, { right: -200 });
  await app.see(formatDate(addDays(date, 1), {}));
  await app.see("No appointments — tap + to add one");
  await app.tap("Today");
  await app.tap("Jump to a date");
  await app.screenshot("schedule-jump");
  if (date.slice(0, 7) !== dateOf(Date.now(), ZONE).slice(0, 7)) await app.tap("Next month");
  await app.tap(formatDate(date, {}, "D MMMM YYYY"));

  await app.tap("Week");
  await app.control(`Ben, ${formatDate(date, {})}, 3 appointments`).waitFor();
  await app.screenshot("schedule-week-team");
  await app.tap("Ana, 2 appointments, open their week");
  await app.control("Eli Moreau").waitFor();
  await app.screenshot("schedule-week");
  await app.tap("List");
  await app.see("Busy · Ana");
  await app.tap("Filter by member");
  await app.tap("Show everyone");
  await app.see("Jo Walker");
  await app.screenshot("schedule-list");

  await app.tap("Pending 2");
  await app.screenshot("requests");
  await app.tap("Accept Gus Tanaka");
  await app.tap("Decline Hana Silva");
  await app.type("Reason", "<b>Full</b>");
  await app.tap("Decline request");
  await app.see("No requests waiting");
  await saved(gus, { status: "confirmed" });
  await saved(hana, { status: "cancelled", cancelReason: "<b>Full</b>" });
  await app.tap("Back");
  await app.see("Pending 0");

  await app.tap("Dana Reyes");
  await app.see("Booked directly");
  await app.screenshot("appointment");
  await app.tap("Mark complete");
  await app.see("Its time stays held");
  await app.tap("Mark complete");
  await saved(dana, { status: "completed" });
  await app.seeNo("Reschedule");
  await app.control("Check out").waitFor();

  const missed = await book("Omar Diaz", "Ben", "10:00", { start: toIso(instantAt(addDays(date, -8), 600, ZONE)) });
  await app.page.goto(`${server.url}/app/Appointment?id=${missed}`);
  await app.tap("No-show");
  await app.tap("Mark no-show");
  await saved(missed, { status: "no_show" });
});

journey("staff see only their own day, also offline, and a bad address breaks nothing", async ({ server, open }) => {
  const { addStaff, staff, book, saved, path } = await salonWith(server, []);
  const ben = await addStaff();
  staff.Ben = ben.user.staffId;
  await book("Dana Reyes", "Ana", "09:00");
  const eli = await book("Eli Moreau", "Ben", "09:00");
  const app = await open({ as: ben, path: "/app/Appointment?id=nothing" });
  await app.tap("Continue");
  await app.see("This appointment is not on this phone");
  await app.page.goto(`${server.url}/app/Schedule?date=2027-02-30`);
  await app.see("No appointments");

  await app.page.goto(server.url + path);
  await app.see("Eli M.");
  assert.equal(await app.text("Dana").count(), 0);
  assert.equal(await app.control("Filter by member").count(), 0);
  await server.stop();
  await app.tap("Eli Moreau");
  await app.tap("Mark complete");
  await app.see("This is not until");
  await app.tap("Mark complete");
  await app.tap("Back");
  await app.see("Offline. 1 change saved on this phone.");
  await app.see("Unpaid");
  await app.screenshot("schedule-staff-offline");
  await server.start();
  await saved(eli, { status: "completed" });
});

journey("a view that was left keeps its place, and shows what changed meanwhile", async ({ server, open }) => {
  const { owner, date, book, path } = await salonWith(server, ["Ben"]);
  const dana = await book("Dana Reyes", "Ana", "16:30");
  await book("Eli Moreau", "Ben", "16:00");
  const app = await open({ as: owner, path });
  await boxOf(app, "Dana Reyes");
  const place = await boxOf(app, "Eli Moreau");
  const weekShows = (count) => app.control(`Ben, ${formatDate(date, {})}, ${count}`).waitFor();

  await app.tap("Week");
  await weekShows("1 appointment");
  assert.equal(await app.text("Eli M.").count(), 0);
  await owner.change("appointment.setStatus", { id: dana, status: "cancelled" });
  await book("Gus Tanaka", "Ben", "15:00");
  await weekShows("2 appointments");

  await app.tap("Day");
  await app.see("Gus T.");
  assert.match(await app.control("Dana Reyes").getAttribute("aria-label"), /Cancelled$/);
  assert.deepEqual(await app.control("Eli Moreau").boundingBox(), place);

  await book("Hana Silva", "Ben", "14:00");
  await app.see("Hana S.");
  await app.tap("Week");
  await weekShows("3 appointments");
});

journey("the day turns to the member who has just been booked", async ({ server, open }) => {
  const { owner, service, staff, at, path, addClient } = await salonWith(server, ["Ben", "Chloe", "Dev", "Esme"]);
  await addClient();
  const app = await open({ as: owner, path });
  await app.control("Book with Ana").waitFor();
  await app.goTo(
    `NewAppointment?${new URLSearchParams({ staffId: staff.Esme, serviceId: service.id, start: at("10:00") })}`,
  );
  await app.tap("Jo Walker");
  await app.tap("Save appointment");
  await app.control(/^Jo Walker.*with Esme/).waitFor();
  await app.tap("Next members");
  await app.control("Book with Ana").waitFor();
});
