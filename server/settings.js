import path from "node:path";

import proxyAddress from "@fastify/proxy-addr";

import { gatewayBody } from "./delivery/gatewayBody.js";

const LOOPBACK = "127.0.0.1";
const LOG_LEVELS = ["silent", "error", "warn", "info", "debug"];

/** Reads the environment. Without PUBLIC_URL the server is in local mode. */
export function readSettings(env) {
  const publicUrl = env.PUBLIC_URL ? readPublicUrl(env.PUBLIC_URL) : null;
  if (publicUrl && !env.SMTP_URL) {
    throw new Error("PUBLIC_URL is set, so SMTP_URL must be too: sign-in codes are sent by email.");
  }
  const port = Number(env.PORT || 4000);
  if (!Number.isInteger(port) || port < 0 || port > 65535) throw new Error(`PORT "${env.PORT}" is not a port number.`);

  const dataDir = path.resolve(env.DATA_DIR || "data");

  return {
    port,
    host: (publicUrl && env.HOST) || LOOPBACK,
    publicUrl,
    localMode: !publicUrl,
    rateLimits: Boolean(publicUrl),
    openSignUps: readChoice(env, "SIGN_UPS", ["first", "open"], publicUrl ? "first" : "open") === "open",
    trustedProxies: publicUrl ? readProxies(env.TRUSTED_PROXIES || "loopback") : [],
    logLevel: readChoice(env, "LOG_LEVEL", LOG_LEVELS, publicUrl ? "info" : "warn"),
    dataDir,
    backupDir: path.resolve(env.BACKUP_DIR || path.join(dataDir, "backups")),
    backupsKept: readCount(env, "BACKUPS_KEPT", 7),
    databaseUrl: env.DATABASE_URL || null,
    databaseTimeout: readCount(env, "DATABASE_TIMEOUT_MS", 4000),
    smtpUrl: env.SMTP_URL ? readSmtpUrl(env.SMTP_URL) : null,
    smsGatewayUrl: env.SMS_GATEWAY_URL || null,
    smsGatewayBody: readGatewayBody(env.SMS_GATEWAY_BODY || '{"to": "{to}", "text": "{text}"}'),
    smsGatewayHeaders: readGatewayHeaders(env.SMS_GATEWAY_HEADERS || "{}"),
    sendTimeout: readCount(env, "SEND_TIMEOUT_MS", 20_000),
    sendsPerDay: { sms: readCount(env, "TEXTS_PER_DAY", 1000), email: readCount(env, "EMAILS_PER_DAY", 10_000) },
    mailFrom: env.MAIL_FROM || `no-reply@${publicUrl ? new URL(publicUrl).hostname : "localhost"}`,
    supportEmail: env.SUPPORT_EMAIL || null,
    appId: env.APP_ID || "com.example.chairside",
    appleTeamId: env.APPLE_TEAM_ID || null,
    androidFingerprints: readFingerprints(env.ANDROID_CERT_SHA256 ?? ""),
  };
}

const listed = (value) => value.match(/[^\s,]+/g) ?? [];

function readCount(env, name, fallback) {
  const count = Number(env[name] || fallback);
  if (!Number.isSafeInteger(count) || count < 0) throw new Error(`${name} "${env[name]}" is not a whole number.`);
  return count;
}

function readChoice(env, name, choices, fallback) {
  const choice = env[name]?.toLowerCase() || fallback;
  if (!choices.includes(choice)) throw new Error(`${name} must be one of ${choices.join(", ")}.`);
  return choice;
}

function readProxies(value) {
  try {
    proxyAddress.compile(listed(value));
    return listed(value);
  } catch (cause) {
    throw new Error("TRUSTED_PROXIES must list addresses or ranges, such as 10.0.0.5,172.18.0.0/16.", { cause });
  }
}

function readSmtpUrl(value) {
  if (/^smtps?:\/\//i.test(value) && URL.canParse(value)) return value;
  throw new Error("SMTP_URL must look like smtps://user:password@mail.example.com, with the password percent-encoded.");
}

function readGatewayBody(template) {
  const problem = "SMS_GATEWAY_BODY must be JSON or a form, and hold {text} and either {to} or {digits}.";
  if (!template.includes("{text}") || !/\{(to|digits)\}/.test(template)) throw new Error(problem);
  try {
    gatewayBody(template, { to: "" });
    return template;
  } catch (cause) {
    throw new Error(problem, { cause });
  }
}

function readGatewayHeaders(value) {
  try {
    return Object.fromEntries(new Headers(JSON.parse(value)));
  } catch (cause) {
    throw new Error('SMS_GATEWAY_HEADERS must be JSON, such as {"Authorization": "token"}.', { cause });
  }
}

function readPublicUrl(value) {
  if (!/^https?:\/\//.test(value) || !URL.canParse(value)) {
    throw new Error(`PUBLIC_URL "${value}" is not an address such as https://salon.example.com.`);
  }
  return new URL(value).origin;
}

function readFingerprints(value) {
  const fingerprints = listed(value.toUpperCase());
  if (!fingerprints.every((fingerprint) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(fingerprint))) {
    throw new Error("ANDROID_CERT_SHA256 must list SHA-256 fingerprints, such as 14:6D:…:E5, with commas between.");
  }
  return fingerprints;
}
