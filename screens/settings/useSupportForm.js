import { useState } from "react";
import { toast } from "sonner-native";

import { parseInput } from "../../domain/core/fields.js";
import { supportRequest } from "../../domain/business/supportRequest.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";
import { phone } from "../../store/phone.js";

/** A demo request's or feedback's form. `reachesSupport` says whether this server emails it to anyone. */
export function useSupportForm(kind, initial) {
  const [id] = useState(phone.newId);
  const reachesSupport = usePhoneState(({ config }) => Boolean(config?.supportEmailSet && config.emailLeaves));
  const form = useForm(initial, {
    async onSubmit(values) {
      const { emailed } = await phone.api.post("/support", parseInput(supportRequest, { ...values, id, kind }));
      toast.success(emailed ? "Thank you. It is on its way to support." : "Thank you. It is saved on your server.");
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);
  return { form, reachesSupport };
}
