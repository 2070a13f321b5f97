import assert from "node:assert/strict";
import { after, test } from "node:test";

import { receiptPage, receiptText } from "../../domain/checkout/receipts/formats.js";
import { clientPackageIdOf } from "../../domain/checkout/sale/packages.js";
import { SendFailure } from "../delivery/SendFailure.js";
import { sellUntaxed } from "../testing/checkoutFixtures.js";
import { assertFields, openShop } from "../testing/openShop.js";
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
  assert.equal((await salon.owner.record("sales", sale.id)).deliveries.email.state, "saved");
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

const receiptIn = async ({ owner }, { id }) => (await owner.get(`/receipts/${id}`)).body;

test("even a text shows each tax rate, the tax number, the tip, the cash handed over and what is left", async () => {
  const shop = await openShop(server);
  const { owner, service } = shop;
  await owner.change("business.save", { taxName: "VAT", taxNumber: "DE123456789" });
  const offer = { id: newId(), name: "Three cuts", serviceId: service.id, sessions: 3, priceCents: 5000 };
  await owner.change("package.save", offer);
  await shop.sell([shop.giftCard(5000, { code: "GIFT-0001" }), shop.lineOf("deposit", shop.client.id, 1500)]);

  const bought = shop.lineOf("package", offer.id, 5000);
  const lines = [
    bought,
    shop.cut({ clientPackageId: clientPackageIdOf(bought) }),
    shop.shampoo({ unitCents: 1070, taxRatePct: 7 }),
  ];
  const sale = await shop.open(lines, { taxRatePct: 19, pricesIncludeTax: true, tipCents: 500 });
  await shop.pay(sale, { method: "gift_card", giftCardCode: "GIFT-0001", amountCents: 2000 });
  await shop.pay(sale, { method: "credit", amountCents: 1000 });
  await shop.pay(sale, { amountCents: 3570, tenderedCents: 4000 });
  assert.deepEqual(
    receiptText(await receiptIn(shop, sale))
      .text.split("\n")
      .slice(1),
    [
      "Subtotal: $60.70",
      "Includes VAT 19% (on $42.02): $7.98",
      "Includes VAT 7% (on $10.00): $0.70",
      "Tip for Ana: $5.00",
      "Total: $65.70",
      "Gift card ending 0001: $20.00",
      "Credit: $10.00",
      "Cash ($40.00 handed over, $4.30 change): $35.70",
      "Left on gift card 0001: $30.00",
      "Credit left: $5.00",
      "Left on Three cuts: 2 sessions",
      "VAT number DE123456789",
    ],
  );
});

test("a receipt calls refunded only what has gone back, and says how each part went", async () => {
  const shop = await openShop(server, { taxRatePct: 0 });
  const sale = await shop.open([shop.cut(), shop.shampoo()]);
  const card = await shop.pay(sale, { method: "card_manual", brand: "Visa", last4: "4242", amountCents: 3000 });
  await shop.pay(sale, { amountCents: 4500, alreadyTaken: true });
  await shop.owner.change("sale.review", { id: sale.id, refundExcess: true });
  const headline = async (expected) => assertFields((await receiptIn(shop, sale)).outcome, expected);
  await headline({ title: "Paid in full", amount: "$70.00" });

  const share = { refundId: (await shop.refund(sale, [sale.lines[0]])).id, paymentId: card.id };
  await headline({ title: "Refund due", amount: "$30.00" });
  await shop.owner.change("refund.settle", { ...share, status: "failed" });
  await headline({ title: "Refund declined", amount: "$30.00" });
  assert.deepEqual(
    receiptText(await receiptIn(shop, sale))
      .text.split("\n")
      .slice(-3),
    [
      "Overpayment back in cash: −$5.00",
      "Refund to Visa ending 4242, declined and still owed: −$30.00",
      "Refund in cash: −$20.00",
    ],
  );
  await shop.owner.change("refund.settle", { ...share, status: "succeeded", approvalCode: "A1" });
  await headline({ title: "Part refunded", amount: "$20.00", detail: "$70.00 paid, $50.00 refunded" });
  await shop.refund(sale, [sale.lines[1]]);
  await headline({ title: "Refunded", amount: "$70.00" });
});

test("a text that arrives does not hide an email that failed", async (t) => {
  const salon = await server.createSalon();
  const { id: saleId } = await sellUntaxed(salon, giftCard);
  t.mock.method(server.services.transport, "send", async ({ channel }) => {
    if (channel === "email") throw new SendFailure("final", "No such mailbox.");
    return "sent";
  });
  await salon.owner.post("/receipts", { saleId, channel: "email", to: "gone@example.com" });
  await salon.owner.post("/receipts", { saleId, channel: "sms", to: "(212) 555-0101" });
  await server.services.delivery.wake();
  const { email, sms } = (await receiptIn(salon, { id: saleId })).deliveries;
  assert.deepEqual([email.state, sms.state], ["failed", "sent"]);
});
