import { test } from "node:test";

import { Buffer } from "buffer";
import { expect } from "expect";
import fc from "fast-check";

import { cardDetails } from "../../domain/checkout/payment/paymentInput.js";
import { encodeFrame, FrameDecoder, LARGEST_MESSAGE } from "./framing.js";
import { readMessage } from "./readMessage.js";
import { readOutcome, readStatus } from "./readOutcome.js";
import { readSlip } from "./readSlip.js";

const SEEDED = { seed: 5, numRuns: 500 };
const request = { paymentId: "p1", currency: "USD" };

const approval = () => ({
  PaymentResponse: {
    Response: { Result: "Success" },
    SaleData: { SaleTransactionID: { TransactionID: "p1" } },
    POIData: { POITransactionID: { TransactionID: "t1", TimeStamp: "2027-01-12T15:00:00Z" } },
    PaymentReceipt: [{ DocumentQualifier: "CustomerReceipt", OutputContent: { OutputText: [{ Text: "Thanks" }] } }],
    PaymentResult: {
      AmountsResp: { Currency: "USD", AuthorizedAmount: 19.99, TipAmount: 2, TotalFeesAmount: "0.30" },
      PaymentInstrumentData: { CardData: { PaymentBrand: "visa", MaskedPan: "4111111111111111" } },
    },
  },
});

const pathsOf = (value) =>
  Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...(typeof child === "object" ? pathsOf(child).map((rest) => [key, ...rest]) : []),
  ]);

function changed(message, path, value) {
  path.slice(0, -1).reduce((parent, key) => parent[key], message)[path.at(-1)] = value;
  return message;
}

test("messages survive being cut anywhere", () => {
  const property = fc.property(
    fc.array(fc.string({ unit: "grapheme" })),
    fc.integer({ min: 1, max: 60 }),
    (texts, size) => {
      const stream = Buffer.concat(texts.map((text) => encodeFrame({ text })));
      const decoder = new FrameDecoder();
      const messages = [];
      for (let at = 0; at < stream.length; at += size) messages.push(...decoder.push(stream.slice(at, at + size)));
      expect(messages).toEqual(texts.map((text) => ({ text })));
    },
  );
  fc.assert(property, SEEDED);
});

test("a message may fill the cap, and one byte more ends the stream", () => {
  const decoder = new FrameDecoder();
  expect(decoder.push(encodeFrame("x".repeat(LARGEST_MESSAGE - 2)))).toHaveLength(1);
  expect(decoder.push(encodeFrame("x".repeat(LARGEST_MESSAGE - 1)))).toEqual([]);
  expect(decoder.push(encodeFrame(approval()))).toEqual([]);
  expect(decoder.broken).toBe(true);
});

test("random bytes never throw or count as an approval", () => {
  const framed = (body) => Buffer.concat([Buffer.from([0, 0, 0, body.length]), Buffer.from(body)]);
  const piece = fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.uint8Array({ maxLength: 255 }).map(framed),
    fc.jsonValue().map(encodeFrame),
  );
  const property = fc.property(fc.array(piece), (pieces) => {
    const decoder = new FrameDecoder();
    for (const message of pieces.flatMap((bytes) => decoder.push(bytes))) {
      expect(readMessage(message).kind).toBe("garbled");
      expect(readOutcome(message, 1999, request).status).toBe("unknown");
      expect(readStatus(message, 1999, request, { trustNotFound: true }).status).toBe("unknown");
    }
  });
  fc.assert(property, SEEDED);
});

test("a reply with any one part replaced never throws, fails, or approves an unsound amount", () => {
  const property = fc.property(fc.constantFrom(...pathsOf(approval())), fc.jsonValue(), (path, value) => {
    const { status, amountCents = 1 } = readOutcome(changed(approval(), path, value), 1999, request);
    expect(status).toMatch(/unknown|succeeded/);
    expect(Number.isInteger(amountCents) && amountCents > 0).toBe(true);
  });
  fc.assert(property, SEEDED);
});

for (const category of ["Display", "Input"]) {
  test(`a ${category} request with any one part replaced never throws`, () => {
    const OutputContent = () => ({ OutputText: [{ Text: "" }], PredefinedContent: { ReferenceID: "event=%" } });
    const message = () => ({
      SaleToPOIRequest: {
        MessageHeader: { ServiceID: "1" },
        [`${category}Request`]: {
          DisplayOutput: [{ Device: "CashierDisplay", OutputContent: OutputContent() }],
          InputData: { InputCommand: "GetConfirmation", MaxInputTime: 30 },
        },
      },
    });
    const property = fc.property(fc.constantFrom(...pathsOf(message())), fc.jsonValue(), (path, value) => {
      expect(readMessage(changed(message(), path, value)).kind).toMatch(/display|input|event|garbled/);
    });
    fc.assert(property, SEEDED);
  });
}

for (const [name, path, value] of [
  ["another payment's id", ["SaleData", "SaleTransactionID", "TransactionID"], "p2"],
  ["no payment id", ["SaleData"], undefined],
  ["another currency", ["PaymentResult", "AmountsResp", "Currency"], "EUR"],
  ["no amount", ["PaymentResult", "AmountsResp"], undefined],
  ["a negative amount", ["PaymentResult", "AmountsResp", "AuthorizedAmount"], -1],
  ["no transaction id", ["POIData"], undefined],
]) {
  test(`a Success with ${name} is unknown`, () => {
    expect(readOutcome(changed(approval(), ["PaymentResponse", ...path], value), 1999, request)).toEqual({
      status: "unknown",
    });
  });
}

test("an unmasked card number is cut to its last four digits", () => {
  const outcome = readOutcome(approval(), 1999, request);
  expect(outcome).toMatchObject({ status: "succeeded", amountCents: 1999, brand: "Visa", last4: "1111" });
  expect(JSON.stringify(outcome)).not.toContain("11111");
});

test("a tip and a surcharge count only as far as the card paid more than was asked", () => {
  const extrasOver = (asked) => {
    const { tipCents = 0, feeCents = 0 } = readOutcome(approval(), asked, request);
    return [tipCents, feeCents];
  };
  expect([1000, 1769, 1900, 1999, 2500].map(extrasOver)).toEqual([
    [200, 30],
    [200, 30],
    [69, 30],
    [0, 0],
    [0, 0],
  ]);
});

test("a payment that release 0.1 sent, with hyphens in its id, is still recognised", () => {
  const paymentId = "21f1268f-0000-4bce-b127-9c2d5ffa024e";
  const repeated = changed(
    approval(),
    ["PaymentResponse", "SaleData", "SaleTransactionID", "TransactionID"],
    paymentId,
  );
  const found = { TransactionStatusResponse: { Response: { Result: "Success" }, RepeatedMessageResponse: repeated } };
  expect(readStatus(found, 1999, { ...request, paymentId }, {})).toMatchObject({ status: "succeeded" });
});

test("a reversal that names no amount answers only a request for the whole payment", () => {
  const reply = { ReversalResponse: { Response: { Result: "Success" } } };
  const reversal = { ...request, reverse: true, original: { processorRef: "t1", amountCents: 1999 } };
  expect([1999, 500].map((cents) => readOutcome(reply, cents, reversal).status)).toEqual(["succeeded", "unknown"]);
});

test("a prompt is found by its event, alone or in a query string", () => {
  for (const ReferenceID of ["WAIT_FOR_PIN", "TransactionID=a1&TimeStamp=2027-01-12T15%3a00&event=WAIT_FOR_PIN"]) {
    const DisplayOutput = [{ OutputContent: { PredefinedContent: { ReferenceID } } }];
    expect(readMessage({ SaleToPOIRequest: { DisplayRequest: { DisplayOutput } } }).prompt).toBe("Waiting for the PIN");
  }
});

test("a slip is the client's copy, without a card's number or its holder's name, and always fits a payment", () => {
  const copy = (DocumentQualifier, OutputText) => ({ DocumentQualifier, OutputContent: { OutputText } });
  const slip = readSlip([
    copy("CashierReceipt", [{ Text: "Merchant copy" }]),
    copy("CustomerReceipt", [
      { Text: "Card 4111 1111 ", EndOfLineFlag: false },
      { Text: "1111 1111" },
      { Text: "key=filler" },
      { Text: "name=Name&value=JO%20WALKER&key=cardHolderName" },
      { Text: "name=TOTAL&value=%e2%82%ac%205.00&key=totalAmount" },
      ...Array(100).fill({ Text: "x".repeat(500) }),
    ]),
  ]);
  expect(slip.slice(0, 2)).toEqual([
    { label: "Card •••• 1111", value: "" },
    { label: "TOTAL", value: "€ 5.00" },
  ]);
  expect(cardDetails.slip.parse(slip)).toHaveLength(60);
});
