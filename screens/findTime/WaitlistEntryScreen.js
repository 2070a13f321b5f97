import { useState } from "react";
import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import GroupTitle from "../../components/GroupTitle.js";
import Page from "../../components/Page.js";
import { checkStillAhead, entryFieldsOf, usualWait, wishOf } from "../../domain/schedule/waitlist.js";
import { useAction } from "../../hooks/useAction.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useToday } from "../../hooks/useNow.js";
import { useRecord } from "../../hooks/useRecords.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import ClientStep from "../booking/NewAppointment/ClientStep.js";
import { useBookableStaffIds } from "../booking/useProposal.js";
import DateRangeFields from "../roster/DateRangeFields.js";
import ChosenClient from "./ChosenClient.js";
import WishCard from "./WishCard.js";
import { choicesFrom } from "./wishParams.js";

export default function WaitlistEntryScreen({ route: { params = {} } }) {
  const today = useToday();
  const ownIds = useBookableStaffIds();
  const entry = useRecord("waitlist", params.id);
  const [id] = useState(entry?.id ?? phone.newId);
  const [wish] = useState(() => (entry ? wishOf(entry) : phone.read(choicesFrom, { staffId: ownIds?.[0], ...params })));
  const [typingClient, setTypingClient] = useState(false);
  const form = useForm(
    { ...wish, ...usualWait(wish, today), note: entry?.note ?? "" },
    {
      async onSubmit(values, changed) {
        checkStillAhead(values, today);
        await phone.dispatch("waitlist.save", { ...entryFieldsOf(entry ? changed : values), id });
        leave();
        if (!entry) toast.success("Added to the waitlist");
      },
    },
  );
  const leave = useLeaveGuard(form.dirty || typingClient);
  const [remove, removing] = useAction(async () => {
    if (!(await confirm({ title: "Take them off the waitlist?", confirmLabel: "Take off", danger: true }))) return;
    await phone.dispatch("waitlist.delete", { id });
    leave();
  });
  const title = entry ? "Waiting" : "Add to waitlist";

  if (!form.values.clientId) {
    return (
      <Page title={title}>
        <GroupTitle>Who is waiting?</GroupTitle>
        <ClientStep walkIns={false} onPick={(clientId) => form.set("clientId", clientId)} onDirty={setTypingClient} />
      </Page>
    );
  }
  return (
    <FormPage title={title} form={form}>
      <ChosenClient clientId={form.values.clientId} onChange={() => form.set("clientId", null)} />
      <WishCard wish={form.values} onChange={form.set} error={form.errors.serviceIds} />
      <Card>
        <DateRangeFields form={form} />
        <Field label="Note" placeholder="Optional" {...form.field("note")} />
      </Card>
      {entry && <Button variant="dangerPlain" title="Take off the waitlist" busy={removing} onPress={remove} />}
    </FormPage>
  );
}
