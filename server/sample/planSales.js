import { randomUUID } from "node:crypto";

import { saleTotals, tipChoices } from "../../domain/checkout/sale/totals.js";
import { DAY } from "../../domain/time/units.js";

const WAYS_TO_PAY = [
  { method: "card_manual", brand: "Visa", last4: "4242", approvalCode: "SAMPLE" },
  { method: "cash" },
  { method: "card_manual", brand: "Mastercard", last4: "4444", approvalCode: "SAMPLE" },
  { method: "cash" },
  { method: "check", checkNumber: "1042" },
];

const lineOf = (kind, { id, priceCents }, fields) => ({
  id: randomUUID(),
  kind,
  refId: id,
  qty: 1,
  unitCents: priceCents,
  taxable: true,
  ...fields,
});

function paidSale(sale, way, at) {
  const payment = { id: randomUUID(), saleId: sale.id, amountCents: saleTotals(sale).totalCents, status: "succeeded" };
  return [
    { type: "sale.save", data: sale, at },
    { type: "payment.record", data: { ...payment, ...way }, at },
  ];
}

function planDeposit({ id, clientId, staffId }, taxRatePct, at) {
  const lines = [lineOf("deposit", { id, priceCents: 3000 })];
  const sale = { id: randomUUID(), clientId, staffId, taxRatePct, lines };
  return paidSale(sale, WAYS_TO_PAY[0], at);
}

/** The sample salon's coupon and package, a deposit on tomorrow's colour, and sales for the `completed` visits. */
export function planSales({ now, taxRatePct, completed, ahead, services, products }) {
  const coupon = { id: randomUUID(), code: "WELCOME10", type: "percent", value: 10 };
  const blowDry = services.find(({ name }) => name === "Blow-dry");
  const bundle = { id: randomUUID(), name: "Five blow-dries", serviceId: blowDry.id, sessions: 5, priceCents: 15000 };
  const wellStocked = products.filter(({ stock, lowStockAt }) => stock > lowStockAt + 5);
  const colour = ahead.find(({ service }) => service.name === "Colour");
  const changes = [
    { type: "coupon.save", data: coupon, at: now - 30 * DAY },
    { type: "package.save", data: bundle, at: now - 30 * DAY },
    ...planDeposit(colour, taxRatePct, Math.min(...completed.map(({ end }) => end))),
  ];

  const visits = [...completed].sort((a, b) => a.end - b.end).slice(0, -1);
  visits.forEach(({ id: appointmentId, clientId, staffId, service, end: at }, index) => {
    const lines = [lineOf("service", service, { appointmentId })];
    if (index % 3 === 1) lines.push(lineOf("product", wellStocked[Math.floor(index / 3) % wellStocked.length]));
    if (index === 5) lines.push(lineOf("package", bundle));
    if (index === 8) lines.push(lineOf("giftcard", { id: randomUUID(), priceCents: 7500 }, { code: "SAMPLE-GIFT" }));
    const untipped = {
      id: randomUUID(),
      clientId,
      staffId,
      taxRatePct,
      lines,
      coupon: index % 7 === 6 ? coupon : null,
    };
    const sale = { ...untipped, tipCents: tipChoices(saleTotals(untipped))[index % 4]?.cents ?? 0 };
    changes.push(...paidSale(sale, WAYS_TO_PAY[index % WAYS_TO_PAY.length], at));
    if (index === 13) {
      const refund = {
        id: randomUUID(),
        saleId: sale.id,
        lines: [{ lineId: lines[1].id, qty: 1 }],
        reason: "Wrong size",
      };
      changes.push({ type: "sale.refund", data: refund, at });
    }
  });
  return changes;
}
