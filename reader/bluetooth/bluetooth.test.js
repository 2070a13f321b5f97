import { spawnServer } from "../../server/testing/spawnServer.js";
import { transactionIdOf } from "../nexo/requests.js";
import { testContract } from "../testing/contract.js";
import { radio } from "../testing/fakeBlePlx.js";

import { randomUUID } from "node:crypto";

import { Platform } from "react-native";

import { createBluetoothReader } from "../createBluetoothReader.js";
import { compareLedgers, RUNS } from "../testing/ledger.js";
import { quickTiming, until } from "../testing/quickTiming.js";

const newRequest = (currency = "USD") => ({ paymentId: randomUUID(), currency, age: 0 });
const create = (timing) =>
  createBluetoothReader({ newId: randomUUID, timing: { ...quickTiming, payment: 60_000, ...timing } });

async function connected(options, timing) {
  const device = radio.add(options);
  const reader = create(timing);
  await reader.connect(device.id);
  return { device, reader, terminal: device.reader };
}

afterEach(() => radio.reset());

for (const mtu of [23, 185, 517]) {
  testContract(test, `at MTU ${mtu}, the reader`, () => {
    const device = radio.add({ mtu });
    return {
      reader: create({ afterCancel: 60_000 }),
      battery: 80,
      declineNext: () => device.reader.script.push({ decline: "Refusal" }),
      holdNext: () => device.reader.script.push({ hold: true }),
      cutLink: () => device.drop(),
    };
  });
}

test(
  `over ${RUNS} runs with a fault at a random point, the ledgers agree`,
  async () => {
    const server = await spawnServer();
    function nextDevice(seed, random) {
      radio.reset();
      return radio.add({ mtu: seed % 2 ? 23 : 185, cut: (most) => 1 + random(most) });
    }
    await compareLedgers(server, { createReader: createBluetoothReader, nextDevice }).finally(server.close);
  },
  120_000 + RUNS * 5000,
);

describe("pairing", () => {
  test("lists readers by signal strength, and a second scan joins the first", async () => {
    radio.add({ id: "far", rssi: -88 });
    radio.add({ id: "headphones", services: [] });
    radio.add({ id: "near", rssi: -45 });
    const reader = create();
    const [found] = await Promise.all([reader.scan(), reader.scan()]);
    expect(found.map(({ id }) => id)).toEqual(["near", "far"]);
    expect(radio.scans).toBe(1);
  });

  test.each([
    ["PoweredOff", "bluetooth_off"],
    ["Unauthorized", "bluetooth_denied"],
    ["Unsupported", "bluetooth_missing"],
  ])("waits out Unknown, and explains %s", async (state, code) => {
    radio.state = "Unknown";
    setTimeout(() => radio.setState(state), 5);
    await expect(create().scan()).rejects.toMatchObject({ code });
  });

  test("explains that location is off", async () => {
    radio.scanError = 601;
    await expect(create().scan()).rejects.toMatchObject({ code: "location_off" });
  });

  test.each([
    [30, ["ACCESS_FINE_LOCATION"]],
    [31, ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"]],
  ])("on API level %i, only Android is asked, and for %j", async (level, names) => {
    const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(level);
    radio.allows = false;
    const outcome = await create()
      .scan()
      .catch(({ code }) => code);
    version.mockRestore();
    const onAndroid = ["bluetooth_denied", names.map((name) => `android.permission.${name}`)];
    expect([outcome, radio.asked]).toEqual(Platform.OS === "android" ? onAndroid : [[], []]);
  });

  test("a device that lacks the service, or ignores Login, is no reader and is let go", async () => {
    const [plain, mute] = [radio.add({ id: "plain", services: [] }), radio.add({ id: "mute" })];
    mute.reader.answersLogin = false;
    for (const device of [plain, mute]) {
      await expect(create({ reply: 20 }).connect(device.id)).rejects.toMatchObject({ code: "not_a_reader" });
      expect(device.connected).toBe(false);
    }
  });

  test("connecting twice makes one connection", async () => {
    const device = radio.add();
    const reader = create();
    await Promise.all([reader.connect(device.id), reader.connect(device.id)]);
    expect(device.connections).toBe(1);
  });

  test("an unreadable battery blocks nothing", async () => {
    const { reader, terminal } = await connected();
    terminal.battery = null;
    expect(await reader.battery()).toBeNull();
    expect(await reader.charge(100, newRequest())).toMatchObject({ status: "succeeded" });
  });
});

describe("a payment", () => {
  test.each([
    ["USD", 1999, 19.99],
    ["JPY", 1999, 1999],
    ["KWD", 1005, 1.005],
  ])("in %s travels in major units", async (currency, amountCents, amount) => {
    const { reader, terminal } = await connected();
    expect(await reader.charge(amountCents, newRequest(currency))).toMatchObject({ amountCents });
    expect(terminal.requests("Payment")[0].PaymentTransaction.AmountsReq).toEqual({
      Currency: currency,
      RequestedAmount: amount,
    });
  });

  test("shows and answers a Display that arrives one byte at a time", async () => {
    const { reader, terminal } = await connected({ cut: () => 1 });
    const onProgress = jest.fn();
    await reader.charge(100, { ...newRequest(), onProgress });
    expect(onProgress.mock.calls).toEqual([["Présentez la carte"]]);
    await until(() => terminal.received.at(-1).SaleToPOIResponse);
    expect(terminal.received.at(-1).SaleToPOIResponse.DisplayResponse.OutputResult).toHaveLength(1);
  });

  test.each([{ silent: true }, { garbled: true }])("with %j is unknown, and found by asking", async (plan) => {
    const { reader, terminal } = await connected({}, { payment: 30 });
    const request = newRequest();
    terminal.script.push(plan);
    expect(await reader.charge(100, request)).toEqual({ status: "unknown" });
    terminal.logOut();
    expect(await reader.recover(100, request)).toMatchObject({ status: "succeeded" });
    expect(terminal.requests("Payment")).toHaveLength(1);
  });

  test("is unknown when an oversized frame closes the link", async () => {
    const { device, reader, terminal } = await connected();
    terminal.script.push({ hold: true });
    const charging = reader.charge(100, newRequest());
    await until(() => terminal.isWaitingForCard);
    device.notify(Buffer.from([255, 255, 255, 255, 1]));
    expect(await charging).toEqual({ status: "unknown" });
    expect(device.connected).toBe(false);
  });

  test("that is not found long afterwards stays unknown", async () => {
    const { reader } = await connected();
    expect(await reader.recover(100, { ...newRequest(), age: 3_600_000 })).toEqual({ status: "unknown" });
  });

  test("is never taken for failed when the link drops, wherever that is", async () => {
    const { device, reader, terminal } = await connected({ mtu: 23 });
    const seen = new Set();
    for (let bytes = 0; bytes < 3200; bytes += 47) {
      const request = newRequest();
      device.dropAfter(bytes);
      expect((await reader.charge(100, request)).status).toMatch(/unknown|succeeded/);
      device.onByte = null;
      terminal.presentCard();
      await reader.connect(device.id);
      const { status } = await reader.recover(100, request);
      expect(terminal.ledger.filter(({ id }) => id === transactionIdOf(request.paymentId))).toHaveLength(
        status === "succeeded" ? 1 : 0,
      );
      seen.add(status);
    }
    expect([...seen]).toEqual(["failed", "succeeded"]);
  });
});
