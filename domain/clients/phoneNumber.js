import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString, PhoneNumber } from "libphonenumber-js";

import { invalid } from "../core/refusal.js";

export const countryOf = (business) => business.country ?? "US";

/** `{ phone, phoneExtension }`, the number in E.164, from any ordinary way of typing it in the business's country. */
export function parsePhone(typed, business) {
  const defaultCountry = countryOf(business);
  // The country's own international prefix comes first, though people write 00 everywhere.
  const readings = [...new Set([typed, typed.replace(/^\D*00/, "+")])]
    .map((text) => parsePhoneNumberFromString(text, { defaultCountry }))
    .filter((reading) => reading?.isPossible());
  const number = (readings.length > 1 && readings.find((reading) => reading.isValid())) || readings[0];
  if (!number) throw invalid("Enter a full phone number, with + and the country code if it is from abroad.", "phone");
  return { phone: number.number, phoneExtension: number.ext ?? null };
}

/** The same for a number that is only to be texted. */
export function parsePhoneNumber(typed, business) {
  const { phone, phoneExtension } = parsePhone(typed, business);
  if (phoneExtension) throw invalid("A text cannot reach an extension. Enter a mobile number.", "phone");
  return phone;
}

export function formatPhoneNumber(e164, business, extension) {
  const number = new PhoneNumber(e164);
  const country = countryOf(business);
  const isLocal = isSupportedCountry(country) && number.countryCallingCode === getCountryCallingCode(country);
  const digits = isLocal ? number.formatNational() : number.formatInternational();
  return extension ? `${digits} ext. ${extension}` : digits;
}

/** A client's number with its extension, or "". */
export const phoneOf = ({ phone, phoneExtension }, business) =>
  phone ? formatPhoneNumber(phone, business, phoneExtension) : "";

/** A dialler takes the comma as a pause before the extension. */
export const dialLinkOf = ({ phone, phoneExtension }) => `tel:${[phone, phoneExtension].filter(Boolean).join(",")}`;
