import { deriveId } from "../../core/ids.js";
import { limits } from "../../core/limits.js";
import { clash, forbidden, invalid } from "../../core/refusal.js";
import { checkValue, couponFault } from "./coupons.js";
import { asRungUp } from "./readerExtras.js";
import { saleInput } from "./saleInput.js";
import { checkStillAvailable, linesOf, replaceLines, resolveLine } from "./saleLines.js";
import { takeSaleNumber } from "./saleNumbers.js";
import { mayHandle, notTheirSale, saleTitle, Scrutiny } from "./Scrutiny.js";
import { packagesBought } from "./sessions.js";
import { balanceOf, checkFigures, lineValue, saleTotals } from "./totals.js";

export const cardInProgress = () =>
  clash("payment_pending", "A card payment for this sale is in progress. Finish or cancel it first.");

export const notOpen = ({ status }) => clash("sale_closed", `This sale has already been ${status}.`);

/** What freezes with the first payment, as one string. */
function termsOf({ taxRatePct, discountType, discountValue, coupon, tipCents }, lines) {
  const items = lines.map((line) =>
    line.kind === "custom"
      ? [line.kind, line.name, line.qty, line.unitCents].join()
      : [line.kind, line.refId, line.qty, lineValue(line), line.appointmentId, line.clientPackageId].join(),
  );
  const discount = discountType === "none" || !discountValue ? null : [discountType, discountValue];
  return JSON.stringify([taxRatePct, discount, coupon?.type, coupon?.value, tipCents, items.sort()]);
}

function isUnchanged(input, sale, stored) {
  const rates = new Map(stored.map(({ id, taxRatePct }) => [id, taxRatePct]));
  const lines = input.lines.map((line) => ({ taxRatePct: rates.get(line.id), ...line }));
  return (
    saleTotals({ ...input, lines }).totalCents === sale.totalCents && termsOf(input, lines) === termsOf(sale, stored)
  );
}

function* checkStaffTerms(ctx, scrutiny, { taxRatePct, pricesIncludeTax, coupon }, offer, lines) {
  const business = yield* ctx.business();
  if (taxRatePct !== business.taxRatePct) {
    scrutiny.object(forbidden("Only the owner can change the tax rate."), "Its tax rate is not the current one.");
  }
  if (pricesIncludeTax !== Boolean(business.pricesIncludeTax)) {
    const usual = business.pricesIncludeTax ? "Prices here include tax" : "Tax here is added to prices";
    scrutiny.object(
      forbidden(`${usual}. Only the owner can ring up a sale otherwise.`),
      `${usual}, but it was not rung up that way.`,
    );
  }
  if (coupon && (offer?.type !== coupon.type || offer.value !== coupon.value)) {
    scrutiny.object(forbidden("That is not one of the business's coupons."), "Its coupon is not a current one.");
  }
  const fault = offer && couponFault(offer, ctx.at);
  if (fault) scrutiny.object(forbidden(fault));
  if (lines.some((line) => line.kind === "giftcard" && line.netCents < lineValue(line))) {
    scrutiny.object(forbidden("Only the owner can discount a gift card."), "It discounts a gift card.");
  }
}

function* newSale(ctx, id, { linkedSaleId = null, former }) {
  return {
    id,
    number: yield* takeSaleNumber(ctx, former),
    linkedSaleId,
    createdAt: ctx.at,
    createdBy: ctx.actor.staffId,
    needsReview: false,
    reviewReasons: [],
    practice: false,
    diversions: {},
    overpaidCents: 0,
    refundedCents: 0,
    refundDueCents: 0,
    tipRefunded: false,
  };
}

/** Checks the input and stores it, with its lines, as the open sale `base`. */
function* ringUp(ctx, scrutiny, base, input) {
  const client = yield* scrutiny.lookUp("clients", input.clientId);
  const staffId = (yield* scrutiny.lookUp("staff", input.staffId))?.id ?? ctx.actor.staffId;
  const people = { clientId: client?.id ?? null, staffId };
  let tipSplit = input.tipSplit ?? null;
  for (const share of input.tipSplit ?? []) if (!(yield* scrutiny.lookUp("staff", share.staffId))) tipSplit = null;

  const { taxRatePct, pricesIncludeTax, discountType, discountValue, coupon = null } = input;
  const terms = { ...people, taxRatePct, bought: yield* packagesBought(ctx, { ...input, ...people }) };
  const resolved = [];
  for (const line of input.lines) resolved.push(yield* resolveLine(ctx, scrutiny, terms, line));
  const { lines, tips, ...totals } = saleTotals({ ...input, staffId, tipSplit, lines: resolved });

  // A staff member's made-up coupon is a matter of what they may do, not of what exists.
  const offer = ctx.may("setPrices")
    ? yield* scrutiny.lookUp("coupons", coupon?.id)
    : yield* ctx.get("coupons", coupon?.id);
  if (!ctx.may("setPrices")) yield* checkStaffTerms(ctx, scrutiny, input, offer, lines);
  yield* checkStillAvailable(ctx, scrutiny, { ...input, ...people, id: base.id }, lines);

  yield* replaceLines(ctx, base.id, lines);
  if (client && !client.hasSales) ctx.put("clients", { ...client, hasSales: true });
  yield* scrutiny.store({
    ...base,
    ...people,
    ...totals,
    taxRatePct,
    pricesIncludeTax,
    discountType,
    discountValue,
    tips,
    tipPct: input.tipPct ?? null,
    tipSplit,
    couponId: coupon?.id ?? null,
    coupon: coupon && { ...coupon, code: offer?.code ?? null },
    status: "open",
    closedAt: null,
    clientName: client?.name ?? null,
    itemNames: lines.map(({ name }) => name),
  });
}

/** Says which sale takes this user's next payment for `sale`: a linked one, or with null the sale itself. */
export function divertPayments(ctx, sale, linkedId) {
  const { userId } = ctx.actor;
  if ((sale.diversions[userId] ?? null) === linkedId) return;
  ctx.put("sales", { ...sale, diversions: { ...sale.diversions, [userId]: linkedId } });
}

/** Money was taken for a sale that can no longer hold it, so a new, linked sale does. */
function* ringUpBeside(ctx, scrutiny, sale, input, why) {
  const id = deriveId("linkedSale", sale.id, ctx.actor.userId, termsOf(input, input.lines));
  divertPayments(ctx, sale, id);
  if (yield* ctx.get("sales", id)) return;
  scrutiny.note(`It was first rung up as ${saleTitle(sale).replace("Sale", "sale")}, ${why}.`);
  yield* ringUp(ctx, scrutiny, yield* newSale(ctx, id, { linkedSaleId: sale.id }), input);
}

function checkInput(input) {
  if (input.discountType !== "none") {
    checkValue(input.discountType, input.discountValue, "The discount", "discountValue");
  }
  if (input.coupon) checkValue(input.coupon.type, input.coupon.value, "The coupon's value", "coupon");
  checkFigures(input);
  const { subtotalCents, totalCents } = saleTotals(input);
  if (Math.max(subtotalCents, totalCents) > limits.amountCents) throw invalid("This sale is too large.", "lines");
  return totalCents;
}

function* saveSale(ctx, data) {
  const input = data.discountType === "none" ? { ...data, discountValue: 0 } : data;
  const totalCents = checkInput(input);
  const moneyTaken = Boolean(input.alreadyTaken) && totalCents > 0;
  if (!moneyTaken && !ctx.actor.active) throw forbidden("You are no longer a member of this business.");
  const scrutiny = new Scrutiny(ctx, moneyTaken);

  const sale = yield* ctx.get("sales", input.id);
  if (!sale) return yield* ringUp(ctx, scrutiny, yield* newSale(ctx, input.id, { former: input.former }), input);

  if (!mayHandle(ctx.actor, sale)) {
    if (!moneyTaken) throw notTheirSale();
    return yield* ringUpBeside(ctx, scrutiny, sale, input, "which belongs to a colleague");
  }
  if (sale.status !== "open" && !moneyTaken) throw notOpen(sale);

  const { frozen, pending } = balanceOf(sale.totalCents, yield* ctx.find("payments", "saleId", sale.id));
  if (!frozen) {
    if (sale.status === "voided") scrutiny.note("It was voided on another phone.");
    return yield* ringUp(ctx, scrutiny, sale, input);
  }
  if (sale.status === "voided") return yield* ringUpBeside(ctx, scrutiny, sale, input, "which was voided");

  const lines = yield* linesOf(ctx, sale.id);
  // The sender may or may not count a reader's tip in the sale's.
  const versions = [asRungUp(sale), asRungUp({ ...sale, readerTipCents: 0 })];
  if (versions.some((version) => isUnchanged(input, version, lines))) return divertPayments(ctx, sale, null);
  if (moneyTaken) return yield* ringUpBeside(ctx, scrutiny, sale, input, "which had a payment and other items");
  if (pending) throw cardInProgress();
  throw clash("sale_frozen", "This sale has a payment, so its items and tip cannot change. Void it to start again.");
}

export const saleChanges = {
  "sale.save": {
    who: "member",
    input: saleInput,
    describe: () => "Save a sale",
    carriesMoney: ({ alreadyTaken }) => alreadyTaken === true,
    supersedes: ({ id, alreadyTaken }, earlier) =>
      alreadyTaken === true && earlier.type === "sale.save" && earlier.data.id === id,
    apply: saveSale,
  },
};
