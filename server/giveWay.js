import { setImmediate } from "node:timers/promises";

const LONGEST_RUN = 10;

/**
 * For long work on SQLite, which answers without ever leaving the event loop. Await the result
 * often: every few milliseconds it lets other requests be served.
 */
export function givingWay() {
  let since = performance.now();
  const pause = async () => {
    await setImmediate();
    since = performance.now();
  };
  return () => (performance.now() - since > LONGEST_RUN ? pause() : undefined);
}
