import assert from "node:assert/strict";

import { addDays, startOfWeek, weekdayOf } from "../domain/time/dates.js";
import { dateOf } from "../domain/time/zone.js";
import { openSchedule } from "../server/testing/openSchedule.js";
import { journey } from "./support/journey.js";

const ZONE = "America/New_York";
const nextSaturday = () => addDays(startOfWeek(dateOf(Date.now(), ZONE)), 12);

journey(
  "an owner sets up a room, a rota and a day off, and books a chain in seven taps offline",
  async ({ server, open }) => {
    const salon = await openSchedule(server, nextSaturday());
    const { owner } = salon;
    const ben = await salon.addMember("Ben");
    const colour = await salon.addService();
    await salon.addClient();
    await salon.book("15:00");
    const app = await open({ as: owner, path: "/app/Rooms" });

    await app.tap("New room");
    await app.type("Name", "Colour bar");
    for (const name of ["Colour", "Save"]) await app.tap(name);
    await app.see("Colour bar");

    await app.goTo(`ServiceForm?id=${colour.id}`);
    for (const name of ["Price or duration by member", "Ben"]) await app.tap(name);
    await app.type("Their price", "110");
    for (const name of ["Done", "Save"]) await app.tap(name);
    await app.seeNo("Gap and clean-up");

    await app.goTo(`StaffForm?id=${ben}`);
    for (const name of ["Works the opening hours", "Increase weeks", "Week 2", "Saturday", "Working", "Done", "Save"])
      await app.tap(name);
    await app.seeNo("Takes appointments");

    await app.goTo(`Roster?date=${salon.date}`);
    await app.control(/^Ben, Sat.*, Off$/).waitFor();
    for (const name of [/^Ana, Sat/, "Working", "Save for this day"]) await app.tap(name);
    await app.see(/1 appointment/);
    for (const name of [/^Ana, Sat.*this day only/, "Back to the usual hours"]) await app.tap(name);
    await app.seeNo(/1 appointment/);
    await app.tap("Back");

    await app.page.context().setOffline(true);
    for (const name of ["Add", "Find a time", "Colour", "Cut", "Saturday", "9:00 am", "Jo Walker"]) await app.tap(name);
    await app.see(/^Booked for Sat/);
    await app.page.context().setOffline(false);
    let visit = [];
    while (visit.length < 2) visit = (await salon.appointments()).filter(({ visitId }) => visitId);
    assert.deepEqual([weekdayOf(dateOf(visit[0].start, ZONE)), visit[0].end], ["sat", visit[1].start]);
    assert.equal(visit[0].resourceId, (await owner.records("resources"))[0].id);
    assert.equal((await owner.record("services", colour.id)).byStaff[0].priceCents, 11000);
  },
);

journey("the desk puts a client on the waitlist, hears of a free time, and books it", async ({ server, open }) => {
  const salon = await openSchedule(server, nextSaturday());
  await salon.addClient();
  const app = await open({ as: await salon.addStaff({ name: "Dee", role: "desk" }), path: "/app/FindTime" });

  for (const name of ["Continue", "Cut", "Evening"]) await app.tap(name);
  await app.see("Nothing is free for six months");
  for (const name of ["Add to waitlist", "Jo Walker", "Save"]) await app.tap(name);
  await app.see("Added to the waitlist");
  while (!(await salon.owner.records("waitlist")).length);

  await salon.owner.change("shift.save", { staffId: salon.ana, date: salon.date, ranges: [["12:00", "18:00"]] });
  await app.goTo("Notifications");
  await app.tap("A time has freed up");
  await app.control("Message").waitFor();
  for (const name of ["Book", "5:00 pm", "Book"]) await app.tap(name);
  await app.see(/^Booked for Sat/);
  await app.goTo("Waitlist");
  await app.see("Nobody is waiting");
});
