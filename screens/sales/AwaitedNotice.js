import Notice from "../../components/Notice.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useOnline } from "../../hooks/usePhoneState.js";

const SUBJECTS = { "sale.void": "the void", "deposit.settle": "the fee", "payment.record": "the package session" };

function subjectOf({ type, data: { method, amountCents } }, money) {
  if (type !== "payment.record" || !amountCents) return SUBJECTS[type] ?? "the refund";
  return `the ${money(amountCents)} ${method === "credit" ? "paid ahead" : "from the gift card"}`;
}

/** Stands in for the buttons that move money, while a `change` from `useAwaited` has no answer. */
export default function AwaitedNotice({ change }) {
  const subject = subjectOf(change, useMoney());
  return useOnline() ? (
    <Notice icon="time-outline" message={`Confirming ${subject} with the server.`} />
  ) : (
    <Notice
      tone="warning"
      icon="time-outline"
      message={`A connection is needed to confirm ${subject}. That will happen by itself, so take no more money for this.`}
    />
  );
}
