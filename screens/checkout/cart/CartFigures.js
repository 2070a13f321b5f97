import { StyleSheet } from "react-native";

import AmountRow from "../../../components/AmountRow.js";
import Card from "../../../components/Card.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { space } from "../../../theme/index.js";
import PaidRows from "./PaidRows.js";

export default function CartFigures({ bill }) {
  const money = useMoney();
  return (
    <Card style={styles.card}>
      {bill.figures.map(({ label, cents }, index) => (
        <AmountRow key={index} label={label} value={money(cents)} />
      ))}
      <AmountRow strong label="Total" value={money(bill.totalCents)} />
      <PaidRows payments={bill.payments} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight, paddingVertical: space.between },
});
