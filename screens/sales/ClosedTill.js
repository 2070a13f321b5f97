import AmountRow from "../../components/AmountRow.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Notice from "../../components/Notice.js";
import Text from "../../components/Text.js";
import { closedRows, describeCount, differenceWords } from "../../domain/checkout/receipts/statements.js";
import { useBusiness } from "../../hooks/useBusiness.js";

export default function ClosedTill({ report, names, onCountAgain }) {
  const business = useBusiness();
  const { till, afterCloseCents } = report;
  const closed = `Closed ${describeCount(till, business, names)}: ${differenceWords(till.differenceCents, business)}.`;
  return (
    <Card title="Cash drawer">
      <Notice
        tone={afterCloseCents || till.differenceCents ? "warning" : "success"}
        message={afterCloseCents ? `${closed} Cash has moved since.` : closed}
      />
      {closedRows(report, business).map((row) => (
        <AmountRow key={row.label} {...row} />
      ))}
      {till.note !== "" && <Text variant="caption">{till.note}</Text>}
      <Button compact variant="secondary" title="Count again" onPress={onCountAgain} />
    </Card>
  );
}
