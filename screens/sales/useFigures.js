import { firstDayOnPhone } from "../../domain/checkout/sale/history.js";
import { useToday } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";

function* nothing() {
  return null;
}

/** A report on the dates in `params`: `query` on the phone while it holds them all, else the server's `route`. */
export function useFigures(route, params, query, ...args) {
  const isOnPhone = (params.from ?? params.date) >= firstDayOnPhone(useToday());
  return useServerQuery(route, params, { local: useQuery(isOnPhone ? query : nothing, ...args), afterSync: true });
}
