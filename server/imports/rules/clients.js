import { withRemarksOf } from "../../../domain/clients/combineClients.js";
import { phoneOf } from "../../../domain/clients/phoneNumber.js";
import { limits } from "../../../domain/core/limits.js";
import { invalid } from "../../../domain/core/refusal.js";
import { clip, dotted } from "../../../domain/core/words.js";
import { setConsent } from "../../../domain/marketing/consent.js";
import { dateOf } from "../../../domain/time/zone.js";
import { notesOf } from "./notes.js";
import { hasContact, knownClient, namesakesOf, personIn } from "./people.js";
import { fillEmpty, saveAsForm, warnOfKept } from "./saving.js";
import { instantOf } from "./times.js";

const NOON = 12 * 60;

function lastVisitIn({ values: { lastVisit }, run: { business }, warn }, now) {
  if (!lastVisit?.date) return null;
  if (lastVisit.date > dateOf(now, business.timeZone))
    return void warn("The last visit is in the future, so was left out.");
  return [instantOf({ minutes: NOON, ...lastVisit }, business), now].sort()[0];
}

/** A name alone is enough only for the one client of that name whom no other row has claimed. */
function* findClient(db, { run, warn }, person) {
  const known = yield* knownClient(db, person);
  if (known && !hasContact(person.contact) && !person.ref && run.rowOf.has(known.id)) {
    warn(`It has the name in row ${run.rowOf.get(known.id)} and no contact, so was taken as the same client.`);
  }
  if (known) return known;
  const [namesake, another] = (yield* namesakesOf(db, run, person)).filter(({ id }) => !run.rowOf.has(id));
  if (!namesake || another) return null;
  warn("It was matched by name alone to a client who is already here.");
  return namesake;
}

function* fillClient(ctx, row, client, { marketingOptIn, ...fields }) {
  const mayAgree = !client.stamps?.marketingOptIn && !client.unsubscribedAt && !client.unsubscribedFrom?.length;
  const blank = mayAgree && !client.marketingOptIn ? { ...client, marketingOptIn: null } : client;
  const filled = yield* fillEmpty(ctx, "clients", blank, { ...fields, marketingOptIn: marketingOptIn || undefined });
  // A second row for a client whom this file added loses nothing. Anyone else's notes gain only what could not be read.
  const remarks = withRemarksOf(filled, row.run.addedIds.has(client.id) ? fields : { notes: row.asides.join("\n") });
  const isSame = Object.entries(remarks).every(([name, value]) => `${value ?? ""}` === `${filled[name] ?? ""}`);
  return isSame ? filled : yield* saveAsForm(ctx, "clients", { id: client.id, ...remarks });
}

function warnOfDifferences(row, client, { contact }, fields) {
  const unless = (name) =>
    fields[name]?.split("\n").every((line) => client[name]?.includes(line)) ? null : fields[name];
  const inFile = { ...contact, notes: unless("notes"), alert: unless("alert") };
  warnOfKept(row, client, inFile, { phone: "phone", email: "email", notes: "notes", alert: "alert" });
}

export const clientRule = {
  names: ["clients"],

  *apply(ctx, row) {
    const person = personIn(row);
    if (!person) throw invalid("It has no name, and no phone or email that can be read.");
    const { alert, tags, marketing, rebookAfterDays, archived } = row.values;
    const hasUnsubscribed = marketing?.includes("unsubscribed") || row.values.unsubscribed?.includes(true);
    const fields = {
      notes: notesOf(row, person.others),
      alert,
      tags: tags?.slice(0, limits.tagsPerClient),
      marketingOptIn: marketing?.every((answer) => answer === true && !hasUnsubscribed),
      rebookAfterDays,
      ...person.fields,
    };

    const found = yield* findClient(ctx, row, person);
    const client = yield* found
      ? fillClient(ctx, row, found, fields)
      : saveAsForm(ctx, "clients", { id: person.id, ...fields, archived });
    if (found) warnOfDifferences(row, client, person, fields);
    const lastVisitAt = !client.lastVisitAt && lastVisitIn(row, ctx.now);
    if (lastVisitAt) ctx.put("clients", { ...client, lastVisitAt });
    // Consent that was given here may be newer than the file.
    const hasChosenHere = client.unsubscribedAt || (client.marketingOptIn && !row.run.addedIds.has(client.id));
    if (hasUnsubscribed && !hasChosenHere) yield* setConsent(ctx, client.id, false);
    return yield* ctx.get("clients", client.id);
  },

  *describe(db, client) {
    return [
      client.name,
      dotted(phoneOf(client, yield* db.business()), client.email),
      dotted(client.alert, ...client.tags, client.marketingOptIn && "Agrees to marketing"),
      clip(client.notes.replaceAll("\n", " · "), 80),
    ];
  },
};
