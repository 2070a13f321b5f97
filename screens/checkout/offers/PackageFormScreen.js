import Card from "../../../components/Card.js";
import Field from "../../../components/Field.js";
import FormPage from "../../../components/FormPage.js";
import ItemTax, { itemTaxValues, parseOwnRate } from "../../../components/ItemTax.js";
import MoneyField from "../../../components/MoneyField.js";
import Row from "../../../components/Row.js";
import RowGroup from "../../../components/RowGroup.js";
import SelectField from "../../../components/SelectField.js";
import SwitchRow from "../../../components/SwitchRow.js";
import { activeServices } from "../../../domain/business/queries.js";
import { invalid } from "../../../domain/core/refusal.js";
import { amountText } from "../../../domain/money/currency.js";
import { parseAmount, parseWholeNumber } from "../../../domain/money/typedNumbers.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useRecordForm } from "../../../hooks/useRecordForm.js";
import { useQuery, useRecord } from "../../../hooks/useRecords.js";

const BLANK = { name: "", serviceId: null, sessions: "", priceCents: "", active: true };

const valuesOf = ({ name, serviceId, sessions, priceCents, active }, currency) => ({
  name,
  serviceId,
  active,
  sessions: String(sessions),
  priceCents: amountText(priceCents, currency),
});

function chosenService(serviceId) {
  if (!serviceId) throw invalid("Choose the service that the sessions are for.");
  return serviceId;
}

export default function PackageFormScreen({ route }) {
  const offer = useRecord("packages", route.params?.id);
  const { currency } = useBusiness();
  const money = useMoney();
  const services = useQuery(activeServices);
  const initial = { ...(offer ? valuesOf(offer, currency) : BLANK), ...itemTaxValues(offer) };
  const form = useRecordForm("package.save", offer, initial, {
    taxRatePct: parseOwnRate,
    serviceId: chosenService,
    sessions: parseWholeNumber,
    priceCents: (typed) => parseAmount(typed, currency),
  });

  return (
    <FormPage title={offer ? "Package" : "New package"} form={form}>
      <Card>
        <Field label="Package name" {...form.field("name")} />
        <SelectField
          label="Service"
          options={services.map(({ id, name, priceCents }) => ({
            value: id,
            title: name,
            subtitle: money(priceCents),
          }))}
          {...form.field("serviceId")}
        />
        <Row even>
          <Field label="Sessions" kind="number" {...form.field("sessions")} />
          <MoneyField label="Price" currency={currency} {...form.field("priceCents")} />
        </Row>
      </Card>
      <RowGroup>
        <ItemTax form={form} />
        <SwitchRow title="On sale" subtitle="Sessions already sold stay valid" {...form.field("active")} />
      </RowGroup>
    </FormPage>
  );
}
