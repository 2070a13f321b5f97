import { DAY, toMs } from "../../domain/time/units.js";
import { PRACTICE_READER } from "../../reader/createLocalReader.js";
import { serviceIdOf } from "../../reader/nexo/requests.js";

/*
 * An attempt is one request to a reader, kept on the phone until its outcome is in the queue:
 * `{ id, saleId, method, amountCents, currency, readerId, startedAt, stage, refund? }`. Its stages:
 *
 *   unsent      the reader has not been asked
 *   sent        the reader may have been asked
 *   unresolved  the reader gave no answer, so the cashier must check it
 *   closed      the cashier recorded "not approved", and a late approval would still count
 */
export const CARD_ATTEMPTS = "cardAttempts";

/** The change that records an attempt as pending, or its outcome. */
export function changeFor({ id, saleId, method, amountCents, readerId, refund }, outcome) {
  const succeeded = outcome.status === "succeeded";
  const shared = {
    status: succeeded || outcome.status === "pending" ? outcome.status : "failed",
    processorRef: outcome.processorRef,
    approvalCode: outcome.approvalCode,
    declineReason: outcome.reason,
    reader: readerId && { id: readerId, serviceId: id && serviceIdOf(id), timestamp: outcome.timestamp },
    practice: readerId === PRACTICE_READER.id,
    alreadyTaken: succeeded,
  };
  if (refund) return { type: "refund.settle", data: { refundId: refund.id, paymentId: refund.paymentId, ...shared } };

  const card = { brand: outcome.brand, last4: outcome.last4 };
  return {
    type: "payment.record",
    data: { id, saleId, method, amountCents: outcome.amountCents ?? amountCents, ...card, ...shared },
  };
}

/** What a CardReader is told of an attempt. */
export const requestFor = ({ id, currency, refund }) => ({
  paymentId: id,
  currency,
  original: refund?.original,
  reverse: refund?.reverse,
});

/**
 * The `refund` of an attempt to return `part`, one of `openCardReturns`. A whole, recent payment is
 * reversed, so that it never reaches the client's statement. After a failure it is refunded instead.
 */
export function refundOf({ refundId, payment, amountCents, status }, readerId, now) {
  const original = { processorRef: payment.processorRef, timestamp: payment.reader?.timestamp };
  const reversible =
    Boolean(original.timestamp) && payment.reader.id === readerId && now - toMs(payment.createdAt) < DAY;
  const reverse = reversible && status === "due" && amountCents === payment.amountCents;
  return { id: refundId, paymentId: payment.id, original, reverse };
}

/** A pending payment that another phone began, as an attempt that can be recorded by hand. */
export const attemptOfPayment = ({ id, saleId, method, amountCents }) => ({ id, saleId, method, amountCents });

/** The same for one of `openCardReturns`. */
export const attemptOfReturn = ({ refundId, payment, amountCents }) => ({
  saleId: payment.saleId,
  amountCents,
  refund: { id: refundId, paymentId: payment.id },
});
