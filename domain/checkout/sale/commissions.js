import { deriveId } from "../../core/ids.js";
import { percentOf, sum } from "../../money/arithmetic.js";
import { sessionValue } from "./totals.js";

/** What a line counts as for commission: what was paid for it without tax, or what its sessions are worth. */
export const commissionBase = (line) => line.netCents + sessionValue(line);

const linesBy = (staffId, kind, lines) => lines.filter((line) => line.kind === kind && line.staffId === staffId);

/** A member's part of these lines. Products count only for a member who earns on them. */
function workOf({ staffId, productCommissionPct }, lines) {
  const services = linesBy(staffId, "service", lines);
  const products = productCommissionPct ? linesBy(staffId, "product", lines) : [];
  return {
    serviceCents: sum(services, commissionBase),
    serviceCount: sum(services, ({ qty }) => qty),
    productCents: sum(products, commissionBase),
    items: [...services, ...products].map((line) => ({ name: line.name, qty: line.qty, cents: commissionBase(line) })),
  };
}

const commissionOn = (serviceCents, productCents, { commissionPct, productCommissionPct }) =>
  percentOf(serviceCents, commissionPct) + percentOf(productCents, productCommissionPct);

/** One record for each member who earned or was tipped, which is all that they need see of the sale. */
export function* creditStaff(ctx, sale, lines) {
  const tips = new Map(sale.tips.map(({ staffId, cents }) => [staffId, cents]));
  for (const staffId of new Set([...lines.map((line) => line.staffId), ...tips.keys()])) {
    const { commissionPct, productCommissionPct } = (yield* ctx.get("staff", staffId)) ?? {};
    // A staff member's phone does not hold colleagues' rates.
    if (commissionPct === undefined) continue;
    const terms = { staffId, commissionPct, productCommissionPct: productCommissionPct ?? 0 };
    const work = workOf(terms, lines);
    if (!work.items.length && !tips.has(staffId)) continue;
    ctx.put("commissions", {
      id: deriveId("commission", sale.id, staffId),
      saleId: sale.id,
      refundId: null,
      ...terms,
      ...work,
      tipCents: tips.get(staffId) ?? 0,
      amountCents: commissionOn(work.serviceCents, work.productCents, terms),
      practice: sale.practice,
      createdAt: ctx.at,
    });
  }
}

/** Leaves each member with the commission on what stays sold, at the rates that the sale was paid at. */
export function* reverseEarnings(ctx, sale, refund, returnedLines) {
  const entries = yield* ctx.find("commissions", "saleId", sale.id);
  const earned = entries.filter(({ refundId }) => !refundId);
  for (const { staffId, commissionPct, productCommissionPct = 0, tipCents } of earned) {
    const terms = { staffId, commissionPct, productCommissionPct };
    const back = workOf(terms, returnedLines);
    const tipBack = refund.tipCents ? tipCents : 0;
    if (!back.items.length && !tipBack) continue;
    const soFar = (field) => sum(entries, (entry) => (entry.staffId === staffId ? (entry[field] ?? 0) : 0));
    const [services, products] = ["serviceCents", "productCents"].map((field) => soFar(field) - back[field]);
    ctx.put("commissions", {
      id: deriveId("commission", refund.id, staffId),
      saleId: sale.id,
      refundId: refund.id,
      ...terms,
      serviceCents: 0 - back.serviceCents,
      serviceCount: 0 - back.serviceCount,
      productCents: 0 - back.productCents,
      items: back.items.map((item) => ({ ...item, cents: 0 - item.cents })),
      tipCents: 0 - tipBack,
      amountCents: commissionOn(services, products, terms) - soFar("amountCents"),
      practice: sale.practice,
      createdAt: ctx.at,
    });
  }
}
