import { useNavigation } from "@react-navigation/native";

import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import { canRefund } from "../../domain/checkout/refund/refundPlan.js";
import { useAwaited } from "../../hooks/useAwaited.js";
import { useMay } from "../../hooks/usePhoneState.js";
import AwaitedNotice from "./AwaitedNotice.js";
import { useVoidSale } from "./useVoidSale.js";

export default function SaleActions({ details }) {
  const { sale, pending } = details;
  const navigation = useNavigation();
  const mayRefund = useMay("refund");
  const open = (route) => () => navigation.navigate(route, { saleId: sale.id });
  const [askToVoid, voiding] = useVoidSale(sale.id);
  const awaited = useAwaited(sale.id);

  if (awaited) return <AwaitedNotice change={awaited} />;
  if (sale.status === "open") {
    return (
      <Row even>
        {!pending && <Button variant="secondary" title="Void" busy={voiding} onPress={askToVoid} />}
        <Button title="Resume" onPress={open("Checkout")} />
      </Row>
    );
  }
  return (
    <Row even>
      {mayRefund && canRefund(details) && <Button variant="secondary" title="Refund" onPress={open("Refund")} />}
      <Button title="Receipt" onPress={open("Receipt")} />
    </Row>
  );
}
