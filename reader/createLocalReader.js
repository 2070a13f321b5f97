import { percentOf } from "../domain/money/arithmetic.js";
import { pause } from "../utils/pause.js";
import { cancelled, disconnected, failed, neverArrived, unknown } from "./outcomes.js";
import { readerProblem } from "./problems.js";
import { readerTiming } from "./timing.js";

export const PRACTICE_READER = { id: "practice", name: "Practice reader: no money moves", rssi: -40 };

const PRACTICE_CARD = { brand: "Visa", last4: "4242" };
const TIP_PERCENT = 15;

/**
 * The CardReader for practice. `getSwitches()` gives `{ failed, disconnected, dropped }`. A real reader remembers
 * across the app's restart, so `memory` can `read()` and `write()` the last outcome.
 */
export function createLocalReader({ getSwitches = () => ({}), memory, timing = readerTiming } = {}) {
  const outcomes = new Map();
  let connected = false;
  let backInRange;
  let handlers = {};

  function disconnect() {
    if (!connected) return;
    connected = false;
    handlers.onDisconnect?.();
  }

  async function transact(cents, { paymentId, onProgress, card, askTip }) {
    // A typed card needs no reader, so it has no link to lose.
    if (!card && getSwitches().disconnected) disconnect();
    if (!card && !connected) return disconnected();

    outcomes.set(paymentId, unknown());
    const prompts = [askTip && "Waiting for the tip", !card && "Tap, insert or swipe", "Authorising"];
    for (const prompt of prompts.filter(Boolean)) {
      onProgress?.(prompt);
      await pause(timing.practiceStep);
      if (outcomes.get(paymentId).status === "cancelled") return cancelled();
    }
    const { brand, last4 } = card ?? PRACTICE_CARD;
    const tipCents = askTip ? percentOf(cents, TIP_PERCENT) : 0;
    const outcome = getSwitches().failed
      ? failed("The bank declined the card.")
      : {
          status: "succeeded",
          amountCents: cents + tipCents,
          tipCents,
          processorRef: `practice-${paymentId}`,
          brand,
          last4,
        };
    outcomes.set(paymentId, outcome);
    await memory?.write({ [paymentId]: outcome });
    if (card || !getSwitches().dropped) return outcome;
    disconnect();
    backInRange = pause(3 * timing.practiceStep);
    return unknown();
  }

  return {
    listen: (next) => void (handlers = next),
    scan: async () => [PRACTICE_READER],
    async connect(id) {
      if (id !== PRACTICE_READER.id) throw readerProblem("reader_unreachable");
      await backInRange;
      connected = true;
    },
    disconnect: async () => disconnect(),
    battery: async () => (connected ? 80 : null),
    charge: transact,
    refund: transact,
    async cancel({ paymentId }) {
      if (outcomes.get(paymentId)?.status === "unknown") outcomes.set(paymentId, cancelled());
    },
    recover: async (amountCents, { paymentId }) =>
      outcomes.get(paymentId) ?? memory?.read()?.[paymentId] ?? neverArrived(),
  };
}
