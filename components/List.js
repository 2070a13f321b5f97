import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { space } from "../theme/index.js";

// Every row that is drawn ahead is drawn again by each letter of a search.
const DRAW_AHEAD = 120;

const Gap = () => <View style={styles.gap} />;
const idOf = (item) => item.id;

/** A long list, for a Page with `scroll={false}`. Only the rows in view are drawn. */
export default function List({ items, renderItem, header, empty, ...props }) {
  return (
    <FlashList
      data={items}
      keyExtractor={idOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      drawDistance={DRAW_AHEAD}
      focusable
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: 32 },
  header: { gap: space.between, paddingBottom: space.between },
  gap: { height: space.chip },
});
