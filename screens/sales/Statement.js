import ListRow from "../../components/ListRow.js";
import Icon from "../../components/Icon.js";
import RowGroup from "../../components/RowGroup.js";
import Text from "../../components/Text.js";
import { colors } from "../../theme/index.js";

export const StatementRow = ({ row: { label, note, value, strong }, onPress, ...props }) => (
  <ListRow
    title={label}
    subtitle={note}
    trailing={
      <Text variant={strong ? "amount" : "rowTitle"} color={strong ? colors.pressed : undefined}>
        {value}
      </Text>
    }
    mark={onPress && <Icon name="chevron-forward" size={18} color={colors.fieldBorder} />}
    onPress={onPress}
    {...props}
  />
);

/** The sections of a statement. With `onOpen(row)`, each figure can be tapped. */
export default function Statement({ sections, onOpen }) {
  return sections.map(({ title, rows }) => (
    <RowGroup key={title} title={title}>
      {rows.map((row, index) => (
        <StatementRow key={index} row={row} onPress={onOpen && row.figure ? () => onOpen(row) : undefined} />
      ))}
    </RowGroup>
  ));
}
