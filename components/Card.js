import { StyleSheet, View } from "react-native";

import { colors, radii, space } from "../theme/index.js";
import Text from "./Text.js";

/** A white card. For ListRows, use RowGroup. */
export default function Card({ title, children, style, ...props }) {
  return (
    <View style={[styles.card, style]} {...props}>
      {title && <Text variant="heading">{title}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.between,
    padding: space.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
