import { randomUUID } from "node:crypto";

// UPC-A codes that start with 4 are for use inside one shop, so these belong to no real product.
const PRODUCTS = [
  ["Shampoo", "400000000015", 2000, 900, 24, 5],
  ["Conditioner", "400000000022", 2200, 1000, 18, 5],
  ["Argan oil", "400000000039", 2800, 1300, 12, 3],
  ["Sea salt spray", "400000000046", 1600, 700, 2, 3],
  ["Matte clay", "400000000053", 1800, 800, 15, 4],
  ["Wide-tooth comb", "400000000060", 800, 250, 0, 2],
];

/** The `data` of the sample salon's product.save changes. */
export const planProducts = () =>
  PRODUCTS.map(([name, barcode, priceCents, costCents, stock, lowStockAt]) => ({
    id: randomUUID(),
    name,
    barcode,
    priceCents,
    costCents,
    stock,
    lowStockAt,
  }));
