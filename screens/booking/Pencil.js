import { useEffect } from "react";

import { useIsCovered } from "../../hooks/useCover.js";
import { usePane } from "../../hooks/usePane.js";
import { pencilled } from "../../store/pencilled.js";

/** Shows a form's unsaved `placements` in the diary, while that is beside it. */
export default function Pencil({ placements }) {
  const isCovered = useIsCovered();
  const isBesideDiary = usePane().place === "panel" && !isCovered;
  useEffect(() => {
    if (!isBesideDiary) return undefined;
    pencilled.setState(placements, true);
    return () => pencilled.setState((shown) => (shown === placements ? [] : shown), true);
  }, [isBesideDiary, placements]);
  return null;
}
