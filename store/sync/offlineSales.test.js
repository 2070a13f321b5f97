import assert from "node:assert/strict";
import { after, test } from "node:test";

import { assertFields, openShop } from "../../server/testing/openShop.js";
import { startTestServer } from "../../server/testing/startTestServer.js";
import { createTestPhone } from "../testing/createTestPhone.js";

const server = await startTestServer();
after(() => server.close());

const takeCash = (phone, shop, sale) =>
  phone.dispatchAll([
    { type: "sale.save", data: { ...sale, alreadyTaken: true } },
    { type: "payment.record", data: shop.payment(sale, { alreadyTaken: true }) },
  ]);

async function offlinePhone(session) {
  const phone = await createTestPhone(server, { session });
  phone.link.down = true;
  return phone;
}

async function reconnect(phone) {
  await phone.sync();
  Object.assign(phone.link, { down: false, loseReplies: false });
  await phone.sync();
}

test("a cash sale whose reply is lost is replayed as one sale and one payment", async () => {
  const shop = await openShop(server);
  const phone = await createTestPhone(server, { session: shop.owner });
  phone.link.loseReplies = true;
  await takeCash(phone, shop, shop.cart([shop.shampoo({ qty: 2 })]));
  await reconnect(phone);
  assert.deepEqual([phone.all("sales").length, phone.all("payments").length], [1, 1]);
  assert.deepEqual([await shop.stock(), phone.get("products", shop.product.id).stock], [3, 3]);
});

test("two offline phones each sell one, and the server numbers both", async () => {
  const shop = await openShop(server);
  const sellers = [shop.owner, await shop.addStaff()];
  const phones = [await offlinePhone(sellers[0]), await offlinePhone(sellers[1])];
  for (const [index, phone] of phones.entries()) {
    await takeCash(phone, shop, shop.cart([shop.shampoo(), shop.cut(), shop.giftCard(500)], {}, sellers[index]));
    assertFields(phone.all("sales")[0], { status: "paid", number: null, needsReview: false });
  }
  const printedCode = phones[1].all("saleLines").find(({ code }) => code).code;
  for (const phone of phones) await reconnect(phone);

  const sales = await shop.owner.records("sales");
  assert.deepEqual(sales.map(({ number, needsReview }) => [number, needsReview]).sort(), [
    [1, false],
    [2, false],
  ]);
  assert.equal(await shop.stock(), 3);
  assert.equal((await shop.owner.get(`/gift-cards/${printedCode}`)).body.balanceCents, 500);
});

test("a refused edit between two sales reverts, and both sales land once", async () => {
  const shop = await openShop(server);
  const phone = await offlinePhone(shop.owner);
  const coupon = { code: "TEN", type: "percent", value: 10 };
  await takeCash(phone, shop, shop.cart([shop.shampoo()]));
  await phone.dispatch("coupon.save", { id: phone.newId(), ...coupon });
  await takeCash(phone, shop, shop.cart([shop.shampoo()]));
  const { id } = await shop.owner.change("coupon.save", { id: phone.newId(), ...coupon });
  await reconnect(phone);

  assert.deepEqual(
    phone.all("sales").map(({ status }) => status),
    ["paid", "paid"],
  );
  assert.deepEqual(
    phone.refused().map(({ change }) => change.type),
    ["coupon.save"],
  );
  assert.deepEqual([phone.all("coupons").map((each) => each.id), await shop.stock()], [[id], 3]);
});

test("taking cash supersedes the sale's refused save", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  const phone = await offlinePhone(ben);
  const sale = shop.cart([shop.cut()], {}, ben);
  await phone.dispatch("sale.save", sale);
  await shop.owner.change("business.save", { taxRatePct: 9 });
  await reconnect(phone);
  assert.equal(phone.refused().length, 1);

  await takeCash(phone, shop, sale);
  await phone.sync();
  assert.deepEqual(phone.state.getState().queue, []);
  assertFields(await shop.stored(sale), { status: "paid", totalCents: 5400, needsReview: true });
});

test("money does not wait for its refused product", async () => {
  const shop = await openShop(server);
  const phone = await offlinePhone(shop.owner);
  const oil = { name: "Oil", barcode: "400000000039", priceCents: 2000, costCents: 0, stock: 3, lowStockAt: 0 };
  const refId = phone.newId();
  await phone.dispatch("product.save", { id: refId, ...oil });
  const sale = shop.cart([shop.shampoo({ refId, name: "Oil" })]);
  await takeCash(phone, shop, sale);
  await shop.owner.change("product.save", { id: phone.newId(), ...oil });
  await reconnect(phone);
  assertFields(await shop.stored(sale), { status: "paid", needsReview: true, itemNames: ["Oil"] });
});
