import { networkInterfaces } from "node:os";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";

import { parseAddress, PRACTICE_TERMINAL, THIS_DEVICE, USUAL_PORT } from "../reader/network/address.js";
import { chooseNetworkAddress } from "./networkAddress.js";
import { installDependencies } from "./prepare.js";

const PLANS = new Map([
  ["d", { words: "decline the card", decline: "Refusal" }],
  ["s", { words: "add a surcharge of 1", fee: 1 }],
  ["q", { words: "ask the cashier a question", ask: "Does the signature match the card?" }],
  ["x", { words: "drop the link after the card is presented", drops: true }],
]);

const OPTIONS = {
  host: { type: "string", default: chooseNetworkAddress(networkInterfaces()) ?? THIS_DEVICE },
  port: { type: "string", default: String(USUAL_PORT) },
  seconds: { type: "string", default: "3" },
};

async function start() {
  const { host, port, seconds } = parseArgs({ options: OPTIONS }).values;
  if (!(Number(seconds) >= 0)) throw new Error("--seconds must be a number.");
  const settings = { host: parseAddress(host).host, port: Number(port), delay: seconds * 1000 };
  await installDependencies();
  const { serveTerminal } = await import("../reader/testing/serveTerminal.js");
  return serveTerminal({ ...settings, ...PRACTICE_TERMINAL, prompt: "Tap, insert or swipe" });
}

const terminal = await start().catch(({ message }) => {
  console.error(`The terminal did not start. ${message}`);
  process.exit(1);
});

console.log(`A practice terminal is listening. It moves no money.
In the phone app, open More, Card reader, Terminal on your Wi-Fi:

  IP address   ${terminal.address}
  Terminal ID  ${PRACTICE_TERMINAL.poiId}

It approves each request. To change the next one, type a letter and Enter:
${[...PLANS].map(([key, { words }]) => `  ${key}  ${words}`).join("\n")}`);

terminal.reader.onDecided = (plan, { ErrorCondition: condition }) => {
  const { kind, amount } = terminal.reader.ledger.at(-1) ?? {};
  console.log(
    condition ? `Not approved: ${condition}` : `Approved: ${kind === "Normal" ? "Payment" : kind} of ${amount}`,
  );
  if (plan.drops) terminal.drop();
};

createInterface({ input: process.stdin }).on("line", (line) => {
  const plan = PLANS.get(line.trim().toLowerCase());
  terminal.reader.script = plan ? [plan] : [];
  console.log(`Next: ${plan?.words ?? "approve"}`);
});
