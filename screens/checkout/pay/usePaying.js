import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { cardAwaitingCredit } from "../../../domain/checkout/cart/creditPlan.js";
import { isCard } from "../../../domain/checkout/payment/paymentInput.js";
import { useAction } from "../../../hooks/useAction.js";
import { answered } from "../../../store/checkout/awaited.js";
import { carts } from "../../../store/checkout/carts.js";
import { confirm } from "../../../store/confirm.js";
import { phone } from "../../../store/phone.js";
import { stockWarning } from "../cart/stockWarning.js";

const CARD_SCREENS = { card_reader: "CardPayment", card_manual: "ManualCard" };

async function acceptsStock({ frozen, lines }) {
  const warnings = frozen ? [] : lines.map(stockWarning).filter(Boolean);
  const question = { title: "Not enough in stock", message: warnings.join("\n"), confirmLabel: "Sell anyway" };
  return warnings.length === 0 || confirm(question);
}

function useCreditAfterCard({ cart, bill, awaited }) {
  const card = cardAwaitingCredit(cart, bill);
  const [spend] = useAction(() => !awaited && carts.followWithCredit(bill, card));
  const onApproved = useEffectEvent(spend);
  const cardId = card?.id;
  useEffect(() => {
    if (cardId) onApproved();
  }, [cardId]);
}

/**
 * Starts a payment by one method, once the sale has passed its checks. A card has its own screen.
 * The others get a sheet, whose one payment id makes a repeated tap pay once.
 */
export function usePaying(counter, setPaying) {
  const { bill, set } = counter;
  useCreditAfterCard(counter);
  const navigation = useNavigation();

  const [start, busy] = useAction(async (method, shareCents) => {
    const amountCents = shareCents ?? bill.dueCents;
    setPaying(null);
    carts.check(bill);
    if (method !== "split" && !(await acceptsStock(bill))) return;
    // An untouched cart is kept from here on, so that a part-paid sale is found again.
    set({ afterCard: isCard({ method }) ? bill.credit.cents : 0 });
    if (method === "credit") return answered(carts.spendCredit(bill));
    if (!isCard({ method })) return setPaying({ method, amountCents, id: phone.newId() });
    await carts.openOnline(bill);
    navigation.navigate(CARD_SCREENS[method], { saleId: bill.sale.id, amountCents: String(amountCents) });
  });

  const resumeCard = () => navigation.navigate("CardPayment", { saleId: bill.sale.id });

  return { start, busy, resumeCard };
}
