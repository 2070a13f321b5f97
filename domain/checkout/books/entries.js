import { bookSpans } from "../../business/pastDetails.js";
import { inSequence } from "../../core/order.js";
import { sum } from "../../money/arithmetic.js";
import { toMs } from "../../time/units.js";
import { isStoredValue } from "../payment/paymentInput.js";
import { isPrepaid, sessionValue, taxRateOf } from "../sale/totals.js";

/*
 * The till, the books and analytics are all sums of the same dated entries, read from the stored records.
 *
 *   sale      a sale was paid in full       its lines and tip
 *   refund    a refund was given            its lines and tip, below 0
 *   payment   money or stored value came    its method and amount
 *   return    a refund's share went back    its method and amount, below 0
 *   move      cash was paid in or out       its reason and amount
 *
 * Each has `{ id, type, at, saleId, practice }`. Nothing that happens later changes an entry or its time.
 */

/** When a payment, or one of a refund's `returns`, changed hands. Null while it has not. */
export const movedAt = (part, { createdAt } = part) =>
  part.status === "succeeded" ? (part.settledAt ?? createdAt) : null;

const isWithin = ([from, to], at) => at !== null && toMs(at) >= from && toMs(at) < to;

/** The part of a sale's line that was sold, or with a `sign` of -1 refunded. */
const itemOf = (sale, line, { qty, netCents, taxCents }, sign) => ({
  kind: line.kind,
  refId: line.refId,
  name: line.name,
  staffId: line.staffId,
  ratePct: taxRateOf(sale, line) ?? 0,
  qty: sign * qty,
  netCents: sign * netCents,
  taxCents: sign * taxCents,
  sessions: line.clientPackageId ? sign * qty : 0,
  sessionCents: sign * sessionValue({ ...line, qty }),
});

const SURCHARGE = { kind: "surcharge", name: "Card surcharge", taxable: false };

/** A sale's or a refund's surcharge is revenue with no tax, and nobody's work. */
const surchargeItems = (sale, { feeCents }, sign) =>
  feeCents ? [itemOf(sale, SURCHARGE, { qty: 1, netCents: feeCents, taxCents: 0 }, sign)] : [];

/** What was sold and refunded in a span of time. */
export function* tradeEntries(db, span) {
  const entries = [];
  for (const sale of yield* db.during("sales", ...span)) {
    const { id, closedAt, clientId, practice, tipCents } = sale;
    const items = (yield* db.find("saleLines", "saleId", id)).map((line) => itemOf(sale, line, line, 1));
    items.push(...surchargeItems(sale, sale, 1));
    entries.push({ id, type: "sale", at: closedAt, saleId: id, clientId, practice, items, tipCents });
  }
  for (const refund of yield* db.during("refunds", ...span)) {
    const { id, saleId, createdAt, practice, lines, tipCents, returns } = refund;
    if (!isWithin(span, createdAt)) continue;
    const sale = yield* db.need("sales", saleId);
    const items = [];
    for (const back of lines) items.push(itemOf(sale, yield* db.need("saleLines", back.lineId), back, -1));
    items.push(...surchargeItems(sale, refund, -1));
    const { clientId } = sale;
    entries.push({
      id,
      type: "refund",
      at: createdAt,
      saleId,
      clientId,
      practice,
      items,
      tipCents: -tipCents,
      returns,
    });
  }
  return entries;
}

/** What changed hands in a span of time. */
export function* moneyEntries(db, span) {
  const entries = [];
  for (const payment of yield* db.during("payments", ...span)) {
    const { id, saleId, practice, method, amountCents } = payment;
    entries.push({ id, type: "payment", at: movedAt(payment), saleId, practice, method, amountCents });
  }
  for (const refund of yield* db.during("refunds", ...span)) {
    for (const [index, part] of refund.returns.entries()) {
      const { practice, method, amountCents } = part;
      const [id, at] = [`${refund.id}/${index}`, movedAt(part, refund)];
      entries.push({ id, type: "return", at, saleId: refund.saleId, practice, method, amountCents: -amountCents });
    }
  }
  for (const { id, createdAt, createdBy, reason, amountCents } of yield* db.during("tillMoves", ...span)) {
    entries.push({ id, type: "move", at: createdAt, saleId: null, practice: false, createdBy, reason, amountCents });
  }
  return entries.filter(({ at }) => isWithin(span, at));
}

export function* entriesIn(db, span) {
  return [...(yield* tradeEntries(db, span)), ...(yield* moneyEntries(db, span))];
}

/** The entries of some dates, earliest first. */
export function* entriesOn(db, { from, to }) {
  let entries = [];
  for (const span of bookSpans(yield* db.business(), from, to)) entries = entries.concat(yield* entriesIn(db, span));
  return entries.sort((a, b) => toMs(a.at) - toMs(b.at) || inSequence(a.id, b.id));
}

const postItem = (item) =>
  isPrepaid(item)
    ? [["prepaid", item.netCents]]
    : [
        ["revenue", item.netCents],
        ["tax", item.taxCents],
        [`revenue:${item.ratePct}`, item.netCents],
        [`tax:${item.ratePct}`, item.taxCents],
      ];

const postTrade = ({ type, items, tipCents }) => [
  ...items.flatMap(postItem),
  ["tip", tipCents],
  ["fee", items.find(({ kind }) => kind === SURCHARGE.kind)?.netCents],
  ["unsettled", -sum(items, (item) => item.netCents + item.taxCents) - tipCents],
  [`count:${type}`, 1],
];

const postMoney = ({ type, method, amountCents }) => [
  isStoredValue({ method }) ? ["prepaid", -amountCents] : ["money", amountCents],
  ["unsettled", amountCents],
  [`method:${method}`, amountCents],
  type === "payment" ? [`count:${method}`, amountCents && 1] : [`refunded:${method}`, -amountCents],
];

/**
 * What an entry adds to each figure, as `[figure, amount]`. Every payment is unsettled until its sale
 * closes, and every refund until it is returned, so each entry by itself keeps
 * revenue + tax + tip + prepaid + unsettled = money.
 */
function postingsOf(entry) {
  if (entry.practice) return entry.type === "payment" ? [["practice", entry.amountCents]] : [];
  if (entry.type === "move") return [[entry.amountCents > 0 ? "paidIn" : "paidOut", entry.amountCents]];
  return entry.items ? postTrade(entry) : postMoney(entry);
}

/** The server stores each day's figures. Raise this when what is posted changes, and it counts again. */
export const FIGURES_VERSION = 1;

/** The total of each figure that these entries touch. */
export function figuresOf(entries) {
  const figures = {};
  for (const entry of entries) {
    for (const [figure, amount] of postingsOf(entry)) if (amount) figures[figure] = (figures[figure] ?? 0) + amount;
  }
  return figures;
}
