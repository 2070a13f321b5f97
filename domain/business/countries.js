import { getCountries, getCountryCallingCode } from "libphonenumber-js";

import { alphabetically } from "../core/order.js";
import { countryNames } from "./countryNames.js";

/** The countries whose phone numbers can be read, with `first` at the top. */
export function countryOptions(first) {
  return getCountries()
    .map((code) => ({
      value: code,
      title: countryNames[code],
      subtitle: `${code} +${getCountryCallingCode(code)}`,
    }))
    .sort((a, b) => Number(b.value === first) - Number(a.value === first) || alphabetically(a.title, b.title));
}
