import { createCredential, deviceName, presentCredential } from "../utils/authenticator.js";
import { phone } from "./phone.js";

export const listPasskeys = async () => (await phone.api.get("/auth/passkeys")).passkeys;

export async function addPasskey() {
  const credential = await createCredential(await phone.api.post("/auth/passkeys/options"));
  await phone.api.post("/auth/passkeys", { credential, name: deviceName });
}

export const removePasskey = (id) => phone.api.request({ method: "delete", url: `/auth/passkeys/${id}` });

export async function signInWithPasskey() {
  const credential = await presentCredential(await phone.api.post("/auth/passkey/options"));
  await phone.signIn(await phone.api.post("/auth/passkey/verify", { credential }));
}
