import { useDeferredValue, useState } from "react";

import ListRow from "../../../components/ListRow.js";
import RowGroup from "../../../components/RowGroup.js";
import SearchField from "../../../components/SearchField.js";
import Text from "../../../components/Text.js";
import { byCategory } from "../../../domain/business/queries.js";
import { shelf } from "../../../domain/checkout/cart/shelves.js";
import { countOf } from "../../../domain/core/words.js";
import { formatDuration } from "../../../domain/time/format.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useQuery } from "../../../hooks/useRecords.js";
import CustomLineForm from "./CustomLineForm.js";
import GiftAmounts from "./GiftAmounts.js";
import { LINE_KINDS } from "./lineKinds.js";

const MOST_SHOWN = 12;
const SEARCH_FROM = 6;

const DETAILS = {
  service: ({ durationMin }) => formatDuration(durationMin),
  product: ({ stock }) => `${stock} in stock`,
  package: ({ sessions }) => countOf(sessions, "session"),
};

function Items({ kind, counts, clientId, onAdd }) {
  const money = useMoney();
  const [search, setSearch] = useState("");
  const typed = useDeferredValue(search);
  const { items: matches, onSale } = useQuery(shelf, kind, { counts, clientId, typed, limit: MOST_SHOWN + 1 });
  const { icon, none } = LINE_KINDS[kind];
  return (
    <>
      {onSale >= SEARCH_FROM && <SearchField label={`Search ${kind}s`} value={search} onChange={setSearch} />}
      {byCategory(matches.slice(0, MOST_SHOWN)).map(({ category, items }, index) => (
        <RowGroup key={category} title={category ?? (index > 0 && "Other services")}>
          {items.map((item) => (
            <ListRow
              key={item.id}
              icon={icon}
              title={item.name}
              subtitle={DETAILS[kind](item)}
              value={money(item.priceCents)}
              onPress={() => onAdd({ kind, refId: item.id })}
            />
          ))}
        </RowGroup>
      ))}
      {(matches.length === 0 || matches.length > MOST_SHOWN) && (
        <Text variant="caption" center>
          {onSale === 0 && none}
          {onSale > 0 && (matches.length ? "Search to see more." : "Nothing matches.")}
        </Text>
      )}
    </>
  );
}

/** What can be added of one kind. */
export default function Shelf({ kind, onAdd, ...props }) {
  if (kind === "giftcard") return <GiftAmounts onAdd={onAdd} />;
  if (kind === "custom") return <CustomLineForm onAdd={onAdd} />;
  return <Items key={kind} kind={kind} onAdd={onAdd} {...props} />;
}
