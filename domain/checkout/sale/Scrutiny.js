import { may } from "../../core/capabilities.js";
import { deriveId } from "../../core/ids.js";
import { isPartialOnPhone, kinds } from "../../core/kinds.js";
import { forbidden, notFound } from "../../core/refusal.js";
import { notify } from "../../notifications/notify.js";

/** Only the server numbers a sale. Until then it goes by who it was for, or what it sold. */
export function saleTitle({ number, clientName, itemNames }) {
  if (number) return `Sale ${number}`;
  return clientName ? `Sale to ${clientName}` : `Sale of ${itemNames[0]}`;
}

export const mayHandle = (actor, sale) =>
  may(actor, "allSales") || sale.staffId === actor.staffId || sale.createdBy === actor.staffId;

export const notTheirSale = () => forbidden("This sale belongs to a colleague.");

/**
 * What a sale's rules do about a fault. Before money is taken, they refuse. Once it is taken, the
 * change lands anyway, and the fault becomes a reason for the owner to review the sale.
 */
export class Scrutiny {
  #reasons = [];

  constructor(ctx, moneyTaken) {
    Object.assign(this, { ctx, moneyTaken });
    if (!ctx.actor.active) this.note("It came from someone who has left the team.");
  }

  note(reason) {
    this.#reasons.push(reason);
  }

  object(refusal, reason = refusal.message) {
    if (!this.moneyTaken) throw refusal;
    this.note(reason);
  }

  /** The record, or null when it is missing and that may pass. A phone leaves what it may lack to the server. */
  *lookUp(kind, id) {
    const record = yield* this.ctx.get(kind, id);
    if (record || !id || (!this.ctx.onServer && isPartialOnPhone(kind))) return record;
    const { label } = kinds[kind];
    this.object(notFound(`That ${label} could not be found.`, { kind, id }), `Its ${label} could not be found.`);
    return null;
  }

  /** Stores the sale, marked for review and with the owner notified if anything was noted. */
  *store(sale) {
    const { ctx } = this;
    if (!this.#reasons.length) return ctx.put("sales", sale);
    const reviewReasons = [...new Set([...(sale.needsReview ? sale.reviewReasons : []), ...this.#reasons])];
    if (!sale.needsReview && ctx.onServer) {
      yield* notify(ctx, {
        id: deriveId("review_sale", ctx.changeId, sale.id),
        kind: "review_sale",
        refId: sale.id,
        text: `${saleTitle(sale)} needs review. ${reviewReasons[0]}`,
      });
    }
    return ctx.put("sales", { ...sale, needsReview: true, reviewReasons });
  }
}
