import assert from "node:assert/strict";
import { after, test } from "node:test";

import { columnsOn } from "../../domain/schedule/agenda/columns.js";
import { searchClients } from "../../domain/clients/search.js";
import { DAY, toIso } from "../../domain/time/units.js";
import { dateOf, instantAt } from "../../domain/time/zone.js";
import { sellUntaxed } from "../../server/testing/checkoutFixtures.js";
import { startTestServer } from "../../server/testing/startTestServer.js";
import { newId } from "../../server/testing/testClient.js";
import { createPhone } from "../createPhone.js";
import { Replica } from "./Replica.js";
import { createTestPhone } from "../testing/createTestPhone.js";

const server = await startTestServer();
after(() => server.close());

const idEnding = (ending) => newId().slice(0, -2) + ending;
const namesOn = (phone) => phone.read(searchClients).map(({ name }) => name);

/** A phone that restarts on a full cache, and whose read of one client waits for `finishReading()`. */
async function halfOpenPhone(t, meddle = () => {}) {
  const { business, owner, service, addClient } = await server.createSalon();
  const today = dateOf(Date.now(), business.timeZone);
  const due = await addClient({ id: idEnding("aa"), name: "Due Today" });
  const other = await addClient({ id: idEnding("bb"), name: "Not Today", notes: "Likes tea" });
  const start = toIso(instantAt(today, 600, business.timeZone));
  const visit = { id: newId(), clientId: due.id, serviceId: service.id, staffId: owner.user.staffId, start };
  await owner.change("appointment.book", visit);
  const first = await createTestPhone(server, { session: owner });
  await first.close();

  const { storage, vault, rows } = first.disk;
  meddle(rows);
  let finishReading;
  const held = new Promise((resolve) => (finishReading = resolve));
  async function getMany(keys) {
    if (keys.some((key) => key.endsWith("clients/bb"))) await held;
    return storage.getMany(keys);
  }
  const phone = createPhone({ serverUrl: server.url, storage: { ...storage, getMany }, vault, newId, now: Date.now });
  t.after(phone.close);
  const starting = phone.start();
  await new Promise((resolve) => phone.state.subscribe(({ started }) => started && resolve()));
  return { phone, other, today, starting, finishReading };
}

test("today's schedule opens before the rest of the cache is read, and nothing else is answered from a part", async (t) => {
  const { phone, other, today, starting, finishReading } = await halfOpenPhone(t);
  assert.equal(phone.state.getState().loaded, false);
  assert.equal(phone.read(columnsOn, [today])[0].cards[0].entry.clientName, "Due Today");
  const clients = phone.watch(searchClients, []);
  assert.throws(clients, Promise);
  const renaming = phone.dispatch("client.save", { id: other.id, name: "Renamed" });

  finishReading();
  await Promise.all([starting, renaming]);
  assert.equal(phone.state.getState().loaded, true);
  assert.deepEqual(clients().map(({ name, notes }) => [name, notes])[1], ["Renamed", "Likes tea"]);
});

test("damage in the part that is read last fetches the cache again", async (t) => {
  const { phone, starting, finishReading } = await halfOpenPhone(t, (rows) =>
    rows.delete([...rows.keys()].find((key) => key.endsWith("clients/bb"))),
  );
  finishReading();
  await starting;
  await phone.sync();
  assert.deepEqual(namesOn(phone), ["Due Today", "Not Today"]);
});

test("shards that a fresh start threw away are not taken for damage", async () => {
  const { owner, addClient } = await server.createSalon();
  await addClient();
  const { disk, close } = await createTestPhone(server, { session: owner });
  await close();
  const { user } = owner;
  const prefix = `${user.id}/${user.businessId}/`;
  const replica = new Replica({ storage: disk.storage, prefix, user, now: Date.now, onChange() {} });
  await replica.load(await disk.storage.keys());
  await replica.loadRest();
  const clients = replica.tables.of("clients");
  await replica.startAfresh();
  assert.deepEqual([clients.all(), replica.damaged], [[], false]);
});

test("a watched result keeps its identity until it differs, and catches up after a pause", async () => {
  const { owner } = await server.createSalon();
  const phone = await createTestPhone(server, { session: owner, link: {} });
  phone.link.down = true;
  let paused = false;
  const named = phone.watch(searchClients, ["jo"], () => paused);
  await phone.dispatch("client.save", { id: newId(), name: "Jo" });
  const before = named();
  await phone.dispatch("client.save", { id: newId(), name: "Al" });
  assert.equal(named(), before);

  paused = true;
  await phone.dispatch("client.save", { id: newId(), name: "Joan" });
  assert.equal(named(), before);
  paused = false;
  assert.deepEqual(
    named().map(({ name }) => name),
    ["Jo", "Joan"],
  );
});

test("a phone in use drops what has become history, by the server's clock, and keeps the rest", async (t) => {
  let serverNow = Date.now();
  const ownServer = await startTestServer({ now: () => serverNow });
  t.after(() => ownServer.close());
  const salon = await ownServer.createSalon();
  const haircut = { kind: "service", refId: salon.service.id, unitCents: 5000 };
  await sellUntaxed(salon, haircut);
  const yearAhead = () => serverNow + 365 * DAY;
  const phone = await createTestPhone(ownServer, { session: salon.owner, now: yearAhead });
  const counts = (holder) => ["sales", "saleLines", "payments"].map((kind) => holder.all(kind).length);

  for (const days of [50, 41]) {
    serverNow += days * DAY;
    await sellUntaxed(salon, haircut);
    await phone.sync();
  }
  assert.deepEqual(counts(phone), [3, 3, 3]);
  await new Promise((resolve) => phone.state.subscribe(() => counts(phone)[0] < 3 && resolve()));
  assert.deepEqual(counts(phone), [2, 2, 2]);

  await salon.addClient();
  await phone.sync();
  await phone.close();
  const restarted = await createTestPhone(ownServer, { disk: phone.disk, link: { down: true }, now: yearAhead });
  assert.deepEqual(counts(restarted), [2, 2, 2]);
});
