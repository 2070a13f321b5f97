import { once } from "node:events";
import { promisify } from "node:util";
import { deflateSync } from "node:zlib";

import { Refusal } from "../../../domain/core/refusal.js";
import { readFile } from "./readFile.js";

const send = promisify(process.send.bind(process));
const [{ bytes, options }] = await once(process, "message");
try {
  // Compressed, the rows that wait their turn take the server little memory.
  for await (const { outline, rows } of readFile(bytes, options))
    await send({ outline, part: rows && deflateSync(JSON.stringify(rows)) });
  await send({ isDone: true });
} catch (error) {
  await send(error instanceof Refusal ? { isDone: true, refusal: error.toJSON() } : { error });
}
