import { clash, forbidden, invalid } from "../../core/refusal.js";
import { formatMoney } from "../../money/currency.js";
import { creditOf, moveCredit } from "../sale/credit.js";
import { codeEnding, moveGiftBalance, spendableGiftCard } from "../sale/giftCards.js";
import { isReturnedSpending } from "./paymentInput.js";

export function* money(ctx, cents) {
  return formatMoney(cents, (yield* ctx.business()).currency);
}

function* spendGiftCard(ctx, { giftCardCode, amountCents }) {
  const card = yield* spendableGiftCard(ctx, giftCardCode, amountCents);
  if (card.practice && !ctx.localMode) throw forbidden("This gift card was bought with a practice payment.");
  const { leftCents } = yield* moveGiftBalance(ctx, card.id, -amountCents);
  return { giftCardId: card.id, last4: codeEnding(card.code), practice: card.practice, leftCents };
}

/** The goods have gone, so this lands whatever the card now holds. */
function* respendGiftCard(ctx, scrutiny, { giftCardId, amountCents }) {
  const card = yield* ctx.get("giftCards", giftCardId);
  const { overspentCents } = yield* moveGiftBalance(ctx, giftCardId, -amountCents);
  if (!card) scrutiny.note("Its gift card could not be found.");
  else if (overspentCents) scrutiny.note(`Its gift card is overspent by ${yield* money(ctx, overspentCents)}.`);
  else if ((yield* ctx.get("sales", card.purchasedSaleId))?.needsReview)
    scrutiny.note("Its gift card came from a sale under review.");
  else if (card.practice && !ctx.localMode) scrutiny.note("Its gift card was bought with a practice payment.");
  return { giftCardId, ...(card && { practice: card.practice }) };
}

function* spendCredit(ctx, scrutiny, { clientId }, { amountCents }) {
  const client = yield* ctx.get("clients", clientId);
  if (!client) {
    scrutiny.object(invalid("Choose the client whose credit this is.", "clientId"), "Its credit has no client.");
  } else if (amountCents > creditOf(client)) {
    const left = creditOf(client) ? `only ${yield* money(ctx, creditOf(client))} of` : "no";
    scrutiny.object(
      clash("credit_short", `${client.name} has ${left} credit left.`),
      `Its client's credit is overspent by ${yield* money(ctx, amountCents - creditOf(client))}.`,
    );
  }
  const { leftCents } = yield* moveCredit(ctx, clientId, -amountCents);
  return { practice: false, leftCents };
}

/** Takes a payment off its gift card or credit, and gives what the payment records of that. Null for money. */
export function* spendStoredValue(ctx, scrutiny, sale, data) {
  if (data.method === "credit") return yield* spendCredit(ctx, scrutiny, sale, data);
  if (data.method !== "gift_card") return null;
  return yield* isReturnedSpending(data) ? respendGiftCard(ctx, scrutiny, data) : spendGiftCard(ctx, data);
}
