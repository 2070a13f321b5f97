import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import AppointmentStatus, { statusLooks } from "../../components/AppointmentStatus.js";
import Card from "../../components/Card.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatDay } from "../../domain/time/format.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { colors, radii, space, tones } from "../../theme/index.js";

/** An appointment in a list. `dated` adds its day, and the children are its buttons. */
export default function EntryCard({ entry, dated = false, children }) {
  const navigation = useNavigation();
  const business = useBusiness();
  const money = useMoney();
  const isCramped = useIsCramped();
  const [line, words] = isCramped ? [styles.stacked, null] : [null, styles.fill];
  const { title, tone } = statusLooks[entry.status];
  const when = dated ? `${formatDay(entry.start, business, "ddd D MMM")}, ${entry.times}` : entry.times;
  const what = `${entry.serviceName} with ${entry.staffName}`;

  return (
    <Card style={styles.card}>
      <Touchable
        label={[entry.clientName, title, when, what, entry.remark, money(entry.priceCents)].filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("Appointment", { id: entry.id })}
        style={styles.summary}
      >
        <View style={[styles.edge, { backgroundColor: tones[tone].text }]} />
        <View style={styles.fill}>
          <Row style={line}>
            <Text variant="rowTitle" numberOfLines={2} style={words}>
              {entry.clientName}
            </Text>
            <AppointmentStatus status={entry.status} />
          </Row>
          <Text>{when}</Text>
          <Row style={line}>
            <Text variant="caption" numberOfLines={3} style={words}>
              {what}
              {entry.remark && (
                <Text variant="captionStrong" color={entry.blocked ? colors.dangerText : colors.secondary}>
                  {` · ${entry.remark}`}
                </Text>
              )}
            </Text>
            <Text variant="label">{money(entry.priceCents)}</Text>
          </Row>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radii.tile },
  summary: { flexDirection: "row", gap: space.between },
  edge: { width: 4, borderRadius: radii.round },
  fill: { flex: 1 },
  stacked: { flexDirection: "column", alignItems: "flex-start" },
});
