import { asOf } from "../../domain/business/pastDetails.js";
import { formatDay, formatTime } from "../../domain/time/format.js";

/** "12 Jan 2027, 1:00 pm", by the clock that the business kept at the time. */
export function whenMade(instant, business, pattern = "D MMM YYYY") {
  const then = asOf(business, instant);
  return `${formatDay(instant, then, pattern)}, ${formatTime(instant, then)}`;
}
