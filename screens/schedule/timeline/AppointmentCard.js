import { StyleSheet, View } from "react-native";

import { statusLooks } from "../../../components/AppointmentStatus.js";
import Icon from "../../../components/Icon.js";
import Touchable from "../../../components/Touchable.js";
import { colors, fills, radii, tones } from "../../../theme/index.js";
import { band, LINE, ROOMY_FROM } from "./metrics.js";
import SmallText from "./SmallText.js";

const TIMED_FROM = 160;
const PADDING = 3;
const MARGIN = 2;

export default function AppointmentCard({ card, columnWidth, lifted, onPress }) {
  const { entry, isFinish, resizable } = card;
  const look = statusLooks[entry.status];
  const { text, fill } = tones[look.tone];
  const { top, height } = band(card);
  const width = columnWidth * card.width;
  const place = { top: top + 1, height: height - 1, left: columnWidth * card.left + MARGIN, width: width - 2 * MARGIN };
  const lines = Math.floor((height - 2 * PADDING) / LINE);
  const roomy = width >= ROOMY_FROM;
  const details = isFinish ? ["Finish"] : [entry.serviceName, entry.remark].filter(Boolean);
  const spoken = [entry.clientName, ...details, entry.times, `with ${entry.staffName}`, look.title];
  const written = width >= TIMED_FROM ? [...details, entry.times] : details;

  return (
    <View style={[styles.card, !roomy && styles.tight, lifted && styles.lifted, fills[fill], edges[look.tone], place]}>
      <SmallText
        aria-hidden
        strong={roomy}
        color={text}
        ellipsizeMode={roomy ? "tail" : "clip"}
        style={roomy && styles.besideIcon}
      >
        {roomy ? entry.shortName : entry.firstName}
      </SmallText>
      {(roomy || lines > 1) && (
        <Icon
          name={entry.blocked ? "warning" : look.icon}
          size={12}
          color={entry.blocked ? colors.danger : text}
          style={roomy && styles.corner}
        />
      )}
      {roomy &&
        written.slice(0, Math.max(0, lines - 1)).map((line, index) => (
          <SmallText key={index} aria-hidden color={text}>
            {line}
          </SmallText>
        ))}
      {resizable && lines > 1 && <View style={[styles.grip, fills[text]]} />}
      {/* Over the words rather than round them, since it is read out in full and they abbreviate. */}
      <Touchable
        label={spoken.join(", ")}
        onPress={() => onPress(entry.id)}
        style={styles.cover}
        pressedStyle={styles.pressed}
      />
    </View>
  );
}

const edges = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([tone, { text }]) => [tone, { borderLeftColor: text }])),
);

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0 },
  pressed: { opacity: 0.3, backgroundColor: colors.page },
  lifted: { opacity: 0.35 },
  card: {
    position: "absolute",
    overflow: "hidden",
    paddingTop: PADDING,
    paddingHorizontal: 6,
    borderRadius: 10,
    borderLeftWidth: 3,
  },
  tight: { paddingLeft: 3, paddingRight: 0, borderRadius: 7, borderLeftWidth: 2 },
  corner: { position: "absolute", top: PADDING + 1, left: 6 },
  besideIcon: { paddingLeft: 15 },
  grip: {
    position: "absolute",
    bottom: 3,
    alignSelf: "center",
    width: 16,
    height: 3,
    borderRadius: radii.round,
    opacity: 0.25,
  },
});
