import nodemailer from "nodemailer";

import { SendFailure } from "./SendFailure.js";

// Many mail servers allow no more.
const CONNECTIONS = 3;

function failureOf(error) {
  const { code, responseCode, command, message } = error;
  if (["EAUTH", "ENOAUTH"].includes(code) || responseCode === 530) {
    return new SendFailure("settings", "The mail server did not accept this server's password.", error);
  }
  if (code === "ETLS" || (code === "ESOCKET" && /certificate|SSL/i.test(message))) {
    return new SendFailure("settings", "The mail server could not be reached securely.", error);
  }
  if (!(responseCode >= 500)) return new SendFailure("passing", "The mail server is not available.", error);
  const refused = command === "RCPT TO" ? "this email address" : "this email";
  return new SendFailure("passing", `The mail server refused ${refused}.`, error);
}

export function createMailer({ smtpUrl, mailFrom, publicUrl, sendTimeout }) {
  const { password, searchParams } = new URL(smtpUrl);
  const mailer = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: CONNECTIONS,
    requireTLS: Boolean(password) && searchParams.get("requireTLS") !== "false",
    connectionTimeout: sendTimeout,
    greetingTimeout: sendTimeout,
    socketTimeout: sendTimeout,
  });
  const host = new URL(publicUrl ?? "http://localhost").hostname;
  return {
    send: ({ id, to, subject, text, headers }) =>
      mailer
        .sendMail({ from: mailFrom, to, subject, text, headers, messageId: id && `<${id}@${host}>` })
        .catch((error) => Promise.reject(failureOf(error))),
    close: () => mailer.close(),
  };
}
