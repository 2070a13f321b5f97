import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { deriveId } from "../core/ids.js";
import { openBusiness } from "../testing/openBusiness.js";
import { freeSlots } from "./availability.js";

// The model is a plain set of busy minutes, counted from midnight in New York on this day.
const DATE = "2027-01-12";
const MIDNIGHT = Date.parse("2027-01-12T05:00:00Z");
const NOW = "2027-01-11T12:00:00.000Z";
const [OPENS, CLOSES] = [9 * 60, 17 * 60];
const at = (minute) => new Date(MIDNIGHT + minute * 60_000).toISOString();

const TEAM = [deriveId("ana"), deriveId("ben")];
const SERVICES = [
  { durationMin: 30 },
  { durationMin: 45, bufferMin: 10 },
  { durationMin: 90, gapStartMin: 30, gapMin: 40 },
  { durationMin: 60, gapStartMin: 20, gapMin: 40, bufferMin: 15 },
].map((timing, index) => ({
  id: deriveId(index),
  name: "Service",
  priceCents: 100,
  gapStartMin: 0,
  gapMin: 0,
  bufferMin: 0,
  ...timing,
}));

function minutesHeld({ start, length, service = { gapStartMin: 0, gapMin: 0, bufferMin: 0 } }) {
  const inGap = (minute) =>
    minute < length && minute >= service.gapStartMin && minute < service.gapStartMin + service.gapMin;
  return Array.from({ length: length + service.bufferMin }, (_, minute) => minute)
    .filter((minute) => !inGap(minute))
    .map((minute) => start + minute);
}

const busyMinutes = (model, staffId, exceptId) =>
  new Set([...model.values()].filter((held) => held.staffId === staffId && held.id !== exceptId).flatMap(minutesHeld));

function isFree(model, wanted, busy = busyMinutes(model, wanted.staffId, wanted.id)) {
  return minutesHeld(wanted).every((minute) => !busy.has(minute));
}

function openSalon() {
  const { change, read } = openBusiness({ now: NOW, team: TEAM, hours: { tue: [["09:00", "17:00"]] } });
  for (const service of SERVICES) change("service.save", service);
  return { change, slots: (query) => read(freeSlots, { ...query, from: DATE, to: DATE, now: NOW }) };
}

const fives = (min, max) => fc.integer({ min: min / 5, max: max / 5 }).map((count) => count * 5);
const step = fc.record({
  action: fc.constantFrom("book", "book", "book", "move", "move", "cancel", "timeOff", "calendar"),
  staffId: fc.constantFrom(...TEAM),
  service: fc.constantFrom(...SERVICES),
  start: fives(OPENS - 60, CLOSES + 30),
  length: fc.option(fives(5, 120), { freq: 2 }),
  target: fc.nat(),
  override: fc.constantFrom(false, false, false, false, true),
});

function play({ change }, model, { action, staffId, service, start, length, target, override }, id) {
  const booked = [...model.values()].filter((held) => held.service);
  const chosen = booked[target % booked.length];
  const period = { start: at(start), end: at(start + (length ?? 30)) };

  function place(type, wanted) {
    const data = {
      id: wanted.id,
      serviceId: service.id,
      staffId,
      start: period.start,
      end: length && period.end,
      override,
    };
    if (!override && !isFree(model, wanted)) return assert.throws(() => change(type, data), { code: "conflict" });
    change(type, data);
    model.set(wanted.id, wanted);
  }

  if (action === "book") {
    place("appointment.book", { id, staffId, service, start, length: length ?? service.durationMin });
  } else if (action === "move" && chosen) {
    place("appointment.move", { ...chosen, staffId, start, length: length ?? chosen.length });
  } else if (action === "cancel" && chosen) {
    change("appointment.setStatus", { id: chosen.id, status: "cancelled" });
    model.delete(chosen.id);
  } else if (action === "timeOff") {
    change("timeOff.save", { id, staffId, ...period });
    model.set(id, { id, staffId, start, length: length ?? 30 });
  } else if (action === "calendar") {
    change("calendarBlocks.replace", {
      staffId,
      from: at(0),
      to: at(1440),
      blocks: [{ deviceEventId: "event", ...period }],
    });
    model.set(staffId, { id: staffId, staffId, start, length: length ?? 30 });
  }
}

test("random bookings, moves, cancellations and blocks agree with a minute-by-minute check", () => {
  const property = fc.property(fc.array(step, { minLength: 5, maxLength: 30, size: "max" }), (steps) => {
    const business = openSalon();
    const model = new Map();
    steps.forEach((next, index) => play(business, model, next, deriveId("step", index)));

    for (const staffId of TEAM) {
      const busy = busyMinutes(model, staffId);
      for (const service of SERVICES) {
        const expected = [];
        for (let start = OPENS; start + service.durationMin <= CLOSES; start += 5) {
          if (start % 15 && !busy.has(start - 1)) continue;
          if (isFree(model, { start, length: service.durationMin, service }, busy))
            expected.push({ start: at(start), staffId });
        }
        assert.deepEqual(business.slots({ serviceId: service.id, staffId }), expected);
      }
    }
  });
  fc.assert(property, { seed: 20270112, numRuns: 100 });
});
