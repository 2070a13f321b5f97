import { useState } from "react";

import { recentCounts } from "../../../domain/checkout/cart/shelves.js";
import { useToday } from "../../../hooks/useNow.js";
import { phone } from "../../../store/phone.js";

/** What sells most. It is counted once, so that a colleague's sale moves nothing under the finger. */
export function useRecentCounts() {
  const today = useToday();
  const [counts] = useState(() => phone.read(recentCounts, today));
  return counts;
}
