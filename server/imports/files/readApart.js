import { fork } from "node:child_process";

import { createTurns } from "../../createTurns.js";
import { fileFault } from "./faults.js";

const AT_ONCE = 2;
const MOST_MEGABYTES = 512;
const MOST_SECONDS = 60;

const takeTurn = createTurns();
let count = 0;

const tooHeavy = () =>
  fileFault("too_large", "This file takes too much time or memory to read. Split it, or save it as CSV.");

const readInProcess = (bytes, options, signal) =>
  new Promise((resolve, reject) => {
    const read = { parts: [] };
    const child = fork(new URL("./readingProcess.js", import.meta.url), {
      execArgv: [`--max-old-space-size=${MOST_MEGABYTES}`, "--max-semi-space-size=4"],
      serialization: "advanced",
      stdio: ["ignore", "ignore", "ignore", "ipc"],
      timeout: MOST_SECONDS * 1000,
      signal,
    });
    child.on("message", ({ outline, part, isDone, refusal, error }) => {
      if (outline) read.outline = outline;
      if (part) read.parts.push(part);
      if (isDone) resolve({ ...read, refusal });
      if (error) reject(error);
    });
    child.on("error", reject);
    child.on("close", (exitCode) =>
      exitCode === 1
        ? reject(new Error("The process that reads files failed."))
        : resolve({ refusal: tooHeavy().toJSON() }),
    );
    child.send({ bytes, options });
  });

/**
 * Runs `readFile` in a process of its own, so that no file can stall the server or exhaust its memory. Gives
 * `{ outline, parts, refusal }`, where each part is some rows as deflated JSON.
 */
export const readApart = (bytes, options, signal) =>
  takeTurn(count++ % AT_ONCE, () => readInProcess(bytes, options, signal));
