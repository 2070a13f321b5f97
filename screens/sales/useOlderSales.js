import { useState } from "react";

import { firstDayOnPhone } from "../../domain/checkout/sale/history.js";
import { toIso } from "../../domain/time/units.js";
import { instantAt } from "../../domain/time/zone.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { phone } from "../../store/phone.js";

const NONE_YET = { text: null, sales: [], more: true };

/** The sales that match `text` from before the phone's own history, a page at a time. The phone holds `numberedCount`. */
export function useOlderSales(text, numberedCount) {
  const { timeZone, lastSaleNumber = 0 } = useBusiness();
  const edge = toIso(instantAt(firstDayOnPhone(useToday()), 0, timeZone));
  const [fetched, setFetched] = useState(NONE_YET);
  const { sales, more } = fetched.text === text ? fetched : NONE_YET;

  const [fetchMore, busy] = useAction(async () => {
    const last = sales.at(-1);
    const page = await phone.api.get("/sales", { q: text, before: last?.closedAt ?? edge, afterId: last?.id });
    setFetched({ text, sales: [...sales, ...page.sales], more: page.more });
  });

  return { sales, more: more && lastSaleNumber > numberedCount, fetchMore, busy };
}
