// Only the full metadata knows a number's type, and it is too large for the phone app.
import { parsePhoneNumberFromString } from "libphonenumber-js/max";

/** Whether a number, in E.164, charges its sender extra. Satellite networks belong to no country. */
export function isCostlyNumber(e164) {
  const number = parsePhoneNumberFromString(e164);
  return Boolean(number) && (number.isNonGeographic() || ["PREMIUM_RATE", "SHARED_COST"].includes(number.getType()));
}

export function isMobileIn(country, e164) {
  const number = parsePhoneNumberFromString(e164);
  return number?.country === country && ["MOBILE", "FIXED_LINE_OR_MOBILE"].includes(number.getType());
}
