import { amountText } from "../../domain/money/currency.js";

// Every phone is the same till to a reader, so any of them can ask after a request.
const SALE_ID = "Chairside";
const SOFTWARE = { ManufacturerID: SALE_ID, ApplicationName: SALE_ID, SoftwareVersion: "1", CertificationCode: "None" };
const ID_LENGTH = 10;

/** A ServiceID from a random UUID. A payment's comes from its own id, so it outlives a restart. */
export const serviceIdOf = (uuid) =>
  (BigInt(`0x${uuid.replace(/-/g, "")}`) % 36n ** BigInt(ID_LENGTH)).toString(36).padStart(ID_LENGTH, "0");

export const categoryOf = (request) => (request.reverse ? "Reversal" : "Payment");

const majorUnits = (cents, currency) => Number(amountText(cents, currency));

const referenceTo = (request) => ({
  MessageCategory: categoryOf(request),
  SaleID: SALE_ID,
  ServiceID: serviceIdOf(request.paymentId),
});

/*
 * Each builder gives `{ category, body }`. `envelope` adds the header.
 */

export const login = (at) => ({
  category: "Login",
  body: { DateTime: at, SaleSoftware: SOFTWARE, OperatorLanguage: "en" },
});

/** A UUID is one character more than a terminal allows here, so its hyphens go. */
export const transactionIdOf = (paymentId) => paymentId.replace(/-/g, "");

// The standard has no field for either, so these are in Adyen's words.
function acquirerDataOf({ reverse, currency, askTip }) {
  if (reverse) return `currency=${currency}`;
  return askTip ? "tenderOption=AskGratuity" : undefined;
}

/** A payment, or with `original` its refund or reversal. It has no TipAmount, or the reader would ask for a tip again. */
export function transaction(cents, request, at) {
  const { paymentId, currency, original } = request;
  const SaleData = {
    SaleTransactionID: { TransactionID: transactionIdOf(paymentId), TimeStamp: at },
    SaleToAcquirerData: acquirerDataOf(request),
  };
  const OriginalPOITransaction = original?.timestamp
    ? { POITransactionID: { TransactionID: original.processorRef, TimeStamp: original.timestamp } }
    : undefined;
  const AmountsReq = { Currency: currency, RequestedAmount: majorUnits(cents, currency) };

  const body = request.reverse
    ? { SaleData, OriginalPOITransaction, ReversedAmount: AmountsReq.RequestedAmount, ReversalReason: "MerchantCancel" }
    : {
        SaleData,
        PaymentTransaction: { AmountsReq, OriginalPOITransaction },
        PaymentData: { PaymentType: original ? "Refund" : "Normal" },
      };
  return { category: categoryOf(request), body };
}

export const abort = (request) => ({
  category: "Abort",
  body: { MessageReference: referenceTo(request), AbortReason: "MerchantAbort" },
});

export const status = (request) => ({
  category: "TransactionStatus",
  body: { MessageReference: referenceTo(request) },
});

const header = ({ version, poiId }, fields) => ({ ProtocolVersion: version, SaleID: SALE_ID, POIID: poiId, ...fields });

/** `to` is the reader's `{ version, poiId }`. */
export const envelope = ({ category, body }, serviceId, to) => ({
  SaleToPOIRequest: {
    MessageHeader: header(to, {
      MessageClass: "Service",
      MessageCategory: category,
      MessageType: "Request",
      ServiceID: serviceId,
    }),
    [`${category}Request`]: body,
  },
});

const deviceAnswer = (category, { serviceId, deviceId }, to, body) => ({
  SaleToPOIResponse: {
    MessageHeader: header(to, {
      MessageClass: "Device",
      MessageCategory: category,
      MessageType: "Response",
      ServiceID: serviceId?.slice(0, ID_LENGTH),
      DeviceID: deviceId?.slice(0, ID_LENGTH),
    }),
    [`${category}Response`]: body,
  },
});

const SUCCESS = { Result: "Success" };
const shown = ({ toAnswer }) => toAnswer.map((output) => ({ ...output, Response: SUCCESS }));

/** The answer to a Display message, from what `readMessage` made of it. */
export const displayAnswer = (display, to) => deviceAnswer("Display", display, to, { OutputResult: shown(display) });

/** The answer to a request for input: the fields that were `entered`, or with null that nobody can enter any. */
export function inputAnswer(input, to, entered) {
  const result = entered
    ? { Response: SUCCESS, Input: { InputCommand: input.command, ...entered } }
    : { Response: { Result: "Failure", ErrorCondition: "UnavailableDevice" } };
  return deviceAnswer("Input", input, to, {
    OutputResult: shown(input)[0],
    InputResult: { ...input.target, ...result },
  });
}
