import { contactOf } from "../../domain/clients/contact.js";
import { queueDelivery } from "../delivery/deliveryQueue.js";
import { clientLink } from "../pages/clientLink.js";
import { appointmentNotice } from "./noticeText.js";

/**
 * Queues a notice to the client's stored contact, if they have one. `invitation` leads into their link, at `page`.
 * An email also links to the page `calendar`, which would double the length of a text.
 */
export async function tellClient(transaction, client, notice) {
  const { id, about, subject, lines = [], invitation, page = "", calendar } = notice;
  const contact = contactOf(client);
  if (!contact) return;
  const { businessId } = client;
  const isText = contact.channel === "sms";
  const link = clientLink(transaction.services, client);
  const parts = [
    `${subject}.`,
    lines.join("\n"),
    invitation && `${invitation}: ${link}${page}`,
    calendar && !isText && `Add to calendar: ${link}${calendar}`,
  ];
  const text = parts.filter(Boolean).join(isText ? "\n" : "\n\n");
  await queueDelivery(transaction, { id, businessId, about, subject, text, ...contact });
}

/** Tells a client of an `event` that befell some of their appointments, each given as `{ before, after }`. */
export async function tellAboutAppointments(transaction, db, { client, event, writes, ...overrides }) {
  const notice = await transaction.run(appointmentNotice(db, event, writes));
  const about = { kind: "appointments", id: writes[0].after.id };
  await tellClient(transaction, client, { ...notice, about, ...overrides });
}
