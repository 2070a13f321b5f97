import { useState } from "react";
import { toast } from "sonner-native";

import { formatDay } from "../../domain/time/format.js";
import { dateOf } from "../../domain/time/zone.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import CancelSheet from "./CancelSheet.js";

const DOUBLE_TAP = 500;

/**
 * The status changes, each taking an entry. Render `sheet`, where a cancellation asks for its reason.
 * Disable the buttons while `busy`: another one has moved under the thumb, and none can be undone.
 */
export function useStatusActions() {
  const [cancelling, setCancelling] = useState(null);
  const business = useBusiness();
  const { timeZone } = business;
  const today = useToday();
  const [setStatus, busy] = useAction(async ({ id }, status, done) => {
    await phone.dispatch("appointment.setStatus", { id, status });
    toast.success(done);
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP));
  });

  return {
    busy,
    accept: (entry) => setStatus(entry, "confirmed", "Request accepted"),
    cancel: setCancelling,
    async complete(entry) {
      const early = {
        title: `This is not until ${formatDay(entry.start, business)}`,
        message: "Marking it complete frees the time, and cannot be undone.",
        confirmLabel: "Mark complete",
      };
      if (dateOf(entry.start, timeZone) > today && !(await confirm(early))) return;
      await setStatus(entry, "completed", "Marked complete");
    },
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
