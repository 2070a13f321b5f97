import { StyleSheet, View } from "react-native";

import { useIsCramped } from "../hooks/useIsCramped.js";
import { space } from "../theme/index.js";

/** A ListRow's `trailing` of more than one line. It keeps to the right until large text puts it under the words. */
export default function SideStack({ children }) {
  return <View style={useIsCramped() ? styles.below : styles.beside}>{children}</View>;
}

const styles = StyleSheet.create({
  beside: { alignItems: "flex-end", gap: space.tight },
  below: { alignItems: "flex-start", gap: space.tight },
});
