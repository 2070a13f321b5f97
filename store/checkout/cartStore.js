import { findCart, unfinishedCarts } from "../../domain/checkout/cart/findCart.js";
import { giftCodeOf } from "../../domain/checkout/sale/giftCards.js";
import { clientPackageIdOf } from "../../domain/checkout/sale/packages.js";
import { saleDetails } from "../../domain/checkout/sale/queries.js";
import { may } from "../../domain/core/capabilities.js";
import { deriveId } from "../../domain/core/ids.js";
import { seesAll } from "../../domain/core/kinds.js";
import { clash, invalid } from "../../domain/core/refusal.js";
import { connectionNeeded } from "../../utils/api.js";
import { awaitedFor } from "./awaited.js";

export const KEPT_CARTS = "carts";
const MOST_KEPT = 30;

/** Sessions of a package that the sale itself buys are nobody else's to spend. */
function usesHeldSessions({ lines }) {
  const bought = lines.filter(({ kind }) => kind === "package").map(clientPackageIdOf);
  return lines.some(({ clientPackageId }) => clientPackageId && !bought.includes(clientPackageId));
}

const hasTypedCode = ({ lines }) =>
  lines.some(({ code, refId, topUp }) => code && !topUp && code !== giftCodeOf(refId));

const saving = (data) => ({ type: "sale.save", data });
const paying = (sale, fields) => ({
  type: "payment.record",
  data: { saleId: sale.id, status: "succeeded", ...fields },
});

/** The carts kept on a phone, and the ways that one becomes a sale. A `bill` is a cart from `priceCart`. */
export function createCartStore(phone) {
  const kept = () => phone.getLocal(KEPT_CARTS) ?? [];
  const others = (id) => phone.read(unfinishedCarts, kept()).filter((cart) => cart.id !== id);

  const isAwaited = (saleId) => Boolean(awaitedFor(phone.state.getState().queue, saleId));

  /** Throws what the server would refuse. Once money is marked as taken, nothing is refused any more. */
  function check({ sale, lines, discountFault }) {
    if (isAwaited(sale.id)) throw clash("awaited", "This sale is waiting for the server's answer. Take nothing yet.");
    if (discountFault) throw invalid(discountFault, "discountValue");
    const faulty = lines.find(({ fault }) => fault);
    if (faulty) throw clash("not_payable", faulty.fault);
    phone.preview("sale.save", sale);
  }

  const forget = (id) => phone.setLocal(KEPT_CARTS, others(id));

  /** Has the server accept a sale before it is paid. Silence must not read as "the payment will be sent later". */
  async function saveOnline({ sale }) {
    try {
      await phone.dispatchOnline([saving(sale)]);
    } catch (error) {
      throw error.code === "unconfirmed" ? connectionNeeded() : error;
    }
  }

  /** Asks the server about what this phone cannot know: sessions that others may have used, and codes that it cannot see. */
  async function checkWithServer(bill) {
    const { online, role } = phone.state.getState();
    const unseenCode = hasTypedCode(bill.sale) && !seesAll({ role }, "giftCards");
    if (unseenCode && !online) {
      throw clash("code_unchecked", "A card's own code needs a connection. Leave it empty to print a new one.");
    }
    if (unseenCode || usesHeldSessions(bill.sale)) await saveOnline(bill);
  }

  const spendingCredit = ({ sale, credit }, id) => paying(sale, { id, method: "credit", amountCents: credit.cents });

  async function openOnline(bill) {
    check(bill);
    await saveOnline(bill);
  }

  /** Credit is spent last, so that a payment that fails leaves the items and tip free to change. */
  const followWithCredit = (bill, payment) =>
    phone.dispatchWhenOnline([spendingCredit(bill, deriveId("creditAfter", payment.id))]);

  async function closeAtZero(bill, payment) {
    await checkWithServer(bill);
    if (usesHeldSessions(bill.sale)) return phone.dispatchOnline([paying(bill.sale, payment)]);
    return phone.dispatchAll([saving(bill.sale), paying(bill.sale, payment)]);
  }

  return {
    check,
    forget,
    openOnline,
    followWithCredit,

    find(from) {
      const { user, role } = phone.state.getState();
      const here = {
        kept: kept(),
        awaitedIds: kept()
          .map(({ id }) => id)
          .filter(isAwaited),
        newId: phone.newId(),
        staffId: user.staffId,
        setsPrices: may({ role }, "setPrices"),
      };
      return phone.read(findCart, from, here);
    },

    /** Applies `change` to the kept cart, or to `opened` if it has not been kept yet. */
    edit(opened, change) {
      const cart = change(kept().find(({ id }) => id === opened.id) ?? opened);
      return phone.setLocal(KEPT_CARTS, [cart, ...others(cart.id)].slice(0, MOST_KEPT));
    },

    /** Cash or a check, which need no connection. Credit that covers the rest follows as soon as there is one. */
    async takeByHand(bill, payment) {
      const { sale, credit } = bill;
      // A covered screen's bill does not follow the sale.
      const saved = phone.read(saleDetails, sale.id);
      if (saved?.payments.some(({ id }) => id === payment.id)) return;
      check(bill);
      const dueCents = saved?.frozen ? saved.dueCents - credit.cents : bill.dueCents;
      if (payment.amountCents > dueCents) {
        throw clash("due_changed", "Less is due now. Go back to the cart and start this payment again.");
      }
      if (payment.amountCents === 0) return closeAtZero(bill, payment);
      if (saved?.frozen) phone.preview("payment.record", paying(sale, payment).data);
      else await checkWithServer(bill);

      const alreadyTaken = true;
      await phone.dispatchAll([saving({ ...sale, alreadyTaken }), paying(sale, { ...payment, alreadyTaken })]);
      if (credit.cents && payment.amountCents === dueCents) await followWithCredit(bill, payment);
    },

    lookUpGiftCard: (code, params) => phone.api.get(`/gift-cards/${encodeURIComponent(code)}`, params),

    async spendGiftCard(bill, payment) {
      await openOnline(bill);
      await phone.dispatchOnline([paying(bill.sale, { ...payment, method: "gift_card" })]);
      if (bill.credit.cents && payment.amountCents === bill.dueCents) await followWithCredit(bill, payment);
    },

    async spendCredit(bill) {
      await openOnline(bill);
      await phone.dispatchOnline([spendingCredit(bill, phone.newId())]);
    },

    /** Leaves the sale open under Sales, and frees the counter for the next client. */
    async setAside(bill) {
      check(bill);
      await phone.dispatch("sale.save", bill.sale);
      await forget(bill.sale.id);
    },
  };
}
