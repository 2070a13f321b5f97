import { useRef, useState } from "react";

import { businessBasics, ownerName } from "../../domain/administration/businessChanges.js";
import { usualHours } from "../../domain/business/hours.js";
import { usualTaxIn } from "../../domain/business/tax.js";
import { serviceFields } from "../../domain/administration/serviceChanges.js";
import { checkInvitations } from "../../domain/administration/invitationRows.js";
import { parseInput } from "../../domain/core/fields.js";
import { deriveId } from "../../domain/core/ids.js";
import { parseAmount, parsePercent, parseWholeNumber } from "../../domain/money/typedNumbers.js";
import { orWhenEmpty, useForm } from "../../hooks/useForm.js";
import { phone } from "../../store/phone.js";
import { setUpBusiness } from "../../store/setUpBusiness.js";
import { suggestedRegion } from "../../utils/locale.js";

const firstService = serviceFields.pick({ name: true, durationMin: true, priceCents: true });

/** One form per step, all held here so that going back loses nothing. */
export function useSetupForms(goForward) {
  const [seed] = useState(phone.newId);
  const [region] = useState(suggestedRegion);
  const tries = useRef(0);
  const [answers, setAnswers] = useState({});

  function keep(answer) {
    setAnswers({ ...answers, ...answer });
    goForward();
  }

  const business = useForm(
    { name: "", ownerName: "", taxRatePct: "", ...region, ...usualTaxIn(region.country) },
    {
      parsers: { taxRatePct: orWhenEmpty(0, parsePercent) },
      onSubmit: (values) =>
        keep({ business: parseInput(businessBasics.omit({ hours: true }).extend({ ownerName }), values) }),
    },
  );
  const hours = useForm(
    { hours: usualHours },
    { onSubmit: (values) => keep(parseInput(businessBasics.pick({ hours: true }), values)) },
  );
  const service = useForm(
    { name: "", durationMin: "60", priceCents: "" },
    {
      parsers: { durationMin: parseWholeNumber, priceCents: (typed) => parseAmount(typed, business.values.currency) },
      onSubmit: (values) => keep({ service: parseInput(firstService, values) }),
    },
  );
  const team = useForm(
    { invitations: [{ name: "", email: "" }] },
    { onSubmit: ({ invitations }) => keep({ team: checkInvitations(invitations, phone.state.getState().user.email) }) },
  );
  const calendar = useForm(
    { calendarSync: null },
    { onSubmit: (values) => setUpBusiness({ ...answers, ...values }, (name) => deriveId(seed, name), tries.current++) },
  );

  return { business, hours, service, team, calendar };
}
