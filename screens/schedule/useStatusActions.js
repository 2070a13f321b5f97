import { useState } from "react";
import { toast } from "sonner-native";

import { useAction } from "../../hooks/useAction.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import CancelSheet from "./CancelSheet.js";

/** The status changes, each taking an entry. Render `sheet`, where a cancellation asks for its reason. */
export function useStatusActions() {
  const [cancelling, setCancelling] = useState(null);
  const [setStatus] = useAction(async ({ id }, status, done) => {
    await phone.dispatch("appointment.setStatus", { id, status });
    toast.success(done);
  });

  return {
    accept: (entry) => setStatus(entry, "confirmed", "Request accepted"),
    complete: (entry) => setStatus(entry, "completed", "Marked complete"),
    cancel: setCancelling,
    async noShow(entry) {
      const sure = await confirm({
        title: `Mark ${entry.clientName} as a no-show?`,
        message: "This frees the time, and cannot be undone.",
        confirmLabel: "Mark no-show",
        icon: "eye-off-outline",
        danger: true,
      });
      if (sure) await setStatus(entry, "no_show", "Marked as a no-show");
    },
    sheet: cancelling && <CancelSheet entry={cancelling} onClose={() => setCancelling(null)} />,
  };
}
