import { rangeOf } from "../../time/ranges.js";
import { gapOf, isOpen } from "../heldTime.js";
import { formatBareTime } from "../../time/format.js";
import { inLanes } from "./lanes.js";
import { overlap } from "./onGrid.js";

// Nothing is drawn shorter than this many minutes, so that it can be read and tapped.
const SHORTEST_CARD = 15;
// The share of a column left clear, to show the block beneath or to book over a cancellation.
const BESIDE_BLOCK = 0.1;
const BESIDE_CANCELLED = 0.4;

/** An appointment is one card, or two around its processing gap. A room is held through the gap. */
export function cardsOf(entry, onGrid, business, inRoom) {
  const [start, end] = rangeOf(entry);
  const gap = !inRoom && gapOf(entry);
  const parts =
    gap && gap[0] > start
      ? [
          [start, gap[0]],
          [gap[1], end],
        ]
      : [[start, end]];
  return parts.flatMap((part, index) => {
    const place = onGrid(part);
    if (!place) return [];
    return {
      entry,
      from: place.from,
      to: Math.max(place.to, place.from + SHORTEST_CARD),
      time: formatBareTime(place.from, business),
      // What the column does not already say.
      where: inRoom ? entry.staffName : entry.roomName,
      isFinish: index > 0,
      resizable: isOpen(entry) && part[1] === end && onGrid([end - 1, end]) !== null,
    };
  });
}

const bookedAt = ({ entry }) => `${entry.createdAt} ${entry.id}`;
const byBooking = (a, b) => Number(bookedAt(a) > bookedAt(b)) - Number(bookedAt(a) < bookedAt(b));

/**
 * A column's cards in time order, with `left` and `width` as shares of it. A cancelled one is drawn only while
 * nothing has taken its place. `serial` counts them in the order of booking, so a new one leaves the rest as they were.
 */
export function arrange(cards, blocks) {
  const live = cards.filter(({ entry }) => entry.status !== "cancelled");
  const shown = cards
    .filter((card) => card.entry.status !== "cancelled" || !live.some((other) => overlap(card, other)))
    .sort(byBooking)
    .map((card, serial) => ({ ...card, serial }));
  const insetOf = (card) => {
    if (card.entry.status === "cancelled") return BESIDE_CANCELLED;
    return blocks.some((block) => overlap(card, block)) ? BESIDE_BLOCK : 0;
  };
  return inLanes(shown).map((card) => {
    const inset = card.lanes > 1 ? 0 : insetOf(card);
    return { ...card, left: inset + card.lane / card.lanes, width: (1 - inset) / card.lanes };
  });
}
