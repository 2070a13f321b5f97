import { randomUUID } from "node:crypto";

import { addDays, minutesOfClock } from "../../domain/time/dates.js";
import { DAY, MINUTE, toIso } from "../../domain/time/units.js";
import { dateOf, instantAt } from "../../domain/time/zone.js";

// The members take these days in turn. Each leaves the time after 16:15 free for what is added below.
const WORKING_DAYS = [
  { "09:00": "Cut and style", "10:00": "Colour", "10:30": "Beard trim", "12:30": "Blow-dry", "15:00": "Cut and style" },
  { "09:30": "Beard trim", "11:00": "Cut and style", "13:00": "Highlights", "15:30": "Blow-dry" },
  { "11:15": "Fringe trim", "12:00": "Cut and style", "14:00": "Colour" },
];
const DAYS_EACH_WAY = 6;
const EXCEPTIONS = { 7: { status: "no_show" }, 16: { status: "cancelled", cancelReason: "Unwell" } };

/**
 * A fortnight of the sample salon's schedule: `changes` to apply in order, the `completed` visits
 * among them, those on the days `ahead`, and `requests` to book as if from outside.
 */
export function planAppointments({ now, timeZone, team, services, clients }) {
  const today = dateOf(now, timeZone);
  const timeAt = (day, clock) => instantAt(addDays(today, day), minutesOfClock(clock), timeZone);
  const serviceNamed = (name) => services.find((service) => service.name === name);
  const itemAt = (day, clock, member, name) => ({
    id: randomUUID(),
    serviceId: serviceNamed(name).id,
    staffId: member.id,
    start: toIso(timeAt(day, clock)),
  });
  const changes = [];
  const completed = [];
  const ahead = [];
  let booked = 0;

  function book(day, clock, member, name) {
    const service = serviceNamed(name);
    const data = { ...itemAt(day, clock, member, name), clientId: clients[booked % clients.length].id };
    const end = timeAt(day, clock) + service.durationMin * MINUTE;
    changes.push({ type: "appointment.book", data, at: Math.min(end, now) - 7 * DAY });
    const outcome = EXCEPTIONS[booked++] ?? { status: "completed" };
    if (day > 0) ahead.push({ ...data, service });
    if (end > now) return;
    changes.push({ type: "appointment.setStatus", data: { id: data.id, ...outcome }, at: end });
    if (outcome.status === "completed") completed.push({ ...data, service, end });
  }

  for (let day = -DAYS_EACH_WAY; day <= DAYS_EACH_WAY; day++) {
    const isQuiet = Math.abs(day) > 1;
    team.forEach((member, seat) =>
      Object.entries(WORKING_DAYS.at((seat + day) % WORKING_DAYS.length))
        .filter((_, index) => !isQuiet || (index + day) % 2 === 0)
        .forEach(([clock, name]) => book(day, clock, member, name)),
    );
  }

  const [ana, ben, chloe] = team;
  const period = (from, to) => ({ start: toIso(timeAt(0, from)), end: toIso(timeAt(0, to)) });
  const visit = (client, items, repeat) => ({
    type: "visit.book",
    data: { id: randomUUID(), clientId: client.id, items, repeat },
  });
  const busy = period("13:45", "14:45");
  changes.push(
    {
      type: "timeOff.save",
      data: { id: randomUUID(), staffId: chloe.id, ...period("09:00", "11:00"), note: "Training" },
    },
    {
      type: "calendarBlocks.replace",
      data: { staffId: ana.id, from: busy.start, to: busy.end, blocks: [{ deviceEventId: "sample", ...busy }] },
    },
    visit(clients[2], [itemAt(0, "16:30", ana, "Blow-dry")], { everyWeeks: 4, count: 6 }),
    visit(clients[9], [itemAt(1, "16:30", ana, "Cut and style"), itemAt(1, "17:30", chloe, "Beard trim")]),
  );

  const requests = [
    { ...itemAt(1, "16:30", ben, "Cut and style"), name: "Mina Park", source: "marketplace" },
    { ...itemAt(2, "17:00", chloe, "Blow-dry"), name: "Theo Grant", source: "search" },
    { ...itemAt(3, "16:30", ana, "Colour"), name: "Bea Costa", source: "social" },
  ].map((request, index) => ({ ...request, email: `visitor${index + 1}@example.com` }));

  return { changes, completed, ahead, requests };
}
