import { minutesOfClock } from "../../domain/time/dates.js";
import { toIso } from "../../domain/time/units.js";
import { instantAt } from "../../domain/time/zone.js";
import { newId } from "./testClient.js";

/** A test salon with short ways to fill and read its schedule. `at(clock)` is a time on `date` in its zone. */
export async function openSchedule(server, date, overrides) {
  const salon = await server.createSalon(overrides);
  const { business, owner, service } = salon;
  const ana = business.ownerStaffId;
  const at = (clock, on = date) => toIso(instantAt(on, minutesOfClock(clock), business.timeZone));
  const booking = (clock, fields) => ({
    id: newId(),
    clientId: null,
    serviceId: service.id,
    staffId: ana,
    start: at(clock),
    ...fields,
  });
  const publicRoute = `/public/businesses/${business.id}`;

  return {
    ...salon,
    date,
    ana,
    at,
    booking,
    book: (clock, fields) => owner.change("appointment.book", booking(clock, fields)),
    addMember: async (name, fields) => (await owner.change("staff.save", { id: newId(), name, ...fields })).id,
    addService: (fields) =>
      owner.change("service.save", { id: newId(), name: "Colour", durationMin: 90, priceCents: 9500, ...fields }),
    appointments: async () => (await owner.records("appointments")).sort((a, b) => a.start.localeCompare(b.start)),
    askSlots: (query) =>
      server.request("GET", `${publicRoute}/slots`, undefined, {
        params: { serviceId: service.id, from: date, to: date, ...query },
      }),
    async freeStarts(query) {
      return (await this.askSlots(query)).body.slots.map(({ start }) => start);
    },
    askToBook: (clock, fields) =>
      server.request("POST", `${publicRoute}/bookings`, {
        id: newId(),
        serviceId: service.id,
        staffId: ana,
        start: at(clock),
        name: "Mina Park",
        source: "marketplace",
        ...fields,
      }),
  };
}
