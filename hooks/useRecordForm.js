import { useState } from "react";

import { phone } from "../store/phone.js";
import { useForm } from "./useForm.js";
import { useLeaveGuard } from "./useLeaveGuard.js";

/**
 * A `useForm` that saves one record with a change of this `type`, then goes back. An edit sends
 * only what changed, so that it overwrites nothing that a colleague saved meanwhile.
 */
export function useRecordForm(type, record, initial, parsers) {
  const [newId] = useState(phone.newId);
  const form = useForm(initial, {
    parsers,
    async onSubmit(values, changed) {
      if (!record) await phone.dispatch(type, { ...values, id: newId });
      else if (Object.keys(changed).length) await phone.dispatch(type, { ...changed, id: record.id });
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);
  return form;
}
