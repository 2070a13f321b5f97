import { z } from "zod";

import { maskTypedReference } from "../../core/cardNumbers.js";
import { cents, id, optionalText } from "../../core/fields.js";
import { deriveId } from "../../core/ids.js";
import { limits } from "../../core/limits.js";
import { clash, forbidden, invalid, notFound } from "../../core/refusal.js";
import { sum } from "../../money/arithmetic.js";
import { moveCredit } from "../sale/credit.js";
import { moveGiftBalance } from "../sale/giftCards.js";
import { cardDetails, cardStatus, isCard } from "../payment/paymentInput.js";
import { saleDetails } from "../sale/queries.js";
import { withoutBlanks } from "../payment/recordPayment.js";
import { checkWayBack, openCardReturns, OTHER_WAYS_BACK, planRefund, planReturns } from "./refundPlan.js";
import { reverseLines } from "./reverseLines.js";
import { linesOf } from "../sale/saleLines.js";
import { distinctBy, quantity } from "../sale/saleInput.js";
import { cardInProgress, notOpen } from "../sale/saveSale.js";
import { mayHandle, notTheirSale, Scrutiny } from "../sale/Scrutiny.js";

const reason = optionalText("The reason", 500).optional();

const wayBack = z.enum(OTHER_WAYS_BACK, "A refund goes back the way it came, or by cash, check or credit.").nullish();

// What the cashier was shown, and so will hand back.
const expectedCents = cents("The expected amount").optional();

const changedMeanwhile = () => clash("sale_changed", "This sale has changed on another phone. Look at it again.");

function checkExpected(data, amountCents) {
  if ((data.expectedCents ?? amountCents) !== amountCents) throw changedMeanwhile();
}

const refundInProgress = () =>
  clash("refund_pending", "A card refund for this sale is in progress. Finish or cancel it first.");

/** The sale's details, once it is known that no card is in the middle of moving money for it. */
function* unlockedDetails(ctx, saleId) {
  const sale = yield* ctx.need("sales", saleId);
  if (!mayHandle(ctx.actor, sale)) throw notTheirSale();
  const details = yield* saleDetails(ctx, saleId);
  if (details.pending) throw cardInProgress();
  if (openCardReturns(details).some(({ status }) => status === "pending")) throw refundInProgress();
  return details;
}

/** Stores a refund of kind "items", "void" or "excess", and gives the sale with what cards are still owed. */
export function* payBack(ctx, { sale, payments }, fields) {
  const { returns } = ctx.put("refunds", {
    saleId: sale.id,
    lines: [],
    netCents: 0,
    taxCents: 0,
    tipCents: 0,
    ...fields,
    practice: sale.practice,
    createdAt: ctx.at,
    createdBy: ctx.actor.staffId,
  });
  for (const { paymentId, method, amountCents } of returns) {
    const { giftCardId } = payments.find((payment) => payment.id === paymentId);
    if (method === "gift_card") yield* moveGiftBalance(ctx, giftCardId, amountCents);
    if (method === "credit") yield* moveCredit(ctx, sale.clientId, amountCents);
  }
  const owed = sum(returns, ({ status, amountCents }) => (status === "succeeded" ? 0 : amountCents));
  return { ...sale, refundDueCents: sale.refundDueCents + owed };
}

/** Pays back a planned refund of lines or the tip, and undoes what paying for them did. */
export function* refundItems(ctx, details, refund) {
  const sale = yield* payBack(ctx, details, refund);
  yield* reverseLines(ctx, sale, refund);

  const allBack = (yield* linesOf(ctx, sale.id)).every(({ qty, refundedQty }) => refundedQty === qty);
  ctx.put("sales", {
    ...sale,
    status: allBack ? "refunded" : "paid",
    refundedCents: sale.refundedCents + refund.amountCents,
    tipRefunded: sale.tipRefunded || refund.tipCents > 0,
  });
}

/** Returns money that bought nothing: a voided sale's payments, or an overpayment. */
function* returnUnspent(ctx, details, kind, amountCents) {
  if (amountCents === 0) return details.sale;
  const returns = planReturns(details, amountCents, { latestFirst: true });
  return yield* payBack(ctx, details, { id: deriveId("refund", ctx.changeId), kind, amountCents, returns });
}

const alreadyReturned = () => clash("refund_settled", "That refund has already gone through.");

/** For a card's share that the card would not take back. */
function* sendAnotherWay(ctx, refund, part, { method, status }) {
  ctx.require("refund", "Only the owner can choose how a refund goes back.");
  if (status !== "succeeded") throw invalid("Only a card refund can be pending or failed.", "status");
  if (part.status === "succeeded") throw alreadyReturned();
  if (part.practice) throw forbidden("A practice payment cannot be refunded with real money.");
  const { sale } = yield* unlockedDetails(ctx, refund.saleId);
  checkWayBack(sale, method);
  if (method === "credit") yield* moveCredit(ctx, sale.clientId, part.amountCents);
}

function* noteReturnedTwice(ctx, { saleId }) {
  const scrutiny = new Scrutiny(ctx, true);
  scrutiny.note("A refund that was given another way also went back to the card.");
  yield* scrutiny.store(yield* ctx.need("sales", saleId));
}

export const refundChanges = {
  "sale.void": {
    who: "member",
    input: z.object({ id, reason, expectedCents }),
    describe: () => "Void a sale",
    *apply(ctx, data) {
      const details = yield* unlockedDetails(ctx, data.id);
      if (details.sale.status !== "open") throw notOpen(details.sale);
      checkExpected(data, details.paidCents);
      const sale = yield* returnUnspent(ctx, details, "void", details.paidCents);
      ctx.put("sales", { ...sale, status: "voided", voidedAt: ctx.at, voidReason: data.reason ?? "" });
    },
  },

  "sale.refund": {
    who: "refund",
    refusal: "Only the owner can give refunds.",
    input: z.object({
      id,
      saleId: id,
      reason,
      expectedCents,
      method: wayBack,
      refundTip: z.boolean().optional(),
      lines: z
        .array(z.object({ lineId: id, qty: quantity, damaged: z.boolean().optional() }))
        .max(limits.linesPerSale)
        .refine(
          distinctBy(({ lineId }) => lineId),
          "Name each line once.",
        ),
    }),
    describe: () => "Give a refund",
    *apply(ctx, data) {
      const earlier = yield* ctx.get("refunds", data.id);
      if (earlier?.saleId === data.saleId) return;
      if (earlier) throw clash("id_in_use", "That refund id belongs to another sale.");

      const details = yield* unlockedDetails(ctx, data.saleId);
      const refund = { id: data.id, kind: "items", reason: data.reason ?? "", ...planRefund(details, data) };
      checkExpected(data, refund.amountCents);
      yield* refundItems(ctx, details, refund);
    },
  },

  /**
   * Moves one card's share of a refund along. Record "pending" before asking the reader.
   * With a `method`, the share went back that way instead.
   */
  "refund.settle": {
    who: "member",
    input: z
      .object({
        refundId: id,
        paymentId: id,
        status: cardStatus,
        method: wayBack,
        ...cardDetails,
        practice: z.boolean().optional(),
        alreadyTaken: z.boolean().optional(),
      })
      .overwrite(maskTypedReference),
    describe: () => "Record a card refund",
    carriesMoney: ({ alreadyTaken, status, method }) => alreadyTaken === true && status === "succeeded" && !method,
    *apply(ctx, { refundId, paymentId, practice, alreadyTaken: _taken, ...outcome }) {
      const refund = yield* ctx.need("refunds", refundId);
      if (refund.createdBy !== ctx.actor.staffId) ctx.require("refund", "Only the owner can give refunds.");
      const part = refund.returns.find((entry) => entry.paymentId === paymentId);
      if (!part) throw notFound("That payment is not part of this refund.");
      if (practice && !part.practice) throw forbidden("The practice reader cannot refund a real payment.");
      if (outcome.method) yield* sendAnotherWay(ctx, refund, part, outcome);

      if (part.status === "succeeded") {
        if (outcome.status !== "succeeded") throw alreadyReturned();
        const isAnother = part.processorRef && outcome.processorRef && part.processorRef !== outcome.processorRef;
        if (!isCard(part) || isAnother) yield* noteReturnedTwice(ctx, refund);
        return;
      }
      // An older attempt's failure must not unlock the one that a reader is working on.
      const fromOtherAttempt = outcome.reader && outcome.reader.serviceId !== part.reader?.serviceId;
      if (outcome.status === "failed" && part.status === "pending" && fromOtherAttempt) return;
      if (outcome.status === "pending") yield* unlockedDetails(ctx, refund.saleId);
      if (
        part.status === "failed" &&
        outcome.status === "succeeded" &&
        !(outcome.processorRef || outcome.approvalCode || outcome.method)
      ) {
        throw invalid("A failed refund can only succeed with a reference or an approval code.", "approvalCode");
      }

      const settledAt = outcome.status === "succeeded" ? ctx.at : null;
      const settled = { ...part, declineReason: undefined, ...withoutBlanks({ ...outcome, settledAt }) };
      ctx.put("refunds", { ...refund, returns: refund.returns.map((entry) => (entry === part ? settled : entry)) });
      if (outcome.status !== "succeeded") return;
      const sale = yield* ctx.need("sales", refund.saleId);
      ctx.put("sales", { ...sale, refundDueCents: sale.refundDueCents - part.amountCents });
    },
  },

  "sale.review": {
    who: "refund",
    refusal: "Only the owner can review a sale.",
    input: z.object({ id, expectedCents, refundExcess: z.boolean().optional() }),
    describe: ({ refundExcess }) => (refundExcess ? "Refund an overpayment" : "Mark a sale as reviewed"),
    *apply(ctx, data) {
      let sale = yield* ctx.need("sales", data.id);
      checkExpected(data, sale.overpaidCents);
      if (data.refundExcess) {
        if (!sale.overpaidCents) throw clash("not_refundable", "This sale has no overpayment to refund.");
        const details = yield* unlockedDetails(ctx, sale.id);
        sale = { ...(yield* returnUnspent(ctx, details, "excess", sale.overpaidCents)), overpaidCents: 0 };
      }
      ctx.put("sales", { ...sale, needsReview: false, reviewedAt: ctx.at });
    },
  },
};
