import AmountRow from "../../components/AmountRow.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import { lineValue } from "../../domain/checkout/totals.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useRecords } from "../../hooks/useRecords.js";
import { dotted, LINE_ICONS } from "./saleWords.js";

/** A sale's items and totals. */
export default function SaleFigures({ details: { sale, lines, dueCents } }) {
  const money = useMoney();
  const team = useRecords("staff");
  const nameOf = (staffId) => team.find(({ id }) => id === staffId)?.name;
  const tipShares = sale.tips.map(({ staffId, cents }) => `${nameOf(staffId)} ${money(cents)}`).join(", ");

  return (
    <>
      <RowGroup title="Items">
        {lines.map((line) => (
          <ListRow
            key={line.id}
            icon={LINE_ICONS[line.kind]}
            title={line.name}
            subtitle={dotted(
              line.qty > 1 && `${line.qty} × ${money(line.unitCents)}`,
              line.kind === "service" && nameOf(line.staffId),
              line.clientPackageId && "Package session",
              sale.closedAt && line.code,
              line.refundedQty > 0 && (line.qty > 1 ? `${line.refundedQty} refunded` : "Refunded"),
            )}
            value={money(lineValue(line))}
          />
        ))}
      </RowGroup>
      <Card>
        <AmountRow label="Subtotal" value={money(sale.subtotalCents)} />
        {sale.discountCents > 0 && (
          <AmountRow
            label={sale.discountType === "percent" ? `Discount ${sale.discountValue}%` : "Discount"}
            value={money(-sale.discountCents)}
          />
        )}
        {sale.coupon && <AmountRow label={`Coupon ${sale.coupon.code ?? ""}`} value={money(-sale.couponCents)} />}
        <AmountRow label={`Tax ${sale.taxRatePct}%`} value={money(sale.taxCents)} />
        {sale.tipCents > 0 && (
          <AmountRow label={sale.tips.length > 1 ? `Tip (${tipShares})` : "Tip"} value={money(sale.tipCents)} />
        )}
        <AmountRow strong label="Total" value={money(sale.totalCents)} />
        {sale.status === "open" && <AmountRow strong label="Still due" value={money(dueCents)} />}
      </Card>
    </>
  );
}
