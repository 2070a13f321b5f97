import { useNavigation } from "@react-navigation/native";

import ListRow from "../../../components/ListRow.js";
import { holdsTime } from "../../../domain/schedule/heldTime.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useMay } from "../../../hooks/usePhoneState.js";
import { useRecord } from "../../../hooks/useRecords.js";

const awaitsCheckout = (appointment) => appointment.depositCents > 0 && holdsTime(appointment);

export const hasDepositRow = (appointment) => awaitsCheckout(appointment) || Boolean(appointment.fee);

/** An appointment's deposit, or the fee that became of it. It opens its sale for those who may see that. */
export default function DepositRow({ appointment }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { depositCents, depositSaleIds, fee } = appointment;
  const { saleId, cents, ...words } = awaitsCheckout(appointment)
    ? { saleId: depositSaleIds.at(-1), cents: depositCents, title: "Deposit paid", subtitle: "Comes off at checkout" }
    : { ...fee, title: "Deposit kept as a fee" };
  const sale = useRecord("sales", saleId);
  const opens = useMay("allSales") || sale;
  return (
    <ListRow
      icon="wallet-outline"
      tone="success"
      subtitle={sale?.status === "refunded" && "Since refunded"}
      value={money(cents)}
      onPress={opens && (() => navigation.navigate("Sale", { id: saleId }))}
      {...words}
    />
  );
}
