import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { colors, space } from "../theme/index.js";
import Card from "./Card.js";
import GroupTitle from "./GroupTitle.js";

/** A card of rows with hairlines between them, under an optional title. */
export default function RowGroup({ title, children }) {
  const rows = Children.toArray(children);
  if (!rows.length) return null;
  return (
    <View style={styles.group}>
      {title && <GroupTitle>{title}</GroupTitle>}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.chip },
  card: { gap: 0, paddingVertical: space.tight },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
