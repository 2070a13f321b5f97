import { useEffect, useState } from "react";

import { messageOf } from "../../hooks/useAction.js";
import { useNow } from "../../hooks/useNow.js";
import { phone } from "../../store/phone.js";

const REFRESH_INTERVAL = 5000;

/** The latest emails and texts, kept fresh while on screen. A failed fetch keeps the last list. */
export function useSendLog() {
  const [log, setLog] = useState({ deliveries: null, error: null });
  const tick = useNow(REFRESH_INTERVAL);
  useEffect(() => {
    phone.api.get("/deliveries").then(setLog, (error) => setLog((last) => ({ ...last, error: messageOf(error) })));
  }, [tick]);
  return log;
}
