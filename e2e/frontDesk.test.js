import assert from "node:assert/strict";

import { addDays } from "../domain/time/dates.js";
import { addShampoo } from "../server/testing/checkoutFixtures.js";
import { openSchedule } from "../server/testing/openSchedule.js";
import { journey } from "./support/journey.js";
import { controlLink } from "./support/link.js";

const today = "2027-01-12";
// 08:30 in New York, so that the whole working day is ahead.
const loadedAt = Date.now();
const now = () => Date.parse(`${today}T13:30:00Z`) + Date.now() - loadedAt;

async function tapAll(app, ...names) {
  for (const name of names) await app.tap(name);
}

journey(
  "the front desk runs a day for two stylists, and sees nobody's pay",
  async ({ server, open }) => {
    const salon = await openSchedule(server, today);
    const { owner } = salon;
    const [ben, cleo] = [
      await salon.addMember("Ben", { commissionPct: 40 }),
      await salon.addMember("Cleo", { commissionPct: 50 }),
    ];
    await owner.change("staff.save", { id: salon.ana, bookable: false });
    const shampoo = await addShampoo(salon);
    await salon.addClient({ name: "Kim Lee" });
    await salon.book("10:00", { staffId: ben, clientId: (await salon.addClient({ email: "jo@example.com" })).id });
    const app = await open({ as: await salon.addStaff({ name: "Dee", role: "desk", commissionPct: 0 }) });
    await app.tap("Continue");
    await app.goTo("Till");
    await app.type("Opening float", "100");
    await app.tap("Save the float");

    await app.goTo(`NewAppointment?staffId=${ben}&start=${salon.at("10:00")}`);
    await tapAll(app, "Kim Lee", "Cut", "Save appointment");
    await app.see("Only the owner can double-book.");
    await app.screenshot("desk clash");
    await app.tap(/^Book 10:00.* with Cleo/);

    await salon.askToBook("14:00", { staffId: cleo, email: "mina@example.com" });
    await app.tap("Accept");
    await app.goTo("Schedule");
    await app.screenshot("desk day");
    await app.tap("List");

    for (const client of ["Jo Walker", "Kim Lee"]) {
      await tapAll(app, client, "Arrived", "Check out");
      await app.screenshot("desk cart");
      await tapAll(app, "20%", "Cash", "Take $64.00", "Done");
    }
    await app.tap("More");
    await app.see("Dee · Front desk");
    await app.screenshot("desk more");
    for (const hidden of ["Analytics", "Marketing", "Books"]) await app.seeNo(hidden);
    await tapAll(app, "Sales", /Kim Lee/);
    await app.see("Sale 2");
    await app.screenshot("desk sale");
    assert.equal(await app.control("Refund").count(), 0);
    await app.goTo(`ProductForm?id=${shampoo.id}`);
    await app.see("Price, set by the owner");
    await app.screenshot("desk product");
    await app.seeNo(/^Cost/);
    await app.goTo("Earnings");
    await app.see("My earnings");
    await app.screenshot("desk earnings");
    await app.seeNo("Cleo");
    await app.goTo("Till");
    await app.see("$228.00");
    await app.type("Counted cash", "228");
    await app.tap("Close the till");
    while (!(await owner.records("tills"))[0].closedAt) await app.page.waitForTimeout(100);
    await app.screenshot("desk till");

    const pay = (await owner.records("commissions")).map(({ staffId, amountCents, tipCents }) => [
      staffId,
      [amountCents, tipCents],
    ]);
    assert.deepEqual(Object.fromEntries(pay), { [ben]: [2000, 1000], [cleo]: [2500, 1000] });
    assert.deepEqual(
      (await salon.appointments()).map(({ status }) => status),
      ["completed", "completed", "confirmed"],
    );
    assert.deepEqual(
      (await owner.records("sales")).map(({ needsReview }) => needsReview),
      [false, false],
    );
  },
  { now },
);

journey(
  "Needs attention has a way out of each refusal, and a broken screen spares the rest",
  async ({ server, open }) => {
    const salon = await openSchedule(server, addDays(today, 2));
    const { owner } = salon;
    const ben = await salon.addMember("Ben");
    const [jo, kim] = [await salon.addClient(), await salon.addClient({ name: "Kim Lee" })];
    const booked = await salon.book("15:00", { clientId: jo.id });
    const app = await open({ as: owner, path: "/app/Clients" });
    await app.see("Kim Lee");
    const link = await controlLink(app.page.context());
    link.down = true;
    await app.page.reload();
    await app.see("Offline");
    for (const [client, staffId, clock] of [
      ["Kim Lee", salon.ana, "10:00"],
      ["Jo Walker", ben, "12:00"],
    ]) {
      await app.goTo(`NewAppointment?staffId=${staffId}&start=${salon.at(clock)}`);
      await tapAll(app, client, "Cut", "Save appointment");
      await app.seeNo("Save appointment");
    }
    await app.goTo(`Appointment?id=${booked.id}`);
    await tapAll(app, "Cancel", "Cancel appointment");
    await app.see("3 changes saved on this phone");
    await owner.change("client.delete", { id: kim.id });
    await owner.change("staff.save", { id: ben, active: false });
    await owner.change("appointment.setStatus", { id: booked.id, status: "completed" });

    link.down = false;
    await app.page.goto(`${server.url}/app/NeedsAttention`);
    await app.see("3:00 pm");
    await app.see("so it cannot become cancelled");
    await app.screenshot("attention");
    await app.tap("Discard");
    await app.seeNo("Kim Lee");
    await app.screenshot("attention discarded");
    await tapAll(app, "Undo", "Choose a client or walk-in");
    await app.screenshot("attention client");
    await app.tap("Walk-in");
    await app.tap(/^Book 12:00.* with Ana/);
    await app.seeNo("Ben is no longer on the team");
    await app.screenshot("attention cancellation");
    await app.tap("Discard");
    await app.see("Nothing needs attention");
    while ((await salon.appointments()).length < 3) await app.page.waitForTimeout(100);
    assert.deepEqual(
      (await salon.appointments()).map(({ clientId }) => clientId),
      [null, jo.id, jo.id],
    );

    await app.page.evaluate(() => (console.error = () => {}));
    await app.page.route("**/deliveries", (route) => route.fulfill({ json: { deliveries: [null] } }), { times: 1 });
    await app.goTo("SendLog");
    await app.see("This screen could not be shown");
    await app.screenshot("attention broken screen");
    await app.tap("Try again");
    await app.seeNo("This screen could not be shown");
    await app.tap("Back");
  },
  { now },
);
