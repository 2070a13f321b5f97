import { getCountries, getCountryCallingCode } from "libphonenumber-js";

// Hermes has no Intl.DisplayNames, so phones list countries by their codes.
const names = Intl.DisplayNames && new Intl.DisplayNames("en", { type: "region" });

/** The countries whose phone numbers can be read, with `first` at the top. */
export function countryOptions(first) {
  return getCountries()
    .map((code) => ({
      value: code,
      title: names?.of(code) ?? code,
      subtitle: `${code} +${getCountryCallingCode(code)}`,
    }))
    .sort((a, b) => Number(b.value === first) - Number(a.value === first) || a.title.localeCompare(b.title));
}
