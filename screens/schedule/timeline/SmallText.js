import { StyleSheet } from "react-native";

import Text from "../../../components/Text.js";
import { LINE, MOST_TEXT_SCALE } from "./metrics.js";

/** One line of text inside the grid, where height stands for time and cannot grow. */
export default function SmallText({ strong = false, style, ...props }) {
  return (
    <Text
      variant={strong ? "captionStrong" : "caption"}
      numberOfLines={1}
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      style={[strong ? styles.strong : styles.plain, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  strong: { lineHeight: LINE },
  plain: { fontSize: 11, lineHeight: LINE },
});
