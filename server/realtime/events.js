/** The socket events that one write causes, by kind, as `[name, payload]`. */
export const eventsByKind = {
  appointments: ({ before, after: appointment }) => [
    !before && appointment.status === "requested" ? "booking.requested" : "appointment.updated",
    { appointment },
  ],
};
