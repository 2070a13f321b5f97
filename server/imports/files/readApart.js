import { fork } from "node:child_process";

import { createTurns } from "../../createTurns.js";
import { fileFault } from "./faults.js";

const AT_ONCE = 2;
const MOST_MEGABYTES = 512;
const MOST_SECONDS = 60;
const SPARE_SECONDS = 60;

const takeTurn = createTurns();
let count = 0;

const tooHeavy = () =>
  fileFault("too_large", "This file takes too much time or memory to read. Split it, or save it as CSV.");

/** A process that has read a small file waits for the next, since each correction of a preview reads it again. */
let spare = null;

function takeProcess() {
  const { child, timer } = spare ?? {};
  spare = null;
  clearTimeout(timer);
  if (child?.connected) return child;
  return fork(new URL("./readingProcess.js", import.meta.url), {
    execArgv: [`--max-old-space-size=${MOST_MEGABYTES}`, "--max-semi-space-size=4", "--heap-growing-percent=50"],
    serialization: "advanced",
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  });
}

function keepSpare(child) {
  spare = { child, timer: setTimeout(() => child.connected && child.disconnect(), SPARE_SECONDS * 1000).unref() };
  child.unref();
  child.channel?.unref();
}

async function readInProcess(bytes, options, signal) {
  signal.throwIfAborted();
  const child = takeProcess();
  const end = () => child.kill();
  const timer = setTimeout(end, MOST_SECONDS * 1000);
  signal.addEventListener("abort", end);
  let mayStay = false;
  try {
    return await new Promise((resolve, reject) => {
      const read = { parts: [] };
      child.on("message", ({ outline, part, isDone, isSmall, refusal, error }) => {
        if (outline) read.outline = outline;
        if (part) read.parts.push(part);
        if (isSmall) mayStay = true;
        if (isDone) resolve({ ...read, refusal });
        if (error) reject(error);
      });
      child.on("error", reject);
      child.on("close", (exitCode) =>
        exitCode === 1 || signal.aborted
          ? reject(new Error("The process that reads files ended early."))
          : resolve({ refusal: tooHeavy().toJSON() }),
      );
      child.send({ bytes, options });
    });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", end);
    if (mayStay && !child.killed && !spare?.child.connected) {
      for (const event of ["message", "error", "close"]) child.removeAllListeners(event);
      keepSpare(child);
    } else end();
  }
}

/**
 * Runs `readFile` in a process of its own, so that no file can stall the server or exhaust its memory. Gives
 * `{ outline, parts, refusal }`, where each part is some rows as deflated JSON.
 */
export const readApart = (bytes, options, signal) =>
  takeTurn(count++ % AT_ONCE, () => readInProcess(bytes, options, signal));
