import { toast } from "sonner-native";

import Button from "../../../components/Button.js";
import Sheet from "../../../components/Sheet.js";
import { useAction } from "../../../hooks/useAction.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { carts } from "../../../store/checkout/carts.js";
import { answered } from "../../../store/checkout/awaited.js";
import CashForm from "./CashForm.js";
import CheckForm from "./CheckForm.js";
import GiftCardForm from "./GiftCardForm.js";
import SplitForm from "./SplitForm.js";

function NothingDue({ onTake }) {
  const [complete, busy] = useAction(() => onTake({ method: "cash", amountCents: 0 }));
  return <Button title="Complete with no payment" busy={busy} onPress={complete} />;
}

const SHEETS = {
  cash: { title: "Cash", Form: CashForm },
  check: { title: "Check", Form: CheckForm },
  gift_card: { title: "Pay by gift card", Form: GiftCardForm },
  balance: { title: "Gift card balance", Form: GiftCardForm },
  split: { title: "Split the payment", Form: SplitForm },
  nothing: { title: "Nothing to pay", Form: NothingDue },
};

/** Takes one `payment` of `{ id, method, amountCents }`, which is all or a share of what is due. */
export default function PaymentSheet({ bill, payment: { id, method, amountCents }, onClose, ...formProps }) {
  const money = useMoney();
  const { title, Form } = SHEETS[method];

  async function take({ changeCents, ...fields }) {
    const pay = method === "gift_card" ? carts.spendGiftCard : carts.takeByHand;
    await answered(pay(bill, { id, method, ...fields }));
    // The last payment's change is on the receipt.
    if (changeCents && (amountCents < bill.dueCents || bill.credit.cents))
      toast.success(`Give ${money(changeCents)} change`);
    onClose();
  }

  return (
    <Sheet title={title} message={amountCents > 0 && `${money(amountCents)} to pay`} onClose={onClose}>
      <Form askedCents={amountCents} dueCents={bill.dueCents} onTake={take} {...formProps} />
      <Button variant="plain" title="Back to the cart" onPress={onClose} />
    </Sheet>
  );
}
