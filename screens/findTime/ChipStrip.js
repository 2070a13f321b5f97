import { ScrollView, StyleSheet } from "react-native";

import Row from "../../components/Row.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { space } from "../../theme/index.js";

/** Chips in a card: on one scrolling line on a phone, which keeps the results in sight. */
export default function ChipStrip(props) {
  if (useIsWide()) return <Row wrap {...props} />;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
      <Row style={styles.line} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.card },
  line: { paddingHorizontal: space.card },
});
