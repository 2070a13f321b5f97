import { useEffect } from "react";

import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Field from "../../../components/Field.js";
import Notice from "../../../components/Notice.js";
import { clientsLike } from "../../../domain/clients/duplicates.js";
import { useForm } from "../../../hooks/useForm.js";
import { useQuery } from "../../../hooks/useRecords.js";
import { phone } from "../../../store/phone.js";
import ClientChoices from "./ClientChoices.js";

/** Adds a client without leaving the booking. What was `searched` for becomes their name or number. */
export default function QuickClientForm({ searched, onAdded, onDirty, onCancel }) {
  const searchedField = /^[\d\s()+.-]+$/.test(searched) ? "phone" : "name";
  const form = useForm(
    { name: "", phone: "", email: "", [searchedField]: searched },
    {
      async onSubmit(fields) {
        const id = phone.newId();
        await phone.dispatch("client.save", { id, ...fields });
        onAdded(id);
      },
    },
  );

  const known = useQuery(clientsLike, form.values);
  const hasName = searchedField === "name" && searched !== "";

  useEffect(() => {
    onDirty?.(form.dirty);
    return () => onDirty?.(false);
  }, [form.dirty, onDirty]);

  return (
    <Card title="New client">
      <Field label="Name" kind="name" autoFocus={!hasName} {...form.field("name")} />
      <Field label="Phone" kind="phone" autoFocus={hasName} {...form.field("phone")} />
      <ClientChoices title="Already a client?" clients={known} onPick={onAdded} />
      <Field label="Email" kind="email" hint="Reminders need a phone or an email." {...form.field("email")} />
      <Notice tone="danger" message={form.error} />
      <Button title="Add client" busy={form.busy} onPress={form.submit} />
      <Button title="Back to search" variant="plain" onPress={onCancel} />
    </Card>
  );
}
