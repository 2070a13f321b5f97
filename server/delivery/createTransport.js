import { randomUUID } from "node:crypto";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";

import { SendFailure } from "./SendFailure.js";

async function saveToOutbox(dataDir, { channel, to, subject = null, text }) {
  const outbox = path.join(dataDir, "outbox");
  await mkdir(outbox, { recursive: true });
  const name = `${Date.now()}-${randomUUID()}.json`;
  // Renamed into place, so that nobody reads half a message.
  await writeFile(path.join(dataDir, name), JSON.stringify({ channel, to, subject, text }, null, 2));
  await rename(path.join(dataDir, name), path.join(outbox, name));
}

/**
 * Hands one message to SMTP, the text gateway or the local outbox. `send` gives "sent" or "saved", or throws.
 * A crash can make a message leave twice. Its id stays the same, so that the receiver can drop the repeat.
 */
export async function createTransport(settings) {
  // Their libraries are slow to load.
  const carriers = {
    email: settings.smtpUrl && (await import("./createMailer.js")).createMailer(settings),
    sms: settings.smsGatewayUrl && (await import("./createTexter.js")).createTexter(settings),
  };
  return {
    async send(message, { outboxOnly = false } = {}) {
      const carrier = !outboxOnly && carriers[message.channel];
      if (carrier) {
        await carrier.send(message);
        return "sent";
      }
      if (!settings.localMode && !outboxOnly)
        throw new SendFailure("final", "This server has no text message gateway.");
      await saveToOutbox(settings.dataDir, message);
      return "saved";
    },
    close: () => carriers.email?.close(),
  };
}
