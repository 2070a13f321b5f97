import { printToFileAsync } from "expo-print";

import { openShop } from "../../server/testing/openShop.js";
import { openApp, serverForThisFile } from "../../testing/nativeApp.js";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(async () => ({ uri: "file:///books.pdf" })) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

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

test("cash paid out of the till reaches the printed books", async () => {
  const shop = await openShop(server);
  await shop.sell([shop.cut()]);
  const app = await openApp({ as: shop.owner });
  for (const name of ["More", "Till", "Pay out"]) await app.tap(name);
  await app.type("Amount", "12");
  await app.type("Reason", "Milk");
  await app.tap("Record cash out");
  await app.see("$42.00");
  for (const name of ["Back", "Books", "Print"]) await app.tap(name);
  expect(printToFileAsync.mock.calls[0][0].html).toMatch(/Takings[^]*\$54\.00[^]*Paid out[^]*−\$12\.00/);
});
