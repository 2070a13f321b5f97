import { newId } from "../testClient.js";

/** An open sale of `me`'s with 10.00 paid on it. */
async function partPaid({ make, me }, fields) {
  const { id: paymentId, saleId } = await make("payment.record", { amountCents: 1000, ...fields }, me);
  return { saleId, paymentId };
}

export const checkoutExamples = {
  async "sale.save"({ cart, cut, shampoo, make, staffId, me }) {
    const { id: appointmentId } = await make("appointment.book");
    const { id, type, value } = await make("coupon.save");
    const tip = { tipCents: 500, tipSplit: [{ staffId, cents: 500 }] };
    return cart([cut({ appointmentId, staffId }), shampoo()], { coupon: { id, type, value }, ...tip }, me);
  },
  "payment.record": async ({ payment, open, cut, me }) => payment(await open([cut()], {}, me)),
  "payment.correct": async ({ make }) => ({ id: (await make("payment.record")).id, method: "check" }),
  "sale.void": async (salon) => ({ id: (await partPaid(salon)).saleId }),
  "sale.review": async ({ sell, cut }) => ({ id: (await sell([cut()])).id }),
  async "sale.refund"({ sell, cut, refundOf }) {
    const sale = await sell([cut()]);
    return refundOf(sale, sale.lines);
  },
  async "refund.settle"(salon) {
    const { saleId, paymentId } = await partPaid(salon, { method: "card_reader", processorRef: newId() });
    await salon.me.change("sale.void", { id: saleId });
    const [refund] = await salon.write((ctx) => ctx.find("refunds", "saleId", saleId));
    return { refundId: refund.id, paymentId, status: "succeeded", approvalCode: "A1" };
  },
  async "refund.restore"(salon) {
    const { saleId, paymentId } = await partPaid(salon);
    const returns = [{ paymentId, amountCents: 1000, status: "succeeded" }];
    return { id: newId(), saleId, kind: "void", tipCents: 0, lines: [], returns };
  },
  async "deposit.settle"({ make, sell, lineOf, owner }) {
    const { id } = await make("appointment.book");
    await sell([lineOf("deposit", id, 2000, { taxable: false })]);
    await owner.change("appointment.setStatus", { id, status: "cancelled" });
    return { appointmentId: id, outcome: "fee" };
  },

  "coupon.save": () => ({ id: newId(), code: `X${newId().slice(0, 8)}`, type: "percent", value: 10 }),
  "package.save": ({ service }) => ({
    id: newId(),
    name: "Five cuts",
    serviceId: service.id,
    sessions: 5,
    priceCents: 20000,
  }),
  "till.save": ({ today }) => ({ date: today, floatCents: 10000 }),
  "till.move": () => ({ id: newId(), amountCents: -1200, reason: "Milk" }),
};
