import { clash, forbidden, invalid } from "../../core/refusal.js";
import { sum } from "../../money/arithmetic.js";
import { wentThrough } from "../../money/parts.js";
import { closeSale } from "../sale/closeSale.js";
import { withExtras, withoutExtras } from "../sale/readerExtras.js";
import { isReturnedSpending, isStoredValue, METHOD_NAMES, paymentInput } from "./paymentInput.js";
import { checkNotMixed, isPracticeSale } from "./practice.js";
import { money, spendStoredValue } from "./storedValue.js";
import { checkStillAvailable, linesOf } from "../sale/saleLines.js";
import { cardInProgress, divertPayments, notOpen } from "../sale/saveSale.js";
import { mayHandle, notTheirSale, Scrutiny } from "../sale/Scrutiny.js";
import { balanceOf } from "../sale/totals.js";

/** Nothing has changed hands with an amount of 0, a card that was not approved, or stored value not yet spent. */
const isAlreadyTaken = (data) =>
  data.alreadyTaken === true &&
  data.status === "succeeded" &&
  data.amountCents > 0 &&
  (!isStoredValue(data) || isReturnedSpending(data));

export const withoutBlanks = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null && value !== undefined));

function* balanceNow(ctx, sale) {
  return balanceOf(sale.totalCents, yield* ctx.find("payments", "saleId", sale.id));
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
  ctx.put("payments", { ...payment, turn: payments.filter(wentThrough).length });

  let sale = before;
  if (sale.status === "open") {
    sale = { ...sale, practice: isPracticeSale(payments) };
    if (payment.tipCents || payment.feeCents) sale = withExtras(sale, yield* linesOf(ctx, sale.id), payment);
    if ((yield* balanceNow(ctx, sale)).dueCents === 0) sale = yield* closeSale(ctx, scrutiny, sale);
  }
  const overpaidCents = yield* overpaymentOf(ctx, sale);
  if (overpaidCents > before.overpaidCents) scrutiny.note(`It was overpaid by ${yield* money(ctx, overpaidCents)}.`);
  return yield* scrutiny.store({ ...sale, overpaidCents });
}

function* checkPayable(ctx, scrutiny, sale, payment) {
  const amountCents = withoutExtras(payment);
  if (!mayHandle(ctx.actor, sale)) scrutiny.object(notTheirSale(), "A colleague took a payment for it.");
  if (sale.status !== "open") scrutiny.object(notOpen(sale), `It was ${sale.status} on another phone.`);
  const { dueCents, pending } = yield* balanceNow(ctx, sale);
  if (pending) scrutiny.object(cardInProgress(), "A card payment was in progress on another phone.");
  if (scrutiny.moneyTaken) return;

  if (amountCents > dueCents) throw invalid(`Only ${yield* money(ctx, dueCents)} is due.`, "amountCents");
  if (amountCents === 0 && dueCents > 0) throw invalid("Enter an amount above 0.", "amountCents");
  yield* checkStillAvailable(ctx, scrutiny, sale, yield* linesOf(ctx, sale.id));
}

/** Credit and a real gift card are spent as real money, so practice must not add to them. */
function* checkMayPractise(ctx, scrutiny, sale) {
  if (!(yield* linesOf(ctx, sale.id)).some(({ kind, topUp }) => kind === "deposit" || topUp)) return;
  const message = "A practice payment cannot pay for a deposit or a top-up, which are spent as real money.";
  scrutiny.object(clash("practice_mixed", message));
}

function* addPayment(ctx, data) {
  const { alreadyTaken: _taken, giftCardCode: _code, giftCardId: _card, restored: _restored, ...fields } = data;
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
  const spent = { ...payment, ...(yield* spendStoredValue(ctx, scrutiny, sale, data)) };
  checkNotMixed(scrutiny, yield* ctx.find("payments", "saleId", sale.id), spent);
  if (spent.practice) yield* checkMayPractise(ctx, scrutiny, sale);
  const stored = ctx.put("payments", spent);
  if (stored.status === "pending") return;

  const counted = yield* countPayment(ctx, scrutiny, sale, stored);
  if (linked && counted.status !== "open") divertPayments(ctx, named, null);
}

function* settlePayment(ctx, earlier, data) {
  const { alreadyTaken, giftCardCode: _code, giftCardId: _card, restored: _restored, ...fields } = data;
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
    ...(fields.status === "succeeded" && { settledAt: ctx.at }),
  });
  if (payment.status !== "succeeded") return;

  // The bank has moved the money, whatever has become of the sale meanwhile.
  const scrutiny = new Scrutiny(ctx, true);
  if (withoutExtras(payment) > earlier.amountCents) scrutiny.note("The card was charged more than was asked.");
  checkNotMixed(scrutiny, yield* ctx.find("payments", "saleId", sale.id), payment);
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
