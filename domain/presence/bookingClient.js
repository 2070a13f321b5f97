import { clientsReachedAt } from "../clients/addresses.js";
import { newClientDefaults } from "../clients/clientChanges.js";
import { isSameName, isShortFor } from "../clients/names.js";
import { parsePhone } from "../clients/phoneNumber.js";
import { deriveId } from "../core/ids.js";
import { limits } from "../core/limits.js";
import { Refusal } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";

export function* checkOpenRequests(ctx, clients) {
  let open = 0;
  for (const client of clients) {
    const appointments = yield* ctx.find("appointments", "clientId", client.id);
    open += appointments.filter(({ status, start }) => status === "requested" && start > ctx.now).length;
  }
  if (open >= limits.openRequestsPerContact) {
    throw new Refusal(429, "too_many_requests", "You have many requests waiting. Please wait for an answer to those.");
  }
}

const contactIn = ({ email = null, phone }, business) => ({
  email,
  ...(phone ? parsePhone(phone, business) : { phone: null }),
});

/** People may share a contact, so the name must match too: in full, or as part of just one client's. */
function namedAmong(clients, name) {
  const same = clients.filter((client) => isSameName(client.name, name));
  if (same.length) return same.find(({ archived }) => !archived) ?? same[0];
  const longer = clients.filter((client) => isShortFor(name, client.name));
  return longer.length === 1 ? longer[0] : null;
}

/** The client behind a request from outside: a known one, who is never edited, or else a new one. */
export function* clientFor(ctx, request, business) {
  const contact = contactIn(request, business);
  const reached = yield* clientsReachedAt(ctx, contact);
  yield* checkOpenRequests(ctx, reached);
  const fields = { id: deriveId(request.id, "client"), name: request.name, ...contact };
  return (
    namedAmong(reached, request.name) ?? (yield* saveFields(ctx, "clients", fields, { defaults: newClientDefaults }))
  );
}

/** The part of a typed contact that the client's record lacks, or null. */
function unknownPartOf({ email, phone, phoneExtension }, client) {
  const unknown = {
    ...(email && email !== client.email && { email }),
    ...(phone && phone !== client.phone && { phone, phoneExtension }),
  };
  return Object.keys(unknown).length ? unknown : null;
}

/** An appointment's `typedContact`, which gets no notices until the team adopts it. */
export const typedContactOf = (request, client, business) => unknownPartOf(contactIn(request, business), client);

/** What a client typed at their latest booking that their record still lacks, or null. */
export function* contactToAdopt(db, clientId) {
  const client = yield* db.get("clients", clientId);
  const appointments = yield* db.find("appointments", "clientId", clientId);
  const latest = appointments.reduce((a, b) => (a?.createdAt > b.createdAt ? a : b), null);
  return client && latest?.typedContact ? unknownPartOf(latest.typedContact, client) : null;
}
