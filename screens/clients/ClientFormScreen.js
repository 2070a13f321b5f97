import { useState } from "react";

import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import SwitchRow from "../../components/SwitchRow.js";
import { newClientDefaults } from "../../domain/clients/clientChanges.js";
import { formatPhoneNumber } from "../../domain/clients/phoneNumber.js";
import { parseTags } from "../../domain/clients/tags.js";
import { parseWholeNumber } from "../../domain/money/typedNumbers.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { orWhenEmpty, useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { phone } from "../../store/phone.js";
import WithClient from "./WithClient.js";

const parsers = { tags: parseTags, rebookAfterDays: orWhenEmpty(null, parseWholeNumber) };

const typedValuesOf = (client, business) => ({
  name: client.name ?? "",
  phone: client.phone ? formatPhoneNumber(client.phone, business) : "",
  email: client.email ?? "",
  tags: client.tags.join(", "),
  alert: client.alert ?? "",
  notes: client.notes,
  marketingOptIn: client.marketingOptIn,
  rebookAfterDays: String(client.rebookAfterDays ?? ""),
});

function ClientEditor({ client, navigation }) {
  const [id] = useState(() => client?.id ?? phone.newId());
  const form = useForm(typedValuesOf(client ?? newClientDefaults, useBusiness()), {
    parsers,
    async onSubmit(values, changed) {
      if (!client || form.dirty) await phone.dispatch("client.save", { id, ...(client ? changed : values) });
      leave(client ? undefined : () => navigation.replace("Client", { id }));
    },
  });
  const leave = useLeaveGuard(form.dirty);

  return (
    <FormPage title={client ? "Edit client" : "New client"} form={form} submitLabel="Save client">
      <Card>
        <Field label="Name" kind="name" autoFocus={!client} {...form.field("name")} />
        <Field label="Phone" kind="phone" {...form.field("phone")} />
        <Field
          label="Email"
          kind="email"
          hint="Reminders go by email, or by text if there is none."
          {...form.field("email")}
        />
      </Card>
      <Card>
        <Field label="Alert" hint="Such as an allergy. It shows on every appointment." {...form.field("alert")} />
        <Field label="Tags" hint="Separate them with commas." {...form.field("tags")} />
        <Field label="Notes" multiline hint="The client never sees these." {...form.field("notes")} />
      </Card>
      <Card>
        <SwitchRow
          title="Agrees to marketing"
          subtitle="Offers and news, by email or text"
          {...form.field("marketingOptIn")}
        />
        <Field
          label="Remind to rebook after"
          kind="number"
          suffix="days"
          hint="Counted from their last visit. Leave it empty for no reminder."
          {...form.field("rebookAfterDays")}
        />
      </Card>
    </FormPage>
  );
}

export default function ClientFormScreen({ route, navigation }) {
  const id = route.params?.id;
  if (!id) return <ClientEditor navigation={navigation} />;
  return <WithClient id={id}>{(client) => <ClientEditor client={client} navigation={navigation} />}</WithClient>;
}
