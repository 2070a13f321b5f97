import { useState } from "react";

import Button from "../../components/Button.js";
import Field from "../../components/Field.js";
import ListRow from "../../components/ListRow.js";
import MoneyField from "../../components/MoneyField.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import Sheet from "../../components/Sheet.js";
import SwitchRow from "../../components/SwitchRow.js";
import { memberTerms } from "../../domain/administration/serviceChanges.js";
import { bookableStaff } from "../../domain/business/queries.js";
import { parseInput } from "../../domain/core/fields.js";
import { dotted } from "../../domain/core/words.js";
import { amountText } from "../../domain/money/currency.js";
import { parseAmount, parseWholeNumber } from "../../domain/money/typedNumbers.js";
import { performs } from "../../domain/schedule/workingHours.js";
import { formatDuration } from "../../domain/time/format.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { orWhenEmpty, useForm } from "../../hooks/useForm.js";
import { useQuery } from "../../hooks/useRecords.js";

function TermsForm({ terms: { staffId, priceCents = null, durationMin }, onDone }) {
  const { currency } = useBusiness();
  const form = useForm(
    { durationMin: String(durationMin ?? ""), priceCents: priceCents === null ? "" : amountText(priceCents, currency) },
    {
      parsers: {
        durationMin: orWhenEmpty(null, parseWholeNumber),
        priceCents: orWhenEmpty(null, (typed) => parseAmount(typed, currency)),
      },
      onSubmit: (values) => onDone(parseInput(memberTerms, { ...values, staffId })),
    },
  );
  return (
    <>
      <Row even>
        <Field label="Their duration" kind="number" suffix="min" placeholder="Usual" {...form.field("durationMin")} />
        <MoneyField label="Their price" currency={currency} placeholder="Usual" {...form.field("priceCents")} />
      </Row>
      <Button title="Done" onPress={form.submit} />
    </>
  );
}

/** A service's `byStaff`. It draws nothing while only one member performs the service. */
export default function MemberTerms({ serviceId, value, onChange, error }) {
  const money = useMoney();
  const team = useQuery(bookableStaff).filter((member) => performs(member, serviceId));
  const [varies, setVaries] = useState(value.length > 0);
  const [editing, setEditing] = useState(null);
  if (team.length < 2 && !varies) return null;

  const termsFor = ({ id }) => value.find(({ staffId }) => staffId === id) ?? { staffId: id };
  const describe = ({ durationMin, priceCents = null }) =>
    dotted(durationMin && formatDuration(durationMin), priceCents !== null && money(priceCents));

  function toggle(on) {
    setVaries(on);
    if (!on) onChange([]);
  }

  function keep(terms) {
    onChange([...value.filter(({ staffId }) => staffId !== terms.staffId), terms].filter(describe));
    setEditing(null);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow title="Price or duration by member" value={varies} onChange={toggle} />
        {varies &&
          team.map((member) => (
            <ListRow
              key={member.id}
              title={member.name}
              subtitle={describe(termsFor(member)) || "As usual"}
              onPress={() => setEditing(member)}
            />
          ))}
      </RowGroup>
      <Notice tone="danger" message={error} />
      {editing && (
        <Sheet title={editing.name} message="Leave a field empty for the usual." onClose={() => setEditing(null)}>
          <TermsForm terms={termsFor(editing)} onDone={keep} />
        </Sheet>
      )}
    </>
  );
}
