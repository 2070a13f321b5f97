import { StyleSheet, View } from "react-native";

import AmountRow from "../../../components/AmountRow.js";
import Card from "../../../components/Card.js";
import Text from "../../../components/Text.js";
import { dotted } from "../../../domain/core/words.js";
import { colors, space } from "../../../theme/index.js";

function Rows({ rows, children }) {
  return (
    <View style={styles.rows}>
      {rows.map(({ label, value, note }, index) => (
        <View key={index}>
          <AmountRow label={label} value={value} />
          {note && (
            <Text variant="caption" selectable>
              {note}
            </Text>
          )}
        </View>
      ))}
      {children}
    </View>
  );
}

export default function ReceiptPaper({ receipt }) {
  return (
    <Card>
      <View>
        <Text variant="rowTitle">{receipt.businessName}</Text>
        {receipt.taxId && <Text variant="caption">{receipt.taxId}</Text>}
        <Text variant="caption">{dotted(receipt.when, receipt.clientName)}</Text>
      </View>
      <Rows rows={receipt.items} />
      <Rows rows={receipt.figures}>
        <AmountRow strong label="Total" value={receipt.total} />
      </Rows>
      <Rows rows={receipt.payments} />
      {receipt.balances.length > 0 && <Rows rows={receipt.balances} />}
      {receipt.slips.map((slip, index) => (
        <Rows key={index} rows={slip} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.tight, paddingTop: space.between, borderTopWidth: 1, borderTopColor: colors.hairline },
});
