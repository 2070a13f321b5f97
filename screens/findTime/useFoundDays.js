import { useEffect, useState } from "react";

import { scheduleRevision } from "../../domain/schedule/findTime.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import { searchInSlices } from "../../store/searchInSlices.js";
import { useBookableStaffIds } from "../booking/useProposal.js";
import { stopAll } from "../../utils/stopAll.js";

// Most searches end within this many milliseconds, and are drawn once rather than a day at a time.
const PATIENCE = 100;
const LOOKING = { days: [], done: false, more: false };

/** The live `{ days, done, more }` for a wish, among the members whom this user may book. */
export function useFoundDays(wish, wanted) {
  const asked = JSON.stringify({ ...wish, staffIds: useBookableStaffIds() });
  const revision = useQuery(scheduleRevision);
  const now = useNow();
  const [found, setFound] = useState(null);

  useEffect(() => {
    // Looking again for the same thing keeps what is shown until it has something to add.
    const isNews = (next, shown) => next.done || shown?.asked !== asked || next.days.length > shown.days.length;
    const show = (next) => setFound((shown) => (isNews(next, shown) ? { ...next, asked } : shown));
    const showsFrom = performance.now() + PATIENCE;
    let timer;
    const stop = searchInSlices(phone, JSON.parse(asked), wanted, (next) => {
      clearTimeout(timer);
      if (next.done) show(next);
      else timer = setTimeout(() => show(next), Math.max(0, showsFrom - performance.now()));
    });
    return stopAll([stop, () => clearTimeout(timer)]);
  }, [asked, wanted, revision, now]);

  return found?.asked === asked ? found : LOOKING;
}
