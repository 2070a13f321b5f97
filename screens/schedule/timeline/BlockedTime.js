import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import Touchable from "../../../components/Touchable.js";
import { tones } from "../../../theme/index.js";
import { band, LINE, ROOMY_FROM, SCALE } from "./metrics.js";
import SmallText from "./SmallText.js";

const STRIPE_EVERY = 16;
const { text, fill } = tones.blocked;

function Stripes({ width, height }) {
  const count = Math.ceil((width + height) / STRIPE_EVERY);
  const path = Array.from(
    { length: count },
    (_, index) => `M-8 ${(index + 1) * STRIPE_EVERY}l${width + 16} -${width + 16}`,
  );
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={path.join("")} stroke={text} strokeOpacity={0.07} strokeWidth={5} />
    </Svg>
  );
}

/** Time off, which opens when tapped, or a personal calendar's busy time, which lets taps through to the slot. */
export default function BlockedTime({ block, columnWidth, onOpenTimeOff }) {
  const place = band(block);
  const label = [block.title, block.kind === "timeOff" && block.note, block.times].filter(Boolean).join(", ");
  const face = (
    <>
      <Stripes width={columnWidth} height={place.height} />
      <SmallText strong color={text} style={{ marginTop: (block.labelAt - block.from) * SCALE }}>
        {block.title}
      </SmallText>
      {place.height > 2.5 * LINE && columnWidth >= ROOMY_FROM && block.note ? (
        <SmallText color={text}>{block.note}</SmallText>
      ) : null}
    </>
  );

  return block.kind === "timeOff" ? (
    <Touchable label={label} onPress={() => onOpenTimeOff(block.id)} style={[styles.block, place]}>
      {face}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={[styles.block, styles.passive, place]}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    left: 2,
    right: 2,
    overflow: "hidden",
    paddingTop: 3,
    paddingLeft: 6,
    borderRadius: 10,
    borderLeftWidth: 3,
    borderLeftColor: text,
    backgroundColor: fill,
  },
  passive: { pointerEvents: "none" },
});
