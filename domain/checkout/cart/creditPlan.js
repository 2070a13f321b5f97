import { sum } from "../../money/arithmetic.js";
import { wentThrough } from "../../money/parts.js";
import { isCard } from "../payment/paymentInput.js";
import { creditFreeFor, creditOf, heldFor } from "../sale/credit.js";
import { isDeposit } from "../sale/deposits.js";

/**
 * How much of the client's credit comes off `dueCents` by itself: the deposits for the sale's own
 * appointments, and whatever is held for no other. When none does, `choiceToUse` would take off `spareCents`.
 */
export function* creditPlan(db, choice, { clientId, lines }, payments, dueCents) {
  const isPractice = payments.some(({ practice, status }) => practice && status === "succeeded");
  const client = lines.some(isDeposit) ? null : yield* db.get("clients", clientId);
  const named = lines.map(({ appointmentId }) => appointmentId);
  const spent = sum(payments, ({ method, amountCents }) => (method === "credit" ? amountCents : 0));
  const deposit = heldFor(client, named) - spent;
  const usable = Math.min(creditOf(client), dueCents);
  const most = isPractice ? 0 : usable;
  const usual = Math.min(most, Math.max(deposit, creditFreeFor(client, named)));
  const cents = { none: 0, all: most }[choice] ?? usual;
  return {
    cents,
    barredByPractice: isPractice && usable > 0,
    spareCents: usual || most,
    choiceToUse: usual ? null : "all",
    name: deposit > 0 && cents <= deposit ? "Deposit" : "Credit",
  };
}

/** The approved card payment that has left only the credit to come off, or null. */
export function cardAwaitingCredit({ afterCard }, { payments, pending, dueCents, credit }) {
  const last = payments.findLast(wentThrough);
  return last && isCard(last) && !pending && !dueCents && afterCard && afterCard === credit.cents ? last : null;
}
