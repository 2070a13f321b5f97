import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import Card from "../../components/Card.js";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatDay } from "../../domain/time/format.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { useOpenedBeside } from "../../hooks/usePane.js";
import { colors, radii, space, tones } from "../../theme/index.js";
import { lookOf } from "./entryMarks.js";

/** An appointment in a list. `dated` adds its day, and the children are its buttons. */
export default function EntryCard({ entry, dated = false, children }) {
  const navigation = useNavigation();
  const business = useBusiness();
  const money = useMoney();
  const isCramped = useIsCramped();
  const [line, words] = isCramped ? [styles.stacked, null] : [null, styles.fill];
  const { title, tone } = lookOf(entry);
  const isOpened = useOpenedBeside("Appointment")?.id === entry.id;
  const remarks = [entry.remark, entry.isNew && "New client", entry.depositCents > 0 && "Deposit paid"].filter(Boolean);
  const when = dated ? `${formatDay(entry.start, business, "ddd D MMM")}, ${entry.times}` : entry.times;
  const what = `${entry.serviceName} with ${entry.staffName}${entry.roomName ? ` in ${entry.roomName}` : ""}`;

  return (
    <Card style={[styles.card, isOpened && styles.opened]}>
      <Touchable
        label={[entry.clientName, title, when, what, ...remarks, money(entry.priceCents), entry.alert]
          .filter(Boolean)
          .join(", ")}
        onPress={() => navigation.navigate("Appointment", { id: entry.id })}
        style={styles.summary}
      >
        <View style={[styles.edge, { backgroundColor: tones[tone].text }]} />
        <View style={styles.fill}>
          <Row style={line}>
            <Text variant="rowTitle" numberOfLines={2} style={words}>
              {entry.clientName}
            </Text>
            <Pill {...lookOf(entry)} />
          </Row>
          <Text>{when}</Text>
          <Row style={line}>
            <Text variant="caption" numberOfLines={3} style={words}>
              {what}
              {remarks.length > 0 && (
                <Text variant="captionStrong" color={entry.blocked ? colors.dangerText : colors.secondary}>
                  {` · ${remarks.join(" · ")}`}
                </Text>
              )}
            </Text>
            <Text variant="label">{money(entry.priceCents)}</Text>
          </Row>
          {entry.alert ? (
            <Text variant="captionStrong" color={colors.dangerText} numberOfLines={2}>
              {entry.alert}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radii.tile },
  opened: { borderColor: colors.primary },
  summary: { flexDirection: "row", gap: space.between },
  edge: { width: 4, borderRadius: radii.round },
  fill: { flex: 1 },
  stacked: { flexDirection: "column", alignItems: "flex-start" },
});
