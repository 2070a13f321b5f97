import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { isDate } from "../../domain/schedule/agenda/periods.js";
import { shownDate } from "../../store/shownDate.js";
import { afterPaint } from "../../utils/afterPaint.js";

/**
 * The day on show. It follows today until another is chosen, by hand or by the route's `date`. `jump` is
 * renewed by each leap, as against a step, and holds the route's `minute` and `memberId`, which are to be in view.
 */
export function useShownDate({ route: { params }, navigation }, today) {
  const [{ chosen, jump, heeded }, setState] = useState({ chosen: null, jump: {}, heeded: null });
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

  useFocusEffect(
    useCallback(() => {
      shownDate.setState({ date: chosen });
      return () => shownDate.setState({ date: null });
    }, [chosen]),
  );

  const go = (date, leap) =>
    isDate(date) && setState((state) => ({ ...state, chosen: date === today ? null : date, ...leap }));
  return { date: chosen ?? today, jump, stepTo: (date) => go(date), jumpTo: (date) => go(date, { jump: {} }) };
}
