import { Platform } from "react-native";

import { Refusal } from "../domain/core/refusal.js";

export const deviceName = Platform.select({ ios: "iPhone or iPad", android: "Android phone", default: "Browser" });

// Browsers give one error for cancelling and for having no passkey, so that a site cannot tell them apart.
const REASONS = [
  [/cancel|NotAllowed|NoCredential/i, "No passkey was used. Try again, or use an emailed code."],
  [/InvalidState|exclude/i, "This device already has a passkey for your account."],
];
const UNAVAILABLE = "Passkeys do not work on this device or at this address. Use an emailed code.";

async function prompt(method, options) {
  try {
    // Loaded late: the native module is missing from Expo Go, where importing it would stop the app.
    const library = await import("react-native-passkeys");
    return await library[method](options);
  } catch (error) {
    const reason = REASONS.find(([pattern]) => pattern.test(`${error.name} ${error.code} ${error.message}`));
    throw new Refusal(0, "passkey_not_used", reason?.[1] ?? UNAVAILABLE);
  }
}

export const createCredential = (options) => prompt("create", options);

export const presentCredential = (options) => prompt("get", options);
