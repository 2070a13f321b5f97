import { useState } from "react";

import Button from "../../components/Button.js";
import ListRow from "../../components/ListRow.js";
import OptionList from "../../components/OptionList.js";
import RowGroup from "../../components/RowGroup.js";
import Sheet from "../../components/Sheet.js";
import { countOf } from "../../domain/core/words.js";

/** Which field each column fills. `chosen` is the owner's own list, once they have corrected one. */
export default function ColumnMatches({ report: { columns: found, fields }, chosen, onChange }) {
  const [editing, setEditing] = useState(null);
  const [showsAll, setShowsAll] = useState(false);
  const fieldNamed = (name) => fields.find(({ field }) => field === name);
  const columns = found.map(({ header, example, field }, at) => ({
    at,
    example,
    header: header || `Column ${at + 1}`,
    field: chosen ? chosen[at] : field,
  }));
  const used = columns.filter(({ field, example }) => field && example);
  const unused = columns.filter(({ field, example }) => !field && example);

  function match(name) {
    const isTaken = ({ field }) => field === name && !fieldNamed(name)?.many;
    onChange(columns.map((column) => (column.at === editing.at ? name : isTaken(column) ? null : column.field)));
    setEditing(null);
  }

  const rowOf = (column) => (
    <ListRow
      key={column.at}
      title={fieldNamed(column.field)?.label ?? column.header}
      subtitle={column.field ? `From “${column.header}”: ${column.example}` : column.example}
      onPress={() => setEditing(column)}
    />
  );

  return (
    <>
      <RowGroup title="Columns">{used.map(rowOf)}</RowGroup>
      {showsAll || unused.length <= 3 || used.length < 3 ? (
        <RowGroup title="Columns left out">{unused.map(rowOf)}</RowGroup>
      ) : (
        <Button
          variant="plain"
          title={`Show ${countOf(unused.length, "column")} left out`}
          onPress={() => setShowsAll(true)}
        />
      )}
      {editing && (
        <Sheet title={`What is in “${editing.header}”?`} message={editing.example} onClose={() => setEditing(null)}>
          <OptionList
            options={[
              { value: null, title: "Leave it out" },
              ...fields.map(({ field, label }) => ({ value: field, title: label })),
            ]}
            value={editing.field}
            onChange={match}
          />
        </Sheet>
      )}
    </>
  );
}
