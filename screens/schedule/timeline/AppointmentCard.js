import { StyleSheet, View } from "react-native";

import { statusLooks } from "../../../components/AppointmentStatus.js";
import Icon from "../../../components/Icon.js";
import Touchable from "../../../components/Touchable.js";
import { colors, radii, tones } from "../../../theme/index.js";
import { acrossLane, band, LINE, ROOMY_FROM } from "./metrics.js";
import SmallText from "./SmallText.js";

const TIMED_FROM = 160;
const PADDING = 3;

export default function AppointmentCard({ card, columnWidth, lifted, onPress }) {
  const { entry, isFinish, resizable } = card;
  const look = statusLooks[entry.status];
  const { text, fill } = tones[look.tone];
  const place = band(card);
  const lines = Math.floor((place.height - 2 * PADDING) / LINE);
  const roomy = columnWidth * card.width >= ROOMY_FROM;
  const details = isFinish ? ["Finish"] : [entry.serviceName, entry.remark].filter(Boolean);
  const spoken = [entry.clientName, ...details, entry.times, `with ${entry.staffName}`, look.title];
  const written = columnWidth * card.width >= TIMED_FROM ? [...details, entry.times] : details;

  const icon = entry.blocked ? (
    <Icon name="warning" size={12} color={colors.danger} />
  ) : (
    <Icon name={look.icon} size={12} color={text} />
  );
  const name = (
    <SmallText strong={roomy} color={text} ellipsizeMode={roomy ? "tail" : "clip"} style={styles.name}>
      {roomy ? entry.shortName : entry.firstName}
    </SmallText>
  );

  return (
    <View style={[styles.place, place, acrossLane(card)]}>
      <View
        aria-hidden
        style={[
          styles.card,
          !roomy && styles.tight,
          lifted && styles.lifted,
          { backgroundColor: fill, borderLeftColor: text },
        ]}
      >
        {roomy ? (
          <View style={styles.title}>
            {icon}
            {name}
          </View>
        ) : (
          <>
            {name}
            {lines > 1 && icon}
          </>
        )}
        {roomy &&
          written.slice(0, Math.max(0, lines - 1)).map((line, index) => (
            <SmallText key={index} color={text}>
              {line}
            </SmallText>
          ))}
        {resizable && lines > 1 && <View style={[styles.grip, { backgroundColor: text }]} />}
      </View>
      {/* Over the card rather than round it, since it is read out in full and the card abbreviates. */}
      <Touchable
        label={spoken.join(", ")}
        onPress={() => onPress(entry.id)}
        style={styles.cover}
        pressedStyle={styles.pressed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", paddingHorizontal: 2, paddingTop: 1 },
  cover: { position: "absolute", inset: 0 },
  pressed: { opacity: 0.3, backgroundColor: colors.page },
  lifted: { opacity: 0.35 },
  card: {
    flex: 1,
    overflow: "hidden",
    paddingTop: PADDING,
    paddingHorizontal: 6,
    borderRadius: 10,
    borderLeftWidth: 3,
  },
  tight: { paddingLeft: 3, paddingRight: 0, borderRadius: 7, borderLeftWidth: 2 },
  title: { flexDirection: "row", alignItems: "center", gap: 3 },
  name: { flexShrink: 1 },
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
