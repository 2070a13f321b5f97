import { toast } from "sonner-native";

import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useAction } from "../../../hooks/useAction.js";
import { carts } from "../../../store/checkout/carts.js";
import { confirm } from "../../../store/confirm.js";
import { useVoidSale } from "../../sales/useVoidSale.js";

/** The ways out of a sale other than paying for it. */
export default function LeaveCart({ bill, onLeft }) {
  const [askToVoid, voiding] = useVoidSale(bill.sale.id);

  const [setAside] = useAction(async () => {
    await carts.setAside(bill);
    toast.success("Saved. Resume it from Sales.");
    onLeft();
  });

  const [empty] = useAction(async () => {
    if (!(await confirm({ title: "Empty the cart?", confirmLabel: "Empty the cart", danger: true }))) return;
    await carts.forget(bill.sale.id);
    onLeft();
  });

  return (
    <Row even>
      {bill.lines.length > 0 && <Button compact variant="plain" title="Finish later" onPress={setAside} />}
      {bill.status === "open" ? (
        <Button compact variant="dangerPlain" title="Void sale" busy={voiding} onPress={askToVoid} />
      ) : (
        <Button compact variant="dangerPlain" title="Empty the cart" onPress={empty} />
      )}
    </Row>
  );
}
