import { useState } from "react";
import { toast } from "sonner-native";

import { reviewProposal, telling } from "../../domain/schedule/booking/proposals.js";
import { hasBegun } from "../../domain/schedule/status.js";
import { timeSeenFrom } from "../../domain/schedule/wording.js";
import { toIso } from "../../domain/time/units.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { pause } from "../../utils/pause.js";
import CancelSheet from "./CancelSheet.js";
import ConfirmingSheet from "./ConfirmingSheet.js";
import { setStatusWithUndo } from "./undoableStatus.js";

const DOUBLE_TAP = 500;

const setArrival = ({ id }, arrivedAt) => phone.dispatch("appointment.save", { id, arrivedAt });

/**
 * The status changes, each taking an entry. Render `sheet`, where they ask what they need to.
 * Disable the buttons while `busy`: another one has moved under the thumb.
 */
export function useStatusActions() {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const business = useBusiness();
  const today = useToday();
  const [act, busy] = useAction(async (step) => {
    await step();
    await pause(DOUBLE_TAP);
  });

  function accept(entry, tells = true) {
    const proposal = { type: "appointment.setStatus", data: { id: entry.id, status: "confirmed" } };
    const { clashes, error } = phone.read(reviewProposal, proposal, phone.now());
    if (clashes.length || error) {
      return setSheet(<ConfirmingSheet entry={entry} proposal={proposal} tellsFirst={tells} onClose={close} />);
    }
    return act(async () => {
      await phone.dispatch(proposal.type, telling(proposal, tells).data);
      toast.success("Request accepted");
    });
  }

  async function complete(entry) {
    const early = {
      title: `This is not until ${timeSeenFrom(today, entry.start, business)}`,
      message: "Marking it complete counts it as a visit now. Its time stays held.",
      confirmLabel: "Mark complete",
    };
    if (!hasBegun(entry, phone.now()) && !(await confirm(early))) return;
    await act(() => setStatusWithUndo({ id: entry.id, status: "completed" }, "Marked complete"));
  }

  function reopen(entry) {
    const proposal = { type: "appointment.reinstate", data: { id: entry.id } };
    setSheet(<ConfirmingSheet entry={entry} proposal={proposal} onClose={close} />);
  }

  return {
    busy,
    sheet,
    accept,
    complete,
    arrive: (entry) => act(() => setArrival(entry, toIso(phone.now()))),
    reopen,
    takeBackArrival: (entry) => act(() => setArrival(entry, null)),
    cancel: (entry, tells) =>
      setSheet(<CancelSheet entry={entry} tellsFirst={tells} status="cancelled" onClose={close} />),
    noShow: (entry) => setSheet(<CancelSheet entry={entry} status="no_show" onClose={close} />),
  };
}
