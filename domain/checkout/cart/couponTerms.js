import { formatMoney } from "../../money/currency.js";
import { toIso, toMs } from "../../time/units.js";
import { dateOf, rangeOfDates } from "../../time/zone.js";

/** "10% off", "$5.00 off" */
export const couponWorth = ({ type, value }, currency) =>
  `${type === "percent" ? `${value}%` : formatMoney(value, currency)} off`;

/** A coupon works to the end of its last day, in the business's zone. */
export const expiryAfter = (lastDay, timeZone) => toIso(rangeOfDates(lastDay, lastDay, timeZone)[1]);

export const lastDayOf = ({ expiresAt }, timeZone) => dateOf(toMs(expiresAt) - 1, timeZone);
