import { useState } from "react";

import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import Notice from "../../components/Notice.js";
import RegionFields from "../../components/RegionFields.js";
import SelectField from "../../components/SelectField.js";
import SwitchRow from "../../components/SwitchRow.js";
import { countryOptions } from "../../domain/business/countries.js";
import { usesClock24 } from "../../domain/time/customs.js";
import { formatTimeOfDay } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { phone } from "../../store/phone.js";
import ZoneChangeQuestion from "./ZoneChangeQuestion.js";

const AFTERNOON = 14 * 60 + 30;

export default function BusinessDetailsScreen() {
  const business = useBusiness();
  const { name, address = "", country = null, clock24 = null, timeZone, currency } = business;
  const [countries] = useState(() => countryOptions(country));
  const form = useForm(
    { name, address, country, clock24, timeZone, currency, keepWallTimes: true },
    {
      async onSubmit({ keepWallTimes }, changed) {
        if (form.dirty)
          await phone.dispatch("business.save", { ...changed, ...(changed.timeZone && { keepWallTimes }) });
        leave();
      },
    },
  );
  const leave = useLeaveGuard(form.dirty);

  return (
    <FormPage title="Business details" form={form}>
      <Card>
        <Field label="Business name" kind="name" {...form.field("name")} />
        <Field label="Address" autoComplete="street-address" {...form.field("address")} />
        <SelectField
          label="Country"
          options={countries}
          hint="Sets how dates, weeks and phone numbers are written"
          {...form.field("country")}
        />
        <RegionFields form={form} />
        <SwitchRow
          title="24-hour clock"
          subtitle={`Times look like ${formatTimeOfDay(AFTERNOON, form.values)}`}
          {...form.field("clock24")}
          value={usesClock24(form.values)}
        />
      </Card>
      {form.values.timeZone !== timeZone && (
        <ZoneChangeQuestion timeZone={form.values.timeZone} {...form.field("keepWallTimes")} />
      )}
      {form.values.currency !== currency && (
        <Notice
          tone="warning"
          message="Prices keep their figures: no exchange rate is applied. Check each one afterwards."
        />
      )}
    </FormPage>
  );
}
