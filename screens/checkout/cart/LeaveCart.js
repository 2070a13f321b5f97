import { toast } from "sonner-native";

import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useAction } from "../../../hooks/useAction.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { carts } from "../../../store/carts.js";
import { confirm } from "../../../store/confirm.js";

/** The ways out of a sale other than paying for it. */
export default function LeaveCart({ bill, onLeft }) {
  const money = useMoney();
  const isSaved = bill.status === "open";
  const endLabel = isSaved ? "Void sale" : "Empty the cart";

  const [setAside] = useAction(async () => {
    await carts.setAside(bill);
    toast.success("Saved. Resume it from Sales.");
    onLeft();
  });

  const [abandon] = useAction(async () => {
    const question = {
      ...{ title: isSaved ? "Void this sale?" : "Empty the cart?", confirmLabel: endLabel, danger: true },
      message: bill.paidCents > 0 && `${money(bill.paidCents)} goes back to the client, the way it was paid.`,
    };
    if (!(await confirm(question))) return;
    await carts.abandon(bill);
    onLeft();
  });

  return (
    <Row even>
      <Button compact variant="plain" title="Finish later" onPress={setAside} />
      <Button compact variant="dangerPlain" title={endLabel} onPress={abandon} />
    </Row>
  );
}
