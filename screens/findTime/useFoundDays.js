import { useEffect, useState } from "react";

import { scheduleRevision } from "../../domain/schedule/findTime.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import { searchInSlices } from "../../store/searchInSlices.js";
import { useBookableStaffIds } from "../booking/useProposal.js";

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
    return searchInSlices(phone, JSON.parse(asked), wanted, (next) =>
      setFound((shown) => (isNews(next, shown) ? { ...next, asked } : shown)),
    );
  }, [asked, wanted, revision, now]);

  return found?.asked === asked ? found : LOOKING;
}
