import { useNavigation } from "@react-navigation/native";
import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Notice from "../../components/Notice.js";
import Text from "../../components/Text.js";
import { planReturns } from "../../domain/checkout/refund/refundPlan.js";
import { useAction } from "../../hooks/useAction.js";
import { useAwaited } from "../../hooks/useAwaited.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { answered } from "../../store/checkout/awaited.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { colors } from "../../theme/index.js";
import { describeReturns } from "./saleWords.js";
import { showReturns } from "./showReturns.js";

/** Why a sale needs review, and the owner's ways to settle it. An overpayment stays refundable afterwards. */
export default function ReviewCard({ details }) {
  const { sale } = details;
  const money = useMoney();
  const navigation = useNavigation();
  const mayReview = useMay("refund");
  const awaited = useAwaited(sale.id);

  const review = { id: sale.id, expectedCents: sale.overpaidCents };

  const [markReviewed, marking] = useAction(async () => {
    await phone.dispatch("sale.review", review);
    toast.success("Marked as reviewed");
  });
  const [refundExcess, refunding] = useAction(async () => {
    const returns = planReturns(details, sale.overpaidCents, { latestFirst: true });
    const agreed = await confirm({
      title: `Refund ${money(sale.overpaidCents)}?`,
      message: describeReturns(details, returns, money),
      confirmLabel: "Give refund",
      icon: "return-down-back-outline",
    });
    if (!agreed) return;
    const asking = phone.dispatchOnline([{ type: "sale.review", data: { ...review, refundExcess: true } }]);
    if (await answered(asking)) showReturns(navigation, sale.id, returns);
  });

  if (!sale.needsReview && !sale.overpaidCents) return null;
  return (
    <Card title={sale.needsReview ? "Needs review" : "Overpaid"}>
      <Notice
        tone="warning"
        message={sale.needsReview ? sale.reviewReasons.join("\n") : `${money(sale.overpaidCents)} too much was kept.`}
      />
      {!mayReview && <Text color={colors.secondary}>The owner has been told. No payment was lost.</Text>}
      {mayReview && sale.overpaidCents > 0 && (
        <Button
          compact
          title={`Refund the extra ${money(sale.overpaidCents)}`}
          disabled={Boolean(awaited)}
          busy={refunding}
          onPress={refundExcess}
        />
      )}
      {mayReview && sale.needsReview && (
        <Button compact variant="secondary" title="Mark as reviewed" busy={marking} onPress={markReviewed} />
      )}
      {mayReview && sale.linkedSaleId && (
        <Button
          compact
          variant="plain"
          title="Open the first sale"
          onPress={() => navigation.push("Sale", { id: sale.linkedSaleId })}
        />
      )}
    </Card>
  );
}
