import { StyleSheet, Text, View } from "react-native";

import { useTarget } from "../../../components/TapSurface.js";
import { edgeOf, fonts, tones } from "../../../theme/index.js";
import { band, CORNER, LINE, ROOMY_FROM, SCALE } from "./metrics.js";
import SmallText from "./SmallText.js";

const { text, fill } = tones.blocked;

/** Time off opens when tapped. A calendar's busy time, or a room in a colleague's use, lets taps through to the slot. */
export default function BlockedTime({ block, path, columnWidth }) {
  const place = band(block);
  const opens = block.kind === "timeOff";
  const label = [block.title, opens && block.note, block.times].filter(Boolean).join(", ");
  const target = useTarget(path, label);
  const hasNote = Boolean(block.note) && place.height > 2.5 * LINE && columnWidth >= ROOMY_FROM;

  return (
    <View
      {...(opens ? target : { accessible: true, role: "img", "aria-label": label })}
      style={[styles.block, !opens && styles.passive, place]}
    >
      <SmallText
        color={text}
        numberOfLines={hasNote ? 2 : 1}
        style={{ marginTop: (block.labelAt - block.from) * SCALE }}
      >
        <Text style={styles.title}>{block.title}</Text>
        {hasNote && `\n${block.note}`}
      </SmallText>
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
    paddingLeft: 4,
    borderRadius: CORNER,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: edgeOf(tones.blocked),
    borderLeftColor: text,
    backgroundColor: fill,
  },
  passive: { pointerEvents: "none" },
  title: { fontFamily: fonts.semibold },
});
