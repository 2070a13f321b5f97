import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";

import { io } from "socket.io-client";

import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer();
after(() => server.close());

const shampoo = (fields) => ({
  id: newId(),
  name: "Shampoo",
  barcode: "036000291452",
  priceCents: 2000,
  costCents: 900,
  stock: 5,
  lowStockAt: 2,
  ...fields,
});

test("another form of a barcode is refused until its product gives it up, and an edit cannot set stock", async () => {
  const { owner } = await server.createSalon();
  const { id } = await owner.change("product.save", shampoo());
  const twin = shampoo({ barcode: "0036000291452" });
  assert.equal((await owner.attempt("product.save", twin)).status, 409);
  assert.equal((await owner.attempt("product.save", { id, stock: 9 })).status, 422);
  assert.equal((await owner.attempt("stock.adjust", { productId: newId(), by: 1 })).status, 404);

  await owner.change("product.save", { id, barcode: "" });
  assert.equal((await owner.attempt("product.save", twin)).status, 200);
});

test("staff add a product and adjust stock, but see no cost and change no price", async () => {
  const { addStaff } = await server.createSalon();
  const ben = await addStaff();
  const { id } = await ben.change("product.save", shampoo());
  await ben.change("stock.adjust", { productId: id, by: -7 });
  for (const edit of [{ priceCents: 1 }, { costCents: 1 }, { taxable: false }]) {
    assert.equal((await ben.attempt("product.save", { id, ...edit })).status, 403);
  }
  const { stock, priceCents, costCents } = await ben.record("products", id);
  assert.deepEqual([stock, priceCents, costCents], [-2, 2000, undefined]);
});

test("low stock notifies once for each fall to the threshold, and each member reads their own", async (t) => {
  const { owner, addStaff } = await server.createSalon();
  const ben = await addStaff();
  const { id } = await owner.change("product.save", shampoo());
  const socket = io(server.url, { transports: ["websocket"], auth: { token: ben.token } });
  t.after(() => socket.close());
  await once(socket, "connect");
  const heard = once(socket, "stock.low");

  for (const by of [-2, -1, -1, 4, -5]) await owner.change("stock.adjust", { productId: id, by });
  const [{ product }] = await heard;
  assert.deepEqual([product.stock, product.costCents], [2, undefined]);
  const notifications = await ben.records("notifications");
  assert.deepEqual(notifications.map(({ text }) => text).sort(), ["Shampoo is down to 2", "Shampoo is out of stock"]);

  await ben.change("notifications.markRead", { ids: [notifications[0].id, newId()] });
  assert.deepEqual((await owner.record("notifications", notifications[0].id)).readBy, [ben.user.staffId]);
});

test("a product that starts at its threshold, or whose threshold is raised, notifies once as it falls", async () => {
  const { owner } = await server.createSalon();
  const { id } = await owner.change("product.save", shampoo({ stock: 2 }));
  for (const by of [-1, -1, 1, 9]) await owner.change("stock.adjust", { productId: id, by });
  await owner.change("product.save", { id, lowStockAt: 12 });
  for (const by of [-1, -1]) await owner.change("stock.adjust", { productId: id, by });
  const texts = (await owner.records("notifications")).map(({ text }) => text);
  assert.deepEqual(texts.sort(), ["Shampoo is down to 1", "Shampoo is down to 9"]);
});
