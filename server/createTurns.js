import { setImmediate } from "node:timers/promises";

import { DatabaseUnavailable } from "./database/DatabaseUnavailable.js";

/**
 * Gives `(key, work)`, which runs each key's work one piece at a time, in order, and lets other
 * requests in between. An outage fails the whole line, rather than have each wait it out in turn.
 */
export function createTurns() {
  const lasts = new Map();

  async function after(previous, work) {
    if (previous) {
      const [{ reason }] = await Promise.allSettled([previous]);
      if (reason instanceof DatabaseUnavailable) throw reason;
      await setImmediate();
    }
    return work();
  }

  return (key, work) => {
    const turn = after(lasts.get(key), work).finally(() => lasts.get(key) === turn && lasts.delete(key));
    lasts.set(key, turn);
    return turn;
  };
}
