import assert from "node:assert/strict";

import { DAY, toIso } from "../domain/time/units.js";
import { assertFields, openShop } from "../server/testing/openShop.js";
import { sellForCash } from "../server/testing/sellForCash.js";
import { journey } from "./support/journey.js";

journey("the owner finds a sale, refunds part of it, then the rest to its card", async ({ server, open }) => {
  const shop = await openShop(server);
  await shop.sell([shop.cut()], { clientId: null });
  const sale = await shop.open([shop.cut({ unitCents: 8000 }), shop.shampoo({ qty: 2 })], {
    discountType: "percent",
    discountValue: 10,
    tipCents: 1200,
  });
  await shop.pay(sale, { amountCents: 2864, tenderedCents: 3000 });
  await shop.pay(sale, { method: "card_manual", amountCents: 10000, brand: "Visa", last4: "4242" });

  const app = await open({ as: shop.owner, path: "/app/Sales" });
  await app.see("Walk-in");
  await app.type("Search sales", "walker sham");
  await app.seeNo("Walk-in");
  await app.tap("Jo Walker");
  await app.see("Visa ending 4242");
  await app.screenshot("sales detail");

  await app.tap("Refund");
  await app.tap("Increase Shampoo");
  await app.tap("Damaged");
  await app.screenshot("sales refund");
  await app.tap("Refund $19.44");
  await app.tap("Give refund");
  await app.see("Card refund due");
  assert.equal(await shop.stock(), 3);

  await app.screenshot("sales card refund");
  await app.tap("Refunded on another terminal");
  await app.type("Approval code", "A1B2");
  await app.tap("Record the refund");
  await app.seeNo("Card refund");
  await app.see("Part refunded");

  await app.tap("Refund");
  await app.tap("Select everything");
  await app.tap("Refund $109.20");
  await app.see("Hand back $28.64 in cash.");
  await app.tap("Give refund");
  await app.see("Card refund");
  assertFields(await shop.stored(sale), { status: "refunded", refundedCents: 12864, refundDueCents: 8056 });
  assert.equal(await shop.stock(), 4);
});

journey("the owner voids a part-paid sale, settles an overpayment and closes the till", async ({ server, open }) => {
  const shop = await openShop(server, { taxRatePct: 0 });
  const overpaid = await shop.sell([shop.cut({ unitCents: 7500 })]);
  await shop.pay(overpaid, { alreadyTaken: true });
  const partPaid = await shop.open([shop.shampoo()], { clientId: null });
  await shop.pay(partPaid, { method: "check", checkNumber: "1042", amountCents: 500 });

  const app = await open({ as: shop.owner, path: "/app/Till", viewport: { width: 360, height: 740 } });
  await app.tap("1 sale is still open");
  await app.tap("Walk-in");
  await app.tap("Void");
  await app.see("Pay back $5.00 by check.");
  await app.tap("Void sale");
  await app.see("Returned on voiding");
  await app.tap("Back");
  await app.tap("To review");
  await app.tap("Jo Walker");
  await app.see("It was overpaid by $75.00.");
  await app.screenshot("sales review");
  await app.tap("Refund the extra $75.00");
  await app.tap("Give refund");
  await app.see(/^Overpayment$/);
  await app.tap("Back");
  await app.see("Nothing to review");
  await app.tap("Back");

  await app.type("Opening float", "100");
  await app.type("Counted cash", "1x3");
  await app.tap("Close the till");
  await app.see("Enter an amount such as");
  await app.type("Counted cash", "173");
  await app.see("$175.00");
  await app.tap("Close the till");
  await app.see(/^Closed .*\$2\.00 short\.$/);
  await app.screenshot("sales till");
  await app.page.reload();
  await app.see(/^Closed .*\$2\.00 short\.$/);
});

journey("staff see their own earnings, and an old sale comes from the server", async ({ server, open }) => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  await shop.sell([shop.cut()], { tipCents: 900 }, ben);
  await shop.sell([shop.cut()], { tipCents: 700 });
  const old = await sellForCash(shop.owner, [shop.shampoo()], { at: toIso(Date.now() - 200 * DAY) });

  const older = await sellForCash(shop.owner, [shop.cut()], { at: toIso(Date.now() - 300 * DAY) });

  const bens = await open({ as: ben, path: "/app/Earnings" });
  await bens.see("$29.00");
  assert.equal(await bens.text(/^Ana$/).count(), 0);

  const app = await open({ as: shop.owner, path: "/app/Sales" });
  await app.tap("Show older sales");
  await app.tap("Walk-in");
  await app.tap("Refund");
  await app.tap("Shampoo");
  await app.tap("Refund $21.60");
  await app.tap("Give refund");
  await app.see("Refunds");
  assert.equal((await shop.stored(old)).status, "refunded");
  await app.tap("Receipt");
  await app.see("Receipt 3");

  await app.goTo(`Receipt?saleId=${older.id}`);
  await app.see("Receipt 4");
  await app.tap("Email");
  await app.type("Email address", "jo@example.com");
  await app.tap("Send");
  await app.see("was saved locally");
});

journey("the sample salon's sales, till and earnings have figures in them", async ({ server, open }) => {
  const owner = server.actAs((await server.request("POST", "/auth/sample", {})).body);
  const app = await open({ as: owner, path: "/app/Sales" });
  await app.see(/^Paid$/);
  await app.screenshot("sales list");
  await app.page.goto(`${server.url}/app/Till`);
  await app.tap("Previous day");
  await app.see(/^[1-9]\d* sales, after discounts and refunds$/);
  await app.screenshot("sales till sample");
  await app.page.goto(`${server.url}/app/Earnings`);
  await app.tap("Choose dates");
  await app.type("First day", toIso(Date.now() - 200 * DAY).slice(0, 10));
  await app.tap("Show");
  await app.see("Whole team");
  await app.screenshot("sales earnings");
});

journey("an open sale is resumed from the history and paid", async ({ server, open }) => {
  const shop = await openShop(server);
  const sale = await shop.open([shop.cut()]);
  await shop.pay(sale, { method: "check", amountCents: 400 });
  const app = await open({ as: shop.owner, path: `/app/Sale?id=${sale.id}` });
  await app.tap("Resume");
  await app.tap("Cash");
  await app.tap("Take $50.00");
  await app.see("Paid in full");
  await app.tap("Done");
  await app.see(/^Paid$/);
});
