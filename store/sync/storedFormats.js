import { parseOrNull } from "./parseOrNull.js";

/** Each of `upgrades` takes a value one format on, from format 1, with no connection. A released one never changes. */
function storedFormat(upgrades) {
  const latest = upgrades.length + 1;
  return {
    write: (value) => JSON.stringify({ ...value, format: latest }),
    /** Gives null for a row that is damaged, or that a newer app wrote. */
    read(text) {
      const { format, ...value } = parseOrNull(text) ?? {};
      if (!(format >= 1 && format <= latest)) return null;
      return upgrades.slice(format - 1).reduce((older, upgrade) => upgrade(older), value);
    },
  };
}

// Not notifications, of which that app was sent only the kinds that it could show.
const FORMAT_1_KINDS =
  `businesses staff services clients clientPrices appointments calendarBlocks timeOff products sales
  saleLines payments refunds commissions giftCards packages clientPackages coupons tills messageThreads messages
  channels campaigns reviews`.split(/\s+/);

export const cacheIndexFormat = storedFormat([(index) => ({ ...index, kinds: FORMAT_1_KINDS, inSpare: [] })]);

export const queueRowFormat = storedFormat([(entry) => ({ entries: [entry] })]);
