import { getCountryCallingCode, isSupportedCountry, isValidPhoneNumber } from "libphonenumber-js";

import { countryOf, parsePhone } from "../../../domain/clients/phoneNumber.js";
import { soFar } from "../../../domain/core/soFar.js";

const digitsOf = (text) => text.replace(/\D/g, "");

const lacksOnlyPlus = (text, shortest) =>
  /^[1-9]/.test(text) && digitsOf(text).length >= shortest && isValidPhoneNumber(`+${text}`);

/** Whether most of a column's numbers start with the business's own country code, and no plus. */
export function dropsPlus(texts, business) {
  const country = countryOf(business);
  const code = isSupportedCountry(country) && getCountryCallingCode(country);
  return 2 * texts.filter((text) => text.startsWith(code) && lacksOnlyPlus(text, 11)).length > texts.length;
}

/** `parsePhone`, also for a number whose plus was lost. Null if it is none. */
export function readPhone(cell, { business, withoutPlus }) {
  if (cell.length > 60 || /\de\+?\d+$/i.test(cell)) return null;
  const text = cell.replace(/^(\d+)\.0+$/, "$1");
  if (withoutPlus && lacksOnlyPlus(text, 11)) return parsePhone(`+${text}`, business);
  const national = soFar(parsePhone, text, business);
  const isInDoubt =
    !national || (digitsOf(text).length >= 11 && /^[1-9]/.test(text) && !isValidPhoneNumber(national.phone));
  return isInDoubt && lacksOnlyPlus(text, 10) ? parsePhone(`+${text}`, business) : national;
}
