import { Platform } from "react-native";

import { Refusal } from "../domain/core/refusal.js";
import { missingFromExpoGo } from "./expoGo.js";
import { loadPasskeyLibrary } from "./passkeyLibrary";

export const deviceName = Platform.select({ ios: "iPhone or iPad", android: "Android phone", default: "Browser" });

// Browsers give one error for cancelling and for having no passkey, so that a site cannot tell them apart.
const REASONS = [
  [/cancel|NotAllowed|NoCredential/i, "No passkey was used. Try again, or use an emailed code."],
  [/InvalidState|exclude/i, "This device already has a passkey for your account."],
  [
    /ERR_BIOMETRIC|Biometrics must be enabled/,
    "Passkeys need Face ID or Touch ID. Set it up in Settings and allow it for this app, or use an emailed code.",
  ],
];
const UNAVAILABLE = "Passkeys do not work on this device or at this address. Use an emailed code.";

const notUsed = (message) => new Refusal(0, "passkey_not_used", message);

async function prompt(method, options) {
  const missing = missingFromExpoGo("passkeys");
  if (missing) throw notUsed(`${missing} Use an emailed code.`);
  const library = loadPasskeyLibrary();
  if (!library?.isSupported()) throw notUsed(UNAVAILABLE);
  try {
    return await library[method](options);
  } catch (error) {
    const reason = REASONS.find(([pattern]) => pattern.test(`${error.name} ${error.code} ${error.message}`));
    throw notUsed(reason?.[1] ?? UNAVAILABLE);
  }
}

export const createCredential = (options) => prompt("create", options);

export const presentCredential = (options) => prompt("get", options);
