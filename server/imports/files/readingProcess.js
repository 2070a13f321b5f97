import { once } from "node:events";
import { promisify } from "node:util";

import { Refusal } from "../../../domain/core/refusal.js";
import { readFile } from "./readFile.js";

const send = promisify(process.send.bind(process));
const [{ bytes, options }] = await once(process, "message");
try {
  // As text, the rows that wait their turn take the server little memory.
  for await (const { outline, rows } of readFile(bytes, options))
    await send({ outline, part: rows && JSON.stringify(rows) });
  await send({ isDone: true });
} catch (error) {
  await send(error instanceof Refusal ? { isDone: true, refusal: error.toJSON() } : { error });
}
