import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { deriveId } from "../core/ids.js";
import { clockOfMinutes } from "../time/dates.js";
import { MINUTE, toIso, toMs } from "../time/units.js";
import { instantAt } from "../time/zone.js";
import { freeSlots, nextOpenings } from "./availability.js";
import { checkPlacements } from "./conflicts.js";
import { prepareSearch, timesOn } from "./findTime.js";
import { planVisit, startingAt } from "./placements.js";
import { openBusiness } from "../testing/openBusiness.js";

// The clocks go forward in the night between these days.
const DATES = ["2027-03-13", "2027-03-14"];
const NOW = "2027-03-11T12:00:00.000Z";
const ids = (name, count) => Array.from({ length: count }, (_, index) => deriveId(name, index));
const [TEAM, ROOMS, SERVICES] = [ids("member", 3), ids("room", 2), ids("service", 3)];

const fives = (min, max) => fc.integer({ min: min / 5, max: max / 5 }).map((count) => count * 5);
const [member, service] = [fc.constantFrom(...TEAM), fc.constantFrom(...SERVICES)];
// Evenings, most of which run past midnight.
const evening = fc
  .tuple(fives(20 * 60, 22 * 60), fives(3 * 60, 6 * 60))
  .map(([opens, length]) => [[opens, (opens + length) % 1440].map(clockOfMinutes)]);
const week = fc.record({ sat: evening });

const salons = fc.record({
  services: fc.array(
    fc.record({
      durationMin: fives(40, 80),
      bufferMin: fc.constantFrom(0, 10),
      gapStartMin: fc.constant(10),
      gapMin: fc.constantFrom(0, 30),
      resourceIds: fc.shuffledSubarray(ROOMS),
      byStaff: fc.array(fc.record({ staffId: member, durationMin: fives(40, 80) }), { maxLength: 1 }),
    }),
    { minLength: 3, maxLength: 3 },
  ),
  rotaWeeks: fc.array(week, { minLength: 1, maxLength: 4 }),
  shift: fc.option(evening),
  wish: fc.array(service, { minLength: 2, maxLength: 3 }),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(
        "book",
        "book",
        "book",
        "book",
        "move",
        "move",
        "cancel",
        "reinstate",
        "edit",
        "room",
        "switchRoom",
      ),
      staffId: member,
      serviceId: service,
      resourceId: fc.constantFrom(...ROOMS),
      start: fives(20 * 60, 26 * 60).map((minutes) => toIso(instantAt(DATES[0], minutes, "America/New_York"))),
      target: fc.nat(),
    }),
    { minLength: 3, maxLength: 20, size: "max" },
  ),
});

function openSalon({ services, rotaWeeks, shift, steps }) {
  const salon = openBusiness({ now: NOW, team: TEAM, hours: { sat: [["20:00", "03:30"]] } });
  const { change } = salon;
  for (const id of ROOMS) change("resource.save", { id, name: "Room" });
  services.forEach((fields, index) =>
    change("service.save", { ...fields, id: SERVICES[index], name: "Service", priceCents: 1 }),
  );
  change("staff.save", { id: TEAM[1], rota: { from: "2027-02-15", weeks: rotaWeeks } });
  change("shift.save", { staffId: TEAM[2], date: DATES[0], ranges: shift });

  steps.forEach(({ action, target, staffId, serviceId, resourceId, start }, index) => {
    const booked = salon.read((db) => db.all("appointments"));
    const id = booked[target % booked.length]?.id;
    const changes = {
      book: ["appointment.book", { id: deriveId("step", index), staffId, serviceId, start }],
      move: ["appointment.move", { id, staffId, start }],
      cancel: ["appointment.setStatus", { id, status: "cancelled" }],
      reinstate: ["appointment.reinstate", { id }],
      edit: ["appointment.save", { id, serviceId }],
      room: ["appointment.setResource", { id, resourceId }],
      switchRoom: ["resource.save", { id: resourceId, active: target % 2 === 0 }],
    };
    try {
      change(...changes[action]);
    } catch (error) {
      assert.equal(error.name, "Refusal", error);
    }
  });
  return salon;
}

/** Minute by minute, with none of the code under test. */
function assertNothingHeldTwice(appointments) {
  const held = new Set();
  for (const { status, staffId, resourceId, start, end, bufferMin, gapStartMin, gapMin } of appointments) {
    for (
      let minute = 0;
      status !== "cancelled" && minute < (toMs(end) - toMs(start)) / MINUTE + bufferMin;
      minute += 1
    ) {
      const inGap = minute >= gapStartMin && minute < gapStartMin + gapMin;
      for (const holder of [resourceId, !inGap && staffId].filter(Boolean)) {
        const key = `${holder} ${toMs(start) + minute * MINUTE}`;
        assert.ok(!held.has(key), `${key} is held twice`);
        held.add(key);
      }
    }
  }
}

/** Every visit that the public slots, Find a time and Next free offer, as its items. */
function* everyOffer(db, wish) {
  const offers = [];
  for (const serviceId of SERVICES) {
    const slots = yield* freeSlots(db, { serviceId, from: DATES[0], to: DATES[1], now: NOW });
    offers.push(...slots.map((slot) => [{ ...slot, serviceId }]));
  }
  const search = yield* prepareSearch(db, { serviceIds: wish }, NOW);
  for (const date of DATES) offers.push(...(yield* timesOn(db, search, date)).map(({ parts }) => parts));
  if (!(offers.at(-1)?.length > 1)) return offers;

  const visit = yield* plan(db, offers.at(-1));
  const [{ staffId, start: origin }] = visit;
  for (const { start } of yield* nextOpenings(db, { visit, staffIds: [staffId], from: DATES[0], count: 8, now: NOW })) {
    offers.push(visit.map((part) => startingAt(part, toMs(part.start) + toMs(start) - toMs(origin))));
  }
  return offers;
}

const plan = (db, items) =>
  planVisit(db, {
    id: deriveId("visit"),
    items: items.map((item, index) => ({ ...item, id: deriveId("part", index) })),
  });

test("every time offered can be booked within hours, and no member or room is held twice", () => {
  let chains = 0;
  const property = fc.property(salons, (made) => {
    const { read, change } = openSalon(made);
    const offers = read(everyOffer, made.wish).map((items) => read(plan, items));
    for (const placements of offers) {
      const faults = read(checkPlacements, placements, NOW).flatMap(({ conflicts, cautions }) => [
        ...conflicts,
        ...cautions,
      ]);
      assert.deepEqual(faults, []);
    }
    chains += offers.filter(({ length }) => length > 1).length;
    if (offers.length) change("visit.book", { id: deriveId("visit"), items: offers.at(-1) });
    assertNothingHeldTwice(read((db) => db.all("appointments")));
  });
  fc.assert(property, { seed: 20270313, numRuns: 60 });
  assert.ok(chains > 200, `Only ${chains} chains were tried.`);
});
