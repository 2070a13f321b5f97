import assert from "node:assert/strict";

import { addShampoo, bookTomorrow, sellUntaxed } from "../server/testing/checkoutFixtures.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";

const row = (app, label, value) => app.see(`${label}${value}`);
const numbered = (app) => app.see(/^Receipt \d+$/);

journey("acceptance 4, a custom price is the line price, and exact cash takes three taps", async ({ server, open }) => {
  const salon = await server.createSalon();
  const { owner, service } = salon;
  const client = await salon.addClient({ email: "jo@example.com" });
  const appointment = await bookTomorrow(salon, { clientId: client.id, start: new Date().toISOString() });
  await owner.change("clientPrice.save", { id: newId(), clientId: client.id, serviceId: service.id, priceCents: 4000 });

  const app = await open({ as: owner, path: `/app/Appointment?id=${appointment.id}` });
  await app.tap("Check out");
  await row(app, "Jo Walker · Ana · custom price", "$40.00");
  await app.tap("Cash");
  await app.tap("Take $43.20");
  await numbered(app);
  assert.equal((await owner.record("appointments", appointment.id)).status, "completed");

  await app.tap("Email");
  await app.tap("Send");
  await app.see("was saved locally");
  assert.match(server.outbox().find(({ subject }) => subject?.startsWith("Receipt")).text, /Total: \$43\.20/);
  await app.screenshot("checkout receipt");
  await app.tap("PDF or print");
  await app.page.frameLocator("iframe").getByText("For Jo Walker").waitFor({ state: "attached" });
  await app.tap("Book the next visit");
  await app.see("New appointment");
});

journey("acceptance 5, 100.00 less 10% with 8% tax and an 18.00 tip is 115.20", async ({ server, open }) => {
  const salon = await server.createSalon();
  const { owner } = salon;
  await owner.change("service.save", { id: newId(), name: "Colour", durationMin: 90, priceCents: 10_000 });
  await addShampoo(salon);
  const app = await open({ as: owner, path: "/app/Checkout" });
  await app.see("The cart is empty");
  await app.screenshot("checkout empty");
  await app.tap("Add Colour");

  await app.type("Discount", "101");
  await app.see("A percentage must be between 0 and 100.");
  await app.tap("Cash");
  await row(app, "Total", "$108.00");
  assert.equal(await app.page.getByRole("dialog").count(), 0);

  await app.type("Discount", "10");
  await app.tap("Custom");
  await app.type("Tip amount", "18.00");
  await app.tap("Set tip");
  await row(app, "Total", "$115.20");

  await app.page.reload();
  await row(app, "Discount 10%", "−$10.00");
  await row(app, "Tax 8%", "$7.20");
  await row(app, "Tip for Ana", "$18.00");
  await app.tap("Add Shampoo");
  await app.screenshot("checkout cart");
  await app.tap("Shampoo");
  await app.type("Quantity", "-1");
  await app.tap("Done");
  await app.see("The quantity must be a whole number from 1");
  await app.screenshot("checkout line");
  await app.tap("Remove from the cart");

  await app.tap("Cash");
  await app.tap("$120.00");
  await row(app, "Change", "$4.80");
  await app.screenshot("checkout cash");
  await app.control("Take $120.00").dblclick();
  await app.see("Change $4.80");
  await numbered(app);
  const payments = await owner.records("payments");
  assert.deepEqual(
    payments.map(({ amountCents }) => amountCents),
    [11_520],
  );
});

journey("acceptance 8, a check of 20.00 and cash of 40.00 pay 60.00, offline", async ({ server, open }) => {
  const { owner } = await server.createSalon({ taxRatePct: 0 });
  await owner.change("service.save", { id: newId(), name: "Blow-dry", durationMin: 30, priceCents: 6000 });
  const app = await open({ as: owner, path: "/app/Checkout", viewport: { width: 360, height: 640 } });
  await app.tap("Add Blow-dry");
  await app.screenshot("checkout small");
  await app.page.context().setOffline(true);

  await app.tap("Check");
  await app.type("Check number", "1042");
  await app.type("Amount", "60.01");
  await app.tap("Take the check");
  await app.see("Only $60.00 is due.");
  await app.type("Amount", "20");
  await app.tap("Take the check");
  await row(app, "Still due", "$40.00");
  await app.screenshot("checkout part paid");
  await app.tap("Cash");
  await app.tap("Take $40.00");
  await app.see("Paid in full");
  await row(app, "Check 1042", "$20.00");

  await app.page.context().setOffline(false);
  await numbered(app);
  const [sale] = await owner.records("sales");
  assert.deepEqual([sale.status, sale.totalCents, sale.needsReview], ["paid", 6000, false]);
});

journey("a coupon is made and used, and a gift card pays once", async ({ server, open }) => {
  const salon = await server.createSalon();
  const { owner } = salon;
  await sellUntaxed(salon, { kind: "giftcard", unitCents: 2500, code: "GIFT-25" });
  const coupon = { type: "percent", value: 50 };
  await owner.change("coupon.save", { id: newId(), code: "OLD", ...coupon, expiresAt: "2020-01-01T00:00:00Z" });
  await owner.change("coupon.save", { id: newId(), code: "OFF", ...coupon, active: false });

  const app = await open({ as: owner, path: "/app/Coupons" });
  await app.tap("New coupon");
  await app.type("Code", "FIVE");
  await app.tap("Amount");
  await app.type("Amount off", "5");
  await app.tap("Expires");
  await app.screenshot("checkout coupon form");
  await app.tap("Save");
  await app.see("$5.00 off until");
  await app.screenshot("checkout coupons");

  await app.page.goto(`${server.url}/app/Checkout`);
  await app.tap("Look up a gift card");
  await app.type("Gift card code", "gift25");
  await app.tap("Show the balance");
  await row(app, "GIFT-25", "$25.00");
  await app.tap("Back to the cart");
  await app.tap("Add Cut");
  await app.tap("Coupon");
  for (const [code, answer] of [
    ["NOPE", "No coupon has that code"],
    ["old", "has expired"],
    ["off", "is inactive"],
    ["five", "FIVE: $5.00 off"],
  ]) {
    await app.type("Coupon code", code);
    await app.tap("Apply coupon");
    await app.see(answer);
  }
  await row(app, "Total", "$48.60");

  async function enterCard() {
    await app.tap("Use gift card");
    await app.type("Gift card code", "gift25");
    await app.tap("Show the balance");
  }
  await enterCard();
  await app.tap("Apply $25.00");
  await row(app, "Still due", "$23.60");
  await app.seeNo("Pay by gift card");
  await enterCard();
  await app.see("This gift card has nothing left on it.");
  await app.tap("Back to the cart");

  await app.tap("Split");
  await app.screenshot("checkout split");
  await app.tap("Cash");
  await app.tap("Take $11.80");
  await row(app, "Still due", "$11.80");
  await app.tap("Void sale");
  await app.see("Hand back $11.80 in cash.");
  await app.see("gets $25.00 back.");
  await app.tap("Void sale");
  await app.see("The cart is empty");
});

journey("on a tablet, a package is sold, and its session pays for one of two people", async ({ server, open }) => {
  const salon = await server.createSalon({ taxRatePct: 0 });
  const { owner } = salon;
  const [jo, sam] = [await salon.addClient(), await salon.addClient({ name: "Sam Reed" })];
  const ben = await salon.addStaff();
  const first = await bookTomorrow(salon, { clientId: jo.id });
  await bookTomorrow(salon, { clientId: sam.id, staffId: ben.user.staffId });

  const app = await open({ as: owner, path: "/app/Packages", viewport: { width: 1024, height: 768 } });
  await app.tap("New package");
  await app.type("Package name", "Five cuts");
  await app.tap("Service");
  await app.tap("Cut");
  await app.type("Sessions", "5");
  await app.type("Price", "200");
  await app.tap("Save");
  await app.see("5 × Cut");

  await app.page.goto(`${server.url}/app/Checkout`);
  await app.tap("Package");
  await app.tap("Five cuts");
  await app.tap("Cash");
  await app.see("Choose the client who is buying the package.");
  await app.tap("Add client");
  await app.tap("Jo Walker");
  await app.tap("Cash");
  await app.tap("Take $200.00");
  await numbered(app);

  await app.page.goto(`${server.url}/app/Checkout?appointmentId=${first.id}`);
  await app.tap("Add appointment");
  await app.tap("Sam Reed");
  await app.tap("20%");
  await app.screenshot("checkout tablet");
  await app.tap("Five cuts: 5 sessions left");
  await row(app, "Tip for Ana", "$8.00");
  await app.tap("Share the tip");
  await app.type("Tip for Ben", "12");
  await app.tap("Set shares");
  await app.tap("Cash");
  await app.tap("Take $70.00");
  await numbered(app);
  await row(app, "Tip for Ben", "$12.00");
  await app.tap("Text");
  await app.type("Phone number", "212 555 0100");
  await app.tap("Send");
  await app.see("was saved locally");
  assert.equal((await owner.records("clientPackages"))[0].remaining, 4);
});
