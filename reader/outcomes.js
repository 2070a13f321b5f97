/*
 * A CardReader has these methods. docs/card-reader.md describes them for someone adding a driver.
 *
 *   scan({ onFound })            the readers nearby as { id, name, rssi }, strongest first
 *   connect(id), disconnect()    connect throws a problem from problems.js
 *   battery()                    0 to 100, or null
 *   charge(cents, request)       an outcome; `request` is { paymentId, currency, askTip, onProgress, onQuestion }
 *   refund(cents, request)       the same, with `original` and `reverse` in the request
 *   cancel(request)              asks the reader to stop; the outcome still comes from charge or recover
 *   recover(cents, request)      asks once how an earlier request ended; `request.age` is in milliseconds
 *   listen(handlers)             { onDisconnect, onLateReply }
 *
 * An outcome's status is succeeded, failed, cancelled, disconnected (nothing was sent) or unknown.
 * A success has amountCents and processorRef, and may have timestamp, brand, last4, approvalCode and slip.
 * Its tipCents and feeCents, if any, are parts of its amount. A failure has a reason. It may say cannotReverse,
 * when only a plain refund is left, or mayYetArrive, when the request could still be on its way.
 * onQuestion gets { text, answer(yes) } when the reader asks the cashier something, and null when that is over.
 */

export const unknown = () => ({ status: "unknown" });

export const failed = (reason) => ({ status: "failed", reason });

export const cancelled = () => ({ status: "cancelled", reason: "It was cancelled." });

export const disconnected = () => ({ status: "disconnected", reason: "The reader was disconnected." });

export const neverArrived = () => failed("The request never reached the reader.");
