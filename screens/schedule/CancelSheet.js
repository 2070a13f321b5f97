import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import Chip from "../../components/Chip.js";
import Field from "../../components/Field.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import Sheet from "../../components/Sheet.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { phone } from "../../store/phone.js";
import ScopeChoice from "../booking/ScopeChoice.js";

const WORDING = {
  requested: {
    title: "Decline this request?",
    action: "Decline request",
    done: "Request declined",
    reasons: ["Fully booked", "Staff unavailable"],
  },
  confirmed: {
    title: "Cancel this appointment?",
    action: "Cancel appointment",
    done: "Appointment cancelled",
    reasons: ["Client asked", "Staff unavailable", "Booked by mistake"],
  },
};

function CancelForm({ id, wording, onClose }) {
  const form = useForm(
    { cancelReason: "", scope: "one" },
    {
      async onSubmit(values) {
        await phone.dispatch("appointment.setStatus", { id, status: "cancelled", ...values });
        toast.success(wording.done);
        onClose();
      },
    },
  );
  return (
    <>
      <ScopeChoice appointmentId={id} {...form.field("scope")} />
      <Field label="Reason" placeholder="Optional" {...form.field("cancelReason")} />
      <Row wrap>
        {wording.reasons.map((reason) => (
          <Chip key={reason} title={reason} onPress={() => form.set("cancelReason", reason)} />
        ))}
      </Row>
      <Notice tone="danger" message={form.error} />
      <Button variant="danger" title={wording.action} busy={form.busy} onPress={form.submit} />
      <Button variant="plain" title="Keep it" onPress={onClose} />
    </>
  );
}

export default function CancelSheet({ entry, onClose }) {
  const business = useBusiness();
  const wording = WORDING[entry.status];
  const told = entry.clientId ? "\nThey will be told, but not the reason." : "";
  const message = `${entry.clientName}, ${formatDayAndTime(entry.start, business)}.${told}`;
  return (
    <Sheet title={wording.title} message={message} icon="close-circle-outline" tone="danger" onClose={onClose}>
      <CancelForm id={entry.id} wording={wording} onClose={onClose} />
    </Sheet>
  );
}
