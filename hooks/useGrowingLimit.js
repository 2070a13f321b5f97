import { useState } from "react";

const PAGE_LENGTH = 50;

/** Gives `[limit, grow(shown)]` for a list that finds more as it is scrolled. A new `key` starts it short again. */
export function useGrowingLimit(key) {
  const [grown, setGrown] = useState(null);
  const limit = grown?.key === key ? grown.limit : PAGE_LENGTH;
  return [limit, (shown) => shown.length === limit && setGrown({ key, limit: limit + PAGE_LENGTH })];
}
