import assert from "node:assert/strict";

import { addDays } from "../domain/time/dates.js";
import { dateOf } from "../domain/time/zone.js";
import { openSchedule } from "../server/testing/openSchedule.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";

const openTomorrow = (server) => openSchedule(server, addDays(dateOf(Date.now(), "America/New_York"), 1));
const slotPath = (salon, clock) => `/app/NewAppointment?staffId=${salon.ana}&start=${salon.at(clock)}`;

/** Waits for what the phone has queued to reach the server. */
async function appointmentsOnce(salon, isDone) {
  for (let tries = 0; tries < 100; tries++) {
    const appointments = await salon.appointments();
    if (isDone(appointments)) return appointments;
    await new Promise((resolve) => setTimeout(resolve, 200));
  }
  throw new Error(`The server never got the change: ${JSON.stringify(await salon.appointments())}`);
}

journey(
  "acceptance 2, conflict check: an overlap warns, and saves only when the owner overrides",
  async ({ server, open }) => {
    const salon = await openTomorrow(server);
    await salon.addMember("Chloe");
    await salon.addClient();
    await salon.book("10:00", { clientId: (await salon.addClient({ name: "Farah Khan", phone: "212 555 0100" })).id });

    const app = await open({ as: salon.owner, path: slotPath(salon, "10:30") });
    await app.see("Recent clients");
    await app.screenshot("booking-client");
    await app.tap("Jo Walker");
    await app.screenshot("booking-service");
    await app.tap("Cut");
    await app.type("Date", "0027-01-12");
    await app.see("The start must be between 1970 and 2199.");
    await app.type("Date", salon.date);
    await app.type("End", "10:00");
    await app.see("The end must be after the start.");
    await app.type("End", "11:00");
    await app.see("Ana is already booked: Farah Khan · Cut, overlaps by 30 min.");
    await app.screenshot("booking-form");

    await app.tap("Save appointment");
    await app.see("10:00 – 11:00 am · overlaps by 30 min");
    await app.see("Book 10:30 am with Chloe");
    await app.screenshot("booking-conflict");
    await app.tap("Go back");
    assert.equal((await salon.appointments()).length, 1);

    await app.tap("Save appointment");
    await app.tap("Override and double-book Ana");
    const [, saved] = await appointmentsOnce(salon, ({ length }) => length === 2);
    assert.deepEqual([saved.start, saved.end, saved.override], [salon.at("10:30"), salon.at("11:00"), true]);
  },
);

journey("a recent client is booked in four taps: slot, client, service, save", async ({ server, open }) => {
  const salon = await openTomorrow(server);
  const ben = await salon.addMember("Ben");
  const { id: clientId } = await salon.addClient();
  await salon.book("11:00");
  const app = await open({ as: salon.owner, path: `/app/Schedule?date=${salon.date}` });
  const column = app.control("Book with Ben");
  const { height } = await column.boundingBox();

  await column.click({ position: { x: 40, y: (height * 10.1) / 24 } });
  await app.tap("Jo Walker");
  await app.tap("Cut");
  await app.tap("Save appointment");

  await app.control(/Jo Walker.*confirmed/i).waitFor();
  const [saved] = await appointmentsOnce(salon, ({ length }) => length === 2);
  assert.deepEqual([saved.start, saved.staffId, saved.clientId], [salon.at("10:00"), ben, clientId]);

  // The schedule scrolls to a booking that would be out of view.
  await app.goTo(`NewAppointment?${new URLSearchParams({ staffId: ben, start: salon.at("20:00") })}`);
  for (const name of [/^Jo Walker (Last visit|No visits)/, /^Cut/, "Save appointment"]) await app.tap(name);
  const { y } = await app.control(/Jo Walker.*8:00/).boundingBox();
  assert.ok(y > 200 && y < 700, `The new booking is at ${y}.`);
});

journey("staff add a client in place, cannot override, and take the next free time", async ({ server, open }) => {
  const salon = await openTomorrow(server);
  const ben = await salon.addStaff();
  await salon.book("10:00", { staffId: ben.user.staffId });
  await salon.addClient({ phone: "212 555 0199" });

  const app = await open({ as: ben, path: `/app/NewAppointment?start=${salon.at("10:15")}`, timezoneId: "Asia/Tokyo" });
  await app.see("You have joined");
  await app.tap("Continue");
  await app.type("Search by name or phone", "Léa Dubois");
  await app.see("No client matches");
  await app.tap("New client");
  await app.type("Phone", "12");
  await app.tap("Add client");
  await app.see("Enter a full phone number");
  await app.type("Phone", "212 555 0199");
  await app.see("Already a client?");
  await app.screenshot("booking-known-number");
  await app.tap("Back");
  await app.tap("Keep editing");
  await app.type("Phone", "212 555 0100");
  await app.tap("Add client");
  await app.tap("Cut");
  await app.tap("Save appointment");
  await app.see("Only the owner can double-book.");
  await app.tap("Book 11:00 am with Ben");

  const [, saved] = await appointmentsOnce(salon, ({ length }) => length === 2);
  assert.equal(saved.start, salon.at("11:00"));
  assert.equal((await salon.owner.record("clients", saved.clientId)).name, "Léa Dubois");
});

journey("a series of visits shows its clash first, and moves from one date onwards", async ({ server, open }) => {
  const salon = await openTomorrow(server);
  const chloe = await salon.addMember("Chloe");
  await salon.addService();
  const { id: clientId } = await salon.addClient();
  await salon.owner.change("clientPrice.save", {
    id: newId(),
    clientId,
    serviceId: salon.service.id,
    priceCents: 4000,
  });
  const inWeeks = (weeks, clock) => salon.at(clock, addDays(salon.date, weeks * 7));
  await salon.book("10:00", { start: inWeeks(4, "10:00") });

  const app = await open({ as: salon.owner, path: slotPath(salon, "09:00"), viewport: { width: 360, height: 740 } });
  await app.tap("Jo Walker");
  await app.tap("Cut, $40.00");
  await app.tap("Add another service");
  await app.tap("Colour");
  await app.tap("Colour");
  await app.tap("Chloe");
  await app.screenshot("booking-part");
  await app.tap("Done");
  await app.tap("10:00 am");
  await app.see("Until 12:30 pm · $135.00 in all");
  await app.screenshot("booking-visit");
  await app.tap("Repeat");
  await app.tap("Decrease times");
  await app.tap("Decrease times");
  await app.see("Ana is already booked on 1 of 4 dates.");
  await app.text("Free").last().scrollIntoViewIfNeeded();
  await app.screenshot("booking-series");
  await app.tap("Save series");
  await app.screenshot("booking-series-conflict");
  await app.tap("Book 3 of 4 dates");

  const series = (await appointmentsOnce(salon, ({ length }) => length === 7)).filter(({ seriesId }) => seriesId);
  await app.page.goto(`${server.url}/app/Reschedule?id=${series[2].id}`);
  await app.tap("This and following (4)");
  await app.type("Start", "13:00");
  await app.screenshot("booking-reschedule");
  await app.tap("Move appointment");
  const moved = await appointmentsOnce(salon, (all) => all.some(({ movedAt }) => movedAt));
  assert.deepEqual(
    moved.filter(({ seriesId }) => seriesId).map(({ start, staffId }) => [start, staffId]),
    [
      [0, "10:00", "11:00"],
      [8, "13:00", "14:00"],
      [12, "13:00", "14:00"],
    ].flatMap(([weeks, cut, colour]) => [
      [inWeeks(weeks, cut), salon.ana],
      [inWeeks(weeks, colour), chloe],
    ]),
  );
});

journey("a booking made offline that loses its slot is settled from Needs attention", async ({ server, open }) => {
  const salon = await openTomorrow(server);
  await salon.addClient();
  const app = await open({ as: salon.owner, path: slotPath(salon, "09:00") });
  await app.tap("Jo Walker");
  await app.page.context().setOffline(true);
  await app.tap("Cut");
  await app.tap("Save appointment");
  await app.see("Booked for");
  await salon.askToBook("09:00");
  await app.page.context().setOffline(false);

  await app.tap(/attention/i);
  await app.see("the client has not been told");
  await app.screenshot("booking-attention");
  await app.tap("Book 10:00 am with Ana");
  await app.see("Nothing needs attention");
  const [, settled] = await appointmentsOnce(salon, ({ length }) => length === 2);
  assert.equal(settled.start, salon.at("10:00"));
});

journey(
  "the desk changes its mind: undo, reopen, edit and a quiet move, beside a colleague",
  async ({ server, open }) => {
    const salon = await openTomorrow(server);
    const ben = await salon.addMember("Ben");
    const colour = await salon.addService();
    const { id: clientId } = await salon.addClient({ email: "jo@example.com", alert: "Allergic to PPD" });
    const { id } = await salon.book("10:00", { clientId, start: salon.at("10:00", addDays(salon.date, 7)) });
    const desk = await salon.addStaff({ name: "Rita", role: "desk" });
    const app = await open({ as: desk, path: `/app/Appointment?id=${id}` });
    await app.tap("Continue");
    await app.see("Allergic to PPD");

    await app.page.context().setOffline(true);
    for (const name of ["Cancel", "Tell the client"]) await app.tap(name);
    await app.see("Jo Walker will not be told.");
    for (const name of ["Cancel appointment", "Undo", "Mark complete", "Mark complete"]) await app.tap(name);
    await app.see(/^1 visit · last/);
    for (const name of ["Reopen", "Reopen appointment", "Add a note"]) await app.tap(name);
    await app.see("No visits yet");
    await app.type("Note for this visit", "Cooler than last time.");
    for (const name of ["Save note", "Edit", "Service", "Colour", "Save changes"]) await app.tap(name);
    await app.page.context().setOffline(false);
    await appointmentsOnce(salon, ([saved]) => saved.serviceId === colour.id);

    await app.tap("Reschedule");
    await app.type("Start", "10:15");
    await salon.owner.change("appointment.move", { id, staffId: ben, notify: false });
    await app.see(/^Now .* with Ben/);
    for (const name of ["Tell the client", "Move appointment"]) await app.tap(name);
    await app.see("10:15 – 11:45 am · Ben");
    const [{ status, staffId, note }] = await appointmentsOnce(salon, ([saved]) => saved.movedAt);
    assert.deepEqual([status, staffId, note], ["confirmed", ben, "Cooler than last time."]);
    assert.deepEqual(
      server.outbox().flatMap(({ to, subject }) => (to === "jo@example.com" ? [subject] : [])),
      ["Your appointment at Test Salon is confirmed", "Your appointment at Test Salon has changed"],
    );
  },
);

journey("Undo brings back a double-booking, but not over a newer booking", async ({ server, open }) => {
  const salon = await openTomorrow(server);
  await salon.book("10:00");
  const { id } = await salon.book("10:15", { override: true });
  const app = await open({ as: salon.owner, path: `/app/Appointment?id=${id}` });
  async function cancel() {
    for (const name of ["Cancel", "Cancel appointment"]) await app.tap(name);
    await appointmentsOnce(salon, ([, second]) => second.status === "cancelled");
  }

  await cancel();
  await app.tap("Undo");
  const [, restored] = await appointmentsOnce(salon, ([, second]) => second.status === "confirmed");
  assert.equal(restored.override, true);

  await cancel();
  await salon.book("10:30", { override: true });
  await salon.owner.change("appointment.save", { id, note: "Given away" });
  await app.see("Given away");
  await app.tap("Undo");
  await app.see("Ana is already booked");
  assert.equal((await salon.appointments())[1].status, "cancelled");
});
