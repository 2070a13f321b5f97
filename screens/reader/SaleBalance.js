import AmountRow from "../../components/AmountRow.js";
import Card from "../../components/Card.js";
import { useMoney } from "../../hooks/useBusiness.js";
import PaidRows from "../checkout/cart/PaidRows.js";

export default function SaleBalance({ details: { sale, payments, dueCents } }) {
  const money = useMoney();
  return (
    <Card>
      <AmountRow label="Total" value={money(sale.totalCents)} />
      <PaidRows payments={payments} />
      <AmountRow strong label="Still due" value={money(dueCents)} />
    </Card>
  );
}
