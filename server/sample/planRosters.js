import { randomUUID } from "node:crypto";

import { addDays, startOfWeek } from "../../domain/time/dates.js";
import { toIso } from "../../domain/time/units.js";
import { dateOf, instantAt } from "../../domain/time/zone.js";

/** The sample salon's treatment room and its facial, a rota, an allergy and a waiting client. */
export function planRosters({ now, business: { hours, timeZone }, team: [, ben, chloe], services, clients }) {
  const today = dateOf(now, timeZone);
  const room = { id: randomUUID(), name: "Treatment room" };
  const facial = {
    id: randomUUID(),
    name: "Facial",
    category: "Skin",
    durationMin: 45,
    priceCents: 6000,
    bufferMin: 15,
    resourceIds: [room.id],
  };
  const late = [["09:00", "20:00"]];
  const rota = { from: startOfWeek(today), weeks: [hours, { ...hours, thu: late, fri: late, sun: [] }] };
  const start = toIso(instantAt(addDays(today, 1), 16 * 60 + 30, timeZone));
  const colour = services.find(({ name }) => name === "Colour");
  const wait = { staffId: ben.id, from: today, to: addDays(today, 28), weekdays: ["sat"], partOfDay: "morning" };

  return [
    { type: "resource.save", data: room },
    { type: "service.save", data: facial },
    { type: "staff.save", data: { id: chloe.id, rota } },
    { type: "client.save", data: { id: clients[4].id, alert: "Allergic to PPD" } },
    {
      type: "appointment.book",
      data: { id: randomUUID(), clientId: clients[4].id, serviceId: facial.id, staffId: chloe.id, start },
    },
    { type: "waitlist.save", data: { ...wait, id: randomUUID(), clientId: clients[18].id, serviceId: colour.id } },
  ];
}
