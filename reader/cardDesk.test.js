import { radio } from "./testing/fakeBlePlx.js";

import { saleDetails } from "../domain/checkout/sale/queries.js";
import { openCardReturns } from "../domain/checkout/refund/refundPlan.js";
import { spawnServer } from "../server/testing/spawnServer.js";
import { newId } from "../server/testing/testClient.js";
import { attemptOfPayment } from "../store/cards/cardAttempts.js";
import { openTill } from "./testing/openTill.js";
import { quickTiming, until } from "./testing/quickTiming.js";
import { saleOfOneCut } from "./testing/saleOfOneCut.js";

let server;
let salon;
let sale;
let till;
let device;
let terminal;

const charge = (amountCents = 5400) => till.desk.charge({ saleId: sale.id, amountCents });
const view = () => till.viewOf(sale.id);
const details = () => till.phone.read(saleDetails, sale.id);

async function onServer(kind) {
  await till.phone.sync();
  return salon.owner.records(kind);
}

/** Leaves a payment that the reader got, and then went out of range. */
async function loseReaderMidPayment() {
  terminal.script.push({ hold: true });
  const charging = charge();
  await until(() => terminal.isWaitingForCard);
  device.inRange = false;
  device.drop();
  await charging;
  expect(view().phase).toBe("unresolved");
}

beforeAll(async () => void (server = await spawnServer()));
afterAll(() => server.close());

beforeEach(async () => {
  device = radio.add();
  terminal = device.reader;
  salon = await server.createSalon();
  sale = await salon.owner.change("sale.save", saleOfOneCut(salon));
  till = await openTill(server, {
    session: salon.owner,
    timing: { ...quickTiming, payment: 60_000, afterCancel: 60_000, checkFor: 50 },
  });
  await till.readerLink.pair(device);
});

afterEach(async () => {
  radio.reset();
  await till.phone.close();
});

test("with no connection it fails before the reader is touched, and leaves the sale free", async () => {
  device.drop();
  till.network.down = true;
  await expect(charge()).rejects.toMatchObject({ code: "connection_needed" });
  await expect(charge()).rejects.toMatchObject({ code: "connection_needed" });
  expect(device.connections).toBe(1);
  till.network.down = false;
  expect(await onServer("payments")).toMatchObject([{ status: "failed" }]);
});

test("a full disk stops a payment before it starts", async () => {
  till.disk.full = true;
  await expect(charge()).rejects.toThrow();
  expect(terminal.requests("Payment")).toEqual([]);
  expect(view()).toBeUndefined();
});

test("while the reader waits, the sale takes no other payment or void, and the reader no other sale", async () => {
  terminal.script.push({ hold: true });
  const charging = charge();
  await until(() => terminal.isWaitingForCard);
  const cash = { id: newId(), saleId: sale.id, method: "cash", amountCents: 5400, status: "succeeded" };
  expect((await salon.owner.attempt("payment.record", cash)).status).toBe(409);
  expect((await salon.owner.attempt("sale.void", { id: sale.id })).status).toBe(409);
  await expect(till.desk.charge({ saleId: newId(), amountCents: 100 })).rejects.toMatchObject({ code: "reader_busy" });
  terminal.presentCard();
  await charging;
  expect(await onServer("payments")).toMatchObject([
    { status: "succeeded", brand: "Mastercard", last4: "9999", practice: false },
  ]);
});

test("an approval after a cancel, with the network down, is recorded once", async () => {
  terminal.script.push({ hold: true, ignoreAbort: true });
  const charging = charge();
  await until(() => terminal.isWaitingForCard);
  till.network.down = true;
  await till.desk.cancel(sale.id);
  await charging;
  expect(details().sale.status).toBe("paid");
  till.network.down = false;
  expect(await onServer("payments")).toMatchObject([{ status: "succeeded", amountCents: 5400 }]);
});

test("an approval for more than was asked is marked for the owner", async () => {
  terminal.script.push({ approve: 60 });
  await charge();
  expect(await onServer("sales")).toMatchObject([{ status: "paid", needsReview: true, overpaidCents: 600 }]);
});

test("with no answer the sale stays locked, until the cashier records the approval", async () => {
  await loseReaderMidPayment();
  await expect(charge()).rejects.toMatchObject({ code: "card_unresolved" });
  expect(await onServer("payments")).toMatchObject([{ status: "pending" }]);
  await till.desk.recordByHand(view().attempt, { amountCents: 5400, last4: "9999", approvalCode: "A1" });
  expect(await onServer("payments")).toMatchObject([{ status: "succeeded", approvalCode: "A1" }]);
});

test("an approval that the cashier missed is found before the card is run again", async () => {
  await loseReaderMidPayment();
  await till.desk.recordByHand(view().attempt, null);
  terminal.presentCard();
  device.inRange = true;
  await charge();
  expect(terminal.ledger).toHaveLength(1);
  expect(await onServer("payments")).toMatchObject([{ status: "succeeded" }]);
});

test("a late approval after the client paid cash is kept, and marked as an overpayment", async () => {
  await loseReaderMidPayment();
  await till.desk.recordByHand(view().attempt, null);
  await till.phone.dispatch("payment.record", {
    id: newId(),
    saleId: sale.id,
    method: "cash",
    amountCents: 5400,
    status: "succeeded",
  });
  device.inRange = true;
  await till.readerLink.reconnect();
  await until(() => terminal.requests("TransactionStatus").length);
  terminal.presentCard();
  await until(() => details().sale.needsReview);
  expect(await onServer("sales")).toMatchObject([{ status: "paid", needsReview: true, overpaidCents: 5400 }]);
});

test("another phone can free a sale whose phone is gone", async () => {
  await loseReaderMidPayment();
  till.kill();
  till = await openTill(server, { session: salon.owner });
  await till.desk.recordByHand(attemptOfPayment(details().pending), null);
  expect(await onServer("payments")).toMatchObject([{ status: "failed" }]);
});

test("a whole payment is reversed, and refunded instead when the reversal is refused", async () => {
  await charge();
  const lines = [{ lineId: sale.lines[0].id, qty: 1 }];
  await till.phone.dispatchOnline([{ type: "sale.refund", data: { id: newId(), saleId: sale.id, lines } }]);
  terminal.script.push({ decline: "NotAllowed" });
  await till.desk.refund(openCardReturns(details())[0]);
  await till.desk.refund(openCardReturns(details())[0]);
  expect(terminal.requests("Reversal")).toHaveLength(1);
  expect(terminal.ledger.map(({ kind, amount }) => [kind, amount])).toEqual([
    ["Normal", 54],
    ["Refund", 54],
  ]);
  expect(await onServer("sales")).toMatchObject([{ status: "refunded", refundDueCents: 0 }]);
});
