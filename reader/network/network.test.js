import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import net from "node:net";
import { after, test } from "node:test";

import { expect } from "expect";

import { startTestServer } from "../../server/testing/startTestServer.js";
import { isPracticeReader } from "../readerIds.js";
import { testContract } from "../testing/contract.js";
import { compareLedgers, RUNS } from "../testing/ledger.js";
import { quickTiming, until } from "../testing/quickTiming.js";
import { serveTerminal } from "../testing/serveTerminal.js";
import { parseAddress, parseTerminalId, terminalAt } from "./address.js";
import { createNetworkReader } from "./createNetworkReader.js";

const terminals = [];
after(() => Promise.all(terminals.map((terminal) => terminal.close())));

const newRequest = (fields) => ({ paymentId: randomUUID(), currency: "USD", age: 0, ...fields });
const idAt = (address, poiId) => terminalAt(parseAddress(address), poiId).id;
const create = (timing, sockets = net) =>
  createNetworkReader({
    net: sockets,
    newId: randomUUID,
    timing: { ...quickTiming, payment: 60_000, afterCancel: 60_000, ...timing },
  });

async function serve() {
  const device = await serveTerminal();
  terminals.push(device);
  return device;
}

async function connected(timing) {
  const [device, reader] = [await serve(), create(timing)];
  await reader.connect(device.id);
  return { device, reader, terminal: device.reader };
}

/** A socket module that reaches nothing, and lists the sockets that it was asked for. */
function deadSockets() {
  const made = [];
  function createConnection() {
    const socket = Object.assign(new EventEmitter(), { destroy: () => (socket.destroyed = true) });
    made.push(socket);
    return socket;
  }
  return { made, createConnection };
}

testContract(test, "a network terminal", async () => {
  const device = await serve();
  return {
    reader: create(),
    id: device.id,
    battery: null,
    declineNext: () => device.reader.script.push({ decline: "Refusal" }),
    holdNext: () => device.reader.script.push({ hold: true }),
    cutLink: device.hangUp,
  };
});

test(`over ${RUNS} runs with a fault at a random point, the ledgers agree`, async (t) => {
  const server = await startTestServer();
  let device;
  t.after(() => Promise.all([server.close(), device.close()]));
  await compareLedgers(server, {
    createReader: (options) => createNetworkReader({ ...options, net }),
    moreFaults: ["half-open link"],
    async nextDevice() {
      await device?.close();
      return (device = await serveTerminal());
    },
  });
});

test("an address may be typed as a terminal shows it", () => {
  for (const typed of [
    "192.168.1.40",
    " 192.168.001.040 ",
    "192,168,1,40",
    "tcp://192.168.1.40:7777",
    "١٩٢.١٦٨.١.٤٠",
  ]) {
    expect(parseAddress(typed)).toEqual({ host: "192.168.1.40", port: 7777 });
  }
  expect(parseAddress("172.31.0.9 : 7778")).toEqual({ host: "172.31.0.9", port: 7778 });
  // The system would read a leading 0 as octal, and reach 8.0.0.1.
  expect(parseAddress("010.0.0.1").host).toBe("10.0.0.1");
  expect([" V400m-1 ", "practice"].map(parseTerminalId)).toEqual(["V400m-1", "PRACTICE"]);
  expect(() => parseTerminalId(" ")).toThrow(/Enter the terminal's ID/);
});

test("no socket is made for anything but a private address", async () => {
  const sockets = deadSockets();
  const refused = [
    [
      /outside your own network/,
      ["203.0.113.9", "172.15.0.1", "172.32.0.1", "192.169.0.1", "169.254.0.1", "0.0.0.0", "100.64.0.1"],
    ],
    [/such as 192/, ["terminal.example", "10.0.0.1.example", "10.1", "167772161", "0xa.0.0.1", "10.0.0.256", "[::1]"]],
    [/port/, ["10.0.0.1:0", "10.0.0.1:65536"]],
  ];
  for (const [words, addresses] of refused) {
    for (const address of addresses)
      await expect(create({}, sockets).connect(`tcp://${address}/T1`)).rejects.toThrow(words);
  }
  expect(sockets.made).toEqual([]);
});

test("a connection that never opens is given up", async () => {
  const sockets = deadSockets();
  const connecting = create({ connect: 5 }, sockets).connect("tcp://10.0.0.1:7777/T1");
  await expect(connecting).rejects.toMatchObject({ code: "terminal_unreachable" });
  expect(sockets.made).toMatchObject([{ destroyed: true }]);
});

test("each way that a login fails is told apart, and the terminal is let go", async () => {
  const device = await serve();
  const problem = (poiId, timing) =>
    create(timing)
      .connect(idAt(device.address, poiId))
      .catch(({ code }) => code);
  expect(await problem("T-0002")).toBe("terminal_refused");
  // From here it answers to any id.
  device.reader.poiId = undefined;
  expect(await problem("T-0002")).toBe("other_terminal");
  device.reader.poiId = "PRACTICE";
  expect(await problem("PRACTICE")).toBe("other_terminal");
  device.reader.answersLogin = false;
  expect(await problem("T-0001", { reply: 20 })).toBe("terminal_silent");
  await until(() => !device.connected);
});

test("a half-open link is noticed while the client pays, and the payment is found on a new one", async () => {
  const { device, reader, terminal } = await connected({ reply: 1000 });
  const request = newRequest();
  terminal.script.push({ hold: true, tip: 2 });
  const charging = reader.charge(1000, request);
  await until(() => terminal.requests("TransactionStatus").length > 1);
  device.freeze();
  terminal.presentCard();
  expect(await charging).toEqual({ status: "unknown" });
  await reader.connect(device.id);
  expect(await reader.recover(1000, request)).toMatchObject({ status: "succeeded", tipCents: 200 });
  expect([device.connections, terminal.ledger.length]).toEqual([2, 1]);
});

for (const [title, input, answer, status] of [
  ["yes from the cashier", {}, true, "succeeded"],
  ["no from the cashier", {}, false, "cancelled"],
  ["a refusal when the cashier says nothing", { MaxInputTime: 0.02 }, undefined, "cancelled"],
  ["a key press at once", { InputCommand: "GetAnyKey" }, false, "succeeded"],
  ["a refusal at once for typed input", { InputCommand: "DigitString" }, true, "cancelled"],
]) {
  test(`a request for input gets ${title}`, async () => {
    const { reader, terminal } = await connected();
    terminal.script.push({ ask: "Signature OK?", input });
    const shown = [];
    function onQuestion(question) {
      shown.push(question?.text);
      if (answer === undefined) return;
      question?.answer(answer);
      question?.answer(!answer);
    }
    expect(await reader.charge(100, newRequest({ onQuestion }))).toMatchObject({ status });
    expect(shown).toEqual(input.InputCommand ? [] : ["Signature OK?", undefined]);
    expect(terminal.received.filter((message) => message.SaleToPOIResponse?.InputResponse)).toHaveLength(1);
  });
}

test("`npm run terminal` pairs only as a practice terminal, and does as it is told", async (t) => {
  const child = spawn(process.execPath, ["scripts/terminal.js", "--host=127.0.0.1", "--port=0", "--seconds=0"]);
  t.after(() => child.kill());
  const [address] = String(await once(child.stdout, "data")).match(/127[\d.:]+/);
  const [reader, id] = [create(), idAt(address, "PRACTICE")];
  await expect(reader.connect(idAt(address, "T-0001"))).rejects.toMatchObject({ code: "terminal_refused" });
  await once(net.connect(parseAddress(address)).end("GET / HTTP/1.1\r\n\r\n").resume(), "close");

  await reader.connect(id);
  expect(isPracticeReader(id)).toBe(true);
  expect(await reader.charge(2000, newRequest({ askTip: true }))).toMatchObject({ amountCents: 2300, tipCents: 300 });
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stdin.write("d\n");
  await until(() => output.includes("Next: decline"));
  expect(await reader.charge(100, newRequest())).toMatchObject({ status: "failed" });
});
