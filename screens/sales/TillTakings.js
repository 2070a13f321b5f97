import AmountRow from "../../components/AmountRow.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import RowGroup from "../../components/RowGroup.js";
import { METHOD_NAMES } from "../../domain/checkout/payment/paymentInput.js";
import { countOf } from "../../domain/core/words.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { dotted, METHOD_ICONS } from "./saleWords.js";

/** A day's money by payment method, with its tax, tips and refunds. */
export default function TillTakings({ report }) {
  const money = useMoney();
  const used = report.methods.filter(({ method, count, refundedCents }) => method === "cash" || count || refundedCents);
  return (
    <>
      <RowGroup title="By payment method">
        {used.map(({ method, count, refundedCents, netCents }) => (
          <ListRow
            key={method}
            icon={METHOD_ICONS[method]}
            title={METHOD_NAMES[method]}
            subtitle={dotted(countOf(count, "payment"), refundedCents > 0 && `${money(refundedCents)} refunded`)}
            value={money(netCents)}
          />
        ))}
      </RowGroup>
      <Card>
        <AmountRow label={`Taken, ${countOf(report.saleCount, "sale")} closed`} value={money(report.takenCents)} />
        <AmountRow label="Refunds" value={money(-report.refundedCents)} />
        <AmountRow strong label="The day's total" value={money(report.netCents)} />
        <AmountRow label="Of which tax" value={money(report.taxCents)} />
        <AmountRow label="Of which tips" value={money(report.tipCents)} />
      </Card>
      {report.refundDueCents > 0 && (
        <Notice tone="warning" message={`${money(report.refundDueCents)} of refunds is not back on its cards yet.`} />
      )}
      {report.practiceCents > 0 && (
        <Notice message={`${money(report.practiceCents)} of practice payments is left out. No money moved.`} />
      )}
    </>
  );
}
