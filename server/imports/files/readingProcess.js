import { promisify } from "node:util";
import { deflateSync } from "node:zlib";

import { Refusal } from "../../../domain/core/refusal.js";
import { readFile } from "./readFile.js";

const SMALL_BYTES = 140 * 2 ** 20;

const send = promisify(process.send.bind(process));
const finish = (refusal) => send({ isDone: true, isSmall: process.memoryUsage.rss() < SMALL_BYTES, refusal });

process.on("message", async ({ bytes, options }) => {
  try {
    // Compressed, the rows that wait their turn take the server little memory.
    for await (const { outline, rows } of readFile(bytes, options))
      await send({ outline, part: rows && deflateSync(JSON.stringify(rows)) });
    await finish();
  } catch (error) {
    await (error instanceof Refusal ? finish(error.toJSON()) : send({ error }));
  }
});
