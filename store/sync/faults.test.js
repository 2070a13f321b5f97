import assert from "node:assert/strict";
import { after, test } from "node:test";

import { changeDefinitions } from "../../domain/changes.js";
import { PROTOCOL, PROTOCOL_HEADER } from "../../domain/core/protocol.js";
import { DAY, HOUR, MINUTE } from "../../domain/time/units.js";
import { DatabaseUnavailable } from "../../server/database/DatabaseUnavailable.js";
import { assertFields, openShop } from "../../server/testing/openShop.js";
import { startTestServer } from "../../server/testing/startTestServer.js";
import { newId } from "../../server/testing/testClient.js";
import { createDisk, createTestPhone } from "../testing/createTestPhone.js";

const SERVER_TIME = Date.parse("2027-01-11T15:00:00Z");
const server = await startTestServer({ now: () => SERVER_TIME });
server.services.log.level = "silent";
after(() => server.close());

const names = (clients) => clients.map(({ name }) => name).sort();
const restart = (phone, options) =>
  phone.close().then(() => createTestPhone(server, { disk: phone.disk, link: phone.link, ...options }));

async function offlineShop(options) {
  const shop = await openShop(server);
  const phone = await createTestPhone(server, { session: shop.owner, ...options });
  phone.link.down = true;
  return {
    ...shop,
    phone,
    addOffline: (name) => phone.dispatch("client.save", { id: newId(), name }),
    async takeCash(on = phone) {
      const sale = shop.cart([shop.shampoo()], { alreadyTaken: true });
      await on.dispatchAll([
        { type: "sale.save", data: sale },
        { type: "payment.record", data: shop.payment(sale, { alreadyTaken: true }) },
      ]);
      return sale;
    },
    async reconnect(on = phone) {
      await on.sync();
      on.link.down = false;
      return on.sync();
    },
  };
}

/** Makes a rule throw whenever `fails(ctx, data)`, after it has written. Gives the function that mends it. */
function breakRule(t, type, fails, error = new TypeError("A bug.")) {
  const { apply } = changeDefinitions[type];
  t.mock.method(console, "error", () => {});
  const { mock } = t.mock.method(changeDefinitions[type], "apply", function* (ctx, data) {
    yield* apply(ctx, data);
    if (fails(ctx, data)) throw error;
  });
  return () => mock.restore();
}

test("a rule that throws on the server sets its change aside, and the rest land", async (t) => {
  const shop = await offlineShop();
  for (const name of ["Al", "Bad", "Cy"]) await shop.addOffline(name);
  const mend = breakRule(t, "client.save", (ctx, { name }) => ctx.onServer && name === "Bad");
  assert.equal(await shop.reconnect(), true);
  const [{ change, error }] = shop.phone.refused();
  assert.deepEqual(
    [error.code, names(await shop.owner.records("clients"))],
    ["change_failed", ["Al", "Cy", "Jo Walker"]],
  );

  mend();
  await shop.phone.retry(change.id);
  assert.equal((await shop.owner.records("clients")).length, 4);
});

test("money that is set aside stays paid on the phone, tells the owner, and lands once the bug is mended", async (t) => {
  const shop = await offlineShop();
  const sale = await shop.takeCash();
  const mend = breakRule(t, "sale.save", (ctx) => ctx.onServer);
  await shop.reconnect();
  assert.deepEqual([await shop.stored(sale), shop.phone.get("sales", sale.id).status], [undefined, "paid"]);
  assert.deepEqual(
    (await shop.owner.records("notifications")).map(({ kind }) => kind),
    ["money_held"],
  );
  await assert.rejects(shop.phone.discard(shop.phone.refused()[0].change.id), { code: "money_taken" });

  mend();
  const restarted = await restart(shop.phone);
  assert.deepEqual(
    [(await shop.stored(sale)).status, await shop.stock(), restarted.state.getState().queue],
    ["paid", 4, []],
  );
});

test("an outage of the database sets nothing aside", async (t) => {
  const shop = await offlineShop();
  await shop.addOffline("Al");
  const mend = breakRule(t, "client.save", (ctx) => ctx.onServer, new DatabaseUnavailable(new Error("Locked.")));
  assert.deepEqual([await shop.reconnect(), shop.phone.refused()], [false, []]);
  mend();
  await shop.phone.sync();
  assert.deepEqual(names(await shop.owner.records("clients")), ["Al", "Jo Walker"]);
});

test("a rule that throws on replay is flagged, leaves the rest showing, and is still sent", async (t) => {
  const shop = await offlineShop();
  const sale = await shop.takeCash();
  await shop.addOffline("Al");
  breakRule(t, "payment.record", (ctx) => !ctx.onServer);
  const phone = await restart(shop.phone);
  assert.deepEqual(
    phone.state.getState().queue.map(({ unshown }) => Boolean(unshown)),
    [false, true, false],
  );
  assert.deepEqual(names(phone.all("clients")), ["Al", "Jo Walker"]);
  await shop.reconnect(phone);
  assert.deepEqual([phone.get("sales", sale.id).status, phone.state.getState().queue], ["paid", []]);
});

test("a keychain that fails at launch leads to Sign-in", async (t) => {
  t.mock.method(console, "error", () => {});
  const disk = createDisk();
  disk.vault.read = () => Promise.reject(new Error("The keychain is locked."));
  assertFields((await createTestPhone(server, { disk })).state.getState(), { started: true, user: null });
});

test("an unreadable queue row is kept and listed until someone deletes it", async () => {
  for (const spoil of [
    (text) => text.slice(0, -9),
    (text) => text.replace('"change"', '"chance"'),
    () => '{"format":99}',
  ]) {
    const shop = await offlineShop();
    for (const name of ["Lost", "Al"]) await shop.addOffline(name);
    const { rows } = shop.phone.disk;
    const [key, whole] = [...rows].find(([, text]) => text.includes("Lost"));
    rows.set(key, spoil(whole));
    const phone = await restart(shop.phone);
    await shop.reconnect(phone);
    assert.deepEqual(phone.state.getState().unreadable, [{ key, text: rows.get(key) }]);
    assert.deepEqual(names(await shop.owner.records("clients")), ["Al", "Jo Walker"]);
    await phone.discardUnreadable(key);
    assert.deepEqual([phone.state.getState().unreadable, rows.has(key)], [[], false]);
  }
});

test("a write of several rows that stops half way splits no sale from its payment, and spoils no cache", async (t) => {
  t.mock.method(console, "warn", () => {});
  const shop = await offlineShop();
  const { storage } = shop.phone.disk;
  const { setMany } = storage;
  storage.setMany = async ([first, ...rest]) => {
    await setMany([first]);
    if (rest.length) throw new Error("The app was closed.");
  };
  const sale = await shop.takeCash();
  await shop.owner.change("client.save", { id: shop.client.id, name: "Joanna Walker" });
  await shop.reconnect();

  shop.phone.link.down = true;
  const phone = await restart(shop.phone);
  assert.equal(phone.state.getState().ready, true);
  assert.deepEqual([phone.get("sales", sale.id).status, phone.get("products", shop.product.id).stock], ["paid", 4]);
  storage.setMany = setMany;
  await shop.reconnect(phone);
  assert.deepEqual([names(phone.all("clients")), await shop.stock()], [["Joanna Walker"], 4]);
});

test("after an offline restart, the time is the server's, and never before their last contact", async () => {
  const cases = [
    ["still a day slow", SERVER_TIME - DAY, SERVER_TIME - DAY + HOUR, HOUR],
    ["still a year fast", SERVER_TIME + 365 * DAY, SERVER_TIME + 365 * DAY + HOUR, HOUR],
    ["put right", SERVER_TIME + 365 * DAY, SERVER_TIME + HOUR, HOUR],
    ["put right from 1970", 0, SERVER_TIME + HOUR, HOUR],
    ["fallen back to 1970", SERVER_TIME, 0, 0],
  ];
  for (const [name, before, afterwards, passed] of cases) {
    let time = before;
    const shop = await offlineShop({ now: () => time });
    time = afterwards;
    const phone = await restart(shop.phone, { now: () => time });
    assert.equal(phone.now(), SERVER_TIME + passed, name);
    time += MINUTE;
    const { id } = await shop.takeCash(phone);
    assert.equal(Date.parse(phone.get("sales", id).closedAt), SERVER_TIME + passed + MINUTE, name);
  }
});

const withHeader = (name, value) => (send, config) => (config.headers.set(name, value), send());

test("an app that is too old says so, and still delivers its queue", async () => {
  const shop = await offlineShop();
  const sale = await shop.takeCash();
  shop.phone.link.meddle = withHeader(PROTOCOL_HEADER, "0");
  await shop.reconnect();
  assert.deepEqual(
    [shop.phone.state.getState().mismatch.code, (await shop.stored(sale)).status],
    ["app_too_old", "paid"],
  );
});

test("a newer app waits for an older server, also for one that knows of no versions", async () => {
  for (const meddle of [withHeader(PROTOCOL_HEADER, PROTOCOL + 1), withHeader("Content-Type", "application/unknown")]) {
    const shop = await offlineShop();
    const { phone } = shop;
    const sale = await shop.takeCash();
    phone.link.meddle = meddle;
    await shop.reconnect();
    assert.deepEqual(
      [phone.state.getState().mismatch.code, await shop.stored(sale), phone.refused()],
      ["server_too_old", undefined, []],
    );
    await assert.rejects(phone.dispatchOnline([]), { code: "server_too_old" });

    phone.link.meddle = null;
    await phone.sync();
    assert.deepEqual([phone.state.getState().mismatch, (await shop.stored(sale)).status], [null, "paid"]);
  }
});
