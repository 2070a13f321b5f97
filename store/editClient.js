import { may } from "../domain/core/capabilities.js";
import { phone } from "./phone.js";

const save = (data) => ({ type: "client.save", data });

/**
 * Only the server knows whether a client is a colleague's too, and so whether staff may change their contact.
 * Online it is asked at once. Offline the contact travels apart, so that a refusal costs nothing else.
 */
export function editClient(edits) {
  const { email, phone: number, ...others } = edits;
  const state = phone.state.getState();
  if (may(state, "allSchedules") || (email === undefined && number === undefined))
    return phone.dispatchAll([save(edits)]);
  if (state.online) return phone.dispatchOnline([save(edits)]);
  return phone.dispatchAll([save(others), save({ id: edits.id, email, phone: number })]);
}
