import Button from "../../components/Button.js";
import Chip from "../../components/Chip.js";
import ChipChoice from "../../components/ChipChoice.js";
import DateTimeField from "../../components/DateTimeField";
import Row from "../../components/Row.js";
import SelectField from "../../components/SelectField.js";
import { describePeriod, periodAround, reportRange } from "../../domain/analytics/periods.js";
import { byName } from "../../domain/business/queries.js";
import { METHOD_NAMES } from "../../domain/checkout/payment/paymentInput.js";
import { parseInput } from "../../domain/core/fields.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { useToday } from "../../hooks/useNow.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useRecord, useRecords } from "../../hooks/useRecords.js";

const DATES = [
  { value: "any", title: "Any time" },
  { value: "day", title: "Today" },
  { value: "week", title: "This week" },
  { value: "month", title: "This month" },
  { value: "chosen", title: "Choose dates" },
];

const METHODS = [
  { value: "", title: "Any method" },
  ...Object.entries(METHOD_NAMES).map(([value, title]) => ({ value, title })),
];

/** Edits a `narrowing` of the sales list: any of `from` and `to`, `staffId` and `method`. */
export function FilterForm({ narrowing, onDone }) {
  const business = useBusiness();
  const today = useToday();
  const staff = useRecords("staff");
  const choosesMember = useMay("allSales") && staff.length > 1;
  const { from = today, to = today, staffId = "", method = "" } = narrowing;

  function rangeOf(values) {
    if (values.dates === "any") return null;
    return values.dates === "chosen" ? parseInput(reportRange, values) : periodAround(values.dates, today, business);
  }
  const form = useForm(
    { dates: narrowing.from ? "chosen" : "any", from, to, staffId, method },
    {
      onSubmit: (values) =>
        onDone({ ...rangeOf(values), staffId: values.staffId || undefined, method: values.method || undefined }),
    },
  );
  const members = [...staff].sort(byName).map(({ id, name }) => ({ value: id, title: name }));

  return (
    <>
      <ChipChoice label="Dates" options={DATES} {...form.field("dates")} />
      {form.values.dates === "chosen" && (
        <Row even>
          <DateTimeField mode="date" label="First day" {...form.field("from")} />
          <DateTimeField mode="date" label="Last day" {...form.field("to")} />
        </Row>
      )}
      <Row even>
        {choosesMember && (
          <SelectField
            label="Staff member"
            options={[{ value: "", title: "Anyone" }, ...members]}
            {...form.field("staffId")}
          />
        )}
        <SelectField label="Paid by" options={METHODS} {...form.field("method")} />
      </Row>
      <Button title="Show sales" onPress={form.submit} />
    </>
  );
}

/** What the list is narrowed by. Tapping a chip takes it away. */
export function FilterChips({ narrowing, onChange }) {
  const business = useBusiness();
  const member = useRecord("staff", narrowing.staffId);
  const chips = [
    [narrowing.from && describePeriod(narrowing, business), { from: undefined, to: undefined }],
    [member?.name, { staffId: undefined }],
    [METHOD_NAMES[narrowing.method], { method: undefined }],
  ].filter(([title]) => title);
  return (
    <Row wrap>
      {chips.map(([title, cleared], index) => (
        <Chip
          key={index}
          tone="brand"
          icon="close"
          title={title}
          label={`${title}, remove this filter`}
          onPress={() => onChange({ ...narrowing, ...cleared })}
        />
      ))}
    </Row>
  );
}
