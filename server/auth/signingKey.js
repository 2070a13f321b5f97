import { createHmac, randomBytes } from "node:crypto";

import { keepOnce } from "../database/keepOnce.js";

/** Gives `sign(...parts)`, keyed by a secret that is made once and kept with the data. */
export async function loadSigner(db) {
  const value = await keepOnce(db, "signing", randomBytes(32).toString("base64url"));
  return (...parts) => createHmac("sha256", value).update(JSON.stringify(parts)).digest("base64url");
}
