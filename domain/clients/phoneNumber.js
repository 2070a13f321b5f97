import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString, PhoneNumber } from "libphonenumber-js";

import { invalid } from "../core/refusal.js";

const DEFAULT_COUNTRY = "US";

/** The number in E.164, from any ordinary way of typing it in the business's country. */
export function parsePhoneNumber(typed, business) {
  const defaultCountry = business.country ?? DEFAULT_COUNTRY;
  const number = parsePhoneNumberFromString(typed.replace(/^\s*00/, "+"), { defaultCountry });
  if (!number?.isPossible()) {
    throw invalid("Enter a full phone number, with + and the country code if it is from abroad.", "phone");
  }
  return number.number;
}

export function formatPhoneNumber(e164, business) {
  const number = new PhoneNumber(e164);
  const country = business.country ?? DEFAULT_COUNTRY;
  const isLocal = isSupportedCountry(country) && number.countryCallingCode === getCountryCallingCode(country);
  return isLocal ? number.formatNational() : number.formatInternational();
}
