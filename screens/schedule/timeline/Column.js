import equal from "fast-deep-equal/es6/index.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useTarget } from "../../../components/TapSurface.js";
import { colors } from "../../../theme/index.js";
import AppointmentCard from "./AppointmentCard.js";
import BlockedTime from "./BlockedTime.js";
import { ROOMY_FROM, SCALE } from "./metrics.js";
import SmallText from "./SmallText.js";

// A narrower column keeps only the first line of a caption.
const WORDY_FROM = 80;

/** One member's or room's day. Its parts are keyed by number, so a change of day reuses their views. */
function Column({ column, index, label, width, textScale }) {
  return (
    <View style={{ width }}>
      <View {...useTarget(`${index}/slot`, label)} style={StyleSheet.absoluteFill} />
      {column.blocks.map((block, at) => (
        <BlockedTime key={at} path={`${index}/block/${at}`} block={block} columnWidth={width} />
      ))}
      {width >= ROOMY_FROM &&
        column.captions.map(({ at, words }, key) => (
          <SmallText
            key={key}
            color={colors.pressed}
            numberOfLines={width >= WORDY_FROM ? words.length : 1}
            style={[styles.caption, { top: at * SCALE }]}
          >
            {width >= WORDY_FROM ? words.join("\n") : words[0]}
          </SmallText>
        ))}
      {column.cards.map((card) => (
        <AppointmentCard
          key={card.serial}
          path={`${index}/card/${card.serial}`}
          card={card}
          columnWidth={width}
          textScale={textScale}
        />
      ))}
    </View>
  );
}

export default memo(Column, equal);

const styles = StyleSheet.create({
  caption: { position: "absolute", left: 8, right: 0, marginTop: 3 },
});
