import { randomUUID } from "node:crypto";

import { z } from "zod";

import { id, parseInput } from "../../domain/core/fields.js";
import { deriveId } from "../../domain/core/ids.js";
import { maySee } from "../../domain/core/kinds.js";
import { RecordReader } from "../../domain/core/RecordReader.js";
import { clash, invalid, notFound } from "../../domain/core/refusal.js";
import { isOpen } from "../../domain/schedule/heldTime.js";
import { contactOf } from "../../domain/clients/contact.js";
import { tellAboutAppointments } from "./tellClient.js";

const noticeRequest = z.object({ id: id.default(randomUUID), appointmentId: id });

function* noticeFor(db, actor, appointmentId) {
  const appointment = yield* db.get("appointments", appointmentId);
  if (!appointment || !maySee(actor, "appointments", appointment)) {
    throw notFound("That appointment could not be found.");
  }
  if (!isOpen(appointment) && appointment.status !== "cancelled")
    throw clash("wrong_status", "This appointment is over.");
  const client = yield* db.get("clients", appointment.clientId);
  if (!client || !contactOf(client)) throw invalid("This client has no email address or phone number.");
  return { client, event: appointment.cancelledAs ?? appointment.status, writes: [{ after: appointment }] };
}

/** Tells a client again how an appointment stands, as after a failed send. A repeated `id` sends once. */
export function notifyRoutes(app, services) {
  app.post("/notify", { config: { access: "member", perMinute: 30 } }, async ({ actor, body }, reply) => {
    const request = parseInput(noticeRequest, body);
    const db = new RecordReader(actor.businessId);
    await services.records.transact(actor.businessId, async (transaction) => {
      const notice = await transaction.run(noticeFor(db, actor, request.appointmentId));
      const deliveryId = deriveId(actor.businessId, "notify", request.id);
      await tellAboutAppointments({ ...transaction, services }, db, { ...notice, id: deliveryId });
    });
    return reply.code(202).send({ state: "queued" });
  });
}
