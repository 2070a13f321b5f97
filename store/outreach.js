import { phone } from "./phone.js";

/** Has the server send a campaign, now or at `sendAt`. A queued draft of it goes first, so that it cannot undo this. */
export async function sendCampaign(order) {
  await phone.sync();
  await phone.api.post("/campaigns", order);
  await phone.sync();
}

export const sendNoticeAgain = (appointmentId) => phone.api.post("/notify", { id: phone.newId(), appointmentId });

export const settleHeldSends = (send) => phone.api.post("/deliveries/held", { send });
