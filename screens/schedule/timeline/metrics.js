import { MINUTES_PER_DAY } from "../../../domain/time/units.js";

/** Points per minute. A 15-minute appointment holds one line of text, and a half hour three. */
export const SCALE = 1.8;
export const DAY_HEIGHT = MINUTES_PER_DAY * SCALE;
export const GUTTER = 46;
export const NARROWEST_COLUMN = 94;
/** Anything narrower has no room for captions. */
export const ROOMY_FROM = 68;
export const LINE = 15;
export const MOST_TEXT_SCALE = 1.3;
export const CORNER = 10;
export const MARGIN = 2;

/** Where a stretch of the day, in minutes after midnight, is drawn. */
export const band = ({ from, to }) => ({ top: from * SCALE, height: (to - from) * SCALE });

/** The same for a card in its column, with a gap to its neighbours. `left` and `width` are shares of the column. */
export const frameOf = ({ from, to, left = 0, width = 1 }, columnWidth) => ({
  top: from * SCALE + 1,
  height: (to - from) * SCALE - 2,
  left: left * columnWidth + MARGIN,
  width: width * columnWidth - 2 * MARGIN,
});

/** A card's frame on the whole grid. */
export function frameOnGrid(card, columnIndex, columnWidth) {
  const frame = frameOf(card, columnWidth);
  return { ...frame, left: GUTTER + columnIndex * columnWidth + frame.left };
}
