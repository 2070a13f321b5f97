import { changeDefinitions } from "./changes.js";
import { kinds } from "./core/kinds.js";
import { amendsAppointment, booksAppointment } from "./schedule/amendments.js";

/** "Cancel an appointment" */
export const describeChange = ({ type, data }) =>
  Object.hasOwn(changeDefinitions, type) ? changeDefinitions[type].describe(data) : "A change from another version";

/** The record that a change such as "product.save" is made to. */
function* recordOf(db, { type, data }) {
  const [noun] = type.split(".");
  const kind = [noun, `${noun}s`].find((name) => Object.hasOwn(kinds, name));
  return kind && typeof data.id === "string" ? yield* db.get(kind, data.id) : null;
}

/**
 * Whom and what a change concerns, as `{ names, client, start, amountCents }`. It is read as the change
 * is made, because the usual cause of a refusal is that one of those records has gone.
 */
export function* subjectOf(db, change) {
  const record = yield* recordOf(db, change);
  const fields = { ...change.data, ...change.data.items?.[0], ...record };
  const sale = yield* db.get("sales", fields.saleId);
  const isClient = change.type.startsWith("client.");
  const client = isClient && record ? record : yield* db.get("clients", fields.clientId ?? sale?.clientId);
  const named = [
    client,
    fields,
    yield* db.get("services", fields.serviceId),
    yield* db.get("products", fields.productId),
  ];
  return {
    names: [...new Set(named.flatMap((each) => each?.name ?? each?.code ?? []))],
    client: client ? { id: client.id, name: client.name } : undefined,
    start: booksAppointment(change) || amendsAppointment(change) ? (change.data.start ?? fields.start) : undefined,
    amountCents: change.data.amountCents,
  };
}
