import { setImmediate } from "node:timers/promises";

const SLICE_MS = 20;
const [FIRST_SIZE, LARGEST_SIZE] = [10, 150];

/**
 * Hands the items of `parts`, each a list, to `work(items, timed)` a few at a time. `timed(task)` wraps the part of
 * the work that grows with their number, which is then chosen so that others never wait long for the database.
 */
export async function inSlices(parts, work) {
  let size = FIRST_SIZE;
  const waiting = [];

  async function timed(task) {
    const since = performance.now();
    const result = await task();
    const fitting = Math.ceil((size * SLICE_MS) / (performance.now() - since));
    size = Math.min(fitting, 2 * size, LARGEST_SIZE);
    return result;
  }
  async function takeSlice() {
    await work(waiting.splice(0, size), timed);
    await setImmediate();
  }

  for (const part of parts) {
    for (const item of part) waiting.push(item);
    while (waiting.length >= size) await takeSlice();
  }
  while (waiting.length) await takeSlice();
}
