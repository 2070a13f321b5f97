import { getCalendars, getLocales } from "expo-localization";

import { currencyCodes, currencyOfCountry } from "../domain/money/currency.js";

/** What the phone's own settings suggest for a new business. */
export function suggestedRegion() {
  const [{ regionCode, currencyCode }] = getLocales();
  const country = /^[A-Z]{2}$/.test(regionCode) ? regionCode : null;
  return {
    country,
    timeZone: getCalendars()[0].timeZone ?? "UTC",
    // Browsers do not say which currency is theirs.
    currency: currencyCodes.includes(currencyCode) ? currencyCode : currencyOfCountry(country),
  };
}
