import AmountRow from "../../components/AmountRow.js";
import Card from "../../components/Card.js";
import { useMoney } from "../../hooks/useBusiness.js";
import PaidRows from "../checkout/cart/PaidRows.js";

export default function SaleBalance({ details: { sale, payments, credit, dueCents } }) {
  const money = useMoney();
  return (
    <Card>
      <AmountRow label="Total" value={money(sale.totalCents)} />
      <PaidRows payments={payments} />
      {credit?.cents > 0 && <AmountRow label={credit.name} value={money(-credit.cents)} />}
      <AmountRow strong label="Still due" value={money(dueCents)} />
    </Card>
  );
}
