import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";

import { likelyDuplicates } from "../../domain/clients/duplicates.js";
import { DAY, MINUTE } from "../../domain/time/units.js";
import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { uploadPhoto } from "../testing/photos.js";
import { sellForCash } from "../testing/sellForCash.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";
import { newId } from "../testing/testClient.js";

const BOOKS = "/books?from=2027-05-01&to=2027-06-30";

/** A salon that can give a client one of everything. */
async function openSalon(t) {
  const salon = await startSalonOnClock(t);
  const { owner, service, server } = salon;
  const offer = { id: newId(), name: "Five cuts", serviceId: service.id, sessions: 5, priceCents: 20000 };
  await owner.change("package.save", offer);
  const post = (path, fields) => server.request("POST", path, new URLSearchParams(fields));
  const sell = (clientId, kind, refId, unitCents) =>
    sellForCash(owner, [{ kind, refId, qty: 1, unitCents }], { clientId });

  async function addRegular(fields, { day, rating }) {
    const client = await salon.addClient({ marketingOptIn: true, ...fields });
    const about = { clientId: client.id, serviceId: service.id };
    await salon.setStatus(await salon.book(client, `2027-05-${day}T14:00:00Z`), "completed");
    const request = { ...fields, id: newId(), serviceId: service.id, start: `2027-06-${day}T14:00:00Z`, source: "web" };
    await server.request("POST", `/public/businesses/${salon.business.id}/bookings`, request);
    await owner.change("appointment.save", { id: request.id, note: `${client.name} wants a fringe` });
    await owner.change("waitlist.save", {
      id: newId(),
      ...about,
      from: "2027-06-25",
      to: "2027-06-25",
      note: client.name,
    });
    await salon.setStatus(await salon.book({ id: null }, "2027-06-25T14:00:00Z"), "cancelled");
    await sell(client.id, "package", offer.id, 20000);
    await owner.change("clientPrice.save", { id: newId(), ...about, priceCents: 1000 * rating });
    await owner.change("client.addPhoto", { id: client.id, imageId: await uploadPhoto(owner) });
    await owner.change("message.send", { id: newId(), clientId: client.id, imageId: await uploadPhoto(owner) });
    await salon.pass(MINUTE);
    const [link] = salon.sentTo(client.email)[0].text.match(/\/c\/[\w-]+/);
    await post(`${link}/messages`, { text: `It is ${client.name}` });
    await post(`${link}/review`, { rating, text: `Says ${client.name}` });
    await salon.pass(MINUTE);
    return { ...client, link };
  }

  async function everythingStored() {
    const tables = ["records", "deliveries"].map((table) => server.services.db.selectFrom(table).selectAll().execute());
    return (await Promise.all(tables)).flat().map((row) => JSON.stringify(row));
  }
  const tracesOf = async (pattern) => (await everythingStored()).filter((row) => pattern.test(row));
  return Object.assign(salon, { post, sell, addRegular, tracesOf });
}

test("a merge keeps everything of both, changes no figure, sends nothing, and lets an unsubscribe win", async (t) => {
  const salon = await openSalon(t);
  const { owner, server } = salon;
  const email = "jo@example.com";
  const jo = await salon.addRegular(
    { name: "Jo Walker", email, notes: "Likes tea", tags: ["VIP"] },
    { day: 10, rating: 2 },
  );
  const twin = await salon.addRegular(
    { name: "Joanna", email, phone: "212 555 0100 x7", notes: "No ammonia", alert: "Latex", tags: ["vip", "colour"] },
    { day: 11, rating: 4 },
  );
  await salon.sell(twin.id, "deposit", twin.id, 3000);
  await salon.post(`${twin.link}/unsubscribe`);
  const [books, sent] = [(await owner.get(BOOKS)).body, server.outbox().length];
  const merge = { id: twin.id, intoId: jo.id };
  assert.equal((await owner.attempt("client.merge", { ...merge, intoId: twin.id })).status, 422);
  await owner.change("client.merge", merge);
  await owner.change("client.merge", { id: jo.id, intoId: twin.id });
  await salon.settle();

  const [merged, ...others] = await owner.records("clients");
  const expected = {
    id: jo.id,
    name: "Jo Walker",
    phone: "+12125550100",
    phoneExtension: "7",
    notes: "Likes tea\nNo ammonia\nAlso recorded as: Joanna",
    alert: "Latex",
    tags: ["VIP", "colour"],
    marketingOptIn: false,
    creditCents: 3000,
    visitCount: 2,
    lastVisitAt: "2027-05-11T14:00:00.000Z",
  };
  assert.deepEqual([{ ...merged, ...expected }, others], [merged, []]);
  assert.equal(merged.photoIds.length, 2);
  const counts = { appointments: 4, sales: 3, clientPackages: 2, waitlist: 2, messageThreads: 1, clientPrices: 1 };
  for (const [kind, count] of Object.entries(counts)) {
    assert.equal((await owner.records(kind)).filter(({ clientId }) => clientId === jo.id).length, count, kind);
  }
  assert.equal((await owner.records("clientPrices"))[0].priceCents, 2000);
  assert.deepEqual((await owner.records("businesses"))[0].ratings, { count: 1, total: 4 });
  assert.equal((await salon.tracesOf(new RegExp(`"body".*${twin.id}`))).length, 1);
  assert.deepEqual([(await owner.get(BOOKS)).body, server.outbox().length], [books, sent]);

  const { body: thread } = await server.request("GET", `${twin.link}/messages`);
  assert.match(thread, /It is Jo Walker.*It is Joanna/s);
  const photos = [...thread.matchAll(/<img src="([^"]+)"/g)].map(([, path]) => server.request("GET", path));
  assert.deepEqual(
    (await Promise.all(photos)).map(({ status }) => status),
    [200, 200],
  );
  await owner.change("client.withdrawLinks", { id: jo.id });
  assert.equal((await server.request("GET", twin.link)).status, 404);
});

test("changes queued for a merged client land on the one who remains, and take nothing from them", async (t) => {
  const salon = await startSalonOnClock(t);
  const { owner, service, server } = salon;
  const [first, second] = [await salon.addClient({ name: "Jo" }), await salon.addClient({ name: "jo" })];
  const jo = await salon.addClient({ email: "jo@example.com" });
  const desk = await salon.addStaff({ role: "desk" });
  assert.equal((await desk.attempt("client.merge", { id: first.id, intoId: jo.id })).status, 403);
  const phone = await createTestPhone(server, { session: desk, now: server.services.now });
  phone.link.down = true;
  const about = { clientId: first.id, staffId: owner.user.staffId };
  const lines = [{ id: newId(), kind: "deposit", refId: first.id, qty: 1, unitCents: 3000, taxable: false }];
  const sale = { id: newId(), ...about, taxRatePct: 8, discountType: "none", discountValue: 0, tipCents: 0, lines };
  const cash = { id: newId(), saleId: sale.id, method: "cash", amountCents: 3000, status: "succeeded" };
  await phone.dispatch("appointment.book", {
    id: newId(),
    ...about,
    serviceId: service.id,
    start: "2027-06-04T14:00:00Z",
  });
  await phone.dispatch("sale.save", { ...sale, alreadyTaken: true });
  await phone.dispatch("payment.record", { ...cash, alreadyTaken: true });
  await phone.dispatch("message.send", { id: newId(), clientId: first.id, text: "Hello" });
  await phone.dispatch("client.save", { id: first.id, notes: "No ammonia", email: "", archived: true });
  await salon.pass(MINUTE);
  await owner.change("client.save", { id: jo.id, notes: "Likes tea" });
  await owner.change("client.merge", { id: first.id, intoId: second.id });
  await owner.change("client.merge", { id: second.id, intoId: jo.id });
  phone.link.down = false;
  await phone.sync();

  assert.deepEqual(phone.state.getState().queue, []);
  for (const type of ["client.delete", "client.erase"]) assert.equal((await owner.attempt(type, first)).status, 404);
  const summary = ({ id, notes, email, archived, creditCents }) => [id, notes, email, archived, creditCents];
  assert.deepEqual(phone.all("clients").map(summary), [[jo.id, "Likes tea\nNo ammonia", jo.email, false, 3000]]);
  for (const kind of ["appointments", "sales", "messageThreads"])
    assert.equal(phone.all(kind)[0].clientId, jo.id, kind);
  assert.equal(phone.all("sales")[0].needsReview, false);
});

test(
  "an erased client leaves no trace on the server or a phone, while sales and other clients stay",
  { timeout: 60_000 },
  async (t) => {
    const salon = await openSalon(t);
    const { owner, server } = salon;
    const contact = { email: "zq@example.com", phone: "212 555 0177" };
    const zelda = await salon.addRegular({ name: "Zelda Quist", ...contact }, { day: 10, rating: 1 });
    const sam = await salon.addRegular({ name: "Sam Lee", email: "sam@example.com" }, { day: 11, rating: 5 });
    const [sale] = (await owner.records("sales")).filter(({ clientId }) => clientId === zelda.id);
    await owner.post("/receipts", { saleId: sale.id, channel: "email", to: "zelda@work.example.com" });
    await owner.post("/campaigns", {
      id: newId(),
      name: "June",
      channel: "email",
      audience: { type: "all" },
      body: "Hi",
    });
    await salon.pass(MINUTE);
    await salon.book(zelda, "2027-06-25T16:00:00Z");
    await owner.change("client.save", { id: zelda.id, email: "quist@example.com" });
    await salon.post(`${zelda.link}/unsubscribe`);
    await salon.sell(sam.id, "deposit", sam.id, 3000);
    await salon.settle();
    const phone = await createTestPhone(server, { session: owner, now: server.services.now });
    const books = (await owner.get(BOOKS)).body;

    assert.equal((await owner.attempt("client.erase", { id: sam.id })).body.error.code, "has_credit");
    assert.equal(
      (await (await salon.addStaff({ role: "desk" })).attempt("client.erase", { id: zelda.id })).status,
      403,
    );
    await owner.change("client.erase", { id: zelda.id });
    assert.equal((await owner.attempt("client.save", { id: zelda.id, name: zelda.name })).status, 404);
    await salon.pass(10 * DAY);
    await phone.sync();

    const personal = /zelda|quist|zq@|2125550177/i;
    assert.deepEqual(await salon.tracesOf(personal), []);
    assert.doesNotMatch(JSON.stringify([...phone.disk.rows]), personal);
    assert.equal((await server.services.db.selectFrom("images").select("id").execute()).length, 2);
    const kept = await owner.record("sales", sale.id);
    assert.deepEqual([kept.totalCents, kept.clientName, (await owner.get(BOOKS)).body], [sale.totalCents, null, books]);
    assert.deepEqual((await owner.records("businesses"))[0].ratings, { count: 1, total: 5 });
    assert.ok((await salon.tracesOf(/"recipient":"sam@example.com"/)).length > 0);
    while (personal.test(JSON.stringify(server.outbox()))) await setTimeout(20, null, { signal: t.signal });

    const { id } = await salon.addClient({ email: "quist@example.com", marketingOptIn: true });
    assert.equal((await owner.record("clients", id)).marketingOptIn, false);
  },
);

test("erasures made together leave none of their mail in the outbox", { timeout: 30_000 }, async (t) => {
  const salon = await startSalonOnClock(t);
  const { owner, server } = salon;
  const changes = [];
  for (let count = 0; count < 8; count += 1) {
    const { id } = await salon.addClient({ email: `client${count}@example.com` });
    await owner.change("message.send", { id: newId(), clientId: id, text: "Private" });
    changes.push({ id: newId(), type: "client.erase", updatedAt: "2027-06-01T12:00:00Z", data: { id } });
  }
  await salon.settle();
  const filesLeft = () => readdirSync(join(server.dataDir, "outbox")).length;
  const others = filesLeft() - changes.length;
  await owner.post("/changes", { changes });
  while (filesLeft() > others) await setTimeout(20, null, { signal: t.signal });
  assert.doesNotMatch(JSON.stringify(server.outbox()), /Private/);
});

test("a deleted client hears of their cancellation, and then their address, messages and review are gone", async (t) => {
  const salon = await openSalon(t);
  const { owner } = salon;
  const zelda = await salon.addClient({ name: "Zelda Quist", email: "zelda@example.com" });
  await salon.setStatus(await salon.book(zelda, "2027-05-10T14:00:00Z"), "completed");
  await salon.book(zelda, "2027-06-10T14:00:00Z");
  await owner.change("message.send", { id: newId(), clientId: zelda.id, text: "Hello Zelda" });
  await salon.settle();
  await salon.post(`${salon.sentTo(zelda.email)[0].text.match(/\/c\/[\w-]+/)[0]}/review`, { rating: 1 });
  await salon.settle();
  assert.equal((await (await salon.addStaff({ role: "desk" })).attempt("client.delete", zelda)).status, 403);
  await owner.change("client.delete", zelda);
  await salon.settle();

  assert.match(salon.sentTo(zelda.email).at(-1).subject, /cancelled/);
  assert.deepEqual(await salon.tracesOf(/zelda/i), []);
  assert.equal((await salon.server.request("GET", `/book/${salon.business.id}`)).status, 200);
});

test("likely duplicates share a contact or a name, until they are marked as different people", async (t) => {
  const salon = await startSalonOnClock(t);
  const add = (name, fields) => salon.addClient({ name, ...fields });
  const [mother, daughter] = [
    await add("Ada Lind", { phone: "2125550101" }),
    await add("Bo Lind", { phone: "2125550101" }),
  ];
  for (const name of ["Jo", "Jo Walker"]) await add(name, { email: "jo@example.com" });
  await add("Zoë Ito", { phone: "2125550102" });
  await salon.pass(MINUTE);
  await add("zoe ito", { email: "zoe@example.com" });
  for (const phone of ["2125550103", "2125550104"]) await add("Sam Lee", { phone });
  for (let index = 0; index < 7; index++) await add(`Guest ${index}`, { phone: "2125550199" });
  const listed = async () =>
    (await salon.server.services.records.read(salon.business.id, likelyDuplicates)).map(({ reason }) => reason);

  assert.deepEqual(await listed(), ["Same email", "Same name", "Same phone"]);
  await salon.owner.change("client.keepApart", { id: mother.id, otherId: daughter.id });
  assert.deepEqual(await listed(), ["Same email", "Same name"]);
});
