import { kinds } from "../../domain/core/kinds.js";
import { fellLow } from "../../domain/inventory/stock.js";

/** The socket events that one write causes, by kind, as `[name, payload]`. */
export const eventsByKind = {
  products: ({ before, after }) => fellLow(before, after) && ["stock.low", { product: kinds.products.redact(after) }],
  appointments: ({ before, after: appointment }) => [
    !before && appointment.status === "requested" ? "booking.requested" : "appointment.updated",
    { appointment },
  ],
};
