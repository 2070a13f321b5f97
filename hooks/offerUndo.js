import { toast } from "sonner-native";

import { messageOf } from "./useAction.js";

const SHOWN_FOR = 8000;

/** Says what was done, on a toast whose Undo runs `undo` and shows why if that fails. */
export function offerUndo(done, undo) {
  function onClick() {
    toast.dismiss(shown);
    undo().catch((error) => toast.error(messageOf(error)));
  }
  const shown = toast.success(done, { duration: SHOWN_FOR, action: { label: "Undo", onClick } });
}
