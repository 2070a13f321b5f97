import { z } from "zod";

import { creditOf } from "../checkout/sale/credit.js";
import { id } from "../core/fields.js";
import { kinds } from "../core/kinds.js";
import { clash, forbidden } from "../core/refusal.js";
import { dropImage } from "../images/imageChanges.js";
import { removeThread } from "../messages/threads.js";
import { sum } from "../money/arithmetic.js";
import { formatMoney } from "../money/currency.js";
import { dropNotifications } from "../notifications/notify.js";
import { removeReview, reviewBy } from "../presence/reviews.js";
import { isOpen } from "../schedule/heldTime.js";
import { mayManage } from "../schedule/scheduleAccess.js";
import { CLIENT_KINDS } from "./clientKinds.js";

/** What stands in the way of deleting a client: their sales, sessions left and appointments still to come. */
export function* tiesOf(db, clientId, now) {
  const client = yield* db.get("clients", clientId);
  const sales = yield* db.find("sales", "clientId", clientId);
  const appointments = yield* db.find("appointments", "clientId", clientId);
  return {
    hasSales: client?.hasSales || sales.some(({ status }) => status !== "voided"),
    sessionsLeft: sum(yield* db.find("clientPackages", "clientId", clientId), ({ remaining }) => remaining),
    upcoming: appointments.filter((appointment) => isOpen(appointment) && appointment.end > now),
  };
}

function* forgetRecords(ctx, clientId) {
  for (const review of yield* ctx.find("reviews", "clientId", clientId)) {
    yield* dropNotifications(ctx, review.id);
    yield* removeReview(ctx, review);
  }
  yield* removeThread(ctx, clientId);
  for (const kind of CLIENT_KINDS) {
    const { anonymous } = kinds[kind];
    for (const record of yield* ctx.find(kind, "clientId", clientId)) {
      yield* dropNotifications(ctx, record.id);
      if (anonymous) ctx.put(kind, { ...record, ...anonymous });
      else ctx.remove(kind, record.id);
    }
  }
}

/** Cancels what is to come, and removes a client with everything that tells of them. */
function* removeClient(ctx, clientId) {
  const client = yield* ctx.need("clients", clientId);
  for (const appointment of (yield* tiesOf(ctx, clientId, ctx.now)).upcoming) {
    ctx.put("appointments", { ...appointment, status: "cancelled" });
  }
  for (const imageId of client.photoIds) yield* dropImage(ctx, imageId);
  yield* forgetRecords(ctx, clientId);
  ctx.remove("clients", clientId);
}

/** The same whatever their sales, and for good: neither a late change nor a restore brings them back. */
export function* eraseClient(ctx, clientId) {
  yield* removeClient(ctx, clientId);
  ctx.put("formerClients", { id: clientId, erasedAt: ctx.now });
}

export const removesClient = ({ type }) => ["client.delete", "client.erase", "client.merge"].includes(type);

export const clientDeletion = {
  "client.delete": {
    who: "member",
    input: z.object({ id }),
    describe: () => "Delete a client",
    *apply(ctx, { id: clientId }) {
      yield* ctx.need("clients", clientId);
      const { hasSales, upcoming } = yield* tiesOf(ctx, clientId, ctx.now);
      if (hasSales) throw clash("has_sales", "This client has sales, so they can only be archived.");
      if (upcoming.some(({ staffId }) => !mayManage(ctx, staffId))) {
        throw forbidden("This client is booked with a colleague, so only the owner or the front desk can delete them.");
      }
      if (yield* reviewBy(ctx, clientId))
        ctx.require("market", "This client has left a review, so only the owner can delete them.");
      yield* removeClient(ctx, clientId);
    },
  },

  "client.erase": {
    who: "moveData",
    refusal: "Only the owner can erase a client.",
    input: z.object({ id }),
    describe: () => "Erase a client",
    *apply(ctx, { id: clientId }) {
      const credit = creditOf(yield* ctx.need("clients", clientId));
      if (credit) {
        const amount = formatMoney(credit, (yield* ctx.business()).currency);
        throw clash("has_credit", `This client still has ${amount} of credit. Refund it or spend it first.`);
      }
      yield* eraseClient(ctx, clientId);
    },
  },
};
