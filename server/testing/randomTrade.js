import { bookDateOf } from "../../domain/business/pastDetails.js";
import { openCardReturns } from "../../domain/checkout/refund/refundPlan.js";
import { saleDetails } from "../../domain/checkout/sale/queries.js";
import { saleTotals } from "../../domain/checkout/sale/totals.js";
import { deriveId } from "../../domain/core/ids.js";
import { MINUTE, toIso } from "../../domain/time/units.js";
import { seededRandom } from "../../store/testing/seededRandom.js";
import { businessInMemory } from "./businessInMemory.js";

// The clocks change in the first week.
export const FIRST_DAY = "2027-03-08";

const ZONES = ["America/New_York", "Asia/Tokyo", "Asia/Kathmandu", "Pacific/Honolulu"];
const MONEY = ["cash", "cash", "check", "card_manual", "card_reader"];

/**
 * A business in memory that trades at random. `step()` lets some time pass and does one thing, which may be
 * refused. It gives the instant of an offline sale that has just arrived, if that is what happened.
 */
export function randomTrade(seed, currency, dearest) {
  const { below, pick, chance } = seededRandom(seed);
  let [count, time] = [0, Date.parse("2027-03-12T14:00:00Z")];
  const newId = () => deriveId(seed, currency, count++);
  const now = () => toIso(time);
  const [businessId, staffId, colleagueId, service, product, offer, ...clients] = Array.from({ length: 9 }, newId);
  const salon = businessInMemory({ businessId, staffId, now });
  const { all, attempt, change, read } = salon;
  const terms = { taxRatePct: pick([19, 8.875, 10]), pricesIncludeTax: seed % 2 === 0 };

  const basics = { name: "Salon", timeZone: ZONES[0], currency, hours: { mon: [["09:00", "17:00"]] }, ...terms };
  change("business.setup", { id: businessId, ownerStaffId: staffId, ownerName: "Ana", ...basics });
  change("staff.save", { id: colleagueId, name: "Ben", commissionPct: 37.5, productCommissionPct: 10 });
  for (const id of clients) change("client.save", { id, name: "Jo" });
  change("service.save", { id: service, name: "Cut", durationMin: 30, priceCents: 1 });
  change("product.save", { id: product, name: "Oil", priceCents: 1 });
  change("package.save", { id: offer, name: "Three cuts", serviceId: service, sessions: 3, priceCents: 1 });

  const amount = (most = dearest) => 1 + below(Math.max(1, most));
  const refIds = { service, product, package: offer };
  const lineOf = (kind, fields) => ({
    id: newId(),
    kind,
    refId: refIds[kind] ?? newId(),
    name: "Item",
    qty: amount(3),
    unitCents: amount(),
    taxable: chance(85),
    taxRatePct: pick([null, null, 7]),
    staffId: pick([staffId, colleagueId]),
    ...fields,
  });
  const cartOf = (lines, fields) => ({ id: newId(), clientId: pick(clients), staffId, ...terms, lines, ...fields });
  const anyCart = () =>
    cartOf(
      Array.from({ length: amount(3) }, () => lineOf(pick(["service", "service", "product", "package", "custom"]))),
      { discountType: "percent", discountValue: pick([0, 0, 12.5]), tipCents: pick([0, amount()]) },
    );
  function withReaderExtras(payment) {
    if (payment.method !== "card_reader" || payment.status !== "succeeded") return payment;
    const [tipCents, feeCents] = [pick([0, amount()]), pick([0, amount(dearest / 50)])];
    return { ...payment, tipCents, feeCents, amountCents: payment.amountCents + tipCents + feeCents };
  }
  const paymentOf = (saleId, amountCents, fields) =>
    withReaderExtras({
      id: newId(),
      saleId,
      amountCents,
      method: amountCents ? pick(MONEY) : "cash",
      status: "succeeded",
      ...fields,
    });

  function sell(cart, { upTo = Infinity, at, ...payment } = {}) {
    attempt("sale.save", cart, at);
    attempt("payment.record", paymentOf(cart.id, Math.min(upTo, saleTotals(cart).totalCents), payment), at);
  }
  /** Acts on one of the records of a kind that pass a test, if any does. */
  function withOne(kind, test, act) {
    const record = pick(all(kind).filter(test));
    if (record) act(kind === "sales" ? read(saleDetails, record.id) : record);
  }
  const withSale = (status, act) => withOne("sales", (sale) => sale.status === status, act);
  const today = () => bookDateOf(all("businesses")[0], now());

  const actions = {
    sell: () => sell(anyCart()),
    sellByReader: () => sell(anyCart(), { method: "card_reader" }),
    partPay: () => sell(anyCart(), { upTo: amount(dearest / 10) }),
    startCard: () => sell(anyCart(), { method: "card_reader", status: "pending" }),
    practise: () => sell(cartOf([lineOf("service")]), { method: "card_reader", practice: true }),
    sellGiftCard: () => sell(cartOf([lineOf("giftcard"), lineOf("service")])),
    takeDeposit() {
      const clientId = pick(clients);
      sell(cartOf([lineOf("deposit", { refId: clientId, qty: 1 })], { clientId }));
    },
    spendGiftCard: () =>
      withOne("giftCards", Boolean, ({ code, balanceCents }) =>
        sell(anyCart(), { method: "gift_card", giftCardCode: code, upTo: amount(balanceCents) }),
      ),
    spendCredit: () =>
      withOne(
        "clients",
        (client) => client.creditCents,
        ({ id, creditCents }) => sell({ ...anyCart(), clientId: id }, { method: "credit", upTo: amount(creditCents) }),
      ),
    useSession: () =>
      withOne("clientPackages", Boolean, ({ id, clientId }) =>
        sell(cartOf([lineOf("service", { qty: 1, clientPackageId: id })], { clientId })),
      ),
    finish: () => withSale("open", ({ sale, dueCents }) => attempt("payment.record", paymentOf(sale.id, dueCents))),
    settleCard: () =>
      withOne(
        "payments",
        ({ status }) => status !== "succeeded",
        (payment) =>
          attempt(
            "payment.record",
            withReaderExtras({ ...payment, status: pick(["succeeded", "failed"]), processorRef: "r" }),
          ),
      ),
    void: () => withSale("open", ({ sale }) => attempt("sale.void", { id: sale.id })),
    overpay: () =>
      withSale("paid", ({ sale }) => attempt("payment.record", paymentOf(sale.id, amount(), { alreadyTaken: true }))),
    returnExcess: () =>
      withOne(
        "sales",
        (sale) => sale.overpaidCents,
        ({ sale }) => attempt("sale.review", { id: sale.id, refundExcess: true }),
      ),
    refund: () =>
      withSale("paid", ({ sale, lines }) =>
        attempt("sale.refund", {
          id: newId(),
          saleId: sale.id,
          refundTip: chance(30),
          method: pick([undefined, undefined, undefined, "cash", "credit"]),
          lines: [{ lineId: pick(lines).id, qty: 1 }],
        }),
      ),
    settleRefund: () =>
      withOne(
        "sales",
        (sale) => sale.refundDueCents,
        (details) => {
          const { refundId, paymentId } = pick(openCardReturns(details));
          const outcome = pick([
            { status: "succeeded" },
            { status: "succeeded", method: "cash" },
            { status: "failed" },
          ]);
          attempt("refund.settle", { refundId, paymentId, processorRef: "r", ...outcome });
        },
      ),
    correct: () => attempt("payment.correct", { id: all("payments").at(-1)?.id, method: pick(MONEY) }),
    moveCash: () => attempt("till.move", { id: newId(), amountCents: pick([1, -1]) * amount(), reason: "Errand" }),
    closeTill: () => attempt("till.save", { date: today(), floatCents: amount(), countedCents: amount() }),
    changeZone: () => chance(30) && attempt("business.save", { timeZone: pick(ZONES) }),
  };
  const names = [...Object.keys(actions), "sell", "sell", "refund", "refund"];

  function step() {
    time += amount(400) * MINUTE;
    if (!chance(7)) return void actions[pick(names)]();
    const at = toIso(time - amount(4000) * MINUTE);
    sell({ ...anyCart(), alreadyTaken: true }, { at, method: "cash", alreadyTaken: true });
    return at;
  }

  return { ...salon, step, today, time: () => time };
}
