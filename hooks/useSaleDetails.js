import { saleDetails } from "../domain/checkout/sale/queries.js";
import { useQuery } from "./useRecords.js";
import { useServerQuery } from "./useServerQuery.js";

/** Gives `{ data, error, retry }` with a sale's details, from the server when it is older than the phone keeps. */
export const useSaleDetails = (saleId) =>
  useServerQuery(`/sales/${encodeURIComponent(saleId)}`, {}, { local: useQuery(saleDetails, saleId) });
