import { z } from "zod";

import { maskTypedReference } from "../../core/cardNumbers.js";
import { cents, id, instant, maskedText } from "../../core/fields.js";
import { limits } from "../../core/limits.js";
import { clash, invalid } from "../../core/refusal.js";
import { sum } from "../../money/arithmetic.js";
import { formatMoney } from "../../money/currency.js";
import { sumOfAmounts, wentThrough } from "../../money/parts.js";
import { cardDetails, isCard, isStoredValue, METHOD_NAMES } from "../payment/paymentInput.js";
import { moveCredit } from "../sale/credit.js";
import { saleDetails } from "../sale/queries.js";
import { overpaymentOf, withoutBlanks } from "../payment/recordPayment.js";
import { payBack, refundItems } from "./refundChanges.js";
import { canRefundTip, OTHER_WAYS_BACK, stillHeldBy } from "./refundPlan.js";
import { distinctBy, quantity } from "../sale/saleInput.js";
import { mayHandle, notTheirSale, Scrutiny } from "../sale/Scrutiny.js";

const amount = cents("An amount");
const listOf = (fields, key) =>
  z
    .array(z.object(fields))
    .max(limits.linesPerSale)
    .refine(
      distinctBy((item) => item[key]),
      "Name each line and payment once.",
    );

const refundRecord = z.object({
  id,
  saleId: id,
  kind: z.enum(["items", "void", "excess"]),
  reason: maskedText("The reason", 500).optional(),
  tipCents: amount,
  feeCents: amount.default(0),
  lines: listOf(
    { lineId: id, qty: quantity, damaged: z.boolean(), takenBack: amount, netCents: amount, taxCents: amount },
    "lineId",
  ),
  returns: listOf(
    {
      paymentId: id,
      amountCents: amount,
      status: z.enum(["due", "pending", "succeeded", "failed"]),
      method: z.enum(Object.keys(METHOD_NAMES)).optional(),
      settledAt: instant("settledAt").nullish(),
      ...cardDetails,
    },
    "paymentId",
  ).overwrite((parts) => parts.map(maskTypedReference)),
});

/** Only the owner sends money back another way than it came. */
const wayBackOf = (ctx, { method }, original) =>
  ctx.may("refund") && OTHER_WAYS_BACK.includes(method) ? method : original.method;

function checkAllowed(ctx, { kind }, sale) {
  if (kind !== "void") ctx.require("refund", "Only the owner can give refunds.");
  if (!mayHandle(ctx.actor, sale)) throw notTheirSale();
}

/** For a refund that the backup held: marks the cards' shares that went through afterwards. */
function* settleShares(ctx, stored, { returns }) {
  const settled = new Map(returns.filter(wentThrough).map((part) => [part.paymentId, part]));
  const open = stored.returns.filter((part) => !wentThrough(part) && settled.has(part.paymentId));
  if (!open.length) return;
  const sale = yield* ctx.need("sales", stored.saleId);
  checkAllowed(ctx, stored, sale);
  function settle(part) {
    const outcome = settled.get(part.paymentId);
    return { ...part, ...withoutBlanks(outcome), method: wayBackOf(ctx, outcome, part), amountCents: part.amountCents };
  }
  const credited = sumOfAmounts(open.map(settle).filter(({ method }) => method === "credit"));
  if (credited) yield* moveCredit(ctx, sale.clientId, credited);
  ctx.put("refunds", { ...stored, returns: stored.returns.map((part) => (open.includes(part) ? settle(part) : part)) });
  ctx.put("sales", { ...sale, refundDueCents: sale.refundDueCents - sumOfAmounts(open) });
}

function returnsAgainst(ctx, { payments }, data) {
  return data.returns.map((part) => {
    const payment = payments.find((one) => one.id === part.paymentId && wentThrough(one));
    if (!payment || part.amountCents > payment.amountCents) throw invalid("That payment is not part of this sale.");
    const method = wayBackOf(ctx, part, payment);
    const status = isCard({ method }) ? part.status : "succeeded";
    return { ...withoutBlanks(part), status, method, practice: payment.practice };
  });
}

/** Whether the sale still has all that the refund took from it. */
function* stillFits(ctx, details, { kind, lines, tipCents, returns }) {
  const { sale, payments } = details;
  const heldFor = ({ paymentId }) =>
    stillHeldBy(
      details,
      payments.find((payment) => payment.id === paymentId),
    );
  if (returns.some((part) => part.amountCents > heldFor(part))) return false;
  if (kind === "void") return sale.status === "open" && !details.pending && details.paidCents === sumOfAmounts(returns);
  if (kind === "excess") return sumOfAmounts(returns) <= (yield* overpaymentOf(ctx, sale));
  const hasUnits = ({ lineId, qty }) =>
    details.lines.some((line) => line.id === lineId && line.qty - line.refundedQty >= qty);
  return Boolean(sale.closedAt) && lines.every(hasUnits) && (!tipCents || canRefundTip(sale));
}

/** What left the till or the bank stays on record, while nothing comes back into stock or a balance twice. */
function* recordForReview(ctx, details, refund) {
  const returns = refund.returns.filter((part) => wentThrough(part) && !isStoredValue(part));
  const sale = yield* payBack(ctx, details, {
    id: refund.id,
    kind: "items",
    amountCents: sumOfAmounts(returns),
    returns,
  });
  const scrutiny = new Scrutiny(ctx, true);
  const amountText = formatMoney(refund.amountCents, (yield* ctx.business()).currency);
  scrutiny.note(
    `A refund of ${amountText} from before the server was restored no longer fits. It may have been given twice.`,
  );
  yield* scrutiny.store(sale);
}

function* restoreItems(ctx, details, { reason = "", tipCents, feeCents, ...data }, refund) {
  const scrutiny = new Scrutiny(ctx, true);
  const lines = data.lines.map((line) => {
    const { name, unused } = details.lines.find((sold) => sold.id === line.lineId);
    // It is taken back all the same, since a refund that put the value there may be yet to come.
    if (unused?.left < line.takenBack)
      scrutiny.note(`${name} was refunded, but may have been used again after a restore.`);
    return { ...line, name, amountCents: line.netCents + line.taxCents };
  });
  if (sumOfAmounts(lines) + tipCents + feeCents !== refund.amountCents) throw invalid("This refund does not add up.");
  const [netCents, taxCents] = ["netCents", "taxCents"].map((field) => sum(lines, (line) => line[field]));
  yield* refundItems(ctx, details, { ...refund, reason, lines, netCents, taxCents, tipCents, feeCents });
  yield* scrutiny.store(yield* ctx.need("sales", details.sale.id));
}

function* restoreRefund(ctx, data) {
  const stored = yield* ctx.get("refunds", data.id);
  if (stored) return yield* settleShares(ctx, stored, data);

  // A payment that came back may have landed in a linked sale.
  const first = yield* ctx.get("payments", data.returns[0]?.paymentId);
  const sale = yield* ctx.need("sales", first?.saleId ?? data.saleId);
  checkAllowed(ctx, data, sale);
  const details = yield* saleDetails(ctx, sale.id);
  const returns = returnsAgainst(ctx, details, data);
  const refund = { id: data.id, kind: data.kind, amountCents: sumOfAmounts(returns), returns };

  if (!(yield* stillFits(ctx, details, { ...data, returns }))) {
    if (!ctx.may("refund"))
      throw clash("sale_changed", "This sale has changed since it was voided. Ask the owner to look at it.");
    return yield* recordForReview(ctx, details, refund);
  }
  if (data.kind === "items") return yield* restoreItems(ctx, details, data, refund);
  const paidBack = yield* payBack(ctx, details, refund);
  const outcome =
    data.kind === "void"
      ? { status: "voided", voidedAt: ctx.at, voidReason: "" }
      : { overpaidCents: yield* overpaymentOf(ctx, paidBack) };
  ctx.put("sales", { ...paidBack, ...outcome });
}

export const restoreChanges = {
  // The amounts are the ones that were paid back. Planning them again could give others, or refuse.
  "refund.restore": {
    who: "member",
    input: refundRecord,
    describe: () => "Bring back a refund that the server lost",
    carriesMoney: () => true,
    apply: restoreRefund,
  },
};
