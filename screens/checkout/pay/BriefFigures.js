import { StyleSheet, View } from "react-native";

import Text from "../../../components/Text.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { colors, space } from "../../../theme/index.js";

/** The steps from the subtotal to what is due, kept in sight above it however long the cart is. */
export default function BriefFigures({ bill: { brief, totalCents, paidCents, credit } }) {
  const money = useMoney();
  const paid = [
    { label: "Paid", cents: -paidCents },
    { label: credit.name, cents: -credit.cents },
  ].filter(({ cents }) => cents);
  const rows = paid.length ? [...brief, { label: "Total", cents: totalCents }, ...paid] : brief;
  return (
    <View style={styles.figures}>
      {rows.map(({ label, cents }, index) => (
        <Text key={index} variant="caption">
          {`${label} ${money(cents)}`}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.card,
    paddingBottom: space.chip,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
