import { toast } from "sonner-native";

import Notice from "../../components/Notice.js";
import { useAction } from "../../hooks/useAction.js";
import { useRecord } from "../../hooks/useRecords.js";
import { sendNoticeAgain } from "../../store/outreach.js";

/** Says so when the last notice about an appointment did not reach its client. */
export default function FailedNotice({ appointmentId }) {
  const delivery = useRecord("appointments", appointmentId)?.delivery;
  const [sendAgain] = useAction(async () => {
    await sendNoticeAgain(appointmentId);
    toast("Trying again");
  });
  if (delivery?.state !== "failed") return null;
  return (
    <Notice
      tone="danger"
      message={`The client was not told. ${delivery.error}`}
      action="Send again"
      onPress={sendAgain}
    />
  );
}
