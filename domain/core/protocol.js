import { Refusal } from "./refusal.js";

/** Raise this with any release that adds a kind of record, a change or a field. */
export const PROTOCOL = 2;

/** The oldest that a server still serves. A request that states none is version 1. */
export const OLDEST_PROTOCOL = 1;

export const PROTOCOL_HEADER = "chairside-protocol";

/** A version 1 server reads no header, and would drop the fields that it does not know. It does refuse this type. */
export const CHANGES_MEDIA_TYPE = "application/vnd.chairside+json";

export const appTooOld = () =>
  new Refusal(426, "app_too_old", "Update Chairside to see what is new. What you save here is still sent.");

export const serverTooOld = () =>
  new Refusal(
    503,
    "server_too_old",
    "The server needs an upgrade for this app. Until then, changes wait on this phone.",
  );

export const isVersionMismatch = ({ code }) => code === "app_too_old" || code === "server_too_old";
