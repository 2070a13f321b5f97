import { useCallback, useState } from "react";

import { activeStaff } from "../domain/business/queries.js";
import { formatMoney } from "../domain/money/currency.js";
import { phone } from "../store/phone.js";
import { suggestedRegion } from "../utils/locale.js";
import { usePhoneState } from "./usePhoneState.js";
import { useQuery, useRecord } from "./useRecords.js";

const theBusiness = (db) => db.business();

export const useBusiness = () => useQuery(theBusiness);

const businessIfAny = (db) => db.get("businesses", db.businessId);

/** What times and dates are formatted for: the business, or during setup the phone's own region. */
export const useRegion = () =>
  usePhoneState(({ user, ready }) => (user && ready ? phone.read(businessIfAny) : null)) ?? suggestedRegion();

/** The signed-in member's own staff record. */
export function useMe() {
  const [staffId] = useState(() => phone.state.getState().user.staffId);
  return useRecord("staff", staffId);
}

function* hasTeam(db) {
  return (yield* activeStaff(db)).length > 1;
}

/** False for an owner who works alone, and is shown nothing about teams. */
export const useHasTeam = () => useQuery(hasTeam);

/** Gives `money(cents)`, which formats in the business's currency. */
export function useMoney() {
  const { currency } = useBusiness();
  return useCallback((cents) => formatMoney(cents, currency), [currency]);
}
