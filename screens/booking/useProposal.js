import { toast } from "sonner-native";

import { actOf } from "../../domain/schedule/booking/acts.js";
import { reviewProposal } from "../../domain/schedule/booking/proposals.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useMe } from "../../hooks/useBusiness.js";
import { useNow } from "../../hooks/useNow.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { drawnAfter, useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import { afterPaint } from "../../utils/afterPaint.js";

const dispatch = ({ type, data }) => phone.dispatch(type, data);

/** Whose time this member may book: null, meaning anyone's, for an owner. */
export function useBookableStaffIds() {
  const me = useMe();
  return useMay("allSchedules") ? null : [me.id];
}

/** The live `reviewProposal` of a booking or move that is being chosen. */
export const useReview = (proposal) => useQuery(reviewProposal, proposal, useNow());

/** Gives `[save(proposal), busy]`. `onSaved` gets the lead appointment as it was saved. */
export function useSaveProposal(onSaved, send = dispatch) {
  const business = useBusiness();
  return useAction(async (proposal) => {
    const review = phone.read(reviewProposal, proposal, phone.now());
    await drawnAfter(async () => {
      await send(proposal);
      onSaved?.(review.lead);
    });
    if (review.lead) afterPaint(() => toast.success(actOf(proposal, review).done(review, business)));
  });
}
