import { StyleSheet, View } from "react-native";

import { colors, layout, space } from "../theme/index.js";
import IconButton from "./IconButton.js";
import Text from "./Text.js";

export default function PageHeader({ title, subtitle, onBack, onClose, leading, action }) {
  return (
    <View style={styles.header}>
      {!onClose && (
        <View style={styles.side}>
          {onBack ? <IconButton icon="arrow-back" label="Back" color={colors.text} onPress={onBack} /> : leading}
        </View>
      )}
      <View style={styles.title}>
        {title && (
          <Text variant="title" center={!onClose} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
        {subtitle ? (
          <Text variant="caption" center={!onClose} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>
        {action}
        {onClose && <IconButton icon="close" label="Close" color={colors.text} onPress={onClose} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.chip,
    paddingHorizontal: space.gutter,
    paddingVertical: space.between,
  },
  side: { minWidth: layout.touch, minHeight: layout.touch, flexDirection: "row", gap: space.chip },
  title: { flex: 1 },
});
