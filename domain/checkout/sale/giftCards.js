import { deriveId } from "../../core/ids.js";
import { clash, notFound } from "../../core/refusal.js";
import { formatMoney } from "../../money/currency.js";
import { codeKey } from "../../core/codes.js";
import { moveBalance } from "./balances.js";
import { lineValue } from "./totals.js";

// No 0, O, 1 or I, which are misread from a receipt.
const CODE_LETTERS = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";

/** "7KQ2-M9XD-4TRA". It follows from the card's random id, so an offline receipt shows the real code. */
export function giftCodeOf(cardId) {
  const bytes = deriveId("giftCode", cardId).replaceAll("-", "").match(/../g);
  const letters = bytes.slice(0, 12).map((byte) => CODE_LETTERS[parseInt(byte, 16) % CODE_LETTERS.length]);
  return letters.join("").match(/.{4}/g).join("-");
}

export const codeEnding = (code) => codeKey(code).slice(-4);

export const giftLineName = ({ topUp }) => (topUp ? "Gift card top-up" : "Gift card");

function* cardWithCode(db, code) {
  return (yield* db.find("giftCards", "code", codeKey(code)))[0] ?? null;
}

/** Whether a card with this line's id or code has been issued. */
export function* isIssued(db, { refId, code }) {
  return Boolean((yield* db.get("giftCards", refId)) ?? (yield* cardWithCode(db, code)));
}

/** Issues a paid line's card at its face value, under a new id and code if its own are taken. Gives the line. */
export function* issueGiftCard(ctx, scrutiny, sale, line) {
  const spareId = deriveId("giftCard", line.id);
  const issued = (yield* isIssued(ctx, line)) ? { ...line, refId: spareId, code: giftCodeOf(spareId) } : line;
  if (issued !== line) scrutiny.note(`Its gift card has the code ${issued.code} instead. Tell the client.`);
  ctx.put("giftCards", {
    id: issued.refId,
    code: issued.code,
    purchasedSaleId: sale.id,
    createdAt: ctx.at,
    faceCents: lineValue(line),
    balanceCents: lineValue(line),
    practice: sale.practice,
  });
  yield* moveGiftBalance(ctx, issued.refId, 0);
  return issued;
}

/** Adds a paid line's face value to the card that it names. Gives the line. */
export function* topUpGiftCard(ctx, sale, line) {
  const card = yield* ctx.get("giftCards", line.refId);
  if (!card && !ctx.onServer) return line;
  if (card) ctx.put("giftCards", { ...card, topUpSaleIds: [...(card.topUpSaleIds ?? []), sale.id] });
  const { leftCents } = yield* moveGiftBalance(ctx, line.refId, lineValue(line));
  return card ? { ...line, leftCents } : line;
}

/** The card with this code, even an empty one, unless a sale that put money on it awaits review. */
export function* usableGiftCard(db, code) {
  const card = yield* cardWithCode(db, code);
  if (!card) throw notFound("No gift card has that code.", { kind: "giftCards" });
  for (const saleId of [card.purchasedSaleId, ...(card.topUpSaleIds ?? [])]) {
    if ((yield* db.get("sales", saleId))?.needsReview) {
      throw clash("gift_card_held", "This gift card cannot be spent until the owner has reviewed its sale.");
    }
  }
  return card;
}

/** The card with this code, if it can pay `amountCents`. Otherwise a refusal that says why not. */
export function* spendableGiftCard(db, code, amountCents = 0) {
  const card = yield* usableGiftCard(db, code);
  if (card.balanceCents === 0) throw clash("gift_card_empty", "This gift card has nothing left on it.");
  if (amountCents > card.balanceCents) {
    const left = formatMoney(card.balanceCents, (yield* db.business()).currency);
    throw clash("gift_card_short", `This gift card has only ${left} left.`);
  }
  return card;
}

/** Adds `by` to a card's balance, and gives what `moveBalance` does. */
export function* moveGiftBalance(ctx, cardId, by) {
  const card = ctx.onServer ? yield* ctx.get("giftCards", cardId) : yield* ctx.need("giftCards", cardId);
  const moved = yield* moveBalance(ctx, cardId, card && card.balanceCents, by);
  if (card) ctx.put("giftCards", { ...card, balanceCents: moved.leftCents });
  return moved;
}
