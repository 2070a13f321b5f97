import { DAY } from "../../domain/time/units.js";
import { parseOrNull } from "./parseOrNull.js";

const CLOCK_KEY = "clock";
const TOLERATED_SKEW = 5000;
const LIKELY_OFFLINE = 30 * DAY;

/**
 * The server's time as well as the phone can tell, and never before their last contact. Changes are
 * stamped by it, so a phone set wrongly neither misdates money nor wins or loses every edit.
 */
export function createClock(device) {
  let skew = 0;
  let lastContact = 0;
  let lastStamp = 0;

  const isLikely = (time) => time >= lastContact - TOLERATED_SKEW && time < lastContact + LIKELY_OFFLINE;

  function now() {
    const own = device.now();
    if (lastContact && !isLikely(own + skew)) {
      // The phone's clock has since been put right, or has fallen back, as after a flat battery.
      if (isLikely(own)) skew = 0;
      else if (own + skew < lastContact) skew = Math.max(lastContact, lastStamp) - own;
    }
    return Math.max(own + skew, lastContact);
  }

  return {
    now,

    async load() {
      const [[, stored]] = await device.storage.getMany([CLOCK_KEY]);
      ({ skew = 0, lastContact = 0 } = parseOrNull(stored) ?? {});
    },

    /** Takes what a cache and queue show of the past: when they were last synced, and last added to. */
    recall({ syncedAt, stampedAt }) {
      lastContact ||= syncedAt;
      lastStamp = stampedAt;
    },

    adjust(serverTime) {
      if (Math.abs(serverTime - device.now() - skew) > TOLERATED_SKEW) skew = serverTime - device.now();
      [lastContact, lastStamp] = [serverTime, 0];
      device.storage.setMany([[CLOCK_KEY, JSON.stringify({ skew, lastContact })]]).catch(console.warn);
    },
  };
}
