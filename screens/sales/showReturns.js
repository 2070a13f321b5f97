import { returnsByReader } from "../../domain/checkout/refund/refundPlan.js";

/** Opens the sale, and over it the reader when one of `returns` still has to go back to a card. */
export function showReturns(navigation, saleId, returns) {
  navigation.popTo("Sale", { id: saleId });
  if (returns.some((part) => part.status === "due" && returnsByReader(part)))
    navigation.navigate("CardRefund", { saleId });
}
