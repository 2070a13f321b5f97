import { percent } from "../core/fields.js";

// Most countries quote consumer prices with the tax in them. These add it at the till.
const ADDS_TAX = "AS CA GU MP PR US VI".split(" ");

const TAX_NAMES = {
  GST: "AU IN NZ SG",
  "MwSt.": "AT CH DE LI",
  TVA: "FR LU MC RO",
  IVA: "AR CL CO ES IT MX PT",
  BTW: "BE NL",
  Moms: "DK SE",
  MVA: "NO",
  VAT: "AE GB IE IL KE NG PH PL SA TH ZA",
};

/** How a country's businesses usually show tax. */
export const usualTaxIn = (country) => ({
  pricesIncludeTax: Boolean(country) && !ADDS_TAX.includes(country),
  taxName: Object.keys(TAX_NAMES).find((name) => TAX_NAMES[name].split(" ").includes(country)) ?? null,
});

export const taxNameOf = ({ taxName }) => taxName || "Tax";

/** The rate of a service, product or package. With null it is the business's. */
export const ownTaxRate = percent("The tax rate").nullable();
