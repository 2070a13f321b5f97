import { PRACTICE_READER } from "../../reader/createLocalReader.js";
import { serviceIdOf } from "../../reader/nexo/requests.js";
import { isPracticeReader, isSameReader } from "../../reader/readerIds.js";

/*
 * An attempt is one request to a reader, kept on the phone until its outcome is in the queue:
 * `{ id, saleId, method, amountCents, currency, readerId, startedAt, stage, askTip?, refund? }`. Its stages:
 *
 *   unsent      the reader has not been asked
 *   sent        the reader may have been asked
 *   unresolved  the reader gave no answer, so the cashier must check it
 *   closed      it is recorded as not approved, and a late approval would still count
 */
export const CARD_ATTEMPTS = "cardAttempts";

/** The change that records an attempt as pending, or its outcome. */
export function changeFor({ id, saleId, method, amountCents, readerId, refund }, outcome) {
  const succeeded = outcome.status === "succeeded";
  const cannotReverse = refund && (outcome.cannotReverse || !refund.reverse);
  const shared = {
    status: succeeded || outcome.status === "pending" ? outcome.status : "failed",
    processorRef: outcome.processorRef,
    approvalCode: outcome.approvalCode,
    declineReason: outcome.reason,
    reader: readerId && { id: readerId, serviceId: id && serviceIdOf(id), timestamp: outcome.timestamp, cannotReverse },
    slip: outcome.slip,
    practice: isPracticeReader(readerId),
    alreadyTaken: succeeded,
  };
  if (refund) return { type: "refund.settle", data: { refundId: refund.id, paymentId: refund.paymentId, ...shared } };

  const card = { brand: outcome.brand, last4: outcome.last4, tipCents: outcome.tipCents, feeCents: outcome.feeCents };
  return {
    type: "payment.record",
    data: { id, saleId, method, amountCents: outcome.amountCents ?? amountCents, ...card, ...shared },
  };
}

/** What a CardReader is told of an attempt. */
export const requestFor = ({ id, currency, askTip, refund }) => ({
  paymentId: id,
  currency,
  askTip,
  original: refund?.original,
  reverse: refund?.reverse,
});

/** The reader that returns `part`, one of `openCardReturns`. A practice payment never goes to a real one. */
export const readerForReturn = ({ practice, payment }, pairedId) =>
  practice && !(isPracticeReader(pairedId) && isSameReader(payment.reader?.id, pairedId))
    ? PRACTICE_READER.id
    : pairedId;

/**
 * A reversal names the payment, and so can pay only its card. A plain refund pays whichever card is presented,
 * so it is used only once this reader has refused the reversal, or when there is no reference to name.
 */
export const canReverse = ({ payment, reader }, readerId) =>
  Boolean(payment.processorRef && payment.reader?.timestamp) &&
  !(reader?.cannotReverse && isSameReader(reader.id, readerId));

/** The `refund` of an attempt to return `part`. */
export function refundOf(part, readerId) {
  const { id: paymentId, processorRef, amountCents, reader } = part.payment;
  const original = { processorRef, amountCents, timestamp: reader?.timestamp };
  return { id: part.refundId, paymentId, original, reverse: canReverse(part, readerId) };
}

/** A pending payment that another phone began, as an attempt that can be recorded by hand. */
export const attemptOfPayment = ({ id, saleId, method, amountCents }) => ({ id, saleId, method, amountCents });

/** The same for one of `openCardReturns`. */
export const attemptOfReturn = ({ refundId, payment, amountCents }) => ({
  saleId: payment.saleId,
  amountCents,
  refund: { id: refundId, paymentId: payment.id },
});
