import { Listing } from "../core/Listing.js";
import { fold } from "../core/search.js";
import { isLow } from "./stock.js";

/** Things that are sold, by name. */
export const catalogueListing = (kind, includes = ({ active }) => active) =>
  new Listing({
    kind,
    includes,
    rankOf: ({ name }) => fold(name),
    textOf: ({ name, barcode }) => fold(`${name} ${barcode ?? ""}`),
  });

/** The groups that Inventory shows. */
export const productListings = {
  onSale: catalogueListing("products"),
  low: catalogueListing("products", (product) => product.active && isLow(product)),
  offSale: catalogueListing("products", ({ active }) => !active),
};
