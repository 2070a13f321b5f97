import assert from "node:assert/strict";
import { test } from "node:test";

import { startCarriers } from "../testing/carriers.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";
import { newId } from "../testing/testClient.js";

test("a server outside local mode refuses a practice payment, even one said to be taken", async (t) => {
  const carriers = await startCarriers(t);
  const salon = await startSalonOnClock(t);
  await salon.restart({ PUBLIC_URL: "http://127.0.0.1", SMTP_URL: carriers.env.SMTP_URL });
  const { owner, service } = salon;
  const lines = [{ id: newId(), kind: "service", refId: service.id, qty: 1, unitCents: 5000 }];
  const sale = await owner.change("sale.save", { id: newId(), staffId: owner.user.staffId, taxRatePct: 8, lines });
  const payment = { id: newId(), saleId: sale.id, method: "card_reader", amountCents: 5400 };

  for (const fields of [{ status: "pending" }, { status: "succeeded", alreadyTaken: true }]) {
    assert.equal((await owner.attempt("payment.record", { ...payment, ...fields, practice: true })).status, 403);
  }
  assert.deepEqual(await owner.records("payments"), []);
  assert.equal((await owner.attempt("payment.record", { ...payment, status: "pending" })).status, 200);
});
