import { radio } from "./testing/fakeBlePlx.js";

import { randomUUID } from "node:crypto";

import { createBluetoothReader } from "./createBluetoothReader.js";
import { createLocalReader } from "./createLocalReader.js";
import { quickTiming as timing } from "./testing/quickTiming.js";

function local() {
  const switches = {};
  return {
    reader: createLocalReader({ getSwitches: () => switches, timing }),
    declineNext: () => (switches.failed = true),
    holdNext() {},
    cutLink: () => (switches.disconnected = true),
  };
}

const bluetooth = (mtu) => () => {
  const device = radio.add({ mtu });
  return {
    reader: createBluetoothReader({ newId: randomUUID, timing: { ...timing, payment: 60_000, afterCancel: 60_000 } }),
    declineNext: () => device.reader.script.push({ decline: "Refusal" }),
    holdNext: () => device.reader.script.push({ hold: true }),
    cutLink: () => device.drop(),
  };
};

afterEach(() => radio.reset());

describe.each([
  ["the local reader", local],
  ["Bluetooth at MTU 23", bluetooth(23)],
  ["Bluetooth at MTU 185", bluetooth(185)],
  ["Bluetooth at MTU 517", bluetooth(517)],
])("CardReader: %s", (name, create) => {
  let rig;
  let reader;
  let request;

  beforeEach(async () => {
    rig = create();
    reader = rig.reader;
    request = { paymentId: randomUUID(), currency: "USD", age: 0 };
    const [found] = await reader.scan();
    await reader.connect(found.id);
  });

  test("reports its battery while connected", async () => {
    expect(await reader.battery()).toBe(80);
    await reader.disconnect();
    expect(await reader.battery()).toBeNull();
  });

  test("refuses an id that is not nearby", () =>
    expect(reader.connect("nobody")).rejects.toMatchObject({ code: "reader_unreachable" }));

  test("charges with prompts, and repeats the outcome when asked", async () => {
    const onProgress = jest.fn();
    const outcome = await reader.charge(9160, { ...request, onProgress });
    expect(outcome).toMatchObject({ status: "succeeded", amountCents: 9160, processorRef: expect.any(String) });
    expect(`${outcome.brand} ${outcome.last4}`).toMatch(/^(Visa|Mastercard) \d{4}$/);
    expect(onProgress).toHaveBeenCalledWith(expect.any(String));
    expect(await reader.recover(9160, request)).toEqual(outcome);
  });

  test("gives a decline's reason", async () => {
    rig.declineNext();
    expect(await reader.charge(100, request)).toEqual({ status: "failed", reason: "The bank declined the card." });
  });

  test("is unknown while it runs, and can be cancelled", async () => {
    rig.holdNext();
    const charging = reader.charge(100, request);
    expect(await reader.recover(100, request)).toEqual({ status: "unknown" });
    await reader.cancel(request);
    expect(await charging).toMatchObject({ status: "cancelled" });
  });

  test("says when it is disconnected", async () => {
    const onDisconnect = jest.fn();
    reader.listen({ onDisconnect });
    rig.cutLink();
    expect(await reader.charge(100, request)).toMatchObject({ status: "disconnected" });
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test("knows that a request which never arrived was not charged", async () => {
    expect(await reader.recover(100, request)).toMatchObject({ status: "failed" });
  });

  test.each([
    ["part", 400, false],
    ["all", 1000, true],
  ])("refunds %s of a payment", async (share, amountCents, reverse) => {
    const original = await reader.charge(1000, request);
    const refund = { ...request, paymentId: randomUUID(), original, reverse };
    const outcome = await reader.refund(amountCents, refund);
    expect(outcome).toMatchObject({ status: "succeeded", amountCents });
    expect(await reader.recover(amountCents, refund)).toEqual(outcome);
  });
});
