import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { confirm } from "../store/confirm.js";

/** Asks before unsaved typing is left behind. Gives `leave()`, which goes back without asking. */
export function useLeaveGuard(dirty) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const discard = {
      title: "Discard your changes?",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      danger: true,
    };
    if (saved.current || (await confirm(discard))) navigation.dispatch(data.action);
  });

  return (go) => {
    saved.current = true;
    (go ?? navigation.goBack)();
  };
}
