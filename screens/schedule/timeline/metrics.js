import { MINUTES_PER_DAY } from "../../../domain/time/units.js";

/** Points per minute. A 15-minute appointment holds one line of text. */
export const SCALE = 1.6;
export const DAY_HEIGHT = MINUTES_PER_DAY * SCALE;
export const GUTTER = 46;
export const NARROWEST_COLUMN = 94;
/** Anything narrower has room for a first name only. */
export const ROOMY_FROM = 80;
export const LINE = 16;
export const MOST_TEXT_SCALE = 1.3;

/** Where a stretch of the day, in minutes after midnight, is drawn. */
export const band = ({ from, to }) => ({ top: from * SCALE, height: (to - from) * SCALE });
