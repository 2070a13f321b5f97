import Card from "../../components/Card.js";
import FormPage from "../../components/FormPage.js";
import RowGroup from "../../components/RowGroup.js";
import SelectField from "../../components/SelectField.js";
import SwitchRow from "../../components/SwitchRow.js";
import Text from "../../components/Text.js";
import { describeNotice, LAPSE_AFTER_DAYS, policyOf } from "../../domain/business/policy.js";
import { countOf } from "../../domain/core/words.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";

const CHOICES = [
  {
    name: "minNoticeMin",
    label: "Notice to book",
    values: [0, 30, 60, 120, 240, 720, 1440, 2880],
    describe: (minutes) => (minutes ? describeNotice(minutes) : "None"),
  },
  {
    name: "maxAdvanceDays",
    label: "How far ahead",
    values: [7, 14, 30, 60, 90, 180, 365],
    describe: (days) => (days ? countOf(days, "day") : "The same day only"),
  },
  {
    name: "cancelNoticeHours",
    label: "Cancel or move until",
    values: [0, 2, 4, 12, 24, 48, 72],
    describe: (hours) => (hours ? `${countOf(hours, "hour")} before` : "The start"),
  },
];

export default function BookingPolicyScreen() {
  const business = useBusiness();
  const policy = policyOf(business);
  const form = useRecordForm("business.save", business, policy);

  return (
    <FormPage title="Online booking" form={form}>
      <Card>
        <Text variant="caption">These rules are for clients who book online. In the app, you can book any time.</Text>
        {CHOICES.map(({ name, label, values, describe }) => (
          <SelectField
            key={name}
            label={label}
            options={[...new Set([...values, policy[name]])]
              .sort((a, b) => a - b)
              .map((value) => ({ value, title: describe(value) }))}
            {...form.field(name)}
          />
        ))}
      </Card>
      <RowGroup>
        <SwitchRow
          title="Accept automatically"
          subtitle={
            form.values.autoAccept
              ? "A booking is confirmed at once"
              : `Each request waits for Accept, and lapses after ${LAPSE_AFTER_DAYS} days`
          }
          {...form.field("autoAccept")}
        />
      </RowGroup>
    </FormPage>
  );
}
