import assert from "node:assert/strict";
import { after, test } from "node:test";

import { limits } from "../../domain/core/limits.js";
import { addDays } from "../../domain/time/dates.js";
import { openSchedule } from "../testing/openSchedule.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

// 10:20 on Monday 11 January in New York.
const server = await startTestServer({ now: () => Date.parse("2027-01-11T15:20:00Z") });
after(() => server.close());

const open = (overrides) => openSchedule(server, "2027-01-12", overrides);

test("slots are free, future and inside hours, on a 15-minute grid from opening time", async () => {
  const salon = await openSchedule(server, "2027-01-11", { hours: { mon: [["09:10", "13:00"]] } });
  await salon.book("11:55", { end: salon.at("12:10") });
  await salon.owner.change("business.save", { minNoticeMin: 0 });
  assert.deepEqual(
    await salon.freeStarts({ to: "2027-01-12" }),
    ["10:25", "10:40", "10:55"].map((clock) => salon.at(clock)),
  );
  for (const clock of ["09:10", "10:30", "11:10", "12:10", "14:10"]) {
    assert.equal((await salon.askToBook(clock)).status, 409, clock);
  }
  assert.equal((await salon.askToBook("10:25")).status, 201);
});

test("members work the business's hours and perform every service, unless given their own", async () => {
  const salon = await open();
  const hours = {
    tue: [
      ["08:00", "09:00"],
      ["12:00", "13:15"],
    ],
  };
  const ben = await salon.addMember("Ben", { hours });
  await salon.addMember("Chloe", { serviceIds: [] });
  await salon.addMember("Dev", { active: false });
  assert.deepEqual(
    await salon.freeStarts({ staffId: ben }),
    ["08:00", "12:00", "12:15"].map((clock) => salon.at(clock)),
  );
  const { slots } = (await salon.askSlots()).body;
  assert.deepEqual(new Set(slots.map(({ staffId }) => staffId)), new Set([ben, salon.ana]));
  assert.equal(slots.length, 29 + 3);
});

test("twenty simultaneous requests for one slot give exactly one booking", async () => {
  const salon = await open();
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, index) => salon.askToBook("10:00", { name: `Client ${index}` })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, ...Array(19).fill(409)]);
  assert.equal((await salon.appointments()).length, 1);
  assert.equal((await salon.owner.records("clients")).length, 1);
});

test("a repeated id is answered again and books once", async () => {
  const salon = await open();
  const id = newId();
  const [first, again] = await Promise.all([salon.askToBook("10:00", { id }), salon.askToBook("10:00", { id })]);
  assert.deepEqual([first.status, again.status, again.body], [201, 201, first.body]);
  assert.deepEqual(
    (await salon.appointments()).map(({ status, source }) => [status, source]),
    [["requested", "marketplace"]],
  );
  assert.equal((await salon.askToBook("12:00", { id: (await salon.book("14:00")).id })).status, 409);
});

test("a booking joins a client only when the name matches too, never edits them, and reveals nothing", async () => {
  const salon = await open();
  const { id: clientId } = await salon.addClient({ name: "Zoë Walker", email: "walkers@example.com" });
  await salon.owner.change("clientPrice.save", {
    id: newId(),
    clientId,
    serviceId: salon.service.id,
    priceCents: 4000,
  });
  const before = await salon.owner.record("clients", clientId);

  const known = await salon.askToBook("10:00", {
    name: " zoe  walker",
    email: "Walkers@example.com",
    phone: "212 555 0100",
  });
  const relative = await salon.askToBook("11:00", { name: "Sam Walker", email: "walkers@example.com" });
  assert.deepEqual(Object.keys(known.body), ["id", "serviceId", "staffId", "start", "end", "status", "source"]);
  assert.deepEqual(Object.keys(relative.body), Object.keys(known.body));
  assert.deepEqual(
    (await salon.appointments()).map((one) => [one.clientId === clientId, one.priceCents]),
    [
      [true, 4000],
      [false, 5000],
    ],
  );
  assert.deepEqual(await salon.owner.record("clients", clientId), before);
});

test("one contact can have only so many requests waiting, under any names", async () => {
  const salon = await open();
  const ask = (index) =>
    salon.askToBook("10:00", {
      start: salon.at("10:00", addDays(salon.date, index)),
      name: `Name ${index}`,
      email: "keen@example.com",
    });
  const most = limits.openRequestsPerContact;
  for (let index = 0; index < most; index++) assert.equal((await ask(index)).status, 201);
  assert.equal((await ask(most)).status, 429);
  await salon.owner.change("appointment.setStatus", { id: (await salon.appointments())[0].id, status: "confirmed" });
  assert.equal((await ask(most)).status, 201);
});

test("free times follow a booking that moves or is cancelled, and every other edit that bears on them", async () => {
  const salon = await open();
  const countsByDay = async () => {
    const starts = await salon.freeStarts({ to: "2027-01-20" });
    return ["2027-01-12", "2027-01-20"].map((date) => starts.filter((start) => start.startsWith(date)).length);
  };
  assert.deepEqual(await countsByDay(), [29, 29]);
  const { id } = await salon.book("09:00");
  assert.deepEqual(await countsByDay(), [25, 29]);
  await salon.owner.change("appointment.move", { id, start: "2027-01-20T14:00:00Z" });
  assert.deepEqual(await countsByDay(), [29, 25]);
  await salon.owner.change("appointment.setStatus", { id, status: "cancelled" });
  assert.deepEqual(await countsByDay(), [29, 29]);

  const firstHour = { start: salon.at("09:00"), end: salon.at("10:00") };
  const blocks = [{ deviceEventId: "dentist", start: salon.at("16:00"), end: salon.at("17:00") }];
  const edits = [
    ["timeOff.save", { id: newId(), staffId: salon.ana, ...firstHour }, [25, 29]],
    [
      "calendarBlocks.replace",
      { staffId: salon.ana, from: salon.at("00:00"), to: salon.at("23:00"), blocks },
      [21, 29],
    ],
    ["service.save", { id: salon.service.id, durationMin: 120 }, [17, 25]],
    ["business.save", { hours: { wed: [["09:00", "17:00"]] } }, [0, 25]],
    ["staff.save", { id: salon.ana, serviceIds: [] }, [0, 0]],
  ];
  for (const [type, data, counts] of edits) {
    await salon.owner.change(type, data);
    assert.deepEqual(await countsByDay(), counts, type);
  }
});

test("a service that is hidden from the listing has no slots and cannot be booked from outside", async () => {
  const salon = await open();
  await salon.owner.change("profile.showService", { id: salon.service.id, listed: false });
  assert.deepEqual(await salon.freeStarts(), []);
  const { status, body } = await salon.askToBook("10:00");
  assert.deepEqual([status, body.error.message], [409, "That service cannot be booked online."]);
  await salon.book("10:00");
});

test("bad input is refused clearly", async () => {
  const salon = await open();
  const answers = [
    [200, await salon.askSlots({ to: addDays(salon.date, 61) })],
    [422, await salon.askSlots({ to: addDays(salon.date, 62) })],
    [422, await salon.askSlots({ to: "2027-01-11" })],
    [422, await salon.askSlots({ from: "soon" })],
    [404, await salon.askSlots({ serviceId: newId() })],
    [404, await salon.askSlots({ staffId: newId() })],
    [404, await server.request("GET", `/public/businesses/${newId()}/slots`)],
    [404, await server.request("POST", "/public/businesses/nobody/bookings", {})],
    [422, await salon.askToBook("10:00", { name: " " })],
    [422, await salon.askToBook("10:00", { phone: "12" })],
    [422, await salon.askToBook("10:00", { source: "manual" })],
    [404, await salon.askToBook("10:00", { staffId: newId() })],
  ];
  assert.deepEqual(
    answers.map(([, { status }]) => status),
    answers.map(([status]) => status),
  );
  assert.deepEqual([await salon.appointments(), await salon.owner.records("clients")], [[], []]);
});

test("the sample salon has a schedule on any day, clock changes included", async (t) => {
  for (const [time, timeZone] of [
    ["2027-03-14T18:00:00Z", "America/New_York"],
    ["2027-10-30T22:30:00Z", "Europe/Berlin"],
  ]) {
    const sampleServer = await startTestServer({ now: () => Date.parse(time) });
    t.after(() => sampleServer.close());
    const owner = sampleServer.actAs((await sampleServer.request("POST", "/auth/sample", { timeZone })).body);
    const statuses = new Set((await owner.records("appointments")).map(({ status }) => status));
    assert.deepEqual([...statuses].sort(), ["cancelled", "completed", "confirmed", "no_show", "requested"]);
  }
});
