// Checks the reader's messages against the nexo schema and a vendor's samples. NEXO_DIR holds
// TerminalAPI-v1.json and payloads/.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import Ajv from "ajv";
import { z } from "zod";

import { createNexoReader } from "../reader/nexo/createNexoReader.js";
import { readMessage } from "../reader/nexo/readMessage.js";
import { readOutcome, readStatus } from "../reader/nexo/readOutcome.js";
import { SimulatedReader } from "../reader/testing/SimulatedReader.js";

const folder = process.env.NEXO_DIR;
assert.ok(folder, "Set NEXO_DIR to the folder that holds TerminalAPI-v1.json and payloads/.");
const read = (...parts) => JSON.parse(readFileSync(path.join(folder, ...parts), "utf8"));

const { schemas } = read("TerminalAPI-v1.json").components;
// The schema allows unknown fields, which would let a misspelt one through.
for (const schema of Object.values(schemas)) if (schema.properties) schema.additionalProperties = false;
const isDateTime = (value) => z.iso.datetime({ offset: true }).safeParse(value).success;
const ajv = new Ajv({ strict: false, formats: { "date-time": isDateTime, date: true, byte: true } });
ajv.addSchema({ components: { schemas } }, "nexo");

function faultsIn(name, value) {
  const validate = ajv.getSchema(`nexo#/components/schemas/${name}`);
  return validate(value) ? [] : validate.errors.map(({ instancePath, message }) => `${name}${instancePath} ${message}`);
}

async function everythingSent(currency) {
  const terminal = new SimulatedReader();
  const transport = {
    async open(id, { onBytes }) {
      const { receive } = terminal.attach(onBytes);
      return { write: async (frame) => receive(frame) };
    },
  };
  const reader = createNexoReader({ transport, newId: randomUUID });
  const request = (fields) => ({ paymentId: randomUUID(), currency, age: 0, ...fields });
  await reader.connect("any");

  for (const InputCommand of ["GetConfirmation", "GetAnyKey", "Password"]) {
    terminal.script.push({ ask: "Signature OK?", input: { InputCommand } });
    await reader.charge(100, request({ askTip: true, onQuestion: (question) => question?.answer(true) }));
  }
  const original = await reader.charge(1999, request());
  const reversal = request({ original, reverse: true });
  await reader.refund(500, request({ original }));
  await reader.refund(500, request({ original: {} }));
  await reader.refund(1999, reversal);
  await reader.recover(1999, reversal);
  const held = request();
  terminal.script.push({ hold: true });
  await Promise.all([reader.charge(1, held), reader.recover(1, held), reader.cancel(held)]);
  return terminal.received.map((message) => Object.values(message)[0]);
}

for (const currency of ["USD", "JPY", "KWD"]) {
  test(`every message sent in ${currency} fits the schema`, async () => {
    const parts = (await everythingSent(currency)).flatMap((message) => Object.entries(message));
    assert.deepEqual(
      parts.flatMap(([name, value]) => faultsIn(name, value)),
      [],
    );
    assert.deepEqual([...new Set(parts.map(([name]) => name))].sort(), [
      ...["AbortRequest", "DisplayResponse", "InputResponse", "LoginRequest", "MessageHeader"],
      ...["PaymentRequest", "ReversalRequest", "TransactionStatusRequest"],
    ]);
    const serviceIds = parts.flatMap(([, header]) => (header.MessageType === "Request" ? header.ServiceID : []));
    assert.equal(new Set(serviceIds).size, serviceIds.length);
  });
}

test("the schema check catches a ServiceID that is too long", () => {
  const { MessageHeader } = read("payloads/payment/paymentRequest.json").SaleToPOIRequest;
  assert.match(faultsIn("MessageHeader", MessageHeader).join(), /ServiceID/);
});

const failed = (reason) => ({ status: "failed", reason });
const EXPECTED = {
  paymentResponse: { status: "succeeded", amountCents: 100, processorRef: "v4W5001707426906003.RM4ZVZ7LFTGLNK82" },
  "124_paymentNotEnoughBalanceResponse": failed("The card does not have enough funds."),
  "125_paymentCardBlockedResponse": failed("The card is blocked."),
  "126_paymentCardExpiredResponse": failed("The card has expired."),
  "127_paymentInvalidAmountResponse": failed("The bank would not accept this amount."),
  "128_paymentInvalidCardResponse": failed("The card could not be used."),
  "134_paymentWrongPinResponse": failed("The PIN was wrong."),
  paymentBusyResponse: failed("The reader was busy with something else."),
  abortPaymentResponse: { status: "cancelled" },
  reversalResponse: { status: "succeeded", amountCents: 100 },
  paymentTransactionStatusResponse: { status: "succeeded", amountCents: 1099, brand: "Mastercard", last4: "6789" },
  invalidJsonObjectNotificationResponse: { kind: "garbled" },
};

function meaningOf(sample) {
  const message = readMessage(sample);
  const { response } = message;
  if (!response) return message;
  const request = { paymentId: "21f1268f-9126-4bce-b127-9c2d5ffa024e", currency: "EUR" };
  if (response.TransactionStatusResponse) return readStatus(response, 1099, request, { trustNotFound: true });
  return readOutcome(response, 100, { ...request, reverse: Boolean(response.ReversalResponse) });
}

test("every sample reply reads to the right outcome", () => {
  const files = readdirSync(path.join(folder, "payloads"), { recursive: true }).filter((file) =>
    file.endsWith("Response.json"),
  );
  const outcomes = files.map((file) => {
    const name = path.basename(file, ".json");
    const meaning = meaningOf(read("payloads", file));
    return [name, Object.fromEntries(Object.keys(EXPECTED[name] ?? meaning).map((key) => [key, meaning[key]]))];
  });
  assert.deepEqual(Object.fromEntries(outcomes), EXPECTED);
});

test("a sample's receipt reads as the client's copy", () => {
  const { slip } = meaningOf(read("payloads/reversal/reversalResponse.json"));
  assert.deepEqual(
    slip.find(({ label }) => label === "TOTAL"),
    { label: "TOTAL", value: "€ 10.99" },
  );
  assert.doesNotMatch(JSON.stringify(slip), /MERCHANT COPY|key=/);
});
