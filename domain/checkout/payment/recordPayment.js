import { clash, forbidden, invalid } from "../../core/refusal.js";
import { sum } from "../../money/arithmetic.js";
import { formatMoney } from "../../money/currency.js";
import { closeSale } from "../sale/closeSale.js";
import { codeKey } from "../../core/codes.js";
import { moveGiftBalance, spendableGiftCard } from "../sale/giftCards.js";
import { isReturnedGiftSpending, METHOD_NAMES, paymentInput } from "./paymentInput.js";
import { checkStillAvailable, linesOf } from "../sale/saleLines.js";
import { cardInProgress, divertPayments, notOpen } from "../sale/saveSale.js";
import { mayHandle, notTheirSale, Scrutiny } from "../sale/Scrutiny.js";
import { balanceOf } from "../sale/totals.js";

/** Nothing has changed hands with an amount of 0, a card that was not approved, or a gift card not yet spent. */
const isAlreadyTaken = (data) =>
  data.alreadyTaken === true &&
  data.status === "succeeded" &&
  data.amountCents > 0 &&
  (data.method !== "gift_card" || isReturnedGiftSpending(data));

export const withoutBlanks = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null && value !== undefined));

function* balanceNow(ctx, sale) {
  return balanceOf(sale.totalCents, yield* ctx.find("payments", "saleId", sale.id));
}

function* money(ctx, cents) {
  return formatMoney(cents, (yield* ctx.business()).currency);
}

/** What has been taken beyond the sale's total, or for a voided sale at all, and not given back. */
export function* overpaymentOf(db, sale) {
  const { paidCents } = yield* balanceNow(db, sale);
  const refunds = yield* db.find("refunds", "saleId", sale.id);
  const returned = sum(refunds, ({ kind, amountCents }) => (kind === "items" ? 0 : amountCents));
  return Math.max(0, paidCents - returned - (sale.status === "voided" ? 0 : sale.totalCents));
}

/** Takes a succeeded payment into its sale, which may close or turn out overpaid. */
function* countPayment(ctx, scrutiny, before, payment) {
  // A late approval was begun earlier than the payments it follows, so dates cannot give this order.
  const payments = yield* ctx.find("payments", "saleId", before.id);
  ctx.put("payments", { ...payment, turn: payments.filter(({ status }) => status === "succeeded").length });

  let sale = before;
  if (sale.status === "open") {
    sale = { ...sale, practice: sale.practice || payment.practice };
    if ((yield* balanceNow(ctx, sale)).dueCents === 0) sale = yield* closeSale(ctx, scrutiny, sale);
  }
  const overpaidCents = yield* overpaymentOf(ctx, sale);
  if (overpaidCents > before.overpaidCents) scrutiny.note(`It was overpaid by ${yield* money(ctx, overpaidCents)}.`);
  return yield* scrutiny.store({ ...sale, overpaidCents });
}

function* checkPayable(ctx, scrutiny, sale, { amountCents }) {
  if (!mayHandle(ctx.actor, sale)) scrutiny.object(notTheirSale(), "A colleague took a payment for it.");
  if (sale.status !== "open") scrutiny.object(notOpen(sale), `It was ${sale.status} on another phone.`);
  const { dueCents, pending } = yield* balanceNow(ctx, sale);
  if (pending) scrutiny.object(cardInProgress(), "A card payment was in progress on another phone.");
  if (scrutiny.moneyTaken) return;

  if (amountCents > dueCents) throw invalid(`Only ${yield* money(ctx, dueCents)} is due.`, "amountCents");
  if (amountCents === 0 && dueCents > 0) throw invalid("Enter an amount above 0.", "amountCents");
  yield* checkStillAvailable(ctx, scrutiny, sale.id, yield* linesOf(ctx, sale.id));
}

function* spendGiftCard(ctx, code, amountCents) {
  const card = yield* spendableGiftCard(ctx, code, amountCents);
  if (card.practice && !ctx.localMode) throw forbidden("This gift card was bought with a practice payment.");
  yield* moveGiftBalance(ctx, card.id, -amountCents);
  return { giftCardId: card.id, last4: codeKey(card.code).slice(-4), practice: card.practice };
}

/** The goods have gone, so this lands whatever the card now holds. */
function* respendGiftCard(ctx, scrutiny, giftCardId, amountCents) {
  const card = yield* ctx.get("giftCards", giftCardId);
  const overspent = yield* moveGiftBalance(ctx, giftCardId, -amountCents);
  if (!card) scrutiny.note("Its gift card could not be found.");
  else if (overspent) scrutiny.note(`Its gift card is overspent by ${yield* money(ctx, overspent)}.`);
  else if ((yield* ctx.get("sales", card.purchasedSaleId))?.needsReview)
    scrutiny.note("Its gift card came from a sale under review.");
  else if (card.practice && !ctx.localMode) scrutiny.note("Its gift card was bought with a practice payment.");
  return { giftCardId, ...(card && { practice: card.practice }) };
}

function* addPayment(ctx, data) {
  const { alreadyTaken: _taken, giftCardCode, giftCardId, ...fields } = data;
  const moneyTaken = isAlreadyTaken(data);
  const named = yield* ctx.need("sales", fields.saleId);
  const linked = moneyTaken ? yield* ctx.get("sales", named.diversions[ctx.actor.userId]) : null;
  let sale = linked ?? named;
  const payment = {
    practice: false,
    ...withoutBlanks(fields),
    saleId: sale.id,
    createdAt: ctx.at,
    createdBy: ctx.actor.staffId,
  };
  if (payment.status === "failed") {
    if (!mayHandle(ctx.actor, sale)) throw notTheirSale();
    return void ctx.put("payments", payment);
  }

  const scrutiny = new Scrutiny(ctx, moneyTaken);
  yield* checkPayable(ctx, scrutiny, sale, payment);
  // The goods left the shop, so a void that returned no money is undone.
  if (sale.status === "voided" && !(yield* balanceNow(ctx, sale)).frozen) sale = { ...sale, status: "open" };
  let gift = null;
  if (isReturnedGiftSpending(data)) gift = yield* respendGiftCard(ctx, scrutiny, giftCardId, payment.amountCents);
  else if (payment.method === "gift_card") gift = yield* spendGiftCard(ctx, giftCardCode, payment.amountCents);
  const stored = ctx.put("payments", { ...payment, ...gift });
  if (stored.status === "pending") return;

  const counted = yield* countPayment(ctx, scrutiny, sale, stored);
  if (linked && counted.status !== "open") divertPayments(ctx, named, null);
}

function* settlePayment(ctx, earlier, { alreadyTaken, giftCardCode: _code, giftCardId: _card, ...fields }) {
  const sale = yield* ctx.need("sales", earlier.saleId);
  if (![sale.id, sale.linkedSaleId].includes(fields.saleId) || fields.method !== earlier.method) {
    throw clash("payment_differs", "That payment id belongs to another sale or method.");
  }
  if (!mayHandle(ctx.actor, sale) && earlier.createdBy !== ctx.actor.staffId) throw notTheirSale();

  if (earlier.status === "succeeded") {
    if (fields.status === "succeeded" && fields.amountCents === earlier.amountCents) return;
    const scrutiny = new Scrutiny(ctx, isAlreadyTaken({ ...fields, alreadyTaken }));
    const [recorded, reported] = [yield* money(ctx, earlier.amountCents), yield* money(ctx, fields.amountCents)];
    scrutiny.object(
      clash("payment_settled", "That payment has succeeded, so it cannot change."),
      `A payment recorded as ${recorded} was later reported as ${reported}.`,
    );
    return void (yield* scrutiny.store(sale));
  }
  if (earlier.status === "failed" && fields.status === "pending") {
    throw clash("payment_settled", "That payment has failed. Start a new one.");
  }
  if (earlier.status === "failed" && fields.status === "succeeded" && !fields.processorRef) {
    throw invalid("A failed payment can only succeed with the processor's reference.", "processorRef");
  }

  const reader = fields.reader && { ...earlier.reader, ...withoutBlanks(fields.reader) };
  const payment = ctx.put("payments", {
    ...earlier,
    declineReason: undefined,
    ...withoutBlanks({ ...fields, reader }),
    saleId: sale.id,
    practice: earlier.practice || Boolean(fields.practice),
  });
  if (payment.status !== "succeeded") return;

  // The bank has moved the money, whatever has become of the sale meanwhile.
  const scrutiny = new Scrutiny(ctx, true);
  if (payment.amountCents > earlier.amountCents) scrutiny.note("The card was charged more than was asked.");
  if (sale.status === "voided") scrutiny.note("A card was approved after the sale was voided.");
  yield* countPayment(ctx, scrutiny, sale, payment);
}

export const paymentChanges = {
  "payment.record": {
    who: "member",
    input: paymentInput,
    describe: ({ method }) => `Record a ${METHOD_NAMES[method]?.toLowerCase() ?? "new"} payment`,
    carriesMoney: isAlreadyTaken,
    *apply(ctx, data) {
      if (data.practice && !ctx.localMode) throw forbidden("The practice reader works only in local mode.");
      const earlier = yield* ctx.get("payments", data.id);
      yield* earlier ? settlePayment(ctx, earlier, data) : addPayment(ctx, data);
    },
  },
};
