import { z } from "zod";

import { clientChanges } from "../clients/clientChanges.js";
import { currentClientId } from "../clients/formerClients.js";
import { cents, id, instant, optionalText, wholeNumber } from "../core/fields.js";
import { deriveId } from "../core/ids.js";
import { limits } from "../core/limits.js";
import { recentRestore } from "../core/recentRestore.js";
import { clash } from "../core/refusal.js";
import { productChanges } from "../inventory/productChanges.js";
import { linkVersionOf } from "../marketing/clientLinks.js";
import { setConsent } from "../marketing/consent.js";
import { notify } from "../notifications/notify.js";
import { OUTSIDE_SOURCES } from "../presence/outsideBooking.js";
import { newAppointmentDefaults } from "../schedule/appointmentChanges.js";
import { checkPlacement } from "../schedule/conflicts.js";
import { isExpected, wasOverridden } from "../schedule/heldTime.js";
import { checkLength } from "../schedule/placements.js";
import { priceFor } from "../schedule/prices.js";
import { mayManage, requireOwnSchedule } from "../schedule/scheduleAccess.js";
import { STATUS_WORDS } from "../schedule/status.js";
import { putVisit } from "../schedule/visits.js";
import { keepLater } from "./keptOverRestore.js";

// A phone's copy of a record that a restore lost, or set back. The change is dated as the copy is.

const minutes = wholeNumber("Minutes", 0, limits.serviceMinutes);
const moment = instant("A time").nullable();
const words = optionalText("The text").nullable();

const plainFields = z.object({
  source: z.enum(["manual", ...OUTSIDE_SOURCES]),
  resourceId: id.nullable(),
  visitId: id.nullable(),
  seriesId: id.nullable(),
  repeatWeeks: wholeNumber("The weeks between repeats", 1, limits.weeksBetweenRepeats).nullable(),
  occurrence: z.int().min(0),
  gapStartMin: minutes,
  gapMin: minutes,
  bufferMin: minutes,
  note: words,
  cancelReason: words,
  cancelledAs: z.enum(["declined", "lapsed"]).nullable(),
  byClientLink: z.boolean(),
  autoAccepted: z.boolean(),
  movesByClient: z.int().min(0),
  cancelledQuietly: z.boolean(),
  typedContact: z.object({ email: words, phone: words, phoneExtension: words }).partial().nullable(),
  strandedBy: z.array(optionalText("The reason", limits.codeLength)).max(10).nullable(),
  createdAt: instant("A time"),
  timeSetAt: moment,
  movedAt: moment,
  arrivedAt: moment,
  completedAt: moment,
  // Its client was told the first time.
  notify: z.boolean(),
});

const ownersFields = z.object({
  priceCents: cents("The price"),
  priceFixed: z.boolean().nullish(),
  override: z.boolean().optional(),
  overriddenBy: id.nullish(),
  overrideIds: z.array(id).max(limits.calendarBlocks).nullish(),
  fee: z.object({ saleId: id, cents: cents("The fee") }).nullish(),
});

const returnedAppointment = plainFields.partial().extend({
  id,
  clientId: id.nullable(),
  serviceId: id,
  staffId: id,
  start: instant("The start"),
  end: instant("The end"),
  status: z.enum(Object.keys(STATUS_WORDS)),
  terms: ownersFields.optional(),
});

function* needRestore(ctx) {
  const restore = yield* recentRestore(ctx, ctx.now);
  if (!restore) throw clash("not_restored", "The server has not been restored lately, so there is nothing to return.");
  return restore;
}

/** Both clients were told that they are booked, so both stay, and this one is listed to be moved. */
function* markedIfClashing(ctx, appointment, { restoredAt }) {
  if (!isExpected(appointment, ctx.now)) return appointment;
  const { placement, conflicts } = yield* checkPlacement(ctx, appointment, ctx.now);
  const wasMeant = ({ record }) => wasOverridden(appointment, record) || wasOverridden(record, appointment);
  if (conflicts.every(wasMeant)) return placement;
  yield* notify(ctx, {
    id: deriveId(ctx.businessId, "to_move", restoredAt, appointment.staffId),
    kind: "to_move",
    refId: appointment.id,
    text: "The server was restored from a backup. An appointment that came back clashes with another.",
    staffIds: [appointment.staffId],
  });
  return { ...placement, strandedBy: [...new Set([...(appointment.strandedBy ?? []), "clash"])] };
}

function* restoreAppointment(ctx, { terms, notify: _notify, ...copy }) {
  if (!ctx.onServer) return;
  const restore = yield* needRestore(ctx);
  checkLength(copy);
  yield* ctx.need("staff", copy.staffId);
  requireOwnSchedule(ctx, copy.staffId);
  if (terms) ctx.require("setPrices", "Only the owner can set a price.");
  const service = yield* ctx.need("services", copy.serviceId);
  const resourceId = (yield* ctx.get("resources", copy.resourceId))?.id ?? null;

  const stored = yield* ctx.get("appointments", copy.id);
  const isNewer = stored && (stored.updatedAt > restore.restoredAt || stored.returnedAsOf > ctx.at);
  if (isNewer || (stored && !mayManage(ctx, stored.staffId))) return;
  const clientId = copy.clientId && (yield* currentClientId(ctx, copy.clientId));
  if ((yield* ctx.get("formerClients", clientId))?.erasedAt) return;
  // A deleted client's past and cancelled appointments still name them.
  if (clientId && isExpected(copy, ctx.now)) yield* ctx.need("clients", clientId);

  const keepsPrice = stored?.serviceId === service.id;
  const appointment = {
    ...newAppointmentDefaults,
    createdAt: ctx.at,
    ...stored,
    priceCents: keepsPrice ? stored.priceCents : yield* priceFor(ctx, clientId, service, copy.staffId),
    strandedBy: null,
    ...copy,
    ...terms,
    ...(yield* paymentOf(ctx, stored, copy)),
    clientId,
    resourceId,
    returnedAsOf: ctx.at,
  };
  if (stored && stored.clientId !== clientId) yield* putVisit(ctx, { ...stored, clientId: null }, stored.clientId);
  yield* putVisit(ctx, yield* markedIfClashing(ctx, appointment, restore));
}

/** Being paid follows from the sales on the server, which another phone may have returned first. */
function* paymentOf(ctx, stored, copy) {
  if (stored) return stored.saleId && copy.status !== "cancelled" ? { status: stored.status } : {};
  for (const { saleId } of yield* ctx.find("saleLines", "appointmentId", copy.id)) {
    if ((yield* ctx.get("sales", saleId))?.status === "paid") return { saleId, status: "completed" };
  }
  return {};
}

const clientSave = clientChanges["client.save"];

function* restoreClient(ctx, { linkVersion, unsubscribedAt, createdAt, email, phone, ...fields }) {
  if (!ctx.onServer) return;
  yield* needRestore(ctx);
  if (yield* ctx.get("formerClients", fields.id)) return;
  const stored = yield* ctx.get("clients", fields.id);
  const contact = !stored || ctx.may("allSchedules") ? { email, phone } : {};
  yield* clientSave.apply(ctx, { ...fields, ...contact });

  const client = yield* ctx.need("clients", fields.id);
  ctx.put("clients", {
    ...client,
    createdAt: stored?.createdAt ?? createdAt ?? ctx.at,
    ...(linkVersion > linkVersionOf(client) && { linkVersion }),
  });
  if (unsubscribedAt && !client.marketingOptIn && !client.unsubscribedAt) yield* setConsent(ctx, client.id, false);
}

const returnedFormerClient = z.union(
  [z.object({ id, erasedAt: instant("A time") }), z.object({ id, mergedInto: id, linkOffset: z.int() })],
  'Send an id, with "erasedAt", or with "mergedInto" and "linkOffset".',
);

function* restoreFormerClient(ctx, former) {
  if (!ctx.onServer) return;
  yield* needRestore(ctx);
  if (yield* ctx.get("formerClients", former.id)) return;
  const { mergedInto } = former;
  if (mergedInto && !(yield* ctx.get("formerClients", mergedInto))) yield* ctx.need("clients", mergedInto);
  yield* keepLater(ctx, "formerClients", former.id, former);
}

const productSave = productChanges["product.save"];

/** Returned sales move stock again, so the count is set after them, with `recount`, unless it has moved since. */
function* restoreProduct(ctx, { stock, recount, ...fields }) {
  if (!ctx.onServer) return;
  yield* needRestore(ctx);
  const stored = yield* ctx.get("products", fields.id);
  if (!recount) yield* productSave.apply(ctx, stored ? fields : { ...fields, stock });
  else if (stored?.updatedAt <= ctx.at) ctx.put("products", { ...stored, stock });
}

export const restoreChanges = {
  "appointment.restore": {
    who: "member",
    input: returnedAppointment,
    describe: () => "Return an appointment that the server lost",
    apply: restoreAppointment,
  },

  "client.restore": {
    who: "member",
    input: clientSave.input.extend({
      linkVersion: wholeNumber("The links' version", 0, 1_000_000).optional(),
      unsubscribedAt: moment.optional(),
      createdAt: moment.optional(),
    }),
    describe: () => "Return a client that the server lost",
    apply: restoreClient,
  },

  "formerClient.restore": {
    who: "moveData",
    input: returnedFormerClient,
    describe: () => "Repeat an erasure or merge that the server lost",
    apply: restoreFormerClient,
  },

  "product.restore": {
    who: "setPrices",
    input: productSave.input.required({ stock: true }).extend({ recount: z.boolean().optional() }),
    describe: () => "Return a product that the server lost",
    apply: restoreProduct,
  },
};
