import { saleDetails } from "../../domain/checkout/sale/queries.js";
import { saleTotals } from "../../domain/checkout/sale/totals.js";
import { may } from "../../domain/core/capabilities.js";
import { HOUR, MINUTE, toIso } from "../../domain/time/units.js";

// What people do on a phone. Each takes `{ phone, random, world }`, and may throw the Refusal that they would see.

const FIRST_SLOT = Date.parse("2031-01-06T14:00:00Z");

const inOrder = (records) => [...records].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
const me = (phone) => phone.state.getState().user.staffId;
const userMay = ({ phone }, capability) => may(phone.state.getState(), capability);
const someTime = (random) => toIso(FIRST_SLOT + random.below(12) * 30 * MINUTE + random.below(2) * 24 * HOUR);
const anyOf = ({ phone, random }, kind, test = () => true) => random.pick(inOrder(phone.all(kind)).filter(test));
const someMember = (turn) => (userMay(turn, "allSchedules") ? anyOf(turn, "staff").id : me(turn.phone));

function newSale(turn, lines, clientId = anyOf(turn, "clients").id) {
  const { phone } = turn;
  const { taxRatePct } = phone.read((db) => db.business());
  return {
    id: phone.newId(),
    clientId,
    staffId: me(phone),
    taxRatePct,
    discountType: "none",
    discountValue: 0,
    tipCents: 0,
    lines: lines.map((line) => ({ id: phone.newId(), qty: 1, taxable: line.kind !== "giftcard", ...line })),
  };
}

const paymentFor = (phone, sale, fields) => ({ id: phone.newId(), saleId: sale.id, status: "succeeded", ...fields });

/** Takes cash or a check as the app does, and writes it in the cashier's own book. */
async function takeMoney({ phone, random, world }, sale, amountCents = saleTotals(sale).totalCents) {
  const payment = paymentFor(phone, sale, { method: random.pick(["cash", "check"]), amountCents, alreadyTaken: true });
  await phone.dispatchAll([
    { type: "sale.save", data: { ...sale, alreadyTaken: true } },
    { type: "payment.record", data: payment },
  ]);
  world.taken.set(payment.id, amountCents);
}

const spendOnline = (phone, sale, fields) =>
  phone.dispatchOnline([
    { type: "sale.save", data: sale },
    { type: "payment.record", data: paymentFor(phone, sale, { amountCents: saleTotals(sale).totalCents, ...fields }) },
  ]);

const lineFor = (kind, item, qty = 1) => ({ kind, refId: item.id, unitCents: item.priceCents, qty });

export const actions = {
  book: (turn) =>
    turn.phone.dispatch("appointment.book", {
      id: turn.phone.newId(),
      clientId: anyOf(turn, "clients").id,
      serviceId: anyOf(turn, "services").id,
      staffId: someMember(turn),
      start: someTime(turn.random),
      override: userMay(turn, "doubleBook") && turn.random.chance(10),
    }),

  move: (turn) =>
    turn.phone.dispatch("appointment.move", {
      id: anyOf(turn, "appointments")?.id,
      start: someTime(turn.random),
      staffId: someMember(turn),
    }),

  cancel: (turn) =>
    turn.phone.dispatch("appointment.setStatus", { id: anyOf(turn, "appointments")?.id, status: "cancelled" }),

  resize: (turn) =>
    turn.phone.dispatch("appointment.move", {
      id: anyOf(turn, "appointments")?.id,
      durationMin: 30 + turn.random.below(4) * 30,
    }),

  reinstate: (turn) =>
    turn.phone.dispatch("appointment.reinstate", {
      id: anyOf(turn, "appointments", ({ status }) => status === "cancelled")?.id,
    }),

  changeRoom: (turn) =>
    turn.phone.dispatch("appointment.setResource", {
      id: anyOf(turn, "appointments")?.id,
      resourceId: anyOf(turn, "resources").id,
    }),

  addClient: ({ phone }) => phone.dispatch("client.save", { id: phone.newId(), name: "Walk-in" }),

  editClient: (turn) =>
    turn.phone.dispatch("client.save", { id: anyOf(turn, "clients").id, notes: `Note ${turn.random.below(100)}` }),

  changePrice: (turn) =>
    turn.phone.dispatch("service.save", { id: anyOf(turn, "services").id, priceCents: 1000 + turn.random.below(9000) }),

  sellProduct: (turn) =>
    takeMoney(turn, newSale(turn, [lineFor("product", anyOf(turn, "products"), 1 + turn.random.below(3))])),

  sellPackage: (turn) => takeMoney(turn, newSale(turn, [lineFor("package", anyOf(turn, "packages"))])),

  async sellGiftCard(turn) {
    const code = `GIFT${turn.world.giftCodes.length}X${turn.random.below(10_000)}`;
    turn.world.giftCodes.push(code);
    await takeMoney(turn, newSale(turn, [{ kind: "giftcard", refId: turn.phone.newId(), unitCents: 3000, code }]));
  },

  async checkOut(turn) {
    const visit = anyOf(turn, "appointments", ({ saleId }) => !saleId);
    if (!visit) return;
    const line = {
      kind: "service",
      refId: visit.serviceId,
      unitCents: visit.priceCents,
      appointmentId: visit.id,
      staffId: visit.staffId,
    };
    await takeMoney(turn, newSale(turn, [line], visit.clientId), turn.random.chance(40) ? 500 : undefined);
  },

  async payTheRest(turn) {
    const open = anyOf(turn, "sales", ({ status }) => status === "open");
    const details = open && turn.phone.read(saleDetails, open.id);
    if (details?.dueCents) await takeMoney(turn, { ...open, lines: details.lines }, details.dueCents);
  },

  spendGiftCard: (turn) =>
    spendOnline(turn.phone, newSale(turn, [lineFor("product", anyOf(turn, "products"))]), {
      method: "gift_card",
      giftCardCode: turn.random.pick(turn.world.giftCodes),
    }),

  async takeDeposit(turn) {
    const visit = turn.random.chance(60) && anyOf(turn, "appointments", ({ saleId }) => !saleId);
    const clientId = visit ? visit.clientId : anyOf(turn, "clients").id;
    const line = { kind: "deposit", refId: visit ? visit.id : clientId, unitCents: 1000 };
    await takeMoney(turn, newSale(turn, [line], clientId));
  },

  async spendCredit(turn) {
    const client = anyOf(turn, "clients", ({ creditCents }) => creditCents);
    if (!client) return;
    const sale = newSale(turn, [lineFor("product", anyOf(turn, "products"))], client.id);
    const amountCents = Math.min(client.creditCents, saleTotals(sale).totalCents);
    await spendOnline(turn.phone, sale, { method: "credit", amountCents });
  },

  async keepDeposit(turn) {
    const visit = anyOf(turn, "appointments", ({ depositCents }) => depositCents);
    if (!visit) return;
    await turn.phone.dispatch("appointment.setStatus", { id: visit.id, status: "cancelled" });
    const data = { appointmentId: visit.id, outcome: turn.random.pick(["fee", "credit"]) };
    await turn.phone.dispatchOnline([{ type: "deposit.settle", data }]);
  },

  async useSession(turn) {
    const held = anyOf(turn, "clientPackages");
    if (!held) return;
    const line = { kind: "service", refId: held.serviceId, unitCents: 0, clientPackageId: held.id };
    await spendOnline(turn.phone, newSale(turn, [line], held.clientId), { method: "cash" });
  },

  async refund(turn) {
    const sale = anyOf(turn, "sales", ({ status }) => status === "paid");
    const [line] = sale ? turn.phone.read(saleDetails, sale.id).lines : [];
    await turn.phone.dispatch("sale.refund", {
      id: turn.phone.newId(),
      saleId: sale?.id,
      lines: [{ lineId: line?.id, qty: 1 }],
      method: turn.random.pick([null, null, "cash", "credit"]),
    });
  },
};
