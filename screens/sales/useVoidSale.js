import { useNavigation } from "@react-navigation/native";
import { toast } from "sonner-native";

import { isCard } from "../../domain/checkout/payment/paymentInput.js";
import { saleDetails } from "../../domain/checkout/sale/queries.js";
import { planReturns } from "../../domain/checkout/refund/refundPlan.js";
import { useAction } from "../../hooks/useAction.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { answered } from "../../store/checkout/awaited.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { describeReturns } from "./saleWords.js";
import { showReturns } from "./showReturns.js";

/** Gives `[askToVoid, busy]` for an open sale. It says how each payment goes back, and leads on to a card's refund. */
export function useVoidSale(saleId) {
  const navigation = useNavigation();
  const money = useMoney();

  return useAction(async () => {
    const details = phone.read(saleDetails, saleId);
    const returns = planReturns(details, details.paidCents, { latestFirst: true });
    const agreed = await confirm({
      title: "Void this sale?",
      confirmLabel: "Void sale",
      cancelLabel: "Keep it open",
      danger: true,
      message: describeReturns(details, returns, money) || "Nothing has been paid for it.",
    });
    if (!agreed) return;

    // Money goes back only when the server agrees, so that two phones cannot both return it.
    const send = returns.length ? phone.dispatchOnline : phone.dispatchAll;
    if (!(await answered(send([{ type: "sale.void", data: { id: saleId, expectedCents: details.paidCents } }]))))
      return;
    toast.success("Sale voided");
    if (returns.some(isCard)) showReturns(navigation, saleId, returns);
  });
}
