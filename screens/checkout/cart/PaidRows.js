import AmountRow from "../../../components/AmountRow.js";
import { paymentRows } from "../../../domain/checkout/receipts/figures.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { tones } from "../../../theme/index.js";

/** What has been paid so far towards an open sale. */
export default function PaidRows({ payments }) {
  const money = useMoney();
  return paymentRows(payments).map(({ label, cents }, index) => (
    <AmountRow key={index} label={`Paid: ${label}`} value={money(-cents)} color={tones.success.text} />
  ));
}
