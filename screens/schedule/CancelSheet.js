import Button from "../../components/Button.js";
import Chip from "../../components/Chip.js";
import Field from "../../components/Field.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import Sheet from "../../components/Sheet.js";
import { telling } from "../../domain/schedule/booking/proposals.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import ScopeChoice, { ONLY_THIS_ONE } from "../booking/ScopeChoice.js";
import TellClient from "../booking/TellClient.js";
import { useReview } from "../booking/useProposal.js";
import { setStatusWithUndo } from "./undoableStatus.js";

const DECLINE = {
  title: "Decline this request?",
  icon: "close-circle-outline",
  action: "Decline request",
  done: "Request declined",
  reasons: ["Fully booked", "Staff unavailable"],
};
const CANCEL = {
  title: "Cancel this appointment?",
  icon: "close-circle-outline",
  action: "Cancel appointment",
  done: "Appointment cancelled",
  reasons: ["Client asked", "Staff unavailable", "Booked by mistake"],
};
const NO_SHOW = {
  title: "Mark this as a no-show?",
  icon: "eye-off-outline",
  action: "Mark no-show",
  done: "Marked as a no-show",
  widest: "visit",
};

function CancelForm({ id, status, wording, tellsFirst, onClose }) {
  const proposalFor = (fields) => ({ type: "appointment.setStatus", data: { id, status, ...fields } });
  const form = useForm(
    { cancelReason: "", reach: ONLY_THIS_ONE, tells: tellsFirst },
    {
      async onSubmit({ cancelReason, reach, tells }) {
        await setStatusWithUndo(telling(proposalFor({ cancelReason, ...reach }), tells).data, wording.done);
        onClose();
      },
    },
  );
  const { told } = useReview(proposalFor(form.values.reach));
  return (
    <>
      <ScopeChoice appointmentId={id} widest={wording.widest} {...form.field("reach")} />
      {wording.reasons && (
        <>
          <Field label="Reason" placeholder="Optional, hidden from the client" {...form.field("cancelReason")} />
          <Row wrap>
            {wording.reasons.map((reason) => (
              <Chip key={reason} title={reason} onPress={() => form.set("cancelReason", reason)} />
            ))}
          </Row>
        </>
      )}
      <TellClient told={told} {...form.field("tells")} />
      <Notice tone="danger" message={form.error} />
      <Button variant="danger" title={wording.action} busy={form.busy} onPress={form.submit} />
      <Button variant="plain" title="Keep it" onPress={onClose} />
    </>
  );
}

/** Asks before an appointment gives up its time, by taking the `status` cancelled or no_show. */
export default function CancelSheet({ entry, status, tellsFirst = true, onClose }) {
  const business = useBusiness();
  const cancellation = entry.status === "requested" ? DECLINE : CANCEL;
  const wording = status === "no_show" ? NO_SHOW : cancellation;
  const message = `${entry.clientName}, ${formatDayAndTime(entry.start, business)}`;
  return (
    <Sheet title={wording.title} message={message} icon={wording.icon} tone="danger" onClose={onClose}>
      <CancelForm id={entry.id} status={status} wording={wording} tellsFirst={tellsFirst} onClose={onClose} />
    </Sheet>
  );
}
