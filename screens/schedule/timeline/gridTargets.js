import { slotAround, startOfSlot } from "../../../domain/schedule/agenda/gridPositions.js";
import { SCALE } from "./metrics.js";

/** What a touch on the grid is on: its `column`, and a `card`, a `block` or a free `slot`. A keyboard picks no slot. */
export function targetAt(columns, [index, kind, number], y) {
  const column = columns[index];
  return {
    column,
    columnIndex: Number(index),
    card: kind === "card" ? column?.cards.find(({ serial }) => serial === Number(number)) : null,
    block: kind === "block" ? column?.blocks[number] : null,
    slot: kind === "slot" && y >= 0 ? slotAround(y / SCALE) : null,
  };
}

/** The screen that a target opens, as the arguments of `navigate`. */
export function screenFor({ column, card, block, slot }) {
  if (card) return ["Appointment", { id: card.entry.id }];
  if (block) return ["TimeOff", { id: block.id }];
  const { staffId, date } = column;
  if (!slot) return ["NewAppointment", { staffId, date }];
  // Merged, so that a form already open beside the diary moves there.
  return ["NewAppointment", { staffId, start: startOfSlot(column, slot) }, { merge: true }];
}
