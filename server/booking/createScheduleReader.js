import { LRUCache } from "lru-cache";

import { kinds } from "../../domain/core/kinds.js";
import { answers } from "../../domain/core/RecordReader.js";
import { DAY } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";
import { dayNumberOf, rowsOfDays } from "./days.js";
import { recordsStarting } from "./lookups.js";

// About 20 MB.
const APPOINTMENTS_KEPT = 16_000;

const epochRows = precompiled((db, { businessId }) =>
  db.selectFrom("businessClocks").select("epoch").where("businessId", "=", businessId),
);

const clockRows = precompiled((db, { businessId, first, last }) =>
  rowsOfDays(db, businessId, first, last).select(["day", "clock"]),
);

/**
 * Gives `(businessId, lookup)`, which answers a `during` look-up of appointments outside a transaction.
 * Reading a month afresh costs more than finding its free times, so only the days that have changed are read.
 */
export function createAppointmentCache(db) {
  const kept = new LRUCache({ maxSize: APPOINTMENTS_KEPT, sizeCalculation: ({ records }) => records.length + 1 });

  async function startingOn(businessId, day, version) {
    const key = `${businessId}/${day}`;
    const earlier = kept.get(key);
    if (earlier?.version === version) return earlier.records;
    const records = await recordsStarting(db, businessId, "appointments", [day * DAY, (day + 1) * DAY]);
    kept.set(key, { version, records });
    return records;
  }

  return async (businessId, lookup) => {
    const [first, last] = [lookup.from - kinds.appointments.longest, lookup.to].map(dayNumberOf);
    const [business] = await epochRows(db, { businessId });
    const clocks = new Map((await clockRows(db, { businessId, first, last })).map(({ day, clock }) => [day, clock]));
    const found = [];
    for (let day = first; day <= last; day += 1) {
      const records = await startingOn(businessId, day, `${business?.epoch}/${clocks.get(day)}`);
      const wholeDay = day * DAY >= lookup.from && (day + 1) * DAY <= lookup.to;
      found.push(...(wholeDay ? records : records.filter((record) => answers(lookup, record))));
    }
    return found;
  };
}
