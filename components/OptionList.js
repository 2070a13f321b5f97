import { useState } from "react";

import { fold } from "../domain/core/search.js";
import Icon from "./Icon.js";
import ListRow from "./ListRow.js";
import RowGroup from "./RowGroup.js";
import SearchField from "./SearchField.js";
import Text from "./Text.js";

const SEARCH_FROM = 9;
const MOST_SHOWN = 30;

/** Rows to pick from, each `{ value, title, subtitle? }`. A long list gets a search field. */
export default function OptionList({ options, value, onChange }) {
  const [search, setSearch] = useState("");
  const matches = options.filter(({ title, subtitle = "" }) => fold(`${title} ${subtitle}`).includes(fold(search)));
  return (
    <>
      {options.length >= SEARCH_FROM && <SearchField label="Search" value={search} onChange={setSearch} />}
      <RowGroup>
        {matches.slice(0, MOST_SHOWN).map(({ value: option, ...row }) => (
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
      {(matches.length === 0 || matches.length > MOST_SHOWN) && (
        <Text variant="caption" center>
          {matches.length ? "Search to see more." : "Nothing matches."}
        </Text>
      )}
    </>
  );
}
