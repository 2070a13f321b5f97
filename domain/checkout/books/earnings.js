import { bookSpans } from "../../business/pastDetails.js";
import { byName } from "../../business/queries.js";
import { inSequence } from "../../core/order.js";
import { sum } from "../../money/arithmetic.js";
import { mayHandle } from "../sale/Scrutiny.js";

function addUp(entries) {
  const total = (field) => sum(entries, (entry) => (entry.practice ? 0 : (entry[field] ?? 0)));
  const [commissionCents, tipCents] = [total("amountCents"), total("tipCents")];
  return {
    serviceCount: total("serviceCount"),
    serviceCents: total("serviceCents"),
    productCents: total("productCents"),
    commissionCents,
    tipCents,
    earnedCents: commissionCents + tipCents,
    practiceCents: sum(entries, (entry) => (entry.practice ? entry.amountCents + entry.tipCents : 0)),
  };
}

function* commissionsOn(db, { from, to }) {
  const found = [];
  for (const span of bookSpans(yield* db.business(), from, to)) found.push(yield* db.during("commissions", ...span));
  return found.flat();
}

/**
 * Services, commission and tips by member between two local dates, or those of `onlyStaffId`. A
 * refund counts on the day it was given, so a period that has been paid out never changes.
 */
export function* earningsReport(db, range, onlyStaffId = null) {
  const isShown = (staffId) => !onlyStaffId || staffId === onlyStaffId;
  const entries = (yield* commissionsOn(db, range)).filter(({ staffId }) => isShown(staffId));

  const members = [];
  for (const { id, name, active, commissionPct, productCommissionPct = 0 } of yield* db.all("staff")) {
    const theirs = entries.filter(({ staffId }) => staffId === id);
    if (isShown(id) && (active || theirs.length)) {
      members.push({ staffId: id, name, commissionPct, productCommissionPct, ...addUp(theirs) });
    }
  }
  members.sort((a, b) => b.earnedCents - a.earnedCents || byName(a, b));
  return { members, total: addUp(entries), isEmpty: !entries.length };
}

/** Release 0.1 kept only the sum of a member's services. */
const itemsOf = ({ items, serviceCount, serviceCents }) =>
  items ?? (serviceCount ? [{ name: "Service", qty: Math.abs(serviceCount), cents: serviceCents }] : []);

/**
 * The sales and refunds behind a member's earnings, or with no `staffId` everyone's, latest first.
 * Only a sale that `actor` may see is named.
 */
export function* earningsLines(db, { staffId, ...range }, actor) {
  const isShown = (entry) => !entry.practice && (!staffId || entry.staffId === staffId);
  const entries = (yield* commissionsOn(db, range)).filter(isShown);
  const lines = [];
  for (const entry of entries) {
    const sale = yield* db.get("sales", entry.saleId);
    lines.push({
      id: entry.id,
      at: entry.createdAt,
      staffId: entry.staffId,
      sale: sale && mayHandle(actor, sale) ? { id: sale.id, number: sale.number, clientName: sale.clientName } : null,
      isRefund: Boolean(entry.refundId),
      items: itemsOf(entry),
      commissionPct: entry.commissionPct,
      productCommissionPct: entry.productCommissionPct ?? 0,
      ...addUp([entry]),
    });
  }
  lines.sort((a, b) => inSequence(b.at, a.at) || inSequence(a.id, b.id));
  return { lines, total: addUp(entries) };
}
