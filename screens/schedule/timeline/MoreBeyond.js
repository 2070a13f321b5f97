import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import Icon from "../../../components/Icon.js";
import Touchable from "../../../components/Touchable.js";
import { beyondView } from "../../../domain/schedule/agenda/gridPositions.js";
import { colors, fonts, space } from "../../../theme/index.js";
import { afterPaint } from "../../../utils/afterPaint.js";
import { CORNER, GUTTER } from "./metrics.js";
import SmallText from "./SmallText.js";

/** Says how many appointments lie above what is in view, or below an empty view, and scrolls to them. */
export default function MoreBeyond({ columns, viewport }) {
  const [words, setWords] = useState(null);
  useEffect(() => {
    function count() {
      const beyond = viewport.height > 0 && beyondView(columns, viewport.inView());
      setWords(beyond ? `${beyond.count} ${beyond.side}` : null);
    }
    afterPaint(count);
    return viewport.subscribe(count);
  }, [columns, viewport]);
  if (!words) return null;

  const isAbove = words.endsWith("earlier");
  function reveal() {
    const beyond = beyondView(columns, viewport.inView());
    if (beyond) viewport.startAt(beyond.minute, { animated: true });
  }

  return (
    <Touchable label={words} onPress={reveal} style={[styles.tab, isAbove ? styles.above : styles.below]}>
      <Icon name={isAbove ? "chevron-up" : "chevron-down"} size={12} />
      <SmallText center numberOfLines={2} allowFontScaling={false} color={colors.pressed} style={styles.words}>
        {words.replace(" ", "\n")}
      </SmallText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Over the hours, where it covers no card.
  tab: {
    position: "absolute",
    left: 1,
    width: GUTTER - 2,
    alignItems: "center",
    paddingVertical: 2,
    borderRadius: CORNER,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  above: { top: 2 },
  below: { bottom: space.card },
  words: { fontFamily: fonts.semibold, lineHeight: 13, letterSpacing: -0.4 },
});
