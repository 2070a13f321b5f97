import { useDeferredValue, useState } from "react";

import Button from "../../components/Button.js";
import ChipChoice from "../../components/ChipChoice.js";
import EmptyState from "../../components/EmptyState.js";
import ExportButton from "../../components/ExportButton.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import SearchField from "../../components/SearchField.js";
import { productCounts, searchProducts } from "../../domain/inventory/queries.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useGrowingLimit } from "../../hooks/useGrowingLimit.js";
import { useQuery } from "../../hooks/useRecords.js";
import StockPill from "./StockPill.js";

const SHELVES = { onSale: "All", low: "Low stock", offSale: "Not on sale" };

export default function InventoryScreen({ navigation }) {
  const money = useMoney();
  const counts = useQuery(productCounts);
  const [shelf, setShelf] = useState("onSale");
  const [search, setSearch] = useState("");
  const searched = useDeferredValue(search);
  const [limit, grow] = useGrowingLimit(`${shelf} ${searched}`);
  const products = useQuery(searchProducts, shelf, searched, limit);
  const hasProducts = counts.onSale + counts.offSale > 0;
  const options = Object.entries(SHELVES)
    .map(([value, title]) => ({ value, title, count: counts[value] }))
    .filter(({ value, count }) => value !== "offSale" || count > 0 || value === shelf);

  const header = (
    <>
      <SearchField label="Search name or barcode" value={search} onChange={setSearch} />
      <ChipChoice label="Show" options={options} value={shelf} onChange={setShelf} />
    </>
  );
  const empty = hasProducts ? (
    <EmptyState icon="search-outline" title="No products here" message="Try another search or filter." />
  ) : (
    <EmptyState icon="cube-outline" title="No products yet" message="Scan a barcode, or add one by hand." />
  );
  const footer = (
    <Row even>
      <Button variant="secondary" icon="add" title="New product" onPress={() => navigation.navigate("ProductForm")} />
      <Button icon="barcode-outline" title="Scan" onPress={() => navigation.navigate("ScanStock")} />
    </Row>
  );

  return (
    <Page title="Inventory" action={<ExportButton kind="products" />} scroll={false} footer={footer}>
      <List
        items={products}
        onEndReached={() => grow(products)}
        header={hasProducts ? header : null}
        empty={empty}
        renderItem={(product) => (
          <ListRow
            card
            icon="cube-outline"
            title={product.name}
            subtitle={money(product.priceCents)}
            trailing={<StockPill product={product} />}
            onPress={() => navigation.navigate("ProductForm", { id: product.id })}
          />
        )}
      />
    </Page>
  );
}
