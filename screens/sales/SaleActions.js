import { useNavigation } from "@react-navigation/native";
import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import { canRefund, planReturns } from "../../domain/checkout/refundPlan.js";
import { useAction } from "../../hooks/useAction.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useIsOwner } from "../../hooks/usePhoneState.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { voidSale } from "../../store/voidSale.js";
import { describeReturns } from "./saleWords.js";

export default function SaleActions({ details }) {
  const { sale, paidCents, pending } = details;
  const navigation = useNavigation();
  const money = useMoney();
  const isOwner = useIsOwner();
  const open = (route) => () => navigation.navigate(route, { saleId: sale.id });

  const [askToVoid, voiding] = useAction(async () => {
    const returns = planReturns(details, paidCents, { latestFirst: true });
    const agreed = await confirm({
      ...{ title: "Void this sale?", confirmLabel: "Void sale", cancelLabel: "Keep it open", danger: true },
      message: describeReturns(details, returns, money) || "Nothing has been paid for it.",
    });
    if (!agreed) return;
    await voidSale(phone, details);
    toast.success("Sale voided");
  });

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
      {isOwner && canRefund(details) && <Button variant="secondary" title="Refund" onPress={open("Refund")} />}
      <Button title="Receipt" onPress={open("Receipt")} />
    </Row>
  );
}
