import assert from "node:assert/strict";
import { after, test } from "node:test";

import { receiptPage } from "../../domain/checkout/receipts/formats.js";
import { sellUntaxed } from "../testing/checkoutFixtures.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer();
after(() => server.close());

const giftCard = { kind: "giftcard", unitCents: 2500, code: "GIFT-25" };

async function sentTo(address) {
  await server.services.delivery.wake();
  return server.outbox().filter(({ to }) => to === address);
}

test("a receipt goes to the client's own address, once for a repeated request", async () => {
  const salon = await server.createSalon();
  const client = await salon.addClient({ email: "jo@example.com" });
  const sale = await sellUntaxed(salon, giftCard, { clientId: client.id });
  const request = { id: newId(), saleId: sale.id, channel: "email" };
  assert.equal((await salon.owner.post("/receipts", request)).status, 202);
  await sentTo(client.email);
  assert.equal((await salon.owner.post("/receipts", request)).status, 202);

  const [message, ...more] = await sentTo(client.email);
  assert.deepEqual(more, []);
  assert.equal(message.subject, "Receipt 1 from Test Salon");
  assert.match(message.text, /Gift card \(Code GIFT-25\): \$25\.00[^]*Total: \$25\.00\s+Cash: \$25\.00/);
  assert.equal((await salon.owner.record("sales", sale.id)).delivery.state, "saved");
});

test("a text goes to a typed number, and carries the gift card's code", async () => {
  const salon = await server.createSalon();
  const sale = await sellUntaxed(salon, giftCard);
  await salon.owner.post("/receipts", { saleId: sale.id, channel: "sms", to: "(212) 555-0100" });
  const [message] = await sentTo("+12125550100");
  assert.match(message.text, /^Test Salon: Receipt 1,[^]*GIFT-25/);
});

test("a bad address, an unpaid sale and someone else's sale are refused", async () => {
  const salon = await server.createSalon();
  const { owner } = salon;
  const sale = await sellUntaxed(salon, giftCard);
  const line = { id: newId(), kind: "service", refId: salon.service.id, qty: 1, unitCents: 5000 };
  const unpaid = await owner.change("sale.save", { ...sale, id: newId(), lines: [line] });
  const good = { saleId: sale.id, channel: "email", to: "sam@example.com" };

  for (const [user, fields, status] of [
    [owner, { to: null }, 422],
    [owner, { to: "sam" }, 422],
    [owner, { channel: "sms", to: "12" }, 422],
    [owner, { channel: "fax" }, 422],
    [owner, { saleId: unpaid.id }, 409],
    [await salon.addStaff(), {}, 404],
    [(await server.createSalon()).owner, {}, 404],
  ]) {
    assert.equal((await user.post("/receipts", { ...good, ...fields })).status, status, JSON.stringify(fields));
  }
  assert.deepEqual(await sentTo(good.to), []);
});

test("names stay text on the printed page", async () => {
  const salon = await server.createSalon({ name: "<b>Cuts & Co</b>" });
  const sale = await sellUntaxed(salon, giftCard);
  const { body: receipt } = await salon.owner.get(`/receipts/${sale.id}`);
  assert.match(receiptPage(receipt), /<h1>&lt;b&gt;Cuts &amp; Co&lt;\/b&gt;<\/h1>/);
});
