import { kinds } from "../../domain/core/kinds.js";
import { fellLow } from "../../domain/inventory/stock.js";
import { arrivesFromOutside } from "../../domain/presence/arrivedRequests.js";

/** The socket events that one write causes, by kind, as `[name, payload]`. */
export const eventsByKind = {
  messages: ({ before, after: message }) =>
    message.state === "sent" &&
    before?.state !== "sent" && [message.sender === "client" ? "message.received" : "message.sent", { message }],
  products: ({ before, after }) => fellLow(before, after) && ["stock.low", { product: kinds.products.redact(after) }],
  appointments: ({ before, after: appointment }) => [
    arrivesFromOutside({ before, after: appointment }) ? "booking.requested" : "appointment.updated",
    { appointment },
  ],
};
