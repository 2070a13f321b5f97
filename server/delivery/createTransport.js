import { randomUUID } from "node:crypto";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";

import axios from "axios";
import nodemailer from "nodemailer";

const SEND_TIMEOUT = 20_000;

const beyondRetrying = (error) => Object.assign(error, { permanent: true });

/** Hands one message to SMTP, the text gateway or the local outbox. `send` gives "sent" or "saved", or throws. */
export function createTransport({ smtpUrl, smsGatewayUrl, mailFrom, publicUrl, dataDir, localMode }) {
  const timeouts = { connectionTimeout: SEND_TIMEOUT, greetingTimeout: SEND_TIMEOUT, socketTimeout: SEND_TIMEOUT };
  const mailer = smtpUrl && nodemailer.createTransport({ url: smtpUrl, ...timeouts });
  const host = new URL(publicUrl ?? "http://localhost").hostname;
  // A crash can make a message leave twice. Its id stays the same, so that the receiver can drop the repeat.
  const carriers = {
    email:
      mailer &&
      (({ id, to, subject, text }) =>
        mailer.sendMail({ from: mailFrom, to, subject, text, messageId: id && `<${id}@${host}>` })),
    sms:
      smsGatewayUrl &&
      (({ id, to, text }) =>
        axios.post(smsGatewayUrl, { to, text }, { timeout: SEND_TIMEOUT, headers: { "Idempotency-Key": id } })),
  };

  async function saveToOutbox({ channel, to, subject = null, text }) {
    const outbox = path.join(dataDir, "outbox");
    await mkdir(outbox, { recursive: true });
    const name = `${Date.now()}-${randomUUID()}.json`;
    // Renamed into place, so that nobody reads half a message.
    await writeFile(path.join(dataDir, name), JSON.stringify({ channel, to, subject, text }, null, 2));
    await rename(path.join(dataDir, name), path.join(outbox, name));
  }

  return {
    async send(message, { outboxOnly = false } = {}) {
      const carrier = !outboxOnly && carriers[message.channel];
      if (carrier) {
        await carrier(message);
        return "sent";
      }
      if (!localMode && !outboxOnly) throw beyondRetrying(new Error("This server has no text message gateway."));
      await saveToOutbox(message);
      return "saved";
    },
  };
}
