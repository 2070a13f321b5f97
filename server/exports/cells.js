import { amountText } from "../../domain/money/currency.js";
import { clockOfMinutes } from "../../domain/time/dates.js";
import { MINUTE, toMs } from "../../domain/time/units.js";
import { dateOf, instantAt, minutesOf } from "../../domain/time/zone.js";

/** A number to a spreadsheet, with all of its decimals. As text, one below 0 would be guarded like a formula. */
export const amount = (cents, { currency }) =>
  typeof cents === "number" ? { figure: amountText(cents, currency) } : null;

/** "2027-01-12 13:30" in the business's zone. The hour that a clock change repeats is written in UTC. */
export function wallTime(instant, { timeZone }) {
  const [date, minutes] = [dateOf(instant, timeZone), minutesOf(instant, timeZone)];
  return toMs(instant) - instantAt(date, minutes, timeZone) < MINUTE ? `${date} ${clockOfMinutes(minutes)}` : instant;
}

export const CLIENT_COLUMNS = {
  Client: ({ client }) => client?.name,
  Phone: ({ client }) => [client?.phone, client?.phoneExtension].filter(Boolean).join(" ext. "),
  Email: ({ client }) => client?.email,
};
