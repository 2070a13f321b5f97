import assert from "node:assert/strict";

import { DAY, toIso, toMs } from "../domain/time/units.js";
import { bookTomorrow, sellUntaxed } from "../server/testing/checkoutFixtures.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";

async function tapAll(app, ...names) {
  for (const name of names) await app.tap(name);
}

journey("a deposit comes off even offline, and payment in advance is kept on cancelling", async ({ server, open }) => {
  const salon = await server.createSalon();
  const { owner } = salon;
  const { id: clientId } = await salon.addClient();
  const first = await bookTomorrow(salon, { clientId });
  const later = await bookTomorrow(salon, { clientId, start: toIso(toMs(first.start) + 7 * DAY) });
  const app = await open({ as: owner, path: `/app/Appointment?id=${first.id}` });

  await app.tap("Take a deposit");
  await app.type("Another amount", "60");
  await app.tap("Go to payment");
  await app.see("Only $54.00 is due.");
  await app.screenshot("deposit 1 amount");
  await app.tap("50%");
  await app.see("Total$27.00");
  await app.screenshot("deposit 2 cart");
  await app.tap("Cash");
  await app.type("Cash handed over", "2700");
  await app.tap("Take $2,700.00");
  await app.see("Were you handed $2,700.00?");
  await app.screenshot("deposit 3 query");
  await tapAll(app, "Correct the amount", "Exact", "Take $27.00");
  await app.see("Credit left$27.00");
  await app.screenshot("deposit 4 receipt");

  await app.goTo(`Appointment?id=${later.id}`);
  await app.tap("Check out");
  await app.screenshot("deposit 5 in advance");
  await tapAll(app, "Yes, take $54.00 in advance", "Manual card", "Record $54.00");
  await app.see("Credit left$81.00");
  await app.goTo(`Appointment?id=${later.id}`);
  await app.see("Check out · nothing due");
  await tapAll(app, "Cancel", "Cancel appointment");
  await app.see("What about the $54.00 deposit?");
  await app.screenshot("deposit 6 cancelled");
  await app.tap("Keep as a fee");
  await app.see("Deposit kept as a fee");

  await app.goTo(`Appointment?id=${first.id}`);
  await app.see("Deposit paid");
  await app.screenshot("deposit 7 paid");
  await app.tap("Check out · $27.00 due");
  await app.tap("No, check out now");
  await app.see("The $27.00 deposit comes off.");
  await app.tap("20%");
  await app.screenshot("deposit 8 comes off");
  await server.stop();
  await app.see("The $27.00 deposit needs a connection. Take only the other $37.00.");
  await tapAll(app, "Cash", "Take $37.00");
  await app.see("take no more money");
  await app.screenshot("deposit 9 offline");
  await server.start();
  await app.see("Credit left$0.00");

  const sales = (await owner.records("sales")).sort((a, b) => a.number - b.number);
  assert.deepEqual(
    sales.map(({ itemNames, totalCents, status, needsReview }) => [...itemNames, totalCents, status, needsReview]),
    [
      ["Deposit", 2700, "paid", false],
      ["Deposit", 5400, "paid", false],
      ["Cancellation fee", 5400, "paid", false],
      ["Cut", 6400, "paid", false],
    ],
  );
});

journey("a practice card settles a sale in one go, and leaves its deposit unspent", async ({ server, open }) => {
  const salon = await server.createSalon();
  const { id: clientId } = await salon.addClient();
  await sellUntaxed(salon, { kind: "deposit", refId: clientId, unitCents: 3000 }, { clientId });
  const app = await open({ as: salon.owner, path: `/app/Checkout?clientId=${clientId}` });

  await tapAll(app, "Add Cut", "Manual card");
  await app.see("Record $24.00");
  await app.tap("Type card");
  await app.type("Card number", "4242 4242 4242 4242");
  await app.type("Expiry", `12/${(new Date().getFullYear() + 1) % 100}`);
  await app.type("Security code", "123");
  await tapAll(app, "Charge $54.00", "Done");

  await app.goTo(`Checkout?clientId=${clientId}`);
  await tapAll(app, "Add Cut", "Card reader", "Pair a reader", "Practice reader");
  await app.see("80%");
  await tapAll(app, "Back", "Charge $54.00");
  await app.see("Paid in full");

  const appointment = await bookTomorrow(salon, { clientId: (await salon.addClient({ name: "Kim" })).id });
  await app.goTo(`Appointment?id=${appointment.id}`);
  await tapAll(app, "Take a deposit", "In full", "Card reader");
  await app.see("A practice payment cannot pay for a deposit");
  assert.equal(await app.page.getByText("Try again").count(), 0);
  await app.tap("Pay another way");
  assert.equal((await salon.owner.record("clients", clientId)).creditCents, 3000);
});

journey("another terminal takes four taps; a package, a fee and a top-up sell together", async ({ server, open }) => {
  const salon = await server.createSalon();
  const { owner, service } = salon;
  const { id: clientId } = await salon.addClient();
  const visit = await bookTomorrow(salon, { clientId, start: toIso(Date.now()) });
  await owner.change("package.save", {
    id: newId(),
    name: "Three cuts",
    serviceId: service.id,
    sessions: 3,
    priceCents: 12_000,
  });
  await sellUntaxed(salon, { kind: "giftcard", unitCents: 1000, code: "GIFT-0001" });
  const coupon = await owner.change("coupon.save", { id: newId(), code: "TEN", type: "percent", value: 10 });
  const earlier = await bookTomorrow(salon, { clientId, start: toIso(Date.now() - DAY) });
  await sellUntaxed(salon, { kind: "deposit", refId: earlier.id, unitCents: 3000 }, { clientId });
  const app = await open({ as: owner, path: `/app/Appointment?id=${visit.id}` });

  await tapAll(app, "Check out", "20%", "Manual card", "Record $64.00");
  await app.see("Paid in full");

  // A card that is not charged leaves the deposit unspent, and so the tip free to change.
  await app.goTo(`Checkout?appointmentId=${earlier.id}`);
  await app.tap("Manual card");
  await app.see("Record $24.00");
  await app.screenshot("ahead 0 card and deposit");
  await tapAll(app, "Back", "20%", "Manual card", "Record $34.00");
  await app.see("Credit left$0.00");

  await app.goTo(`CouponForm?id=${coupon.id}`);
  await app.tap("Amount");
  await app.type("Amount off", "10");
  await app.tap("Save");
  await app.seeNo("Amount off");

  await app.goTo(`Checkout?clientId=${clientId}`);
  await tapAll(app, "Add Cut", "Add Three cuts", /Use a session/, "Other");
  await app.type("What it is for", "Late fee");
  await app.type("Amount", "5");
  await app.screenshot("ahead 1 custom");
  await tapAll(app, "Tax at 8%", "Add to the cart", "Gift card", "Top up a card");
  await app.type("Gift card code", "gift 0001");
  await app.tap("Find the card");
  await app.see("Balance");
  await app.screenshot("ahead 2 top-up");
  await app.tap("$25.00");
  await app.see("Total$159.60");
  await app.screenshot("ahead 3 cart");
  await tapAll(app, "Split", "Cash", "Take $79.80");
  await app.see("Still due$79.80");
  await app.page.waitForURL(/saleId=/);
  await app.page.reload();
  await app.tap("Manual card");
  await app.see("Record $79.80");
  await app.screenshot("ahead 4 terminal");

  const saleId = new URL(app.page.url()).searchParams.get("saleId");
  const rest = { id: newId(), saleId, method: "card_manual", last4: "4242", amountCents: 7980, status: "succeeded" };
  await owner.change("payment.record", rest);
  await app.see("Do not charge the card.");
  await app.screenshot("ahead 5 paid elsewhere");
  await app.tap("Back to the sale");
  await app.see("Left on Three cuts2 sessions");
  await app.see("Left on gift card 0001$35.00");

  await app.goTo(`Refund?saleId=${saleId}`);
  await tapAll(app, "Late fee", "Credit");
  await app.screenshot("ahead 6 refund");
  await tapAll(app, "Refund $5.00", "Give refund");
  await app.see("$5.00 as credit");
  await app.tap("Receipt");
  await app.see("$159.60 paid, $5.00 refunded");
  await app.screenshot("ahead 7 receipt");
  assert.equal((await owner.record("clients", clientId)).creditCents, 500);
  assert.equal((await owner.record("coupons", coupon.id)).value, 1000);
});
