import { bookDateOf } from "../../business/pastDetails.js";
import { deriveId } from "../../core/ids.js";
import { sum } from "../../money/arithmetic.js";
import { sumOfAmounts } from "../../money/parts.js";
import { addDays } from "../../time/dates.js";
import { booksFrom } from "./books.js";
import { entriesOn, figuresOf, movedAt } from "./entries.js";

// Long enough for a holiday.
const DAYS_TO_LAST_FLOAT = 31;

export const tillIdOf = (db, date) => deriveId("till", db.businessId, date);

/** What the drawer should hold once `cashCents` has come in, and how far a count is from that. Below 0 is short. */
export function countTill(cashCents, floatCents, countedCents = null) {
  const expectedCents = floatCents + cashCents;
  return { expectedCents, differenceCents: countedCents === null ? null : countedCents - expectedCents };
}

const drawerCashOf = (entries) =>
  sum(entries, ({ type, method, amountCents }) => (type === "move" || method === "cash" ? amountCents : 0));

/** The cash that had entered the drawer on a date, less what had left it, by an instant. */
export function* drawerCashUntil(db, date, instant) {
  return drawerCashOf((yield* entriesOn(db, { from: date, to: date })).filter(({ at }) => at <= instant));
}

/** The float of the latest till before a date, or null. */
export function* lastFloatBefore(db, date) {
  for (let back = 1; back <= DAYS_TO_LAST_FLOAT; back += 1) {
    const till = yield* db.get("tills", tillIdOf(db, addDays(date, -back)));
    if (till) return till.floatCents;
  }
  return null;
}

/** How much of a day's refunds had not reached its cards when the day ended. */
function dueAtDayEnd(business, date, entries) {
  const isDue = (part, { at }) => {
    const moved = movedAt(part, { createdAt: at });
    return !part.practice && (!moved || bookDateOf(business, moved) !== date);
  };
  const parts = entries.flatMap((entry) => entry.returns?.filter((part) => isDue(part, entry)) ?? []);
  return sumOfAmounts(parts);
}

/** One day's books, with its drawer. `till` keeps the figures that it was closed with. */
export function* tillReport(db, date) {
  const entries = yield* entriesOn(db, { from: date, to: date });
  const { methods, storedValue, moneyCents, ...books } = booksFrom(figuresOf(entries));
  const till = yield* db.get("tills", tillIdOf(db, date));
  const drawerCents = drawerCashOf(entries);
  return {
    date,
    ...books,
    methods: [...methods, ...storedValue],
    takenCents: sum(methods, (row) => row.takenCents),
    refundedCents: sum(methods, (row) => row.refundedCents),
    netCents: moneyCents,
    refundDueCents: dueAtDayEnd(yield* db.business(), date, entries),
    cashCents: methods.find(({ method }) => method === "cash").netCents,
    moves: entries
      .filter(({ type }) => type === "move")
      .map(({ id, at, createdBy, reason, amountCents }) => ({ id, at, createdBy, reason, amountCents })),
    drawerCents,
    till,
    afterCloseCents: till?.closedAt ? drawerCents - (till.expectedCents - till.floatCents) : 0,
  };
}

/** The data of a `till.move` that pays an amount "in" or "out". */
export const moveOf = (way, move) => (way === "in" ? move : { ...move, amountCents: 0 - move.amountCents });

/** The data of the `till.move` that cancels one of a report's `moves`. Nothing is ever rubbed out. */
export const reversalOf = ({ id, amountCents, reason }) => ({
  id: deriveId("reversal", id),
  amountCents: -amountCents,
  reason: `Undone: ${reason}`.slice(0, 500),
});

/** Whether a move neither cancels another nor has been cancelled. */
export const canReverse = (move, moves) =>
  !moves.some((other) => other.id === reversalOf(move).id || reversalOf(other).id === move.id);
