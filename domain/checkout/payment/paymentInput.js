import { z } from "zod";

import { maskTypedReference } from "../../core/cardNumbers.js";
import { cents, id, maskedText, optionalText, plainText } from "../../core/fields.js";
import { limits } from "../../core/limits.js";
import { knownCodeText } from "../sale/coupons.js";
import { withoutExtras } from "../sale/readerExtras.js";

export const METHOD_NAMES = {
  cash: "Cash",
  check: "Check",
  card_reader: "Card reader",
  card_manual: "Manual card",
  gift_card: "Gift card",
  credit: "Credit",
};

export const isCard = ({ method }) => method === "card_reader" || method === "card_manual";

/** A gift card or credit moves no money: it spends what was paid earlier. */
export const isStoredValue = ({ method }) => method === "gift_card" || method === "credit";

/** Stored value that was spent once already, and that a phone returns to a restored server. */
export const isReturnedSpending = ({ method, giftCardId, restored, alreadyTaken }) =>
  alreadyTaken === true && Boolean(method === "gift_card" ? giftCardId : method === "credit" && restored);

const LAST_FOUR = "Enter the card's last four digits.";

const STORED_AS = { unknown: "pending", cancelled: "failed" };

export const cardStatus = z
  .enum(["pending", "succeeded", "failed", "unknown", "cancelled"], "The status is pending, succeeded or failed.")
  .transform((status) => STORED_AS[status] ?? status);

const slipText = maskedText("A line of the card slip", limits.slipLineLength);

/** What a reader or terminal reports. A card's number has no place here. */
export const cardDetails = {
  processorRef: plainText("The processor's reference", 200).min(1, "The processor's reference is required.").nullish(),
  approvalCode: maskedText("The approval code", 40).nullish(),
  declineReason: maskedText("The reason", 500).nullish(),
  reader: z
    .object({
      id: maskedText("The reader's id", 200).min(1, "The reader's id is required."),
      serviceId: optionalText("The reader's service id", 40).nullish(),
      timestamp: optionalText("The reader's timestamp", 60).nullish(),
      cannotReverse: z.boolean().optional(),
    })
    .nullish(),
  // The lines that the card's bank wants on the client's receipt.
  slip: z
    .array(z.object({ label: slipText, value: slipText }))
    .max(limits.slipLines, `A card slip can have at most ${limits.slipLines} lines.`)
    .nullish(),
};

export const paymentInput = z
  .object({
    id,
    saleId: id,
    method: z.enum(Object.keys(METHOD_NAMES), "Pay by card_reader, card_manual, cash, check, gift_card or credit."),
    amountCents: cents("The amount"),
    status: cardStatus,
    tipCents: cents("The reader's tip").optional(),
    feeCents: cents("The surcharge").optional(),
    tenderedCents: cents("The cash handed over").nullish(),
    checkNumber: maskedText("The check number", 40).nullish(),
    giftCardCode: knownCodeText("The gift card's code").nullish(),
    // In place of the code, for spending that a phone returns to a restored server.
    giftCardId: id.nullish(),
    restored: z.boolean().optional(),
    brand: maskedText("The card's brand", 40).nullish(),
    last4: z.string(LAST_FOUR).max(4, LAST_FOUR).nullish(),
    ...cardDetails,
    practice: z.boolean().optional(),
    alreadyTaken: z.boolean().optional(),
  })
  .overwrite(maskTypedReference)
  .refine((data) => isCard(data) || data.status === "succeeded", {
    path: ["status"],
    error: "Only a card payment can be pending or failed.",
  })
  .refine((data) => isCard(data) || isReturnedSpending(data) || !data.practice, {
    path: ["practice"],
    error: "Only a card payment can be for practice.",
  })
  .refine(
    (data) => !(data.tipCents || data.feeCents) || (data.method === "card_reader" && data.status === "succeeded"),
    {
      path: ["tipCents"],
      error: "Only an approved card reader payment can add a tip or a surcharge.",
    },
  )
  .refine((data) => withoutExtras(data) >= 0, {
    path: ["tipCents"],
    error: "The tip and the surcharge are part of the amount, so they cannot be more than it.",
  })
  // A gift card's code may end in letters.
  .refine((data) => data.method === "gift_card" || /^\d{4}$/.test(data.last4 ?? "0000"), {
    path: ["last4"],
    error: LAST_FOUR,
  })
  .refine((data) => data.amountCents > 0 || data.method === "cash" || data.status === "failed", {
    path: ["amountCents"],
    error: "Enter an amount above 0.",
  })
  .refine((data) => (data.tenderedCents ?? data.amountCents) >= data.amountCents, {
    path: ["tenderedCents"],
    error: "The cash handed over cannot be less than the payment.",
  })
  .refine((data) => data.method !== "gift_card" || data.giftCardCode || isReturnedSpending(data), {
    path: ["giftCardCode"],
    error: "Enter the gift card's code.",
  });
