import { SYMBOLS } from "./symbols.js";

// ISO 4217 minor units. Intl's own answers differ between engines, and phone and server must agree.
const WITHOUT_DECIMALS = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" ");
const WITH_THREE_DECIMALS = "BHD IQD JOD KWD LYD OMR TND".split(" ");
const WITH_TWO_DECIMALS = `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR
  ILS INR IRR JMD KES KGS KHR KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD
  NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL
  THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`.split(/\s+/);

export const currencyCodes = [...WITHOUT_DECIMALS, ...WITH_TWO_DECIMALS, ...WITH_THREE_DECIMALS].sort();

const EURO_COUNTRIES = "AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK".split(" ");

/** A country's likely currency. Most codes start with their country's. */
export function currencyOfCountry(country) {
  if (EURO_COUNTRIES.includes(country)) return "EUR";
  return currencyCodes.find((code) => code.startsWith(country)) ?? "USD";
}

export function decimalsOf(currency) {
  if (WITHOUT_DECIMALS.includes(currency)) return 0;
  return WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export const symbolOf = (currency) => SYMBOLS.get(currency) ?? currency;

/** "1234.50": an amount as a person would type it. */
export function amountText(cents, currency) {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(cents)).padStart(decimals + 1, "0");
  const sign = cents < 0 ? "-" : "";
  return decimals ? `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}` : `${sign}${digits}`;
}

/** "$1,234.50" */
export function formatMoney(cents, currency) {
  const [whole, fraction] = amountText(Math.abs(cents), currency).split(".");
  const symbol = symbolOf(currency);
  const gap = /[A-Za-z]$/.test(symbol) ? "\u00a0" : "";
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ",");
  return `${cents < 0 ? "−" : ""}${symbol}${gap}${grouped}${fraction ? `.${fraction}` : ""}`;
}
