import { LRUCache } from "lru-cache";

import { kinds } from "../../domain/core/kinds.js";
import { isDuring, RecordReader, runAsync } from "../../domain/core/RecordReader.js";
import { freeSlots } from "../../domain/schedule/availability.js";
import { DAY } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";
import { dayNumberOf, EVERY_DAY } from "../records/days.js";
import { answerFrom, recordsStarting } from "../records/lookups.js";

// About 20 MB.
const RECORDS_KEPT = 16_000;
// Covers any zone, and what runs into a date or out of it.
const MARGIN_DAYS = 4;

const clockRows = precompiled((db, { businessId, first, last }) => {
  const days = db.selectFrom("days").select(["day", "clock"]).where("businessId", "=", businessId);
  return days.where("day", "=", EVERY_DAY).unionAll(days.where("day", ">=", first).where("day", "<=", last));
});

async function startingOn(db, businessId, day) {
  const records = await recordsStarting(db, businessId, "appointments", [day * DAY, (day + 1) * DAY]);
  return records.map((record) => ({ record, span: kinds.appointments.span(record) }));
}

/**
 * Gives `(business, input)`, which runs `freeSlots` for a business from `requirePublicBusiness`.
 * Reading a month's records costs more than finding its free times, so only what has changed is read again.
 */
export function createSlotFinder(db) {
  const kept = new LRUCache({ maxSize: RECORDS_KEPT, sizeCalculation: ({ value }) => (value?.length ?? 0) + 1 });

  return async ({ businessId, epoch }, input) => {
    const [first, last] = [
      dayNumberOf(Date.parse(input.from)) - MARGIN_DAYS,
      dayNumberOf(Date.parse(input.to)) + MARGIN_DAYS,
    ];
    const clocks = new Map((await clockRows(db, { businessId, first, last })).map(({ day, clock }) => [day, clock]));

    async function remembered(name, day, read) {
      const [key, clock] = [`${businessId}/${name}`, clocks.get(day)];
      const earlier = kept.get(key);
      if (earlier?.epoch === epoch && earlier.clock === clock) return earlier.value;
      const value = await read();
      kept.set(key, { epoch, clock, value });
      return value;
    }

    async function appointmentsDuring(lookup) {
      const found = [];
      for (let day = dayNumberOf(lookup.from - kinds.appointments.longest); day * DAY < lookup.to; day += 1) {
        for (const { record, span } of await remembered(day, day, () => startingOn(db, businessId, day))) {
          if (isDuring(lookup, span)) found.push(record);
        }
      }
      return found;
    }

    return runAsync(freeSlots(new RecordReader(businessId), input), (lookup) => {
      if (lookup.kind === "appointments") return appointmentsDuring(lookup);
      // These only stand in for appointments that a phone lacks.
      if (lookup.kind === "resourceHolds") return [];
      return remembered(JSON.stringify(lookup), EVERY_DAY, () => answerFrom(db, businessId)(lookup));
    });
  };
}
