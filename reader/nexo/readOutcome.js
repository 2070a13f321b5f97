import { limits } from "../../domain/core/limits.js";
import { decimalsOf } from "../../domain/money/currency.js";
import { cancelled, failed, neverArrived, unknown } from "../outcomes.js";
import { readSlip } from "./readSlip.js";
import { textOf } from "./readValues.js";
import { categoryOf, transactionIdOf } from "./requests.js";

const REASONS = new Map([
  ["Refusal", "The bank declined the card."],
  ["InvalidCard", "The card could not be used."],
  ["WrongPIN", "The PIN was wrong."],
  ["Busy", "The reader was busy with something else."],
  ["InsertedCard", "A card was left in the reader."],
  ["PaymentRestriction", "This card is not allowed for this purchase."],
  ["UnreachableHost", "The reader could not reach the bank."],
  ["NotAllowed", "The reader does not allow this."],
  ["NotFound", "The reader could not find the original payment."],
]);
const BANK_REASONS = [
  [/NOT_ENOUGH_BALANCE/, "The card does not have enough funds."],
  [/BLOCK_CARD/, "The card is blocked."],
  [/CARD_EXPIRED/, "The card has expired."],
  [/INVALID_AMOUNT/, "The bank would not accept this amount."],
];
const BRANDS = new Map(
  Object.entries({
    visa: "Visa",
    mc: "Mastercard",
    mastercard: "Mastercard",
    maestro: "Maestro",
    amex: "American Express",
    discover: "Discover",
    diners: "Diners Club",
    jcb: "JCB",
    cup: "UnionPay",
  }),
);

// These say nothing about the payment, so its reversal is worth another try.
const PASSING = [
  "Busy",
  "DeviceOut",
  "InProgress",
  "InsertedCard",
  "LoggedOut",
  "UnavailableDevice",
  "UnreachableHost",
];

function readFailure({ ErrorCondition: condition, AdditionalResponse: detail }, { reverse }) {
  if (condition === "Aborted" || condition === "Cancel") return cancelled();
  const fromBank = BANK_REASONS.find(([pattern]) => pattern.test(textOf(detail, 5000) ?? ""))?.[1];
  const outcome = failed(fromBank ?? REASONS.get(condition) ?? "The reader could not finish.");
  return reverse && !PASSING.includes(condition) ? { ...outcome, cannotReverse: true } : outcome;
}

function minorUnits(amount, currency) {
  if (typeof amount !== "number" && typeof amount !== "string") return null;
  const cents = Math.round(Number(amount) * 10 ** decimalsOf(currency));
  return cents > 0 && cents <= limits.amountCents ? cents : null;
}

/** A tip or surcharge counts only as far as the card paid more than was asked. */
function readExtras(amounts, excessCents, currency) {
  const feeCents = Math.min(minorUnits(amounts?.TotalFeesAmount, currency) ?? 0, excessCents);
  const tipCents = Math.min(minorUnits(amounts?.TipAmount, currency) ?? 0, excessCents - feeCents);
  return { ...(tipCents > 0 && { tipCents }), ...(feeCents > 0 && { feeCents }) };
}

// Only the last four digits are kept, even from a reader that fails to mask the rest.
function readCard(result) {
  const card = result?.PaymentInstrumentData?.CardData;
  const brand = textOf(card?.PaymentBrand, 30);
  return {
    brand: BRANDS.get(brand?.toLowerCase()) ?? brand,
    last4: textOf(card?.MaskedPan)?.match(/\d{4}$/)?.[0],
    approvalCode: textOf(result?.PaymentAcquirerData?.ApprovalCode, 20),
  };
}

/** What a Payment or Reversal response means for the request that asked for `cents`. Any doubt is unknown. */
export function readOutcome(response, cents, request) {
  const body = response?.[`${categoryOf(request)}Response`];
  const result = body?.Response?.Result;
  const echoedId = body?.SaleData?.SaleTransactionID?.TransactionID;
  // Release 0.1 sent the id with its hyphens.
  if (![undefined, transactionIdOf(request.paymentId), request.paymentId].includes(echoedId)) return unknown();
  if (result === "Failure") return readFailure(body.Response, request);
  if (result !== "Success" && result !== "Partial") return unknown();

  const { TransactionID, TimeStamp } = body.POIData?.POITransactionID ?? {};
  const amounts = body.PaymentResult?.AmountsResp;
  const stated = request.reverse ? body.ReversedAmount : amounts?.AuthorizedAmount;
  // A reader that names no amount may have reversed it all, so that answers only a request for it all.
  const wholeReversal =
    request.reverse &&
    cents === (request.original?.amountCents ?? cents) &&
    result === "Success" &&
    stated === undefined;
  const amountCents = wholeReversal ? cents : minorUnits(stated, request.currency);
  const processorRef = textOf(TransactionID) ?? (request.reverse ? request.original.processorRef : undefined);
  const matches = request.reverse || (echoedId && (amounts?.Currency ?? request.currency) === request.currency);
  if (!matches || !amountCents || !processorRef) return unknown();

  const timestamp = textOf(TimeStamp, 40);
  return {
    status: "succeeded",
    amountCents,
    processorRef,
    timestamp,
    ...readCard(body.PaymentResult),
    ...readExtras(amounts, amountCents - cents, request.currency),
    slip: readSlip(body.PaymentReceipt),
  };
}

/** What a TransactionStatus response means. Its own Success says only that the request was found. */
export function readStatus(response, cents, request, { trustNotFound, mayYetArrive }) {
  const { Response: found, RepeatedMessageResponse: repeated } = response?.TransactionStatusResponse ?? {};
  if (found?.Result === "Success")
    return readOutcome(repeated?.RepeatedResponseMessageBody ?? repeated, cents, request);
  return found?.ErrorCondition === "NotFound" && trustNotFound ? { ...neverArrived(), mayYetArrive } : unknown();
}

export const saysLoggedOut = (response, category) =>
  response?.[`${category}Response`]?.Response?.ErrorCondition === "LoggedOut";
