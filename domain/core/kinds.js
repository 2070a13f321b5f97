import { rangeOf } from "../time/ranges.js";
import { may } from "./capabilities.js";
import { codeKey } from "./codes.js";
import { DAY } from "../time/units.js";
import { fold } from "./search.js";

/*
 * Every kind of record, and how it is found and shared.
 *
 *   label      what a person calls one
 *   keys       up to eight look-ups for `find`; a change to them, or to `span`, needs a `reindex` migration
 *   span       [from, to) in milliseconds, for `during`; `longest` bounds its length
 *   viewers    the members who see it in any case; without it, everyone does
 *   overseer   the capability that sees all of them besides; "manageBusiness" unless given
 *   parent     takes its viewers and age from this record; `key` is one of its own keys
 *   redact     the record as someone gets it who lacks the capability in `wholeFor`
 *   agesAt     when it became history; phones skip what is older than 90 days
 *   anonymous  with a `clientId` key: the fields to blank when that client goes; without it, the record goes too
 *   large      sharded in the phone's cache
 *   serverOnly never leaves the server
 */

const by = (...fields) => Object.fromEntries(fields.map((field) => [field, (record) => record[field]]));
const nobody = () => [];
const itsStaff = (record) => [record.staffId];
// Plain dates are indexed as if they were UTC days, so that a change of zone moves nothing.
const wholeDates = (first, last) => [Date.parse(first), Date.parse(last) + DAY];
const timeOf = (field) => (record) => (record[field] ? Date.parse(record[field]) : null);
const momentOf = (field) => (record) => {
  const time = timeOf(field)(record);
  return time === null ? null : [time, time + 1];
};
const without = (record, ...fields) =>
  Object.fromEntries(Object.entries(record).filter(([field]) => !fields.includes(field)));
// Kept short enough for a database index.
const searchable = (...texts) => fold(texts.join(" ")).slice(0, 600);
const byCode = { code: ({ code }) => codeKey(code) };
const attentionOf = ({ status, needsReview, refundDueCents }) => {
  if (needsReview) return "review";
  if (refundDueCents) return "refund";
  return status === "open" ? "open" : null;
};
const heldIf = (field) => ({ held: (record) => (record[field] > 0 ? "yes" : null) });
// A card's share may go back days after the refund was given.
const givenToSettled = ({ createdAt, returns }) => {
  const times = [createdAt, ...returns.map(({ settledAt }) => settledAt ?? createdAt)].map(Date.parse);
  return [Math.min(...times), Math.max(...times) + 1];
};
const ofSale = { kind: "sales", key: "saleId" };

export const kinds = {
  businesses: {
    label: "business",
    keys: { search: ({ name, address, description }) => searchable(name, address, description) },
  },
  staff: {
    label: "staff member",
    keys: by("email"),
    wholeFor: "seePay",
    redact: (member, actor) =>
      member.id === actor.staffId ? member : without(member, "commissionPct", "productCommissionPct", "email"),
  },
  services: {
    label: "service",
    keys: { search: ({ name, active, listed }) => (active && listed !== false ? searchable(name) : null) },
  },
  bookingCallers: { label: "network that booked", viewers: nobody, serverOnly: true },
  restores: { label: "restore", viewers: nobody, serverOnly: true },
  supportRequests: { label: "support request", serverOnly: true },

  clients: { label: "client", keys: { ...by("email", "phone"), ...heldIf("creditCents") }, large: true },
  clientPrices: { label: "custom price", keys: by("clientId"), large: true },
  formerClients: { label: "merged or erased client", keys: by("mergedInto") },
  unsubscribes: { label: "unsubscribed address", viewers: nobody, serverOnly: true },
  images: { label: "photo", viewers: nobody, serverOnly: true },

  appointments: {
    label: "appointment",
    anonymous: { note: null, cancelReason: null, typedContact: null, delivery: null },
    keys: {
      ...by("clientId", "seriesId", "visitId"),
      pending: ({ status }) => (status === "requested" ? "yes" : null),
    },
    span: ({ start, end, bufferMin }) => [Date.parse(start), Date.parse(end) + (bufferMin ?? 0) * 60_000],
    longest: 2 * DAY,
    viewers: itsStaff,
    overseer: "allSchedules",
    agesAt: timeOf("end"),
    large: true,
  },
  calendarBlocks: {
    label: "calendar block",
    span: rangeOf,
    viewers: itsStaff,
    overseer: "allSchedules",
    agesAt: timeOf("end"),
    large: true,
  },
  timeOff: { label: "time off", span: rangeOf, viewers: itsStaff, overseer: "allSchedules", agesAt: timeOf("end") },
  shifts: { label: "shift", span: ({ date }) => wholeDates(date, date), longest: DAY, agesAt: timeOf("date") },
  closures: { label: "closure", span: ({ from, to }) => wholeDates(from, to), agesAt: timeOf("to") },
  resources: { label: "room" },
  resourceHolds: {
    label: "room's booking",
    span: rangeOf,
    longest: 2 * DAY,
    wholeFor: "allSchedules",
    redact: (hold, actor) => (hold.staffId === actor.staffId ? hold : without(hold, "staffId", "appointmentId")),
    agesAt: timeOf("end"),
    large: true,
  },
  waitlist: {
    label: "waitlist entry",
    keys: by("clientId"),
    span: ({ from, to }) => wholeDates(from, to),
    viewers: ({ staffId, createdBy }) => [...new Set([staffId, createdBy])].filter(Boolean),
    overseer: "allSchedules",
    agesAt: timeOf("to"),
  },

  products: {
    label: "product",
    keys: by("barcodeKey"),
    wholeFor: "seePay",
    redact: (product) => without(product, "costCents"),
    large: true,
  },

  sales: {
    label: "sale",
    anonymous: { clientId: null, clientName: null, delivery: null, deliveries: {} },
    keys: {
      ...by("clientId"),
      attention: attentionOf,
      number: ({ number }) => (number ? String(number) : null),
      search: ({ number, totalCents, clientName, itemNames = [] }) =>
        searchable(number, totalCents, clientName, ...itemNames),
    },
    span: momentOf("closedAt"),
    longest: 1,
    viewers: ({ staffId, createdBy = staffId }) => [...new Set([staffId, createdBy])],
    overseer: "allSales",
    wholeFor: "allSales",
    redact: (sale, { staffId }) =>
      sale.createdBy === staffId
        ? sale
        : { ...sale, tipSplit: null, tips: sale.tips.filter((share) => share.staffId === staffId) },
    agesAt: (sale) => (attentionOf(sale) ? null : timeOf("updatedAt")(sale)),
    large: true,
  },
  saleCounters: { label: "sale counter" },
  saleLines: {
    label: "sale line",
    keys: { ...by("saleId", "appointmentId"), depositFor: ({ kind, refId }) => (kind === "deposit" ? refId : null) },
    parent: ofSale,
    large: true,
  },
  payments: {
    label: "payment",
    keys: by("saleId"),
    span: (payment) => momentOf(payment.settledAt ? "settledAt" : "createdAt")(payment),
    longest: 1,
    parent: ofSale,
    large: true,
  },
  refunds: {
    label: "refund",
    keys: by("saleId"),
    span: givenToSettled,
    parent: ofSale,
    large: true,
  },
  commissions: {
    label: "commission",
    keys: by("saleId"),
    span: momentOf("createdAt"),
    longest: 1,
    viewers: itsStaff,
    overseer: "seePay",
    agesAt: timeOf("createdAt"),
    large: true,
  },
  giftCards: {
    label: "gift card",
    keys: { ...byCode, ...by("purchasedSaleId"), ...heldIf("balanceCents") },
    viewers: nobody,
    large: true,
  },
  giftDebts: { label: "gift card debt", viewers: nobody, serverOnly: true },
  packages: { label: "package" },
  clientPackages: {
    label: "client's package",
    anonymous: {},
    keys: { ...by("clientId", "purchasedSaleId"), ...heldIf("remaining") },
    large: true,
  },
  coupons: { label: "coupon", keys: byCode },
  tills: { label: "till", viewers: nobody, overseer: "runTill", agesAt: timeOf("updatedAt") },
  tillMoves: {
    label: "payment in or out",
    span: momentOf("createdAt"),
    longest: 1,
    viewers: nobody,
    overseer: "runTill",
    agesAt: timeOf("createdAt"),
  },

  messageThreads: {
    label: "conversation",
    keys: by("clientId"),
    viewers: (thread) => thread.staffIds,
    overseer: "allThreads",
    large: true,
  },
  messages: {
    label: "message",
    keys: by("threadId"),
    parent: { kind: "messageThreads", key: "threadId" },
    large: true,
  },
  notifications: {
    label: "notification",
    keys: by("refId", "clientId"),
    viewers: (notification) => notification.staffIds ?? [],
    overseer: "allSchedules",
    agesAt: timeOf("createdAt"),
    large: true,
  },

  channels: { label: "booking channel", viewers: nobody },
  campaigns: { label: "campaign", viewers: nobody },
  reviews: {
    label: "review",
    keys: by("clientId"),
    span: momentOf("createdAt"),
    longest: 1,
    viewers: nobody,
    large: true,
  },
};

/** Whether a phone may lack a record of this kind that the server has. */
export const isPartialOnPhone = (kind) => {
  const { agesAt, viewers, parent, serverOnly } = kinds[kind];
  return Boolean(agesAt || viewers || parent || serverOnly);
};

/** Whether `actor` sees every record of a kind, whoever its viewers are. */
export const seesAll = (actor, kind) =>
  may(actor, kinds[kinds[kind].parent?.kind ?? kind].overseer ?? "manageBusiness");

/** Whether `actor` sees a record of a kind that has no parent. */
export const maySee = (actor, kind, record) =>
  seesAll(actor, kind) || (kinds[kind].viewers?.(record).includes(actor.staffId) ?? true);

/** The record as `actor` may read it, once it is known that they see it at all. */
export function redactFor(actor, kind, record) {
  const { redact, wholeFor } = kinds[kind];
  return redact && !may(actor, wholeFor) ? redact(record, actor) : record;
}
