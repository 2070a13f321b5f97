import assert from "node:assert/strict";
import { after, test } from "node:test";

import { until } from "../reader/testing/quickTiming.js";
import { openShop } from "../server/testing/openShop.js";
import { startTestServer } from "../server/testing/startTestServer.js";
import { newId } from "../server/testing/testClient.js";
import { createReceiptSender, UNSENT_RECEIPTS } from "./createReceiptSender.js";
import { createTestPhone } from "./testing/createTestPhone.js";

const server = await startTestServer();
after(() => server.close());

test("receipts asked for on a bad link go once when it is back, and a refused one says why", async () => {
  const shop = await openShop(server);
  const [paid, unpaid] = [await shop.sell([shop.cut()]), await shop.open([shop.cut()])];
  const phone = await createTestPhone(server, { session: shop.owner });
  const send = createReceiptSender(phone);
  const requestFor = ({ id: saleId }) => ({ id: newId(), saleId, channel: "email", to: "jo@example.com" });

  phone.link.loseReplies = true;
  await send(requestFor(paid));
  await send(requestFor(unpaid));
  assert.equal(phone.getLocal(UNSENT_RECEIPTS).length, 2);

  phone.link.loseReplies = false;
  await phone.refresh();
  await until(() => phone.getLocal(UNSENT_RECEIPTS).every(({ error }) => error));
  assert.deepEqual(
    phone.getLocal(UNSENT_RECEIPTS).map(({ saleId, error }) => [saleId, error]),
    [[unpaid.id, "A sale has a receipt once it is paid."]],
  );
  const { deliveries } = (await shop.owner.get("/deliveries")).body;
  assert.equal(deliveries.filter(({ recipient }) => recipient === "jo@example.com").length, 1);
});
