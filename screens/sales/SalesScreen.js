import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../components/Button.js";
import ChipChoice from "../../components/ChipChoice.js";
import EmptyState from "../../components/EmptyState.js";
import ExportButton from "../../components/ExportButton.js";
import IconButton from "../../components/IconButton.js";
import List from "../../components/List.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import SearchField from "../../components/SearchField.js";
import Sheet from "../../components/Sheet.js";
import { saleHistory } from "../../domain/checkout/sale/history.js";
import { limits } from "../../domain/core/limits.js";
import { useGrowingLimit } from "../../hooks/useGrowingLimit.js";
import { useQuery } from "../../hooks/useRecords.js";
import { space } from "../../theme/index.js";
import SaleRow from "./SaleRow.js";
import { FilterChips, FilterForm } from "./SalesFilters.js";
import { useOlderSales } from "./useOlderSales.js";

const WHEN_EMPTY = {
  all: { title: "No sales yet", message: "Check out an appointment, or tap + to start a sale." },
  open: { title: "No open sales", message: "A sale that is not fully paid waits here." },
  review: {
    title: "Nothing to review",
    message: "Overpayments and sales that clashed with another phone appear here.",
  },
  search: {
    title: "No sales match",
    message: "Try a client's name, an item, a total, a receipt number or a card's last four digits.",
  },
  narrowed: { title: "No sales match", message: "Take away a filter to see more." },
};

export default function SalesScreen({ route, navigation }) {
  const [filter, setFilter] = useState(route.params?.show === "open" ? "open" : "all");
  const [typed, setTyped] = useState("");
  const [narrowing, setNarrowing] = useState({});
  const [filtering, setFiltering] = useState(false);
  const isNarrowed = Object.values(narrowing).some(Boolean);
  const text = useDeferredValue(typed.trim());
  const [limit, grow] = useGrowingLimit(`${filter} ${text} ${JSON.stringify(narrowing)}`);
  const {
    sales: recent,
    openCount,
    reviewCount,
    numberedCount,
  } = useQuery(saleHistory, filter, text, limit, narrowing);
  const older = useOlderSales(text, narrowing, numberedCount);

  const reachesOlder = filter === "all" && recent.length < limit;
  const sales = useMemo(() => {
    if (!reachesOlder || !older.sales.length) return recent;
    const listed = new Set(recent.map(({ id }) => id));
    return [...recent, ...older.sales.filter(({ id }) => !listed.has(id))];
  }, [reachesOlder, recent, older.sales]);

  function narrow(chosen) {
    setNarrowing(chosen);
    setFiltering(false);
  }

  const filters = [
    { value: "all", title: "All" },
    { value: "open", title: "Open", count: openCount },
    { value: "review", title: "To review", count: reviewCount, tone: reviewCount ? "warning" : undefined },
  ];

  return (
    <Page
      title="Sales"
      scroll={false}
      action={<IconButton icon="add" label="New sale" onPress={() => navigation.navigate("Checkout")} />}
    >
      <List
        items={sales}
        onEndReached={() => grow(recent)}
        header={
          <>
            <Row>
              <View style={styles.search}>
                <SearchField label="Search sales" value={typed} onChange={setTyped} maxLength={limits.nameLength} />
              </View>
              <IconButton icon="options-outline" label="Filter sales" onPress={() => setFiltering(true)} />
              <ExportButton kind="sales" />
            </Row>
            <ChipChoice label="Show" options={filters} value={filter} onChange={setFilter} />
            {isNarrowed && <FilterChips narrowing={narrowing} onChange={setNarrowing} />}
          </>
        }
        renderItem={(sale) => <SaleRow sale={sale} onPress={() => navigation.navigate("Sale", { id: sale.id })} />}
        empty={
          older.busy ? null : (
            <EmptyState
              icon="receipt-outline"
              {...WHEN_EMPTY[(isNarrowed && "narrowed") || (text && "search") || filter]}
            />
          )
        }
        ListFooterComponent={
          reachesOlder && older.more ? (
            <Button
              variant="plain"
              title={text ? "Search older sales" : "Show older sales"}
              busy={older.busy}
              style={styles.older}
              onPress={older.fetchMore}
            />
          ) : null
        }
      />
      {filtering && (
        <Sheet title="Filter sales" onClose={() => setFiltering(false)}>
          <FilterForm narrowing={narrowing} onDone={narrow} />
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  older: { marginTop: space.between },
});
