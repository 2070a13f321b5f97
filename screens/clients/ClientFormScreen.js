import { useState } from "react";

import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import ListRow from "../../components/ListRow.js";
import SwitchRow from "../../components/SwitchRow.js";
import { newClientDefaults } from "../../domain/clients/clientChanges.js";
import { clientsLike } from "../../domain/clients/duplicates.js";
import { phoneOf } from "../../domain/clients/phoneNumber.js";
import { parseTags } from "../../domain/clients/tags.js";
import { hasUnsubscribed } from "../../domain/marketing/consent.js";
import { parseWholeNumber } from "../../domain/money/typedNumbers.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { orWhenEmpty, useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useQuery } from "../../hooks/useRecords.js";
import { editClient } from "../../store/editClient.js";
import { phone } from "../../store/phone.js";
import ClientChoices from "../booking/NewAppointment/ClientChoices.js";
import WithClient from "./WithClient.js";
import { describeConsent } from "./describeConsent.js";

const parsers = { tags: parseTags, rebookAfterDays: orWhenEmpty(null, parseWholeNumber) };

const typedValuesOf = (client, business) => ({
  name: client.name ?? "",
  phone: phoneOf(client, business),
  email: client.email ?? "",
  tags: client.tags.join(", "),
  alert: client.alert ?? "",
  notes: client.notes,
  marketingOptIn: client.marketingOptIn,
  rebookAfterDays: String(client.rebookAfterDays ?? ""),
});

function ClientEditor({ client, navigation }) {
  const [id] = useState(() => client?.id ?? phone.newId());
  const business = useBusiness();
  const form = useForm(typedValuesOf(client ?? newClientDefaults, business), {
    parsers,
    async onSubmit(values, changed) {
      if (!client) await phone.dispatch("client.save", { id, ...values });
      else if (form.dirty) await editClient({ id, ...changed });
      leave(client ? undefined : () => navigation.replace("Client", { id }));
    },
  });
  const leave = useLeaveGuard(form.dirty);
  const { name, email } = form.values;
  const typed = client ? {} : { name, email, phone: form.values.phone };
  const known = useQuery(clientsLike, typed).filter((other) => other.id !== id);
  const openKnown = (knownId) => navigation.replace("Client", { id: knownId });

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
      <ClientChoices title="Already a client?" clients={known} onPick={openKnown} />
      <Card>
        <Field label="Alert" hint="Such as an allergy. It shows on every appointment." {...form.field("alert")} />
        <Field label="Tags" hint="Separate them with commas." {...form.field("tags")} />
        <Field label="Notes" multiline hint="The client never sees these." {...form.field("notes")} />
      </Card>
      <Card>
        {client && !client.marketingOptIn && hasUnsubscribed(client) ? (
          <ListRow
            title={describeConsent(client, business)}
            subtitle="Only they can undo this, from the link in any notice."
          />
        ) : (
          <SwitchRow
            title="Agrees to marketing"
            subtitle="Offers and news, by email or text"
            {...form.field("marketingOptIn")}
          />
        )}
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
