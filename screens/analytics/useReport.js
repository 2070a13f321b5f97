import { useEffect } from "react";

import { useLocal } from "../../hooks/usePhoneState.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { phone } from "../../store/phone.js";

/** A range's report. Until it comes, `report` is the last one fetched, which stays on the phone. */
export function useReport({ from, to }) {
  const kept = useLocal("analytics");
  // Sales still in the queue belong in the figures.
  const { data, error, retry } = useServerQuery("/analytics", { from, to }, { afterSync: true });
  useEffect(() => {
    if (data) phone.setLocal("analytics", data).catch(console.warn);
  }, [data]);

  const report = data ?? kept;
  return { report, isForRange: report?.from === from && report.to === to, error, retry };
}
