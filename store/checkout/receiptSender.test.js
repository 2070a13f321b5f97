import assert from "node:assert/strict";
import { after, test } from "node:test";

import axios from "axios";

import { until } from "../../reader/testing/quickTiming.js";
import { openShop } from "../../server/testing/openShop.js";
import { startTestServer } from "../../server/testing/startTestServer.js";
import { newId } from "../../server/testing/testClient.js";
import { createReceiptSender, UNSENT_RECEIPTS } from "./createReceiptSender.js";
import { createTestPhone } from "../testing/createTestPhone.js";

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

test("a receipt waits for its sale while the server takes no changes", async () => {
  const shop = await openShop(server);
  const { id: saleId } = await shop.open([shop.cut()]);
  const phone = await createTestPhone(server, { session: shop.owner });
  const { totalCents } = phone.get("sales", saleId);
  const send = createReceiptSender(phone);
  phone.link.down = true;
  const cash = { id: newId(), saleId, method: "cash", status: "succeeded", amountCents: totalCents };
  await phone.dispatch("payment.record", cash);
  await phone.sync();
  await send({ id: newId(), saleId, channel: "email", to: "al@example.com" });

  const data = { error: { code: "rate_limited", message: "Try again in a minute." } };
  phone.link.meddle = (forward, config) => {
    if (config.url !== "/changes") return forward();
    throw new axios.AxiosError("Busy.", "ERR_BAD_REQUEST", config, null, { status: 429, data });
  };
  phone.link.down = false;
  await phone.refresh();
  await send({ id: newId(), saleId, channel: "email", to: "bo@example.com" });
  assert.deepEqual(
    phone.getLocal(UNSENT_RECEIPTS).map(({ error }) => error),
    [undefined, undefined],
  );

  phone.link.meddle = null;
  await phone.sync();
  await until(() => !phone.getLocal(UNSENT_RECEIPTS).length);
  const { deliveries } = (await shop.owner.get("/deliveries")).body;
  assert.deepEqual(deliveries.map(({ recipient }) => recipient).sort(), ["al@example.com", "bo@example.com"]);
});
