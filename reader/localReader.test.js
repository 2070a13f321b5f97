import { test } from "node:test";

import { expect } from "expect";

import { createLocalReader, PRACTICE_READER } from "./createLocalReader.js";
import { testContract } from "./testing/contract.js";
import { quickTiming as timing } from "./testing/quickTiming.js";

testContract(test, "the practice reader", () => {
  const switches = {};
  return {
    reader: createLocalReader({ getSwitches: () => switches, timing }),
    battery: 80,
    declineNext: () => (switches.failed = true),
    holdNext() {},
    cutLink: () => (switches.disconnected = true),
  };
});

test("the practice reader can lose its link after the card, and remembers across a restart", async () => {
  let kept;
  const memory = { read: () => kept, write: (outcome) => (kept = outcome) };
  const launch = () => createLocalReader({ getSwitches: () => ({ dropped: true }), memory, timing });
  const [reader, request] = [launch(), { paymentId: "p1" }];
  await reader.connect(PRACTICE_READER.id);
  expect([await reader.charge(100, request), await reader.battery()]).toEqual([{ status: "unknown" }, null]);
  expect(await launch().recover(100, request)).toMatchObject({ status: "succeeded", amountCents: 100 });
});
