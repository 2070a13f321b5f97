import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import Text from "../../components/Text.js";
import { describeReturn } from "../../domain/checkout/receipts/figures.js";
import { dotted } from "../../domain/core/words.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import PaymentRow from "./PaymentRow.js";
import { whenMade } from "./whenMade.js";

function refundTitle({ kind, lines, tipCents }) {
  if (kind !== "items") return kind === "void" ? "Returned on voiding" : "Overpayment";
  const items = lines.map(
    ({ name, qty, damaged }) => `${qty > 1 ? `${qty} × ` : ""}${name}${damaged ? " (damaged)" : ""}`,
  );
  return [...items, ...(tipCents ? ["Tip"] : [])].join(", ");
}

/** Every payment and refund of a sale, failed ones included. */
export default function SaleMoney({ details: { payments, refunds } }) {
  const money = useMoney();
  const business = useBusiness();
  const howReturned = ({ returns }) =>
    returns.map((part) => (
      <Text key={part.paymentId} variant="caption">
        {`${money(part.amountCents)} ${describeReturn({ payments }, part)}`}
      </Text>
    ));

  return (
    <>
      <RowGroup title="Payments">
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
      <RowGroup title="Refunds">
        {refunds.map((refund) => (
          <ListRow
            key={refund.id}
            icon="return-down-back-outline"
            tone="pink"
            title={refundTitle(refund)}
            subtitle={dotted(whenMade(refund.createdAt, business), refund.reason)}
            value={money(-refund.amountCents)}
          >
            {howReturned(refund)}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
