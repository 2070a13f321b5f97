import { useEffect, useState } from "react";

import { dateOf } from "../domain/time/zone.js";
import { MINUTE } from "../domain/time/units.js";
import { phone } from "../store/phone.js";
import { useBusiness } from "./useBusiness.js";

/** The time in milliseconds, renewed every `interval`. */
export function useNow(interval = MINUTE) {
  const [now, setNow] = useState(phone.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(phone.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return now;
}

/** Today's date in the business's zone. */
export const useToday = () => dateOf(useNow(), useBusiness().timeZone);
