import { newId } from "../testClient.js";

const anHourOn = (date) => ({ start: `${date}T15:00:00.000Z`, end: `${date}T16:00:00.000Z` });
const oneDay = (date) => ({ from: date, to: date });
const item = ({ service, staffId, freeDate }) => ({
  id: newId(),
  serviceId: service.id,
  staffId,
  ...anHourOn(freeDate()),
});
const of = (type, fields) => async (salon) => ({ id: (await salon.make(type)).id, ...fields?.(salon) });

export const scheduleExamples = {
  "appointment.book": (salon) => ({ ...item(salon), clientId: salon.client.id }),
  "visit.book": (salon) => ({ id: newId(), clientId: salon.client.id, items: [item(salon)] }),
  "appointment.move": of("appointment.book", ({ staffId, freeDate }) => ({ staffId, ...anHourOn(freeDate()) })),
  "appointment.setStatus": of("appointment.book", () => ({ status: "cancelled" })),
  "appointment.reinstate": of("appointment.setStatus"),
  "appointment.save": of("appointment.book", ({ client, service }) => ({
    note: "Fringe",
    clientId: client.id,
    serviceId: service.id,
  })),
  async "appointment.setResource"({ make }) {
    const { id: serviceId, resourceIds } = await make("service.save");
    return { id: (await make("appointment.book", { serviceId })).id, resourceId: resourceIds[0] };
  },

  "timeOff.save": ({ staffId, freeDate }) => ({ id: newId(), staffId, ...anHourOn(freeDate()) }),
  "timeOff.delete": of("timeOff.save"),
  "calendarBlocks.replace"({ me, freeDate }) {
    const { start, end } = anHourOn(freeDate());
    return { staffId: me.user.staffId, from: start, to: end, blocks: [{ deviceEventId: "dentist", start, end }] };
  },
  "shift.save": ({ staffId, freeDate }) => ({ staffId, date: freeDate(), ranges: [["10:00", "14:00"]] }),
  "closure.save": ({ freeDate }) => ({ id: newId(), ...oneDay(freeDate()) }),
  "closure.delete": of("closure.save"),
  "waitlist.save": ({ client, service, staffId, freeDate }) => ({
    id: newId(),
    clientId: client.id,
    serviceId: service.id,
    staffId,
    ...oneDay(freeDate()),
  }),
  "waitlist.delete": of("waitlist.save"),
};
