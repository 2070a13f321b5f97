import AmountRow from "../../components/AmountRow.js";
import Card from "../../components/Card.js";
import { isCard, METHOD_NAMES } from "../../domain/checkout/paymentInput.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { cardName } from "./wording.js";

const nameOf = (payment) =>
  isCard(payment) ? cardName(payment) : `${METHOD_NAMES[payment.method].toLowerCase()} ${payment.checkNumber ?? ""}`;

export default function SaleBalance({ details: { sale, payments, dueCents } }) {
  const money = useMoney();
  return (
    <Card>
      <AmountRow label="Total" value={money(sale.totalCents)} />
      {payments
        .filter(({ status }) => status === "succeeded")
        .map((payment) => (
          <AmountRow
            key={payment.id}
            label={`Paid by ${nameOf(payment)}`.trim()}
            value={`−${money(payment.amountCents)}`}
          />
        ))}
      <AmountRow strong label="Still due" value={money(dueCents)} />
    </Card>
  );
}
