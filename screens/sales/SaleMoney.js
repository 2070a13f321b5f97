import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import Text from "../../components/Text.js";
import { describeReturn, paymentTitle } from "../../domain/checkout/receipts/figures.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { dotted, METHOD_ICONS } from "./saleWords.js";

const PAYMENT_STATES = {
  pending: { words: "Waiting for the card", tone: "warning" },
  failed: { words: "Not charged", tone: "danger" },
};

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
  const when = ({ createdAt }) => formatDayAndTime(createdAt, business);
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
          <ListRow
            key={payment.id}
            icon={METHOD_ICONS[payment.method]}
            tone={PAYMENT_STATES[payment.status]?.tone}
            title={paymentTitle(payment)}
            subtitle={[
              dotted(PAYMENT_STATES[payment.status]?.words, payment.declineReason),
              dotted(payment.practice && "Practice", when(payment)),
            ]
              .filter(Boolean)
              .join("\n")}
            value={money(payment.amountCents)}
          />
        ))}
      </RowGroup>
      <RowGroup title="Refunds">
        {refunds.map((refund) => (
          <ListRow
            key={refund.id}
            icon="return-down-back-outline"
            tone="pink"
            title={refundTitle(refund)}
            subtitle={dotted(when(refund), refund.reason)}
            value={money(-refund.amountCents)}
          >
            {howReturned(refund)}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
