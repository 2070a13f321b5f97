import { StyleSheet, View } from "react-native";

import Card from "../../components/Card.js";
import Icon from "../../components/Icon.js";
import Pill from "../../components/Pill.js";
import Text from "../../components/Text.js";
import { colors, radii, space, tones } from "../../theme/index.js";

/** The large card that a cashier reads at arm's length: the amount, and what is happening to it. */
export default function AttemptStage({
  amount,
  icon = "card-outline",
  tone = "brand",
  title,
  detail,
  stillDue,
  practice,
}) {
  const { fill, text } = tones[tone];
  return (
    <Card style={styles.stage}>
      <View style={styles.rings}>
        <View style={[styles.halo, { backgroundColor: fill }]} />
        <View style={[styles.disc, { backgroundColor: fill }]}>
          <Icon name={icon} size={56} color={text} />
        </View>
      </View>
      <Text variant="hero" center numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
      <View role="status" aria-live="polite" style={styles.words}>
        <Text variant="heading" center>
          {title}
        </Text>
        <Text color={colors.secondary} center>
          {detail}
        </Text>
      </View>
      {stillDue ? <Text variant="amount" color={tones.warning.text} center>{`${stillDue} is still due`}</Text> : null}
      {practice ? <Pill title="Practice: no money moves" tone="warning" /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: "center", gap: space.chip, paddingVertical: space.section },
  rings: { padding: 14 },
  halo: { position: "absolute", inset: 0, borderRadius: radii.round, opacity: 0.45 },
  disc: { width: 124, height: 124, alignItems: "center", justifyContent: "center", borderRadius: radii.round },
  words: { minHeight: 70, gap: space.tight },
});
