import { useEffect, useState } from "react";

import { isDate } from "../../domain/schedule/agenda/periods.js";
import { useCover } from "../../hooks/useCover.js";
import { shownDate } from "../../store/shownDate.js";
import { afterPaint } from "../../utils/afterPaint.js";
import { stopAll } from "../../utils/stopAll.js";

const NO_LEAP = {};

/**
 * The day on show. It follows today until another is chosen, by hand or by the route's `date`. `jump` is
 * renewed by each leap, as against a step, and holds the `minute` and `memberId`, which are to be in view.
 */
export function useShownDate({ route: { params }, navigation }, today) {
  const [{ chosen, jump, heeded }, setState] = useState({ chosen: null, jump: NO_LEAP, heeded: null });
  if (isDate(params?.date) && params !== heeded) {
    setState({
      chosen: params.date,
      jump: { minute: Number(params.minute), memberId: params.memberId },
      heeded: params,
    });
  }
  useEffect(() => {
    if (params?.date)
      afterPaint(() => navigation.setParams({ date: undefined, minute: undefined, memberId: undefined }));
  }, [params, navigation]);

  const cover = useCover();
  useEffect(() => {
    const publish = (inView) => shownDate.setState({ inView, date: inView ? chosen : null });
    const follow = () => publish(!cover.isCovered());
    follow();
    return stopAll([cover.subscribe(follow), () => publish(false)]);
  }, [cover, chosen]);

  function go(date, leap) {
    // A step forgets the minute of the last leap, so that the new day opens at its own start.
    if (isDate(date)) setState((state) => ({ ...state, chosen: date === today ? null : date, jump: leap ?? NO_LEAP }));
  }
  return { date: chosen ?? today, jump, stepTo: (date) => go(date), jumpTo: (date, place) => go(date, { ...place }) };
}
