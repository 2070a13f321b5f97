import { useNavigation } from "@react-navigation/native";
import { toast } from "sonner-native";

import Card from "../../../components/Card.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import Tile from "../../../components/Tile.js";
import { FEE_NAMES } from "../../../domain/checkout/payment/settleDeposit.js";
import { useAction } from "../../../hooks/useAction.js";
import { useAwaited } from "../../../hooks/useAwaited.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useMay } from "../../../hooks/usePhoneState.js";
import { answered } from "../../../store/checkout/awaited.js";
import { phone } from "../../../store/phone.js";
import AwaitedNotice from "../../sales/AwaitedNotice.js";

function Choices({ appointment: { id, depositCents, depositSaleIds } }) {
  const navigation = useNavigation();
  const amount = useMoney()(depositCents);
  const mayRefund = useMay("refund");
  const awaited = useAwaited(id);
  const settling = (outcome) => [{ type: "deposit.settle", data: { appointmentId: id, outcome } }];

  const [keep] = useAction(async () => {
    if (await answered(phone.dispatchOnline(settling("fee")))) toast.success(`${amount} kept as a fee`);
  });
  const [leave] = useAction(async () => {
    await phone.dispatchAll(settling("credit"));
    toast.success(`${amount} left as credit`);
  });
  const refund = () => navigation.navigate("Refund", { saleId: depositSaleIds.at(-1), depositFor: id });

  return (
    <Card title={`What about the ${amount} deposit?`}>
      {awaited ? (
        <AwaitedNotice change={awaited} />
      ) : (
        <Row even>
          <Tile icon="receipt-outline" title="Keep as a fee" onPress={keep} />
          <Tile icon="wallet-outline" title="Leave as credit" onPress={leave} />
          {mayRefund && <Tile icon="return-down-back-outline" title="Refund" onPress={refund} />}
        </Row>
      )}
      {!mayRefund && <Text variant="caption">Only the owner can refund it.</Text>}
    </Card>
  );
}

/** Asks what becomes of the deposit of a cancelled or missed appointment, until someone says. */
export default function DepositOutcome({ appointment }) {
  return appointment.depositCents > 0 && appointment.status in FEE_NAMES && <Choices appointment={appointment} />;
}
