import { paymentTitle } from "../../domain/checkout/receipts/figures.js";

export const METHOD_ICONS = {
  cash: "cash-outline",
  check: "document-text-outline",
  card_reader: "bluetooth-outline",
  card_manual: "card-outline",
  gift_card: "gift-outline",
  credit: "wallet-outline",
};

const STATES = {
  open: { title: "Open", tone: "brand", icon: "time-outline" },
  paid: { title: "Paid", tone: "success", icon: "checkmark-outline" },
  refunded: { title: "Refunded", tone: "pink", icon: "return-down-back-outline" },
  voided: { title: "Voided", tone: "danger", icon: "close-outline" },
};

const CARD_REFUND_DUE = { title: "Card refund due", tone: "warning", icon: "card-outline" };

/** The `{ title, tone, icon }` of where a sale stands. */
export function stateOf({ status, refundedCents, refundDueCents }) {
  if (refundedCents && refundDueCents) return CARD_REFUND_DUE;
  return status === "paid" && refundedCents ? { ...STATES.refunded, title: "Part refunded" } : STATES[status];
}

/** What a sale still asks of the owner, in the same shape, or null. */
export function flagOf({ needsReview, refundDueCents }) {
  if (needsReview) return { title: "Needs review", tone: "warning", icon: "warning-outline" };
  return refundDueCents ? CARD_REFUND_DUE : null;
}

/** What the cashier does about each part of a refund, one sentence each. */
export const describeReturns = ({ payments }, returns, money) =>
  returns
    .map(({ paymentId, method, amountCents }) => {
      const amount = money(amountCents);
      if (method === "cash") return `Hand back ${amount} in cash.`;
      if (method === "check") return `Pay back ${amount} by check.`;
      if (method === "credit") return `The client gets ${amount} as credit.`;
      const title = paymentTitle(payments.find(({ id }) => id === paymentId));
      return method === "gift_card" ? `${title} gets ${amount} back.` : `${title}: return ${amount} in the next step.`;
    })
    .join("\n");
