import { cancelled, disconnected, failed, neverArrived, unknown } from "./outcomes.js";
import { readerProblem } from "./problems.js";
import { pause, readerTiming } from "./timing.js";

export const PRACTICE_READER = { id: "practice", name: "Practice reader: no money moves", rssi: -40 };

const PRACTICE_CARD = { brand: "Visa", last4: "4242" };

/** The CardReader for practice. `getSwitches()` gives `{ failed, disconnected }`. */
export function createLocalReader({ getSwitches = () => ({}), timing = readerTiming } = {}) {
  const outcomes = new Map();
  let connected = false;
  let handlers = {};

  function disconnect() {
    if (!connected) return;
    connected = false;
    handlers.onDisconnect?.();
  }

  async function transact(amountCents, { paymentId, onProgress, card }) {
    // A typed card needs no reader, so it has no link to lose.
    if (!card && getSwitches().disconnected) disconnect();
    if (!card && !connected) return disconnected();

    outcomes.set(paymentId, unknown());
    for (const prompt of card ? ["Authorising"] : ["Tap, insert or swipe", "Authorising"]) {
      onProgress?.(prompt);
      await pause(timing.practiceStep);
      if (outcomes.get(paymentId).status === "cancelled") return cancelled();
    }
    const { brand, last4 } = card ?? PRACTICE_CARD;
    const outcome = getSwitches().failed
      ? failed("The bank declined the card.")
      : { status: "succeeded", amountCents, processorRef: `practice-${paymentId}`, brand, last4 };
    outcomes.set(paymentId, outcome);
    return outcome;
  }

  return {
    listen: (next) => void (handlers = next),
    scan: async () => [PRACTICE_READER],
    async connect(id) {
      if (id !== PRACTICE_READER.id) throw readerProblem("reader_unreachable");
      connected = true;
    },
    disconnect: async () => disconnect(),
    battery: async () => (connected ? 80 : null),
    charge: transact,
    refund: transact,
    async cancel({ paymentId }) {
      if (outcomes.get(paymentId)?.status === "unknown") outcomes.set(paymentId, cancelled());
    },
    recover: async (amountCents, { paymentId }) => outcomes.get(paymentId) ?? neverArrived(),
  };
}
