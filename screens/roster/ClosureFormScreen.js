import { useState } from "react";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import Text from "../../components/Text.js";
import { isDate } from "../../domain/schedule/agenda/periods.js";
import { useAction } from "../../hooks/useAction.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useToday } from "../../hooks/useNow.js";
import { useRecord } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import DateRangeFields from "./DateRangeFields.js";

export default function ClosureFormScreen({ route: { params = {} } }) {
  const today = useToday();
  const closure = useRecord("closures", params.id);
  const [id] = useState(closure?.id ?? phone.newId);
  const date = isDate(params.date) ? params.date : today;
  const form = useForm(
    { from: closure?.from ?? date, to: closure?.to ?? date, note: closure?.note ?? "" },
    {
      async onSubmit(values) {
        await phone.dispatch("closure.save", { ...values, id });
        leave();
      },
    },
  );
  const leave = useLeaveGuard(form.dirty);
  const [reopen, reopening] = useAction(async () => {
    await phone.dispatch("closure.delete", { id });
    leave();
  });

  return (
    <FormPage title="Closed days" form={form}>
      <Card>
        <DateRangeFields form={form} />
        <Field label="Note" placeholder="For example, Holidays" hint="Clients never see it." {...form.field("note")} />
      </Card>
      <Text variant="caption" center>
        Clients cannot book these days. Appointments already on them are kept, and listed for you to move.
      </Text>
      {closure && <Button variant="dangerPlain" title="Open on these days" busy={reopening} onPress={reopen} />}
    </FormPage>
  );
}
