import { useState } from "react";
import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import Sheet from "../../components/Sheet.js";
import SwitchRow from "../../components/SwitchRow.js";
import { countOf } from "../../domain/core/words.js";
import { useForm } from "../../hooks/useForm.js";
import { phone } from "../../store/phone.js";

function DeclineAllForm({ requests, onClose }) {
  const counted = countOf(requests.length, "request");
  const form = useForm(
    { notify: true },
    {
      async onSubmit({ notify }) {
        const decline = ({ id }) => ({ type: "appointment.setStatus", data: { id, status: "cancelled", notify } });
        await phone.dispatchAll(requests.map(decline));
        toast.success(`${counted} declined`);
        onClose();
      },
    },
  );
  return (
    <>
      <SwitchRow
        title="Tell the clients"
        subtitle="Turn off for requests that are not genuine"
        {...form.field("notify")}
      />
      <Notice tone="danger" message={form.error} />
      <Button variant="danger" title={`Decline ${counted}`} busy={form.busy} onPress={form.submit} />
      <Button variant="plain" title="Keep them" onPress={onClose} />
    </>
  );
}

export default function DeclineAllSheet({ entries, onClose }) {
  // A request that arrives while this is open has not been seen, so it is left alone.
  const [seen] = useState(() => new Set(entries.map(({ id }) => id)));
  return (
    <Sheet
      title="Decline all requests?"
      message="Their times become free to book again."
      icon="close-circle-outline"
      tone="danger"
      onClose={onClose}
    >
      <DeclineAllForm requests={entries.filter(({ id }) => seen.has(id))} onClose={onClose} />
    </Sheet>
  );
}
