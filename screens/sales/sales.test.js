import { openShop } from "../../server/testing/openShop.js";
import { openApp, serverForThisFile } from "../../testing/nativeApp.js";

const server = serverForThisFile();

test("the owner refunds a product from the sales history", async () => {
  const shop = await openShop(server);
  const sale = await shop.sell([shop.cut(), shop.shampoo()]);
  const app = await openApp({ as: shop.owner });
  await app.tap("More");
  await app.tap("Sales");
  await app.tap("Jo Walker");
  await app.tap("Refund");
  await app.tap("Shampoo");
  await app.tap("Refund $21.60");
  await app.see("Hand back $21.60 in cash.");
  await app.tap("Give refund");
  await app.see("Part refunded");
  expect([(await shop.stored(sale)).refundedCents, await shop.stock()]).toEqual([2160, 5]);
});
