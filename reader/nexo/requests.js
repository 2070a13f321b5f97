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

/** A payment, or with `original` its refund or reversal. It has no TipAmount, or the reader would ask for a tip again. */
export function transaction(cents, request, at) {
  const { paymentId, currency, original } = request;
  const SaleData = { SaleTransactionID: { TransactionID: paymentId, TimeStamp: at } };
  const OriginalPOITransaction = original?.timestamp
    ? { POITransactionID: { TransactionID: original.processorRef, TimeStamp: original.timestamp } }
    : undefined;
  const AmountsReq = { Currency: currency, RequestedAmount: majorUnits(cents, currency) };

  const body = request.reverse
    ? { SaleData, OriginalPOITransaction, ReversalReason: "MerchantCancel" }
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

const header = (fields) => ({ ProtocolVersion: "3.0", SaleID: SALE_ID, ...fields });

export const envelope = ({ category, body }, { serviceId, poiId }) => ({
  SaleToPOIRequest: {
    MessageHeader: header({
      MessageClass: "Service",
      MessageCategory: category,
      MessageType: "Request",
      ServiceID: serviceId,
      POIID: poiId,
    }),
    [`${category}Request`]: body,
  },
});

/** The answer to a Display message, from what `readMessage` made of it. */
export const displayAnswer = ({ serviceId, deviceId, toAnswer }, poiId) => ({
  SaleToPOIResponse: {
    MessageHeader: header({
      MessageClass: "Device",
      MessageCategory: "Display",
      MessageType: "Response",
      ServiceID: serviceId?.slice(0, ID_LENGTH),
      DeviceID: deviceId?.slice(0, ID_LENGTH),
      POIID: poiId,
    }),
    DisplayResponse: { OutputResult: toAnswer.map((output) => ({ ...output, Response: { Result: "Success" } })) },
  },
});
