import { Refusal } from "../../core/refusal.js";
import { percentOf, sum } from "../../money/arithmetic.js";
import { parseAmount, parsePercent } from "../../money/typedNumbers.js";
import { toIso } from "../../time/units.js";
import { briefRows, figureRows } from "../receipts/figures.js";
import { checkValue, couponFault } from "../sale/coupons.js";
import { giftLineName } from "../sale/giftCards.js";
import { listedPrice } from "../sale/listedPrice.js";
import { saleDetails } from "../sale/queries.js";
import { asRungUp } from "../sale/readerExtras.js";
import { CATALOGUES } from "../sale/saleLines.js";
import { packagesBought } from "../sale/sessions.js";
import { balanceOf, checkFigures, saleTotals, tipChoices } from "../sale/totals.js";
import { creditPlan } from "./creditPlan.js";
import { describeLine } from "./describeLine.js";

const NO_DISCOUNT = { discountType: "none", discountValue: 0 };

function* priceLine(db, cart, line) {
  if (line.kind === "giftcard") return { ...line, name: giftLineName(line), taxable: false };
  if (line.kind === "deposit") return { ...line, name: "Deposit", taxable: false };
  if (line.kind === "custom") return line;
  const item = yield* db.get(CATALOGUES[line.kind], line.refId);
  const appointment = yield* db.get("appointments", line.appointmentId);
  const held = yield* db.get("clientPackages", line.clientPackageId);
  const listed = item && (yield* listedPrice(db, line, item, cart, appointment));
  return {
    ...line,
    name: item?.name ?? `Unknown ${line.kind}`,
    taxable: item?.taxable ?? true,
    taxRatePct: item?.taxRatePct ?? null,
    unitCents: line.unitCents ?? listed ?? 0,
    sessionCents: held?.sessionCents,
    staffId: line.staffId ?? appointment?.staffId,
  };
}

/** A discount that cannot be read or given takes nothing off, and says why. */
function readDiscount({ type, typed }, lines, currency) {
  if (!typed.trim()) return { discount: NO_DISCOUNT };
  try {
    const value = type === "percent" ? parsePercent(typed) : parseAmount(typed, currency);
    const discount = { discountType: type, discountValue: value };
    checkValue(type, value, "The discount", "discountValue");
    checkFigures({ lines, ...discount });
    return { discount };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { discount: NO_DISCOUNT, discountFault: error.message };
  }
}

/** Shares that were set for another tip, or for a member who no longer has a line, do not hold. */
function sharesHold(shares, { lines, staffId }, tipCents) {
  const serves = (share) =>
    lines.some((line) => line.kind === "service" && (line.staffId ?? staffId) === share.staffId);
  return sum(shares, ({ cents }) => cents) === tipCents && shares.every((share) => !share.cents || serves(share));
}

function* currentTerms(db, cart, now) {
  const { currency, taxRatePct, pricesIncludeTax = false } = yield* db.business();
  const lines = [];
  for (const line of cart.lines) lines.push(yield* priceLine(db, cart, line));
  const { discount, discountFault } = readDiscount(cart.discount, lines, currency);
  const offer = yield* db.get("coupons", cart.couponId);
  const lapsedCoupon = offer && couponFault(offer, toIso(now));
  const coupon =
    offer && !lapsedCoupon ? { id: offer.id, code: offer.code, type: offer.type, value: offer.value } : null;

  const { id, clientId, staffId, tip } = cart;
  const terms = { id, clientId, staffId, taxRatePct, pricesIncludeTax, ...discount, coupon, lines };
  const bought = yield* packagesBought(db, terms);
  const withWorth = (line) => ({
    ...line,
    sessionCents: (bought.find((held) => held.id === line.clientPackageId) ?? line).sessionCents,
  });
  const untipped = { ...terms, lines: lines.map(withWorth) };
  const tipPct = tip?.percent ?? null;
  const tipCents = tipPct ? percentOf(saleTotals(untipped).tipBaseCents, tipPct) : (tip?.cents ?? 0);
  const tipSplit = cart.tipSplit && sharesHold(cart.tipSplit, untipped, tipCents) ? cart.tipSplit : null;
  return { sale: { ...untipped, tipCents, tipPct, tipSplit }, bought, discountFault, lapsedCoupon };
}

function frozenTerms({ sale, lines }) {
  const { id, clientId, staffId, taxRatePct, discountType, discountValue, coupon, tipCents, tipSplit } = asRungUp(sale);
  return {
    sale: {
      id,
      clientId,
      staffId,
      taxRatePct,
      discountType,
      discountValue,
      coupon,
      tipCents,
      tipSplit,
      lines,
      pricesIncludeTax: Boolean(sale.pricesIncludeTax),
    },
  };
}

const figuresWithExtras = ({ tips, tipCents, feeCents, totalCents }) => ({ tips, tipCents, feeCents, totalCents });

/**
 * A cart as the Checkout screen shows it, with `sale` as the data of `sale.save`. It follows the
 * catalogue until the first payment, and the saved sale from then on. `dueCents` is what to ask
 * for, once `credit` has come off.
 */
export function* priceCart(db, cart, now) {
  const saved = yield* saleDetails(db, cart.id);
  const { bought = [], ...terms } = saved?.frozen ? frozenTerms(saved) : yield* currentTerms(db, cart, now);
  const { sale } = terms;
  const totals = { ...saleTotals(sale), ...(saved?.frozen && figuresWithExtras(saved.sale)) };
  const lines = [];
  for (const line of totals.lines)
    lines.push(yield* describeLine(db, { ...sale, bought, frozen: saved?.frozen }, line));
  const payments = saved?.payments ?? [];
  const balance = balanceOf(totals.totalCents, payments);
  const credit = yield* creditPlan(db, cart.credit, sale, payments, balance.dueCents);
  return {
    ...terms,
    ...balance,
    credit,
    dueCents: balance.dueCents - credit.cents,
    lines,
    payments,
    status: saved?.sale.status ?? null,
    totalCents: totals.totalCents,
    tips: totals.tips,
    tipChoices: tipChoices(totals),
    discountsGiftCard: lines.some((line) => line.kind === "giftcard" && line.netCents < line.valueCents),
    figures: yield* figureRows(db, { ...sale, ...totals }, totals.lines),
    brief: briefRows(yield* db.business(), { ...sale, ...totals }),
  };
}

/** `saleDetails`, with the `credit` that the sale's cart, if it is among `carts`, takes off what is due. */
export function* saleToCharge(db, saleId, carts) {
  const details = yield* saleDetails(db, saleId);
  const cart = carts?.find(({ id }) => id === saleId);
  if (!details || !cart) return details;
  const { sale, lines, payments, dueCents } = details;
  const credit = yield* creditPlan(db, cart.credit, { ...sale, lines }, payments, dueCents);
  return { ...details, credit, dueCents: dueCents - credit.cents };
}
