import { useState } from "react";

import Card from "../../components/Card.js";
import EmptyState from "../../components/EmptyState.js";
import FormPage from "../../components/FormPage.js";
import MoneyField from "../../components/MoneyField.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { priceListOf } from "../../domain/clients/customPrice.js";
import { amountText } from "../../domain/money/currency.js";
import { parseAmount } from "../../domain/money/typedNumbers.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { orWhenEmpty, useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { phone } from "../../store/phone.js";
import WithClient from "./WithClient.js";

/** The changes that give a client these prices, by service id. Null goes back to the usual price. */
const changesFor = (clientId, prices) =>
  phone.read(priceListOf, clientId).flatMap(({ service: { id: serviceId }, custom }) => {
    const priceCents = prices[serviceId];
    if (priceCents === undefined) return [];
    if (priceCents === null) return custom ? [{ type: "clientPrice.delete", data: { id: custom.id } }] : [];
    return [{ type: "clientPrice.save", data: { id: custom?.id ?? phone.newId(), clientId, serviceId, priceCents } }];
  });

function PriceEditor({ client }) {
  const { currency } = useBusiness();
  const money = useMoney();
  const [rows] = useState(() => phone.read(priceListOf, client.id));
  const byService = (valueOf) => Object.fromEntries(rows.map((row) => [row.service.id, valueOf(row)]));

  const form = useForm(
    byService(({ custom }) => (custom ? amountText(custom.priceCents, currency) : "")),
    {
      parsers: byService(() => orWhenEmpty(null, (typed) => parseAmount(typed, currency))),
      async onSubmit(values, changed) {
        await phone.dispatchAll(changesFor(client.id, changed));
        leave();
      },
    },
  );
  const leave = useLeaveGuard(form.dirty);

  return (
    <FormPage title="Custom prices" form={form} submitLabel="Save prices">
      <Notice message={`Only ${client.name} sees these when booking. Leave one empty to charge the usual price.`} />
      {rows.length ? (
        <Card>
          {rows.map(({ service }) => (
            <MoneyField
              key={service.id}
              label={service.name}
              currency={currency}
              placeholder=""
              hint={`Usually ${money(service.priceCents)}`}
              {...form.field(service.id)}
            />
          ))}
        </Card>
      ) : (
        <EmptyState icon="cut-outline" title="No services yet" message="Add one under More, then set its price here." />
      )}
    </FormPage>
  );
}

export default function CustomPricesScreen({ route }) {
  if (!useMay("setPrices")) {
    return (
      <Page title="Custom prices">
        <EmptyState icon="lock-closed-outline" title="Only the owner can set custom prices" />
      </Page>
    );
  }
  return <WithClient id={route.params?.clientId}>{(client) => <PriceEditor client={client} />}</WithClient>;
}
