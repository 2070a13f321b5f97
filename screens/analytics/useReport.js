import { useEffect, useState } from "react";

import { messageOf } from "../../hooks/useAction.js";
import { useLocal, useOnline } from "../../hooks/usePhoneState.js";
import { phone } from "../../store/phone.js";

/** Fetches a range's report, again on reconnecting. `report` is the last one fetched, which stays on the phone. */
export function useReport({ from, to }) {
  const report = useLocal("analytics");
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const [failure, setFailure] = useState(null);
  const attempt = [from, to, online, tries].join();

  useEffect(() => {
    let wanted = true;
    async function load() {
      // Sales still in the queue belong in the figures.
      await phone.sync();
      const fresh = await phone.api.get("/analytics", { from, to });
      if (!wanted) return;
      setFailure(null);
      await phone.setLocal("analytics", fresh);
    }
    load().catch((error) => wanted && setFailure({ attempt, message: messageOf(error) }));
    return () => {
      wanted = false;
    };
  }, [from, to, attempt]);

  return {
    report,
    isForRange: report?.from === from && report.to === to,
    error: failure?.attempt === attempt ? failure.message : null,
    retry: () => setTries(tries + 1),
  };
}
