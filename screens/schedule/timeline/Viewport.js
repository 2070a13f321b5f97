import { within } from "../../../domain/schedule/agenda/gridPositions.js";
import { DAY_HEIGHT, SCALE } from "./metrics.js";

/** Where the grid is scrolled to. It is kept outside React, so that scrolling draws nothing. */
export class Viewport {
  offset = 0;
  height = 0;
  listeners = new Set();

  constructor(scroller) {
    this.scroller = scroller;
  }

  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Takes the `offset` or `height` that the scroll view reports. */
  note(measures) {
    Object.assign(this, measures);
    for (const listener of this.listeners) listener();
  }

  /** In minutes after midnight. */
  inView() {
    return { from: this.offset / SCALE, to: (this.offset + this.height) / SCALE };
  }

  scrollTo(offset, { animated = false } = {}) {
    this.offset = within(offset, 0, Math.max(0, DAY_HEIGHT - this.height));
    this.scroller.current.scrollTo({ y: this.offset, animated });
  }

  startAt(minute, options) {
    this.scrollTo(minute * SCALE, options);
  }
}
