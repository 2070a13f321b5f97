import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

const unquoted = (raw) => raw.replaceAll("=\r\n", "").replaceAll("\r\n", "\n");

function mailServer(carriers, { password, tls = Boolean(password), maxClients }) {
  const unlessDown = async (answer) => {
    await carriers.beforeMail?.();
    answer(carriers.down ? Object.assign(new Error("Mail is down"), { responseCode: 421 }) : null);
  };
  const mail = new SMTPServer({
    authOptional: !password,
    allowInsecureAuth: true,
    disabledCommands: tls ? [] : ["STARTTLS"],
    disableReverseLookup: true,
    logger: false,
    closeTimeout: 1,
    maxClients,
    onMailFrom: (address, session, answer) => unlessDown(answer),
    onAuth(given, { secure }, answer) {
      carriers.signIns.push({ secure });
      answer(given.password === password ? null : new Error("Wrong password"), { user: given.username });
    },
    async onData(stream, { envelope }, answer) {
      const raw = unquoted(await text(stream));
      const key = raw.match(/^Message-ID:\s+(\S+)/im)[1];
      carriers.received.push({ channel: "email", to: envelope.rcptTo[0].address, text: raw, key });
      answer();
    },
  });
  // A client that distrusts the certificate hangs up.
  return mail.on("error", (error) => carriers.faults.push(error));
}

/**
 * A real SMTP server and a stand-in for the text gateway, on loopback, until test `t` ends. `env` points a
 * server at them, `received` lists what arrived, and `requests` has the gateway's as they came. While `down`
 * is set, both refuse. With a `password`, mail needs a sign-in and offers STARTTLS, with a self-signed certificate.
 */
export async function startCarriers(t, options = {}) {
  const carriers = { received: [], requests: [], signIns: [], faults: [], down: false };
  const mail = mailServer(carriers, options);
  const gateway = createServer(async (request, response) => {
    const [{ url, headers }, body] = [request, await text(request)];
    response.setHeader("connection", "close");
    if (url === "/behind-sign-in") return response.writeHead(302, { location: "/sign-in" }).end();
    if (carriers.down) return response.writeHead(503).end();
    carriers.requests.push({ url, headers, body });
    const fields = headers["content-type"] === "application/json" && JSON.parse(body);
    carriers.received.push({ channel: "sms", ...fields, key: headers["idempotency-key"] });
    return response.end();
  });

  const listeners = [mail.listen(0, "127.0.0.1"), gateway.listen(0, "127.0.0.1")];
  await Promise.all(listeners.map((listener) => once(listener, "listening")));
  t.after(() => [mail, gateway].forEach((server) => server.close()));
  const [mailPort, gatewayPort] = listeners.map((listener) => listener.address().port);
  carriers.smtpUrlWith = (password) => `smtp://salon:${password}@127.0.0.1:${mailPort}/?tls.rejectUnauthorized=false`;
  carriers.env = {
    SMTP_URL: options.password ? carriers.smtpUrlWith(options.password) : `smtp://127.0.0.1:${mailPort}`,
    SMS_GATEWAY_URL: `http://127.0.0.1:${gatewayPort}/`,
  };
  return carriers;
}
