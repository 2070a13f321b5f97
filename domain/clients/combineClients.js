import { toMs } from "../time/units.js";
import { isShortFor } from "./names.js";
import { phoneOf } from "./phoneNumber.js";
import { uniqueTags } from "./tags.js";

const inOrder = (...instants) => instants.filter(Boolean).sort();
const later = (a, b) => inOrder(a, b).at(-1) ?? null;

/** The first text, then the lines of the second that it lacks. */
function joinTexts(kept, added) {
  const lines = (kept ?? "").split("\n").filter(Boolean);
  const news = (added ?? "").split("\n").filter((line) => !lines.includes(line));
  return [kept, news.join("\n").trim()].filter(Boolean).join("\n");
}

/** The notes, alert and tags of `client`, with those of `other` added. */
export const withRemarksOf = (client, other) => ({
  notes: joinTexts(client.notes, other.notes),
  alert: joinTexts(client.alert, other.alert) || null,
  tags: uniqueTags([...client.tags, ...(other.tags ?? [])]),
});

/** The name and contacts of `from` for which the combined client has no place. */
export const displacedDetails = (from, into, business) =>
  [
    !isShortFor(from.name, into.name) && from.name,
    into.phone && phoneOf(from, business) !== phoneOf(into, business) && phoneOf(from, business),
    into.email && from.email !== into.email && from.email,
  ].filter(Boolean);

/** A record that merely began without consent does not outweigh one that has it. A later change of mind does. */
function agreesToMarketing(clients) {
  const chosenAt = ({ stamps, createdAt }) => stamps?.marketingOptIn ?? toMs(createdAt);
  const choices = clients.filter((client) => client.marketingOptIn || chosenAt(client) > toMs(client.createdAt));
  return Boolean(choices.sort((a, b) => chosenAt(a) - chosenAt(b)).at(-1)?.marketingOptIn);
}

/** `into` with what `from` adds. Where they differ, `into` wins and the notes keep the other. An unsubscribe always wins. */
export function combineClients(from, into, business) {
  const displaced = displacedDetails(from, into, business).join(", ");
  const { phone, phoneExtension = null } = into.phone ? into : from;
  const unsubscribedAt = later(...[from, into].map((client) => !client.marketingOptIn && client.unsubscribedAt));
  return {
    ...into,
    ...withRemarksOf(into, { ...from, notes: joinTexts(from.notes, displaced && `Also recorded as: ${displaced}`) }),
    phone,
    phoneExtension,
    email: into.email ?? from.email,
    photoIds: [...into.photoIds, ...from.photoIds],
    unsubscribedAt,
    marketingOptIn: !unsubscribedAt && agreesToMarketing([from, into]),
    rebookAfterDays: into.rebookAfterDays ?? from.rebookAfterDays,
    archived: into.archived && from.archived,
    createdAt: inOrder(into.createdAt, from.createdAt)[0],
    lastVisitAt: later(into.lastVisitAt, from.lastVisitAt),
    serviceSoldAt: later(into.serviceSoldAt, from.serviceSoldAt),
    earlierWalkIns: (into.earlierWalkIns ?? 0) + (from.earlierWalkIns ?? 0),
    totalSpendCents: into.totalSpendCents + from.totalSpendCents,
    hasSales: into.hasSales || from.hasSales,
  };
}
