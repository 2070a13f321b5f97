import { Buffer } from "buffer";
import fc from "fast-check";

import { encodeFrame, FrameDecoder, LARGEST_MESSAGE } from "./framing.js";
import { readMessage } from "./readMessage.js";
import { readOutcome, readStatus } from "./readOutcome.js";

const SEEDED = { seed: 5, numRuns: 500 };
const request = { paymentId: "p1", currency: "USD" };

const approval = () => ({
  PaymentResponse: {
    Response: { Result: "Success" },
    SaleData: { SaleTransactionID: { TransactionID: "p1" } },
    POIData: { POITransactionID: { TransactionID: "t1", TimeStamp: "2027-01-12T15:00:00Z" } },
    PaymentResult: {
      AmountsResp: { Currency: "USD", AuthorizedAmount: 19.99 },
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

test("a Display with any one part replaced never throws", () => {
  const display = () => ({
    SaleToPOIRequest: {
      MessageHeader: { ServiceID: "1" },
      DisplayRequest: {
        DisplayOutput: [{ Device: "CashierDisplay", OutputContent: { OutputText: [{ Text: "Hello" }] } }],
      },
    },
  });
  const property = fc.property(fc.constantFrom(...pathsOf(display())), fc.jsonValue(), (path, value) => {
    expect(readMessage(changed(display(), path, value)).kind).toMatch(/display|event|garbled/);
  });
  fc.assert(property, SEEDED);
});

test.each([
  ["another payment's id", ["SaleData", "SaleTransactionID", "TransactionID"], "p2"],
  ["no payment id", ["SaleData"], undefined],
  ["another currency", ["PaymentResult", "AmountsResp", "Currency"], "EUR"],
  ["no amount", ["PaymentResult", "AmountsResp"], undefined],
  ["a negative amount", ["PaymentResult", "AmountsResp", "AuthorizedAmount"], -1],
  ["no transaction id", ["POIData"], undefined],
])("a Success with %s is unknown", (name, path, value) => {
  expect(readOutcome(changed(approval(), ["PaymentResponse", ...path], value), 1999, request)).toEqual({
    status: "unknown",
  });
});

test("an unmasked card number is cut to its last four digits", () => {
  const outcome = readOutcome(approval(), 1999, request);
  expect(outcome).toMatchObject({ status: "succeeded", amountCents: 1999, brand: "Visa", last4: "1111" });
  expect(JSON.stringify(outcome)).not.toContain("11111");
});
