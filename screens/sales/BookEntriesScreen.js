import { useIsFocused } from "@react-navigation/native";

import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import { describePeriod } from "../../domain/analytics/periods.js";
import { METHOD_NAMES } from "../../domain/checkout/payment/paymentInput.js";
import { dotted } from "../../domain/core/words.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useServerPages } from "../../hooks/useServerQuery.js";
import Awaited from "./Awaited.js";
import { StatementRow } from "./Statement.js";
import { whenMade } from "./whenMade.js";

const TYPE_WORDS = { refund: "Refund", return: "Returned" };

const paramsAfter = (pages) => ({ before: pages.at(-1).next });

function EntryRow({ entry: { type, at, number, clientName, method, reason, cents }, onPress }) {
  const business = useBusiness();
  const money = useMoney();
  const what = dotted(number && `Sale ${number}`, TYPE_WORDS[type], METHOD_NAMES[method]);
  return (
    <ListRow
      card
      title={reason ?? clientName ?? "Walk-in"}
      subtitle={[what, whenMade(at, business)].filter(Boolean).join("\n")}
      value={money(cents)}
      onPress={onPress}
    />
  );
}

/** What adds up to one figure of the books. */
export default function BookEntriesScreen({ route, navigation }) {
  const business = useBusiness();
  const money = useMoney();
  const today = useToday();
  const { from = today, to = today, figure = "money", label = "Takings" } = route.params ?? {};
  const { pages, more, loading, error, fetchMore } = useServerPages(
    "/books/entries",
    { from, to, figure },
    { paramsAfter, enabled: useIsFocused() },
  );
  const [first] = pages;
  const total = first && { label: describePeriod({ from, to }, business), value: money(first.cents), strong: true };

  return (
    <Page title={label} scroll={false}>
      <List
        items={pages.flatMap(({ entries }) => entries)}
        header={total && <StatementRow card row={total} />}
        onEndReached={() => more && !loading && !error && fetchMore()}
        renderItem={(entry) => (
          <EntryRow
            entry={entry}
            onPress={entry.saleId ? () => navigation.navigate("Sale", { id: entry.saleId }) : undefined}
          />
        )}
        empty={first && <EmptyState icon="receipt-outline" title="Nothing in this period" message="Try other dates." />}
        ListFooterComponent={
          more ? <Awaited title="The list can't be shown" error={error} retry={() => fetchMore()} /> : null
        }
      />
    </Page>
  );
}
