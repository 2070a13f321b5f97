import AmountRow from "../../components/AmountRow.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import { lineValue } from "../../domain/checkout/sale/totals.js";
import { figureRows } from "../../domain/checkout/receipts/figures.js";
import { dotted } from "../../domain/core/words.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useQuery, useRecords } from "../../hooks/useRecords.js";
import { LINE_KINDS } from "../checkout/cart/lineKinds.js";

/** A sale's items and totals. */
export default function SaleFigures({ details: { sale, lines, dueCents } }) {
  const money = useMoney();
  const team = useRecords("staff");
  const nameOf = (staffId) => team.find(({ id }) => id === staffId)?.name;
  const figures = useQuery(figureRows, sale, lines);

  return (
    <>
      <RowGroup title="Items">
        {lines.map((line) => (
          <ListRow
            key={line.id}
            icon={LINE_KINDS[line.kind].icon}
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
        {figures.map(({ label, cents }, index) => (
          <AmountRow key={index} label={label} value={money(cents)} />
        ))}
        <AmountRow strong label="Total" value={money(sale.totalCents)} />
        {sale.status === "open" && <AmountRow strong label="Still due" value={money(dueCents)} />}
      </Card>
    </>
  );
}
