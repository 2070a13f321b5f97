import { withRemarksOf } from "../clients/combineClients.js";
import { currentClientId } from "../clients/formerClients.js";
import { isDeposit } from "../checkout/sale/deposits.js";

// Deleting or erasing a duplicate must never befall the client who remains, so those are not here.
const ABOUT_A_CLIENT = ["client.addPhoto", "client.removePhoto", "client.withdrawLinks"];

/** An edit that was made without knowing of a merge adds to the combined client, and takes nothing from them. */
function* editAfterMerge(ctx, edit) {
  const former = (yield* ctx.get("clients", edit.id)) ? null : yield* ctx.get("formerClients", edit.id);
  // Nor does a late edit bring back someone who was erased.
  const client = former ? yield* ctx.need("clients", former.mergedInto ?? edit.id) : yield* ctx.get("clients", edit.id);
  if (!former && !(client?.mergedAt > ctx.at)) return edit;
  const remarks = withRemarksOf(client, edit);
  ctx.put("clients", { ...client, ...remarks });
  const takesAway = (field, value) => former && (value === null || field === "archived");
  const others = Object.entries(edit).filter(([field, value]) => !(field in remarks) && !takesAway(field, value));
  return { ...Object.fromEntries(others), id: client.id };
}

/** A change's data, with each client who has since been merged replaced by the one who remains. */
export function* followMerges(ctx, type, data) {
  if (type === "client.save") return yield* editAfterMerge(ctx, data);
  if (ABOUT_A_CLIENT.includes(type)) return { ...data, id: yield* currentClientId(ctx, data.id) };
  const clientId = yield* currentClientId(ctx, data.clientId);
  if (clientId === data.clientId) return data;
  const follow = (line) => (isDeposit(line) && line.refId === data.clientId ? { ...line, refId: clientId } : line);
  return { ...data, clientId, ...(data.lines && { lines: data.lines.map(follow) }) };
}
