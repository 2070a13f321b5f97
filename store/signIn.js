import { toIso } from "../domain/time/units.js";
import { phone } from "./phone.js";

export const requestCode = (email) => phone.api.post("/auth/email-code", { email });

export async function signInWithCode(email, code) {
  await phone.signIn(await phone.api.post("/auth/email-code", { email, code }));
}

export async function openSampleSalon(timeZone) {
  await phone.signIn(await phone.api.post("/auth/sample", { timeZone }));
}

/** Gives up this membership. The next sign-in leads to Setup. */
export async function leaveBusiness() {
  await phone.sync();
  const change = { id: phone.newId(), type: "staff.leave", updatedAt: toIso(phone.now()), data: {} };
  await phone.api.post("/changes", { changes: [change] });
  await phone.signOut({ leftBusiness: true });
}

/** Takes up an invitation. With `leave`, the present membership ends first. */
export async function joinBusiness(businessId, { leave = false } = {}) {
  const session = await phone.api.post("/auth/invitations/accept", { businessId, leave });
  if (leave) await phone.signOut({ leftBusiness: true });
  await phone.signIn(session);
}

export const turnDownBusiness = (businessId) => phone.api.post("/auth/invitations/decline", { businessId });
