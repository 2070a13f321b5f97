import { StyleSheet } from "react-native";

import Card from "../../components/Card.js";
import HeroAmount from "../../components/HeroAmount.js";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { datedAt } from "../../domain/checkout/sale/history.js";
import { dotted } from "../../domain/core/words.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useRecord } from "../../hooks/useRecords.js";
import { space } from "../../theme/index.js";
import { stateOf } from "./saleWords.js";
import { whenMade } from "./whenMade.js";

export default function SaleSummary({ sale }) {
  const money = useMoney();
  const business = useBusiness();
  const member = useRecord("staff", sale.staffId);
  const when = whenMade(datedAt(sale), business, "ddd D MMMM YYYY");
  return (
    <Card style={styles.card}>
      <Row wrap>
        <Pill {...stateOf(sale)} />
        {sale.practice && <Pill title="Practice payment" tone="warning" />}
      </Row>
      <HeroAmount amount={money(sale.totalCents)} />
      <Text variant="rowTitle" center>
        {sale.clientName ?? "Walk-in"}
      </Text>
      <Text variant="caption" center>
        {dotted(when, member?.name)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.tight },
});
