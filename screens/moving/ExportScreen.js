import { useState } from "react";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Page from "../../components/Page.js";
import PeriodPicker from "../../components/PeriodPicker.js";
import SelectField from "../../components/SelectField.js";
import SwitchRow from "../../components/SwitchRow.js";
import Text from "../../components/Text.js";
import { periodAround } from "../../domain/analytics/periods.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { exportTable } from "../../store/moving.js";
import { HAND_OVER } from "../../utils/files";

const TABLES = [
  { value: "clients", title: "Clients", subtitle: "Contacts, notes, tags and consent" },
  { value: "appointments", title: "Appointments", subtitle: "Each with its client, member and price" },
  { value: "services", title: "Services", subtitle: "Durations and prices" },
  { value: "products", title: "Products", subtitle: "Prices, costs, barcodes and stock" },
  { value: "sales", title: "Sales", subtitle: "Each line that was sold or refunded" },
  { value: "payments", title: "Payments", subtitle: "Each payment, refund, and cash paid in or out" },
  { value: "earnings", title: "Earnings", subtitle: "Each member's commission and tips, sale by sale" },
  { value: "books", title: "Books", subtitle: "Each day's revenue, tax and takings" },
  { value: "balances", title: "What you owe", subtitle: "Deposits, package sessions and gift cards" },
  { value: "giftCards", title: "Gift cards", subtitle: "Codes and what is left on them" },
  { value: "clientPackages", title: "Package balances", subtitle: "Sessions that clients have left" },
];
const DATED = ["appointments", "sales", "payments", "earnings", "books"];

export default function ExportScreen({ route }) {
  const { kind: asked, from, to, unit = null } = route.params ?? {};
  const business = useBusiness();
  const today = useToday();
  const [chosen, setChosen] = useState(asked);
  const [allDates, setAllDates] = useState(!from);
  const [period, setPeriod] = useState(() =>
    from && to ? { unit, from, to } : { unit: "month", ...periodAround("month", today, business) },
  );
  const { value: kind, subtitle } = TABLES.find(({ value }) => value === chosen) ?? TABLES[0];
  const range = DATED.includes(kind) && !allDates ? { from: period.from, to: period.to } : undefined;
  const [send, sending] = useAction(() => exportTable(kind, range));

  return (
    <Page
      title="Export"
      footer={<Button icon={HAND_OVER.icon} title={`${HAND_OVER.verb} the file`} busy={sending} onPress={send} />}
    >
      <Card>
        <SelectField label="What to export" options={TABLES} value={kind} hint={subtitle} onChange={setChosen} />
        {DATED.includes(kind) && <SwitchRow title="All dates" value={allDates} onChange={setAllDates} />}
      </Card>
      {range && <PeriodPicker period={period} today={today} onChange={setPeriod} />}
      <Text variant="caption" center>
        A CSV file, for any spreadsheet.
      </Text>
    </Page>
  );
}
