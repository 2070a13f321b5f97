import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import ItemTax, { itemTaxValues, parseOwnRate } from "../../components/ItemTax.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchList from "../../components/SwitchList.js";
import SwitchRow from "../../components/SwitchRow.js";
import Text from "../../components/Text.js";
import { byName } from "../../domain/business/queries.js";
import { amountText } from "../../domain/money/currency.js";
import { parseAmount, parseWholeNumber } from "../../domain/money/typedNumbers.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { orWhenEmpty } from "../../hooks/useForm.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";
import { useRecord, useRecords } from "../../hooks/useRecords.js";
import ServiceStep from "../setup/ServiceStep.js";
import ServiceCategory from "./ServiceCategory.js";
import MemberTerms from "./MemberTerms.js";

const optionalMinutes = orWhenEmpty(0, parseWholeNumber);
const minutesText = (minutes) => (minutes ? String(minutes) : "");

function valuesOf(service, currency) {
  const { name = "", durationMin = 60, gapStartMin, gapMin, bufferMin, active = true } = service ?? {};
  return {
    name,
    ...itemTaxValues(service),
    active,
    priceCents: service ? amountText(service.priceCents, currency) : "",
    durationMin: minutesText(durationMin),
    gapStartMin: minutesText(gapStartMin),
    gapMin: minutesText(gapMin),
    bufferMin: minutesText(bufferMin),
    category: service?.category ?? "",
    resourceIds: service?.resourceIds ?? [],
    byStaff: service?.byStaff ?? [],
  };
}

const MinutesField = (props) => <Field kind="number" placeholder="0" suffix="min" {...props} />;

export default function ServiceFormScreen({ route }) {
  const { currency } = useBusiness();
  const service = useRecord("services", route.params?.id);
  const rooms = useRecords("resources").filter(({ id, active }) => active || service?.resourceIds?.includes(id));
  const form = useRecordForm("service.save", service, valuesOf(service, currency), {
    durationMin: parseWholeNumber,
    priceCents: (typed) => parseAmount(typed, currency),
    taxRatePct: parseOwnRate,
    gapStartMin: optionalMinutes,
    gapMin: optionalMinutes,
    bufferMin: optionalMinutes,
  });

  return (
    <FormPage title={service ? "Service" : "New service"} form={form}>
      <ServiceStep form={form} currency={currency} />
      <ServiceCategory {...form.field("category")} />
      <MemberTerms serviceId={service?.id} {...form.field("byStaff")} />
      <SwitchList title="Needs one of these rooms" records={rooms.sort(byName)} {...form.field("resourceIds")} />
      <Card title="Gap and clean-up">
        <Text variant="caption">A gap, such as while colour develops, can be booked by another client.</Text>
        <Row even>
          <MinutesField label="Gap starts after" {...form.field("gapStartMin")} />
          <MinutesField label="Gap lasts" {...form.field("gapMin")} />
        </Row>
        <MinutesField label="Clean-up time" hint="Kept free after each appointment" {...form.field("bufferMin")} />
      </Card>
      <RowGroup>
        <ItemTax form={form} />
        {service && (
          <SwitchRow title="Offered" subtitle="Turning this off keeps its bookings" {...form.field("active")} />
        )}
      </RowGroup>
    </FormPage>
  );
}
