import { StyleSheet } from "react-native";

import { colors, space } from "../theme/index.js";
import Text from "./Text.js";

/** The small heading over one or more cards. */
export default function GroupTitle({ children }) {
  return (
    <Text variant="label" role="heading" color={colors.secondary} style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.tight },
});
