import path from "node:path";

const LOOPBACK = "127.0.0.1";

/** Reads the environment. Without PUBLIC_URL the server is in local mode. */
export function readSettings(env) {
  const publicUrl = env.PUBLIC_URL ? readPublicUrl(env.PUBLIC_URL) : null;
  if (publicUrl && !env.SMTP_URL) {
    throw new Error("PUBLIC_URL is set, so SMTP_URL must be too: sign-in codes are sent by email.");
  }
  const port = Number(env.PORT || 4000);
  if (!Number.isInteger(port) || port < 0 || port > 65535) throw new Error(`PORT "${env.PORT}" is not a port number.`);

  return {
    port,
    host: (publicUrl && env.HOST) || LOOPBACK,
    publicUrl,
    localMode: !publicUrl,
    rateLimits: Boolean(publicUrl),
    dataDir: path.resolve(env.DATA_DIR || "data"),
    databaseUrl: env.DATABASE_URL || null,
    smtpUrl: env.SMTP_URL || null,
    smsGatewayUrl: env.SMS_GATEWAY_URL || null,
    mailFrom: env.MAIL_FROM || `no-reply@${publicUrl ? new URL(publicUrl).hostname : "localhost"}`,
    supportEmail: env.SUPPORT_EMAIL || null,
    appId: env.APP_ID || "com.example.chairside",
    appleTeamId: env.APPLE_TEAM_ID || null,
    androidFingerprints: readFingerprints(env.ANDROID_CERT_SHA256 ?? ""),
  };
}

function readPublicUrl(value) {
  if (!/^https?:\/\//.test(value) || !URL.canParse(value)) {
    throw new Error(`PUBLIC_URL "${value}" is not an address such as https://salon.example.com.`);
  }
  return new URL(value).origin;
}

function readFingerprints(value) {
  const fingerprints = value.toUpperCase().match(/[^\s,]+/g) ?? [];
  if (!fingerprints.every((fingerprint) => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(fingerprint))) {
    throw new Error("ANDROID_CERT_SHA256 must list SHA-256 fingerprints, such as 14:6D:…:E5, with commas between.");
  }
  return fingerprints;
}
