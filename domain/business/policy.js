import { z } from "zod";

import { wholeNumber } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { countOf } from "../core/words.js";
import { addDays } from "../time/dates.js";
import { MINUTE, MINUTES_PER_DAY, toMs } from "../time/units.js";
import { dateOf } from "../time/zone.js";

// The booking policy binds clients only, never the team.

export const policyFields = z.object({
  minNoticeMin: wholeNumber("The notice in minutes", 0, limits.noticeDays * MINUTES_PER_DAY),
  maxAdvanceDays: wholeNumber("The days ahead", 0, limits.advanceDays),
  cancelNoticeHours: wholeNumber("The cut-off in hours", 0, limits.noticeDays * 24),
  autoAccept: z.boolean(),
});

export function policyOf({ minNoticeMin = 60, maxAdvanceDays = 365, cancelNoticeHours = 0, autoAccept = false }) {
  return { minNoticeMin, maxAdvanceDays, cancelNoticeHours, autoAccept };
}

/** A client may book from the instant `earliest` until the end of `lastDate`. */
export function bookingWindow(business, now) {
  const { minNoticeMin, maxAdvanceDays } = policyOf(business);
  return {
    earliest: toMs(now) + Math.max(minNoticeMin * MINUTE, 1),
    lastDate: addDays(dateOf(now, business.timeZone), maxAdvanceDays),
  };
}

/** A request that nobody answers lapses. */
export const LAPSE_AFTER_DAYS = 7;

/** "30 minutes", "24 hours" */
export const describeNotice = (minutes) => (minutes % 60 ? countOf(minutes, "minute") : countOf(minutes / 60, "hour"));
