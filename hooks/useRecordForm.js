import { useState } from "react";

import { phone } from "../store/phone.js";
import { useForm } from "./useForm.js";
import { useLeaveGuard } from "./useLeaveGuard.js";

/**
 * A `useForm` that saves one record with a change of this `type`, then goes back. An edit sends
 * only what changed, so that it overwrites nothing that a colleague saved meanwhile. Fields
 * that mean something only `together`, such as a value and its unit, are sent together.
 */
export function useRecordForm(type, record, initial, parsers, together = []) {
  const [newId] = useState(phone.newId);
  const form = useForm(initial, {
    parsers,
    async onSubmit(values, changed) {
      const tied = together.some((name) => name in changed) ? together : [];
      const edits = { ...changed, ...Object.fromEntries(tied.map((name) => [name, values[name]])) };
      if (!record) await phone.dispatch(type, { ...values, id: newId });
      else if (Object.keys(edits).length) await phone.dispatch(type, { ...edits, id: record.id });
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);
  return form;
}
