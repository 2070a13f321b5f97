import { z } from "zod";

import { cents, clearable, id, instant, optionalText } from "../core/fields.js";
import { deriveId } from "../core/ids.js";
import { clash } from "../core/refusal.js";
import { notify } from "../notifications/notify.js";
import { formatTime } from "../time/format.js";
import { toMs } from "../time/units.js";
import { dateOf } from "../time/zone.js";
import { byStart, holdsTime } from "./heldTime.js";
import { placeService } from "./placements.js";
import { priceFor } from "./prices.js";
import {
  actFields,
  checkMayOverride,
  checkMember,
  clearPlacements,
  needOfferedService,
  needOwnAppointment,
} from "./savePlacements.js";
import { STATUS_WORDS } from "./status.js";
import { putVisit } from "./visits.js";

const editable = z.object({
  note: clearable(optionalText("The note")),
  arrivedAt: instant("The arrival").nullable(),
  clientId: id.nullable(),
  serviceId: id,
  // Null returns to the usual price.
  priceCents: cents("The price").nullable(),
});

/** The fields that an edit made `at` names, and that no later edit has set. */
const winningFields = (appointment, data, at) =>
  Object.keys(editable.shape).filter((field) => data[field] !== undefined && !(toMs(at) < appointment.stamps?.[field]));

/** The appointment as the data of `appointment.save` would leave it. */
export function* planEdit(db, data, at) {
  const before = yield* db.need("appointments", data.id);
  const fields = winningFields(before, data, at);
  const { priceCents, ...edits } = Object.fromEntries(fields.map((field) => [field, data[field]]));
  let after = { ...before, ...edits };
  const [newClient, newService] = ["clientId", "serviceId"].map((field) => after[field] !== before[field]);
  if (edits.arrivedAt && !holdsTime(before)) {
    throw clash("wrong_status", `This appointment is ${STATUS_WORDS[before.status]}. Reopen it first.`);
  }
  if (!newClient && !newService && priceCents === undefined) return after;
  if (before.saleId) {
    throw clash("already_paid", "This appointment has been paid for, so its client, service and price cannot change.");
  }

  if (newClient) {
    if (before.depositCents) {
      throw clash("has_deposit", "A deposit is held for this appointment, so its client cannot change.", {
        field: "clientId",
      });
    }
    if (after.clientId) yield* db.need("clients", after.clientId);
    // A visit, a series and the contact typed when booking belong to one client.
    after = { ...after, visitId: null, seriesId: null, repeatWeeks: null, occurrence: 0, typedContact: null };
  }
  const service = yield* newService ? needOfferedService(db, after.serviceId) : db.need("services", after.serviceId);
  if (newService) {
    yield* checkMember(db, after);
    after = placeService(service, { ...after, end: undefined });
  }
  // The owner's price is for this service, whoever has it.
  if (before.priceFixed && !newService && priceCents === undefined) return after;
  const priceFixed = typeof priceCents === "number";
  return {
    ...after,
    priceFixed,
    priceCents: priceFixed ? priceCents : yield* priceFor(db, after.clientId, service, after.staffId),
  };
}

/** A client arrives once for all of that day's visit, and its members are told. */
function* shareArrival(ctx, appointment) {
  const business = yield* ctx.business();
  const { arrivedAt, visitId } = appointment;
  const date = dateOf(appointment.start, business.timeZone);
  const rest = (yield* ctx.find("appointments", "visitId", visitId)).filter(
    (part) => part.id !== appointment.id && holdsTime(part) && dateOf(part.start, business.timeZone) === date,
  );
  for (const part of rest) ctx.put("appointments", { ...part, arrivedAt });

  const client = yield* ctx.get("clients", appointment.clientId);
  const aware = new Set([ctx.actor.staffId]);
  for (const part of [appointment, ...rest].sort(byStart)) {
    const id = deriveId(part.id, "arrived", date);
    if (!arrivedAt && (yield* ctx.get("notifications", id))) ctx.remove("notifications", id);
    if (!arrivedAt || aware.has(part.staffId)) continue;
    aware.add(part.staffId);
    const service = yield* ctx.need("services", part.serviceId);
    const text = `${client?.name ?? "A walk-in"} has arrived for ${service.name} at ${formatTime(part.start, business)}`;
    yield* notify(ctx, { id, kind: "arrived", refId: part.id, clientId: client?.id, text, staffIds: [part.staffId] });
  }
}

export const editChanges = {
  "appointment.save": {
    who: "member",
    input: editable.partial().extend({ id, ...actFields }),
    describe: ({ arrivedAt }) => (arrivedAt ? "Mark a client as arrived" : "Edit an appointment"),
    *apply(ctx, data) {
      checkMayOverride(ctx, data);
      if (data.priceCents !== undefined) ctx.require("setPrices", "Only the owner can change a price.");
      const before = yield* needOwnAppointment(ctx, data.id);
      const stamps = Object.fromEntries(winningFields(before, data, ctx.at).map((field) => [field, toMs(ctx.at)]));
      let after = { ...(yield* planEdit(ctx, data, ctx.at)), stamps: { ...before.stamps, ...stamps } };
      if (after.serviceId !== before.serviceId && holdsTime(after)) {
        [after] = yield* clearPlacements(ctx, [{ ...after, timeSetAt: ctx.at }], data);
      }
      if (after.clientId === before.clientId) ctx.put("appointments", after);
      else {
        // It leaves one client's history before it joins the other's.
        yield* putVisit(ctx, { ...after, clientId: null }, before.clientId);
        yield* putVisit(ctx, after);
      }
      if ((after.arrivedAt ?? null) !== (before.arrivedAt ?? null)) yield* shareArrival(ctx, after);
    },
  },
};
