import { useRef, useState } from "react";

import { parseInput } from "../../domain/core/fields.js";
import { countOf } from "../../domain/core/words.js";
import { countRecipients } from "../../domain/marketing/audience.js";
import { campaignOrder } from "../../domain/marketing/campaigns.js";
import { addDays, clockOfMinutes, minutesOfClock } from "../../domain/time/dates.js";
import { toIso } from "../../domain/time/units.js";
import { dateOf, instantAt, minutesOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import { confirm } from "../../store/confirm.js";
import { sendCampaign } from "../../store/outreach.js";
import { phone } from "../../store/phone.js";

function startingValues({ name = "", channel = "email", body = "", audience }, sendAt, timeZone) {
  return {
    name,
    channel,
    body,
    audience: { type: "all", tag: "", ...audience, days: String(audience?.days ?? 60) },
    later: Boolean(sendAt),
    date: sendAt ? dateOf(sendAt, timeZone) : addDays(dateOf(phone.now(), timeZone), 1),
    time: sendAt ? clockOfMinutes(minutesOf(sendAt, timeZone)) : "10:00",
  };
}

const typedAudience = (audience) => ({ ...audience, days: Number(audience.days) });

/**
 * A campaign's form, with how many it would `reach`, and its two ways out: `send` and `saveDraft`.
 * Should the `stored` campaign start meanwhile, `keepAsNew` makes what was typed another one.
 */
export function useCampaignForm(campaign, original) {
  const { timeZone } = useBusiness();
  const [id, setId] = useState(() => campaign?.id ?? phone.newId());
  const stored = useRecord("campaigns", id);
  const asDraft = useRef(false);

  async function deliver({ later, date, time, ...fields }) {
    const sendAt = later ? toIso(instantAt(date, minutesOfClock(time), timeZone)) : null;
    const order = parseInput(campaignOrder, { ...fields, id, sendAt });
    const question = {
      title: `Send to ${countOf(reach, "client")} now?`,
      confirmLabel: "Send",
      icon: "paper-plane-outline",
    };
    if (!later && reach && !(await confirm(question))) return;
    await sendCampaign(order);
    leave();
  }

  async function keep({ later, date, time, ...fields }) {
    await phone.dispatch("campaign.save", { ...fields, id });
    leave();
  }

  const form = useForm(startingValues(original ?? {}, campaign?.sendAt, timeZone), {
    parsers: { audience: typedAudience },
    onSubmit: (values) => (asDraft.current ? keep(values) : deliver(values)),
  });
  const leave = useLeaveGuard(form.dirty);
  const { channel, audience } = form.values;
  const reach = useQuery(countRecipients, { channel, audience: typedAudience(audience) }, useNow());

  const submitAs = (draft) => () => {
    asDraft.current = draft;
    return form.submit();
  };
  return {
    form,
    stored,
    reach,
    leave,
    keepAsNew: () => setId(phone.newId()),
    send: submitAs(false),
    saveDraft: submitAs(true),
  };
}
