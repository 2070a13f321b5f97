import net from "node:net";
import { after, afterEach, beforeEach, test } from "node:test";

import { expect } from "expect";

import { openCardReturns } from "../../domain/checkout/refund/refundPlan.js";
import { saleDetails } from "../../domain/checkout/sale/queries.js";
import { PRACTICE_TERMINAL } from "../../reader/network/address.js";
import { createNetworkReader } from "../../reader/network/createNetworkReader.js";
import { openTill } from "../../reader/testing/openTill.js";
import { quickTiming, until } from "../../reader/testing/quickTiming.js";
import { saleOfOneCut } from "../../reader/testing/saleOfOneCut.js";
import { serveTerminal } from "../../reader/testing/serveTerminal.js";
import { startTestServer } from "../../server/testing/startTestServer.js";
import { newId } from "../../server/testing/testClient.js";
import { attemptOfPayment } from "./cardAttempts.js";

const server = await startTestServer();
after(() => server.close());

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

const createReader = (options) => createNetworkReader({ ...options, net });

async function open({ timing, ...options } = { session: salon.owner }) {
  const patient = { ...quickTiming, payment: 60_000, afterCancel: 60_000, heartbeat: 60_000, checkFor: 50, ...timing };
  const opened = await openTill(server, { createReader, device, timing: patient, ...options });
  if (device.inRange) await opened.readerLink.pair(device);
  return opened;
}

const refundCut = () =>
  till.phone.dispatchOnline([
    { type: "sale.refund", data: { id: newId(), saleId: sale.id, lines: [{ lineId: sale.lines[0].id, qty: 1 }] } },
  ]);
const returnToCard = () => till.desk.refund(openCardReturns(details())[0]);
const moved = () => terminal.ledger.map(({ kind, amount }) => `${kind} ${amount}`);

async function replaceTerminal(options) {
  await device?.close();
  device = await serveTerminal(options);
  terminal = device.reader;
}

beforeEach(async () => {
  await replaceTerminal();
  salon = await server.createSalon();
  sale = await salon.owner.change("sale.save", saleOfOneCut(salon));
  till = await open();
});
afterEach(() => till.phone.close());
after(() => device.close());

test("with no connection it fails before the reader is touched, and leaves the sale free", async () => {
  await device.hangUp();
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
  till = await open();
  await till.desk.recordByHand(attemptOfPayment(details().pending), null);
  expect(await onServer("payments")).toMatchObject([{ status: "failed" }]);
});

test("a part refund is a reversal, and a plain refund only once the reversal has been refused", async () => {
  terminal.script.push({ tip: 6 }, { decline: "UnreachableHost" }, { decline: "NotAllowed" }, { decline: "WrongPIN" });
  await charge();
  await refundCut();
  for (let tries = 0; tries < 4; tries += 1) await returnToCard();
  expect(terminal.requests("Reversal")).toMatchObject([{ ReversedAmount: 54 }, { ReversedAmount: 54 }]);
  expect(moved()).toEqual(["Normal 60", "Refund 54"]);
  expect(await onServer("sales")).toMatchObject([{ status: "refunded", refundDueCents: 0 }]);
});

test("the reader asks for a tip only when it is set to, and none was added at checkout", async () => {
  await charge(1400);
  await till.phone.dispatch("business.save", { tipOnReader: true });
  await charge(4000);
  sale = await salon.owner.change("sale.save", { ...saleOfOneCut(salon), tipCents: 100 });
  await till.phone.sync();
  await charge(5500);
  expect(moved()).toEqual(["Normal 14", "Normal 46", "Normal 55"]);
});

test("a request that a dead link delivers after it was given up is still recorded, once", async () => {
  till = await open({ disk: till.disk, timing: { heartbeat: 10, reply: 1000 } });
  const deliverLate = device.freeze();
  await charge();
  expect(view().outcome).toMatchObject({ status: "failed" });
  deliverLate();
  terminal.presentCard();
  await charge();
  expect(moved()).toEqual(["Normal 54"]);
  expect(await onServer("payments")).toMatchObject([{ status: "succeeded" }]);
});

test("an unanswered payment is found when its terminal is paired at a new address", async () => {
  await loseReaderMidPayment();
  terminal.presentCard();
  await replaceTerminal({ reader: terminal });
  await till.readerLink.pair(device);
  await until(() => view().phase === "ended");
  expect(await onServer("payments")).toMatchObject([{ status: "succeeded" }]);
});

for (const [mostLinks, status] of [
  [2, "failed"],
  [1, "disconnected"],
]) {
  test(`two phones take turns on a terminal that accepts ${mostLinks} at once`, async () => {
    await device.hangUp();
    const ben = await salon.addStaff();
    const { id: saleId } = await ben.change("sale.save", saleOfOneCut({ ...salon, owner: ben }));
    const other = await open({ session: ben });
    till = await open({ disk: till.disk, timing: { idle: 300 } });
    await other.readerLink.disconnect();
    await until(() => !device.connected);
    device.mostLinks = mostLinks;

    terminal.script.push({ hold: true, tip: 5 });
    const charging = charge();
    await until(() => terminal.isWaitingForCard);
    await other.desk.charge({ saleId, amountCents: 5400 });
    expect(other.viewOf(saleId).outcome).toMatchObject({ status, reason: expect.stringMatching(/busy|other till/) });
    terminal.presentCard();
    await charging;
    if (mostLinks === 1) await until(() => !device.connected);
    await other.desk.charge({ saleId, amountCents: 5400 });
    await other.phone.sync();

    expect(moved()).toEqual(["Normal 59", "Normal 54"]);
    const paid = (await onServer("payments")).filter((payment) => payment.status === "succeeded");
    expect(Object.fromEntries(paid.map((payment) => [payment.saleId, payment.amountCents]))).toEqual({
      [sale.id]: 5900,
      [saleId]: 5400,
    });
  });
}

test("the practice terminal's payments and refunds are practice, and a real server's phone cannot pair it", async () => {
  await replaceTerminal(PRACTICE_TERMINAL);
  await till.readerLink.pair(device);
  await charge();
  await refundCut();
  await returnToCard();
  expect(moved()).toEqual(["Normal 54", "Reversal 54"]);
  expect(await onServer("sales")).toMatchObject([{ practice: true, refundDueCents: 0 }]);
  till.phone.state.setState({ config: { localMode: false } });
  await expect(till.readerLink.pair(device)).rejects.toMatchObject({ code: "no_practice" });
});
