import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../components/Button.js";
import RowGroup from "../../components/RowGroup.js";
import Text from "../../components/Text.js";
import { space } from "../../theme/index.js";

const AT_FIRST = 20;

function rowsByReason(reasons) {
  const groups = new Map();
  for (const { row, reason } of reasons) groups.set(reason, (groups.get(reason) ?? new Set()).add(row));
  return [...groups].map(([reason, rows]) => ({ reason, rows: [...rows] }));
}

const listRows = (rows, most) =>
  `${rows.length > 1 ? "Rows" : "Row"} ${rows.slice(0, most).join(", ")}${rows.length > most ? ` and ${rows.length - most} more` : ""}`;

/** Each reason once, under the rows that it is about. */
export default function RowReasons({ title, reasons }) {
  const [most, setMost] = useState(AT_FIRST);
  const groups = rowsByReason(reasons);
  const hasMore = groups.length > most || groups.some(({ rows }) => rows.length > most);
  return (
    <RowGroup title={title}>
      {groups.slice(0, most).map(({ reason, rows }) => (
        <View key={reason} style={styles.reason}>
          <Text variant="label">{listRows(rows, most)}</Text>
          <Text variant="caption">{reason}</Text>
        </View>
      ))}
      {hasMore && <Button variant="plain" title="Show more" onPress={() => setMost(most * 3)} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  reason: { paddingVertical: space.between },
});
