import { useState } from "react";

import { byCategory } from "../domain/business/queries.js";
import { fold } from "../domain/core/search.js";
import Icon from "./Icon.js";
import ListRow from "./ListRow.js";
import RowGroup from "./RowGroup.js";
import SearchField from "./SearchField.js";
import Text from "./Text.js";

const SEARCH_FROM = 9;
const MOST_SHOWN = 30;

/** Rows to pick from, each `{ value, title, subtitle?, category? }`. A long list gets a search field. */
export default function OptionList({ options, value, onChange }) {
  const [search, setSearch] = useState("");
  const matches = byCategory(options)
    .flatMap(({ items }) => items)
    .filter(({ title, subtitle, category }) => fold([title, subtitle, category].join(" ")).includes(fold(search)));
  // A menu in categories is for browsing, so all of it shows.
  const isGrouped = options.some(({ category }) => category);
  const shown = isGrouped ? matches : matches.slice(0, MOST_SHOWN);
  return (
    <>
      {options.length >= SEARCH_FROM && <SearchField label="Search" value={search} onChange={setSearch} />}
      {byCategory(shown).map(({ title, items }, index) => (
        <RowGroup key={index} title={title}>
          {items.map(({ value: option, category, ...row }) => (
            <ListRow
              key={String(option)}
              role="radio"
              aria-checked={option === value}
              mark={option === value ? <Icon name="checkmark-circle" /> : null}
              onPress={() => onChange(option)}
              {...row}
            />
          ))}
        </RowGroup>
      ))}
      {(matches.length === 0 || matches.length > shown.length) && (
        <Text variant="caption" center>
          {matches.length ? "Search to see more." : "Nothing matches."}
        </Text>
      )}
    </>
  );
}
