import { compareApproval } from "../../domain/checkout/payment/cardAmounts.js";

const CHECK_READER = {
  icon: "help-circle-outline",
  tone: "warning",
  title: "Check the reader",
  detail: "It gave no answer. Look at its screen or its last receipt, and record what it shows.",
};

export const ON_ANOTHER_PHONE = {
  icon: "phone-portrait-outline",
  tone: "warning",
  title: "In progress on another phone",
  detail: "Finish it there. If that phone can't, look at the reader and record what it shows.",
};

export const cardName = ({ brand, last4 }) => [brand ?? "card", last4 && `ending ${last4}`].filter(Boolean).join(" ");

function describeApproval({ attempt, outcome }, money) {
  const { isPartial, extraCents } = compareApproval(attempt.amountCents, outcome);
  const caution = { icon: "alert-circle-outline", tone: "warning" };
  if (isPartial) {
    return {
      ...caution,
      title: "Partly approved",
      detail: `The card paid only part of ${money(attempt.amountCents)}.`,
    };
  }
  if (extraCents) {
    const detail = `The card paid ${money(extraCents)} more than was asked. The sale is marked for the owner.`;
    return { ...caution, title: "Approved for more", detail };
  }
  const title = attempt.refund ? "Refunded" : "Approved";
  return {
    icon: "checkmark-circle-outline",
    tone: "success",
    title,
    detail: `${attempt.refund ? "Back to" : "Paid by"} ${cardName(outcome)}`,
  };
}

function describeEnd({ attempt, outcome }) {
  const detail = `${outcome.reason} Nothing was ${attempt.refund ? "refunded" : "charged"}.`;
  if (outcome.status === "cancelled") return { icon: "close-circle-outline", title: "Cancelled", detail };
  if (outcome.status === "failed")
    return { icon: "close-circle-outline", tone: "danger", title: "Not approved", detail };
  return { icon: "unlink-outline", tone: "danger", title: "Reader disconnected", detail };
}

/** `{ icon, tone, title, detail }` for one of the card desk's views. */
export function describeView(view, money) {
  const { phase, prompt, question, cancelling, outcome } = view;
  if (phase === "unresolved") return CHECK_READER;
  if (phase === "ended") return outcome.status === "succeeded" ? describeApproval(view, money) : describeEnd(view);
  if (phase === "checking") {
    const detail = "Keep the reader on and close by. Don't run the card again yet.";
    return { icon: "sync-outline", tone: "warning", title: "Checking with the reader", detail };
  }
  if (question)
    return {
      icon: "help-circle-outline",
      tone: "warning",
      title: question.text,
      detail: "The reader is waiting for your answer",
    };
  if (cancelling) return { title: "Cancelling", detail: "Waiting for the reader to confirm" };
  if (phase === "starting") return { title: "Getting the reader ready", detail: "One moment" };
  return { title: prompt ?? "Follow the reader's screen", detail: "Waiting for the reader" };
}
