import { useState } from "react";

import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import Notice from "../../components/Notice.js";
import RegionFields from "../../components/RegionFields.js";
import SelectField from "../../components/SelectField.js";
import { countryOptions } from "../../domain/business/countries.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";

export default function BusinessDetailsScreen() {
  const business = useBusiness();
  const { name, address = "", country = null, timeZone, currency } = business;
  const [countries] = useState(() => countryOptions(country));
  const form = useRecordForm("business.save", business, { name, address, country, timeZone, currency });

  return (
    <FormPage title="Business details" form={form}>
      <Card>
        <Field label="Business name" kind="name" {...form.field("name")} />
        <Field label="Address" autoComplete="street-address" {...form.field("address")} />
        <SelectField
          label="Country"
          options={countries}
          hint="For phone numbers typed without a country code"
          {...form.field("country")}
        />
        <RegionFields form={form} />
      </Card>
      {form.values.timeZone !== timeZone && (
        <Notice tone="warning" message="Booked appointments keep their moment, so their clock times will shift." />
      )}
      {form.values.currency !== currency && (
        <Notice tone="warning" message="Prices are not converted. Check each one afterwards." />
      )}
    </FormPage>
  );
}
