import { checkValue, couponFault } from "../sale/coupons.js";
import { usablePackages } from "../sale/packages.js";
import { saleDetails } from "../sale/queries.js";
import { listedPrice } from "../sale/listedPrice.js";
import { CATALOGUES } from "../sale/saleLines.js";
import { balanceOf, checkFigures, lineValue, saleTotals, tipChoices } from "../sale/totals.js";
import { customPriceOf } from "../../clients/customPrice.js";
import { Refusal } from "../../core/refusal.js";
import { percentOf, sum } from "../../money/arithmetic.js";
import { parseAmount, parsePercent } from "../../money/typedNumbers.js";
import { figureRows } from "../receipts/figures.js";
import { toIso } from "../../time/units.js";

const NO_DISCOUNT = { discountType: "none", discountValue: 0 };

function* priceLine(db, cart, line) {
  if (line.kind === "giftcard") return { ...line, name: "Gift card", taxable: false };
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
  const untipped = { id, clientId, staffId, taxRatePct, pricesIncludeTax, ...discount, coupon, lines };
  const tipCents = tip?.percent ? percentOf(saleTotals(untipped).tipBaseCents, tip.percent) : (tip?.cents ?? 0);
  // Shares that were set for another tip no longer hold.
  const tipSplit = cart.tipSplit && sum(cart.tipSplit, ({ cents }) => cents) === tipCents ? cart.tipSplit : null;
  return { sale: { ...untipped, tipCents, tipSplit }, discountFault, lapsedCoupon };
}

function frozenTerms({ sale, lines }) {
  const { id, clientId, staffId, taxRatePct, discountType, discountValue, coupon, tipCents, tipSplit } = sale;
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

/** A package of the client's that still has a session for this line, after the cart's other lines. */
function* sessionOffer(db, lines, line, clientId) {
  const left = (held) => held.remaining - sum(lines, (other) => (other.clientPackageId === held.id ? other.qty : 0));
  const usable = yield* usablePackages(db, clientId);
  const held = usable.find((candidate) => candidate.serviceId === line.refId && left(candidate) >= line.qty);
  return held ? { id: held.id, name: held.name, left: left(held) } : null;
}

/** Says so when another sale has taken money for this appointment, as a colleague's phone may have meanwhile. */
function* paidElsewhere(db, saleId, appointment) {
  if (!appointment) return null;
  if (appointment.saleId && appointment.saleId !== saleId) return "This appointment has been paid for in another sale.";
  for (const line of yield* db.find("saleLines", "appointmentId", appointment.id)) {
    const other = line.saleId === saleId ? null : yield* saleDetails(db, line.saleId);
    if (other?.sale.status === "open" && other.frozen)
      return "This appointment is being paid for in another sale. Finish that one under Sales.";
  }
  return null;
}

function* describeLine(db, sale, line) {
  const shown = { ...line, valueCents: lineValue(line) };
  if (line.kind === "product") {
    const stock = (yield* db.get("products", line.refId))?.stock ?? 0;
    return { ...shown, stock, stockAfter: stock - line.qty };
  }
  if (line.kind !== "service") return shown;
  const appointment = yield* db.get("appointments", line.appointmentId);
  const clientId = appointment ? appointment.clientId : sale.clientId;
  const staffId = line.staffId ?? sale.staffId;
  return {
    ...shown,
    staffId,
    staffName: (yield* db.get("staff", staffId))?.name,
    clientName: (yield* db.get("clients", clientId))?.name,
    hasCustomPrice: (yield* customPriceOf(db, clientId, line.refId))?.priceCents === line.unitCents,
    paidElsewhere: yield* paidElsewhere(db, sale.id, appointment),
    offer: line.clientPackageId ? null : yield* sessionOffer(db, sale.lines, line, clientId),
  };
}

/**
 * A cart as the Checkout screen shows it, with `sale` as the data of `sale.save`. It follows the
 * catalogue until the first payment, and the saved sale from then on.
 */
export function* priceCart(db, cart, now) {
  const saved = yield* saleDetails(db, cart.id);
  const terms = saved?.frozen ? frozenTerms(saved) : yield* currentTerms(db, cart, now);
  const { sale } = terms;
  const totals = saleTotals(sale);
  const lines = [];
  for (const line of totals.lines) lines.push(yield* describeLine(db, sale, line));
  const payments = saved?.payments ?? [];
  return {
    ...terms,
    ...balanceOf(totals.totalCents, payments),
    lines,
    payments,
    status: saved?.sale.status ?? null,
    totalCents: totals.totalCents,
    tips: totals.tips,
    tipChoices: tipChoices(totals),
    discountsGiftCard: lines.some((line) => line.kind === "giftcard" && line.netCents < line.valueCents),
    figures: yield* figureRows(db, { ...sale, ...totals }),
  };
}
