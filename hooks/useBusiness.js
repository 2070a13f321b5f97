import { useCallback, useState } from "react";

import { formatMoney } from "../domain/money/currency.js";
import { phone } from "../store/phone.js";
import { useQuery, useRecord } from "./useRecords.js";

const theBusiness = (db) => db.business();

export const useBusiness = () => useQuery(theBusiness);

/** The signed-in member's own staff record. */
export function useMe() {
  const [staffId] = useState(() => phone.state.getState().user.staffId);
  return useRecord("staff", staffId);
}

/** Gives `money(cents)`, which formats in the business's currency. */
export function useMoney() {
  const { currency } = useBusiness();
  return useCallback((cents) => formatMoney(cents, currency), [currency]);
}
