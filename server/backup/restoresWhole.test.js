import assert from "node:assert/strict";
import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { whyStranded } from "../../domain/schedule/stranded.js";
import { DAY, MINUTE } from "../../domain/time/units.js";
import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { SQLITE_FILE } from "../database/openDatabase.js";
import { clientLink } from "../pages/clientLink.js";
import { savedRequests } from "../support/savedRequests.js";
import { backUpInMemory } from "../testing/backUpInMemory.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";
import { newId } from "../testing/testClient.js";
import { backUp } from "./backup.js";
import { backUpIfDue } from "./dailyBackups.js";
import { restore } from "./restore.js";

const onSqlite = { skip: process.env.TEST_DATABASE_URL && "needs SQLite" };
const friday = (hour) => `2027-06-04T${hour}:00:00.000Z`;
const offer = (sendAt) => ({
  id: newId(),
  name: "Offer",
  channel: "email",
  audience: { type: "all" },
  body: "Hi",
  sendAt,
});
const subjectsTo = (salon, address) =>
  salon
    .sentTo(address)
    .flatMap(({ subject }) => subject.match(/Reminder|Offer/) ?? [])
    .sort();
const phoneOf = (salon, session) => createTestPhone(salon.server, { session, now: salon.server.services.now });

async function sell({ owner, service }, line) {
  const lines = [{ id: newId(), kind: "service", refId: service.id, qty: 1, unitCents: 5000, ...line }];
  const { id } = await owner.change("sale.save", { id: newId(), staffId: owner.user.staffId, taxRatePct: 0, lines });
  await owner.change("payment.record", {
    id: newId(),
    saleId: id,
    method: "cash",
    amountCents: 5000,
    status: "succeeded",
  });
  return id;
}

/** A kind's records, without empty fields, or those that say only how they were last written. */
const contentsOf = async (user, kind) =>
  Object.fromEntries(
    (await user.records(kind)).map(({ updatedAt, stamps, returnedAsOf, ...fields }) => [
      fields.id,
      Object.fromEntries(Object.entries(fields).filter(([, value]) => value)),
    ]),
  );

for (const first of ["owner", "staff member"]) {
  test(`clients and appointments come back as they were, from the ${first}'s phone first`, async (t) => {
    const salon = await startSalonOnClock(t);
    const { owner } = salon;
    const ben = await salon.addStaff();
    const jo = await salon.addClient({ email: "jo@example.com" });
    const [moved, cancelled] = [await salon.book(jo, friday(14)), await salon.book(jo, friday(16))];
    const restoreIt = await backUpInMemory(salon.server);

    await salon.pass(MINUTE);
    const kim = await salon.addClient({
      name: "Kim",
      email: "kim@example.com",
      phone: "212 555 0100 x12",
      tags: ["VIP"],
    });
    await owner.change("client.save", { id: jo.id, notes: "Allergic to dye" });
    await owner.change("client.withdrawLinks", { id: jo.id });
    await salon.setStatus(cancelled, "cancelled");
    await owner.change("appointment.move", { id: moved.id, start: friday(16) });
    await salon.pass(MINUTE);
    await salon.book(kim, friday(14));
    const room = await owner.change("resource.save", { id: newId(), name: "Basin" });
    const tint = { id: newId(), name: "Tint", durationMin: 30, priceCents: 900, resourceIds: [room.id] };
    await owner.change("service.save", tint);
    const bens = { id: newId(), clientId: kim.id, serviceId: tint.id, staffId: ben.user.staffId, start: friday(14) };
    await ben.change("appointment.book", bens);
    await owner.change("appointment.save", { id: bens.id, priceCents: 700, note: "Patch test" });
    await owner.change("timeOff.save", { id: newId(), staffId: ben.user.staffId, start: friday(18), end: friday(19) });
    await owner.change("shift.save", { staffId: ben.user.staffId, date: "2027-06-09", ranges: [] });
    const saleId = await sell(salon, { appointmentId: (await salon.book(kim, "2027-06-01T11:00:00Z")).id });
    const [, leaver] = [
      await salon.addStaff({ name: "Cy", serviceIds: [tint.id] }),
      await salon.addStaff({ name: "Di" }),
    ];
    await leaver.change("staff.leave", {});
    await salon.pass(MINUTE);

    const kinds = ["clients", "appointments", "services", "resources", "timeOff", "shifts"];
    const everything = () => Promise.all(kinds.map((kind) => contentsOf(owner, kind)));
    const team = async () =>
      (await owner.records("staff")).map((one) => [one.name, one.active, one.serviceIds ?? []]).sort();
    const told = () => salon.sentTo(jo.email).length + salon.sentTo(kim.email).length;
    const before = [await everything(), await team(), told()];
    const phones = [await phoneOf(salon, owner), await phoneOf(salon, ben)];
    await restoreIt();
    for (const phone of first === "owner" ? phones : [phones[1], ...phones]) await phone.sync();
    await salon.settle();

    assert.deepEqual(
      phones.flatMap((phone) => phone.refused()),
      [],
    );
    assert.deepEqual([await everything(), await team(), told()], before);
    assert.equal((await owner.record("sales", saleId)).needsReview, false);
    assert.ok(!(await owner.records("notifications")).some(({ kind }) => kind === "to_move"));
  });
}

test("what was done after the restore stands, a clash is listed, and sales keep the numbers that are free", async (t) => {
  const salon = await startSalonOnClock(t);
  const { owner } = salon;
  const [jo, gone] = [await salon.addClient(), await salon.addClient()];
  const restoreIt = await backUpInMemory(salon.server);
  await salon.pass(MINUTE);
  const lost = await salon.book(jo, friday(14));
  await owner.change("client.save", { id: jo.id, notes: "Lost", name: "Joanna" });
  const sales = [await sell(salon), await sell(salon), await sell(salon)];
  const phone = await phoneOf(salon, owner);

  await restoreIt();
  await salon.pass(MINUTE);
  const rival = await salon.book(jo, friday(14));
  await owner.change("client.save", { id: jo.id, notes: "Later" });
  await owner.change("client.delete", { id: gone.id });
  await sell(salon);
  await phone.sync();

  const { name, notes } = phone.get("clients", jo.id);
  assert.deepEqual([name, notes, phone.get("clients", gone.id)], ["Joanna", "Later", null]);
  assert.deepEqual(
    sales.map((id) => phone.get("sales", id).number),
    [4, 2, 3],
  );
  const why = () => phone.read(whyStranded, phone.get("appointments", lost.id), []);
  assert.match(why(), /clashes/);
  assert.equal(phone.all("notifications").filter(({ kind }) => kind === "to_move").length, 1);
  await phone.dispatch("appointment.move", { id: rival.id, start: friday(16) });
  assert.equal(why(), null);
  await phone.close();
});

for (const first of ["owner's", "stale"]) {
  test(`on a new machine, erasures and merges are made again, with the ${first} phone first`, async (t) => {
    const salon = await startSalonOnClock(t);
    const { owner, server } = salon;
    const ben = await salon.addStaff();
    const add = (name) => salon.addClient({ name, email: `${name}@example.com` });
    const [jo, joTwin, zelda, twin] = [await add("jo"), await add("joey"), await add("zelda"), await add("zeldatwin")];
    const [booked] = [await salon.book(joTwin, friday(14)), await salon.book(zelda, friday(16))];
    await salon.settle();
    const restoreIt = await backUpInMemory(server);

    await salon.pass(MINUTE);
    const newer = await add("zeldanewer");
    await sell(salon, { appointmentId: (await salon.book(newer, "2027-06-01T11:00:00Z")).id });
    const stale = await phoneOf(salon, ben);
    stale.link.down = true;
    await salon.pass(MINUTE);
    await owner.change("client.merge", { id: joTwin.id, intoId: jo.id });
    await owner.change("client.merge", { id: twin.id, intoId: newer.id });
    for (const { id } of [zelda, newer]) await owner.change("client.erase", { id });
    const [before, phones] = [await contentsOf(owner, "clients"), [await phoneOf(salon, owner), stale]];
    await restoreIt();
    stale.link.down = false;
    for (const phone of first === "stale" ? phones.reverse() : phones) await phone.sync();
    await salon.settle();

    assert.deepEqual([await contentsOf(owner, "clients"), phones.flatMap((phone) => phone.refused())], [before, []]);
    assert.equal((await owner.record("appointments", booked.id)).clientId, jo.id);
    assert.equal((await owner.records("sales"))[0].status, "paid");
    for (const table of ["records", "deliveries"]) {
      assert.doesNotMatch(JSON.stringify(await server.services.db.selectFrom(table).selectAll().execute()), /zelda/);
    }
  });
}

test("products, stock, the waitlist and settings come back, and stock that has moved since is left", async (t) => {
  const salon = await startSalonOnClock(t);
  const { owner, service } = salon;
  const later = (type, data) => salon.pass(MINUTE).then(() => owner.change(type, data));
  const stockUp = (name) => later("product.save", { id: newId(), name, priceCents: 5000, stock: 10 });
  const [wax, oil] = [await stockUp("Wax"), await stockUp("Oil")];
  const restoreIt = await backUpInMemory(salon.server);

  const gel = await stockUp("Gel");
  await later("stock.adjust", { productId: wax.id, by: 5 });
  await later("product.save", { id: oil.id, name: "Argan oil" });
  for (const { id } of [wax, oil, gel]) await sell(salon, { kind: "product", refId: id });
  const wait = { clientId: (await salon.addClient()).id, serviceId: service.id, from: "2027-06-07", to: "2027-06-09" };
  await later("waitlist.save", { id: newId(), ...wait });
  await later("business.save", { name: "Renamed", address: "", taxRatePct: 9 });
  const settings = () => Promise.all(["businesses", "waitlist"].map((kind) => contentsOf(owner, kind)));
  const [before, ...phones] = [await settings(), await phoneOf(salon, owner), await phoneOf(salon, owner)];

  await restoreIt();
  await later("stock.adjust", { productId: oil.id, by: -2 });
  for (const phone of phones) await phone.sync();
  const stock = (await owner.records("products")).map((product) => `${product.name} ${product.stock}`).sort();
  assert.deepEqual(
    [stock, await settings(), phones.flatMap((phone) => phone.refused())],
    [["Argan oil 7", "Gel 9", "Wax 14"], before, []],
  );
});

test("corrected methods and till counts come back once, from two phones at the same time", async (t) => {
  const salon = await startSalonOnClock(t);
  const { owner } = salon;
  await sell(salon);
  const restoreIt = await backUpInMemory(salon.server);
  const later = (type, data) => salon.pass(MINUTE).then(() => owner.change(type, data));
  await sell(salon);
  for (const { id } of await owner.records("payments")) await later("payment.correct", { id, method: "check" });
  await sell(salon);
  const till = { date: "2027-06-01", floatCents: 10_000 };
  for (const countedCents of [14_000, 14_800]) await later("till.save", { ...till, countedCents });
  await later("till.save", { ...till, note: "Two short" });
  await sell(salon);

  const report = async () => {
    const [{ expectedCents, differenceCents, closedAt, earlierCounts, note }] = await owner.records("tills");
    const methods = (await owner.records("payments")).map(({ method }) => method).sort();
    return { expectedCents, differenceCents, closedAt, earlierCounts, note, methods };
  };
  const [before, ...phones] = [await report(), await phoneOf(salon, owner), await phoneOf(salon, owner)];
  await restoreIt();
  await Promise.all(phones.map((phone) => phone.sync()));
  assert.deepEqual(
    [await report(), before.differenceCents, phones.flatMap((phone) => phone.refused())],
    [before, -200, []],
  );
});

for (const down of [false, true]) {
  test(`signing out ${down ? "while the server is down" : "straight after a restore"} loses nothing`, async (t) => {
    const salon = await startSalonOnClock(t);
    const { owner, server } = salon;
    const session = await server.signIn(owner.user.email);
    const restoreIt = await backUpInMemory(server);
    await salon.pass(MINUTE);
    const [kim] = [await salon.addClient(), await sell(salon)];
    const phone = await phoneOf(salon, session);
    phone.link.down = true;
    const booking = { id: newId(), clientId: kim.id, serviceId: salon.service.id, staffId: owner.user.staffId };
    await phone.dispatch("appointment.book", { ...booking, start: friday(14) });
    await phone.sync();

    await restoreIt();
    phone.link.down = down;
    phone.state.setState({ online: !down });
    await phone.signOut();
    assert.equal(
      [...phone.disk.rows.values()].some((row) => row.includes("Test Salon")),
      down,
    );
    phone.link.down = false;
    await phone.signIn(await server.signIn(owner.user.email));
    await phone.sync();
    for (const kind of ["clients", "appointments", "payments"])
      assert.equal((await owner.records(kind)).length, 1, kind);
  });
}

test("over a readable database, a restore revives no access, consent or erased client, and sends nothing again", async (t) => {
  const salon = await startSalonOnClock(t);
  const { owner, server } = salon;
  const { settings, now } = server.services;
  const [ben, tablet] = [await salon.addStaff(), await server.signIn(owner.user.email)];
  const add = async (name) =>
    owner.record("clients", (await salon.addClient({ name, email: `${name}@example.com`, marketingOptIn: true })).id);
  const [jo, kim, zelda, twin] = [await add("jo"), await add("kim"), await add("zelda"), await add("zeldatwin")];
  const linkOf = (client) => new URL(clientLink(server.services, client)).pathname;
  await salon.book(jo, friday(14));
  await owner.post("/campaigns", offer("2027-06-02T12:00:00Z"));
  const file = await backUp(settings, path.join(server.dataDir, "saved.backup"));

  await salon.settle("2027-06-03T15:00:00Z");
  await owner.change("staff.save", { id: ben.user.staffId, active: false });
  await tablet.post("/auth/sign-out");
  await owner.change("client.withdrawLinks", { id: jo.id });
  await server.request("POST", `${linkOf(kim)}/unsubscribe`, new URLSearchParams());
  const [newer, kept] = [await add("zeldanewer"), await add("lee")];
  await owner.change("client.merge", { id: twin.id, intoId: newer.id });
  for (const { id } of [zelda, newer]) await owner.change("client.erase", { id });
  const { saved } = await restore(settings, file, now);
  await salon.pass(MINUTE);

  const answers = [ben.get("/auth/me"), tablet.get("/auth/me"), server.request("GET", linkOf(jo))];
  assert.deepEqual(
    (await Promise.all(answers)).map(({ status }) => status),
    [401, 401, 404],
  );
  await owner.change("client.save", { id: kim.id, marketingOptIn: true });
  const clients = (await owner.records("clients")).map(({ name, marketingOptIn }) => `${name} ${marketingOptIn}`);
  assert.deepEqual(clients.sort(), ["jo true", "kim false"]);
  for (const table of ["records", "deliveries"]) {
    assert.doesNotMatch(JSON.stringify(await server.services.db.selectFrom(table).selectAll().execute()), /zelda/);
  }
  assert.deepEqual(subjectsTo(salon, jo.email), ["Offer", "Reminder"]);
  assert.equal((await owner.get("/deliveries")).body.held, 0);

  await restore(settings, saved, now);
  assert.equal((await owner.record("clients", kept.id)).name, "lee");
});

for (const send of [true, false]) {
  test(`on a new machine, overdue sends wait for the owner, who ${send ? "releases" : "drops"} them`, async (t) => {
    const salon = await startSalonOnClock(t);
    const { owner } = salon;
    const jo = await salon.addClient({ email: "jo@example.com", marketingOptIn: true });
    await salon.book(jo, friday(14));
    await owner.post("/campaigns", offer("2027-06-02T12:00:00Z"));
    await salon.settle();
    const restoreIt = await backUpInMemory(salon.server);
    await salon.settle("2027-06-03T15:00:00Z");
    await restoreIt();
    await salon.pass(MINUTE);
    const standing = async () => [subjectsTo(salon, jo.email).length, (await owner.get("/deliveries")).body.held];
    assert.deepEqual(await standing(), [2, 2]);
    assert.equal((await owner.records("notifications"))[0].kind, "sends_held");

    await owner.post("/deliveries/held", { send });
    await salon.settle();
    assert.deepEqual(await standing(), [send ? 4 : 2, 0]);
  });
}

test("a week of daily backups is kept, and one restores over a damaged file", onSqlite, async (t) => {
  const salon = await startSalonOnClock(t);
  const { services } = salon.server;
  const { backupDir, dataDir } = services.settings;
  await salon.owner.post("/support", { id: newId(), kind: "feedback", text: "More colours" });
  for (let day = 0; day < 9; day++) {
    await salon.pass(DAY);
    await backUpIfDue(services);
  }
  await salon.pass(MINUTE);
  await backUpIfDue(services);
  const names = readdirSync(backupDir).sort();
  assert.deepEqual([names.length, names[0]], [7, "daily-2027-06-04.backup"]);
  const status = { lastBackupAt: "2027-06-10T12:00:00.000Z", daily: true, overdue: false };
  assert.deepEqual((await salon.owner.get("/backups")).body, status);

  const damaged = { ...services.settings, dataDir: path.join(dataDir, "outbox") };
  writeFileSync(path.join(damaged.dataDir, SQLITE_FILE), "This was once a database, and is long enough to be one.");
  assert.match((await restore(damaged, path.join(backupDir, names.at(-1)))).setAside, /unreadable-/);
  assert.match(await savedRequests(damaged), /Feedback from Test Salon\nFrom: Ana .*\n\nMore colours/);
});
