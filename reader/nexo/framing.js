import { Buffer } from "buffer";

const HEADER_BYTES = 4;
export const LARGEST_MESSAGE = 256 * 1024;

/** A message as JSON, after its length in bytes. */
export function encodeFrame(message) {
  const body = Buffer.from(JSON.stringify(message), "utf8");
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeUInt32BE(body.length, 0);
  return Buffer.concat([header, body]);
}

function parse(bytes) {
  try {
    return JSON.parse(bytes.toString("utf8"));
  } catch {
    return null;
  }
}

/** Turns a stream of bytes, cut anywhere, back into messages. */
export class FrameDecoder {
  /** Set by a length over the cap. The next frame's start is then unknown, so the link must close. */
  broken = false;
  #held = Buffer.alloc(0);

  /** The messages that these bytes complete. One that is not JSON is null. */
  push(bytes) {
    const messages = [];
    if (this.broken) return messages;
    this.#held = Buffer.concat([this.#held, bytes]);
    while (this.#held.length >= HEADER_BYTES) {
      const length = this.#held.readUInt32BE(0);
      this.broken = length > LARGEST_MESSAGE;
      const end = HEADER_BYTES + length;
      if (this.broken || this.#held.length < end) break;
      // Not subarray: on Hermes that gives a plain Uint8Array.
      messages.push(parse(this.#held.slice(HEADER_BYTES, end)));
      this.#held = this.#held.slice(end);
    }
    return messages;
  }
}
