import { firstDayOnPhone } from "../../domain/checkout/sale/history.js";
import { toIso } from "../../domain/time/units.js";
import { instantAt } from "../../domain/time/zone.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useServerPages } from "../../hooks/useServerQuery.js";

function paramsAfter(pages) {
  const last = pages.at(-1).sales.at(-1);
  return { before: last.closedAt, afterId: last.id };
}

/** The sales that match `text` from before the phone's own history, a page at a time. The phone holds `numberedCount`. */
export function useOlderSales(text, numberedCount) {
  const { timeZone, lastSaleNumber = 0 } = useBusiness();
  const edge = toIso(instantAt(firstDayOnPhone(useToday()), 0, timeZone));
  // Nothing is fetched until it is asked for.
  const { pages, more, ...older } = useServerPages(
    "/sales",
    { q: text, before: edge },
    { paramsAfter, enabled: false },
  );
  const [fetchMore, busy] = useAction(() => older.fetchMore({ throwOnError: true }));
  const sales = pages.flatMap((page) => page.sales);

  return { sales, more: more && lastSaleNumber > numberedCount, fetchMore, busy };
}
