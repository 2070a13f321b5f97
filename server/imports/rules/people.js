import { clientsReachedAt } from "../../../domain/clients/addresses.js";
import { currentClient } from "../../../domain/clients/formerClients.js";
import { isSameName, isShortFor } from "../../../domain/clients/names.js";
import { phoneOf } from "../../../domain/clients/phoneNumber.js";
import { invalid } from "../../../domain/core/refusal.js";
import { fold } from "../../../domain/core/search.js";
import { saveAsForm } from "./saving.js";

export const hasContact = ({ phone, email }) => Boolean(phone || email);

/** A column called Name may hold the whole name, or the half that the other columns lack. */
function fullNameOf({ name, firstName, middleName, lastName, company }) {
  const isWanted = (part) => part && !(name && isShortFor(part, name));
  return (
    [...[firstName, middleName].filter(isWanted), name, isWanted(lastName) && lastName].filter(Boolean).join(" ") ||
    company
  );
}

/** Whom a row names, or null: `{ id, ref, fields, contact, others }`. `others` are lines for the spare contacts. */
export function personIn({ values, run }) {
  const { mobile = [], phone: landlines = [], email: emails = [], clientRef } = values;
  const [[number, ...numbers], [email, ...addresses]] = [[...mobile, ...landlines], new Set(emails)];
  const name = fullNameOf(values) ?? email ?? (number && phoneOf(number, run.business));
  if (!name) return null;
  const spare = numbers.filter(({ phone }) => phone !== number.phone).map((other) => phoneOf(other, run.business));
  return {
    id: run.idFor("clients", fold(name), email ?? number?.phone ?? clientRef),
    ref: clientRef,
    fields: { name, email, phone: number && [number.phone, number.phoneExtension].filter(Boolean).join(" ext. ") },
    contact: { email, phone: number?.phone },
    others: [
      ...[...new Set(spare)].map((text) => `Other phone: ${text}`),
      ...addresses.map((text) => `Other email: ${text}`),
    ],
  };
}

/** The client who has this id, or was merged from it. One who was erased never comes back. */
function* clientOnceAt(db, id) {
  const client = yield* db.get("clients", id);
  const former = !client && (yield* db.get("formerClients", id));
  if (former && (former.erasedAt || (yield* db.get("formerClients", former.mergedInto))?.erasedAt)) {
    throw invalid("This client was erased, so is not brought back.");
  }
  return former ? yield* currentClient(db, id) : client;
}

/** The client who is surely this person: by the id in an export, by name and contact, or from an earlier import. */
export function* knownClient(db, { id, ref, fields: { name }, contact }) {
  const exported = yield* clientOnceAt(db, ref);
  if (exported && (exported.id !== ref || isSameName(exported.name, name))) return exported;
  const imported = yield* db.get("clients", id);
  if (imported) return imported;
  const reached = yield* clientsReachedAt(db, contact);
  return reached.find((client) => isSameName(client.name, name)) ?? (yield* clientOnceAt(db, id));
}

/** The clients of the same name whom no contact tells apart from this person. */
export function* namesakesOf(db, run, { fields: { name }, contact }) {
  return (yield* run.named(db, "clients", name)).filter((client) => !hasContact(client) || !hasContact(contact));
}

/** The client of an appointment or a balance. One who is not here is added, unless `mayAdd` is false. */
export function* clientOf(ctx, row, { mayAdd = true, person = personIn(row) } = {}) {
  const known = person && (yield* knownClient(ctx, person));
  if (known || !person) return known;
  const namesakes = yield* namesakesOf(ctx, row.run, person);
  if (namesakes.length === 1) return namesakes[0];
  if (!mayAdd) return null;
  if (namesakes.length)
    row.warn("Several clients have this name, so it has a new one. Merge them under Duplicate clients.");
  return yield* saveAsForm(ctx, "clients", { id: person.id, ...person.fields, notes: person.others.join("\n") });
}
