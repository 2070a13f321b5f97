import { toast } from "sonner-native";

import Button from "../components/Button.js";
import { space } from "../theme/index.js";
import { messageOf } from "./useAction.js";

const SHOWN_FOR = 8000;

/** Says what was done, on a toast whose Undo runs `undo` and shows why if that fails. */
export function offerUndo(done, undo) {
  function onPress() {
    toast.dismiss(shown);
    undo().catch((error) => toast.error(messageOf(error)));
  }
  // The library's own action has no role, and takes a second line.
  const action = <Button compact variant="plain" title="Undo" onPress={onPress} />;
  const shown = toast.success(done, { duration: SHOWN_FOR, action, styles: ON_ONE_LINE });
}

const ON_ONE_LINE = {
  toast: { paddingVertical: space.tight, paddingRight: space.tight },
  textContainer: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  buttons: { marginTop: 0 },
};
