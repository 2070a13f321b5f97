import { z } from "zod";

import { id } from "../core/fields.js";
import { clash, forbidden } from "../core/refusal.js";
import { dropImage } from "../images/imageChanges.js";
import { removeThread } from "../messages/threads.js";
import { isOpen } from "../schedule/heldTime.js";
import { mayManage } from "../schedule/scheduleAccess.js";

/** What stands in the way of deleting a client: whether they have sales, and their appointments still to come. */
export function* tiesOf(db, clientId, now) {
  const client = yield* db.get("clients", clientId);
  const sales = yield* db.find("sales", "clientId", clientId);
  const appointments = yield* db.find("appointments", "clientId", clientId);
  return {
    hasSales: client?.hasSales || sales.some(({ status }) => status !== "voided"),
    upcoming: appointments.filter((appointment) => isOpen(appointment) && appointment.end > now),
  };
}

export const clientDeletion = {
  "client.delete": {
    who: "member",
    input: z.object({ id }),
    describe: () => "Delete a client",
    *apply(ctx, { id: clientId }) {
      const client = yield* ctx.need("clients", clientId);
      const { hasSales, upcoming } = yield* tiesOf(ctx, clientId, ctx.now);
      if (hasSales) throw clash("has_sales", "This client has sales, so they can only be archived.");
      for (const appointment of upcoming) {
        if (!mayManage(ctx, appointment.staffId)) {
          throw forbidden("This client is booked with a colleague, so only the owner can delete them.");
        }
        ctx.put("appointments", { ...appointment, status: "cancelled", cancelReason: null });
      }
      for (const price of yield* ctx.find("clientPrices", "clientId", clientId)) ctx.remove("clientPrices", price.id);
      for (const imageId of client.photoIds) yield* dropImage(ctx, imageId);
      yield* removeThread(ctx, clientId);
      ctx.remove("clients", clientId);
    },
  },
};
