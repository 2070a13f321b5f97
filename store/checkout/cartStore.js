import { findCart, unfinishedCarts } from "../../domain/checkout/cart/findCart.js";
import { saleDetails } from "../../domain/checkout/sale/queries.js";
import { clash, invalid } from "../../domain/core/refusal.js";
import { connectionNeeded } from "../../utils/api.js";
import { may } from "../../domain/core/capabilities.js";

export const KEPT_CARTS = "carts";
const MOST_KEPT = 30;

const usesSessions = ({ lines }) => lines.some((line) => line.clientPackageId);
const saving = (data) => ({ type: "sale.save", data });
const paying = (sale, fields) => ({
  type: "payment.record",
  data: { saleId: sale.id, status: "succeeded", ...fields },
});

/** The carts kept on a phone, and the ways that one becomes a sale. A `bill` is a cart from `priceCart`. */
export function createCartStore(phone) {
  const kept = () => phone.getLocal(KEPT_CARTS) ?? [];
  const others = (id) => phone.read(unfinishedCarts, kept()).filter((cart) => cart.id !== id);

  /** Throws what the server would refuse. Once money is marked as taken, nothing is refused any more. */
  function check({ sale, lines, discountFault }) {
    if (discountFault) throw invalid(discountFault, "discountValue");
    const twice = lines.find(({ paidElsewhere }) => paidElsewhere);
    if (twice) throw clash("already_paid", twice.paidElsewhere);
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

  return {
    check,
    forget,
    saveOnline,

    find(from) {
      const { user, role } = phone.state.getState();
      const here = {
        kept: kept(),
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

    /** Cash or a check. It needs no connection, unless a package session is being spent. */
    async takeByHand(bill, payment) {
      const { sale } = bill;
      check(bill);
      // A covered screen's bill does not follow the sale.
      const saved = phone.read(saleDetails, sale.id);
      const { dueCents, payments } = saved?.frozen ? saved : bill;
      if (payment.amountCents > dueCents && !payments.some(({ id }) => id === payment.id)) {
        throw clash("due_changed", "Less is due now. Go back to the cart and start this payment again.");
      }
      if (payment.amountCents === 0) {
        const send = usesSessions(sale) ? phone.dispatchOnline : phone.dispatchAll;
        return send([saving(sale), paying(sale, payment)]);
      }
      if (usesSessions(sale)) await saveOnline(bill);
      const alreadyTaken = true;
      return phone.dispatchAll([saving({ ...sale, alreadyTaken }), paying(sale, { ...payment, alreadyTaken })]);
    },

    lookUpGiftCard: (code) => phone.api.get(`/gift-cards/${encodeURIComponent(code)}`),

    async spendGiftCard(bill, payment) {
      check(bill);
      await phone.dispatchOnline([saving(bill.sale), paying(bill.sale, { ...payment, method: "gift_card" })]);
    },

    /** Leaves the sale open under Sales, and frees the counter for the next client. */
    async setAside(bill) {
      check(bill);
      await phone.dispatch("sale.save", bill.sale);
      await forget(bill.sale.id);
    },
  };
}
