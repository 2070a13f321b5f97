import { once } from "node:events";
import { createServer } from "node:http";
import { json, text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

const unquoted = (raw) => raw.replaceAll("=\r\n", "").replaceAll("\r\n", "\n");

/**
 * A real SMTP server and a stand-in for the text gateway, on loopback, until test `t` ends. `env`
 * points a server at them, and `received` lists what arrived. While `down` is set, both refuse.
 */
export async function startCarriers(t) {
  const carriers = { received: [], down: false };

  const mail = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onConnect: (session, answer) =>
      answer(carriers.down ? Object.assign(new Error("Mail is down"), { responseCode: 421 }) : null),
    async onData(stream, { envelope }, answer) {
      const raw = unquoted(await text(stream));
      const key = raw.match(/^Message-ID:\s+(\S+)/im)[1];
      carriers.received.push({ channel: "email", to: envelope.rcptTo[0].address, text: raw, key });
      answer();
    },
  });
  const gateway = createServer(async (request, response) => {
    const message = await json(request);
    if (!carriers.down) carriers.received.push({ channel: "sms", ...message, key: request.headers["idempotency-key"] });
    response.writeHead(carriers.down ? 503 : 200, { connection: "close" }).end();
  });

  const listeners = [mail.listen(0, "127.0.0.1"), gateway.listen(0, "127.0.0.1")];
  await Promise.all(listeners.map((listener) => once(listener, "listening")));
  t.after(() => listeners.forEach((listener) => listener.close()));
  const [mailPort, gatewayPort] = listeners.map((listener) => listener.address().port);
  carriers.env = { SMTP_URL: `smtp://127.0.0.1:${mailPort}`, SMS_GATEWAY_URL: `http://127.0.0.1:${gatewayPort}/` };
  return carriers;
}
