export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 24 * 60;

/** Milliseconds from an ISO instant or milliseconds. */
export const toMs = (instant) => (typeof instant === "number" ? instant : Date.parse(instant));

export const toIso = (instant) => new Date(instant).toISOString();

export const addMinutes = (instant, minutes) => toIso(toMs(instant) + minutes * MINUTE);

export const minutesBetween = (from, to) => Math.round((toMs(to) - toMs(from)) / MINUTE);
