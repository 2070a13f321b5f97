import { firstDayOnPhone } from "../../domain/checkout/sale/history.js";
import { lastSaleNumber } from "../../domain/checkout/sale/saleNumbers.js";
import { toIso } from "../../domain/time/units.js";
import { instantAt } from "../../domain/time/zone.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";
import { useServerPages } from "../../hooks/useServerQuery.js";

function paramsAfter(pages) {
  const last = pages.at(-1).sales.at(-1);
  return { before: last.closedAt, afterId: last.id };
}

/** The matching sales from before the phone's own history, a page at a time. The phone holds `numberedCount`. */
export function useOlderSales(text, narrowing, numberedCount) {
  const { timeZone } = useBusiness();
  const firstDay = firstDayOnPhone(useToday());
  const anyOlder = useQuery(lastSaleNumber) > numberedCount && !(narrowing.from >= firstDay);
  // Nothing is fetched until it is asked for, as choosing old dates does.
  const { pages, more, ...older } = useServerPages(
    "/sales",
    { q: text, ...narrowing, before: toIso(instantAt(firstDay, 0, timeZone)) },
    { paramsAfter, enabled: anyOlder && Boolean(narrowing.from) },
  );
  const [fetchMore] = useAction(() => older.fetchMore({ throwOnError: true }));
  const sales = pages.flatMap((page) => page.sales);

  return { sales, more: more && anyOlder, fetchMore, busy: older.loading };
}
