import { useState } from "react";

import AmountRow from "../../components/AmountRow.js";
import Avatar from "../../components/Avatar.js";
import Card from "../../components/Card.js";
import EmptyState from "../../components/EmptyState.js";
import ExportButton from "../../components/ExportButton.js";
import Icon from "../../components/Icon.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import PeriodPicker from "../../components/PeriodPicker.js";
import { periodAround } from "../../domain/analytics/periods.js";
import { earningsReport } from "../../domain/checkout/books/earnings.js";
import { useBusiness, useMe, useMoney } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { colors } from "../../theme/index.js";
import Awaited from "./Awaited.js";
import { useFigures } from "./useFigures.js";

const ratesOf = ({ commissionPct, productCommissionPct }) =>
  `Now on ${commissionPct}% commission${productCommissionPct ? `, ${productCommissionPct}% on products` : ""}`;

function EarningsCard({ figures, ...heading }) {
  const money = useMoney();
  return (
    <Card>
      <ListRow {...heading} value={money(figures.earnedCents)} />
      <AmountRow label={`Services (${figures.serviceCount})`} value={money(figures.serviceCents)} />
      {figures.productCents !== 0 && <AmountRow label="Products with commission" value={money(figures.productCents)} />}
      <AmountRow label="Commission" value={money(figures.commissionCents)} />
      <AmountRow label="Tips" value={money(figures.tipCents)} />
    </Card>
  );
}

function EarningsCards({ report: { members, total, isEmpty }, onOpen }) {
  const money = useMoney();
  if (isEmpty) {
    const message = "Commission and tips appear once a sale is paid. Try another period.";
    return <EmptyState icon="wallet-outline" title="No earnings in this period" message={message} />;
  }
  return (
    <>
      {members.length > 1 && (
        <EarningsCard icon="people-outline" title="Whole team" subtitle="Commission and tips" figures={total} />
      )}
      {members.map((member) => (
        <EarningsCard
          key={member.staffId}
          leading={<Avatar name={member.name} />}
          title={member.name}
          subtitle={ratesOf(member)}
          mark={<Icon name="chevron-forward" size={18} color={colors.fieldBorder} />}
          onPress={() => onOpen(member.staffId)}
          figures={member}
        />
      ))}
      {total.practiceCents !== 0 && (
        <Notice message={`${money(total.practiceCents)} from practice payments is left out. No money moved.`} />
      )}
    </>
  );
}

export default function EarningsScreen({ navigation }) {
  const business = useBusiness();
  const today = useToday();
  const me = useMe();
  const seesEveryone = useMay("seePay");
  const [period, setPeriod] = useState(() => ({ unit: "week", ...periodAround("week", today, business) }));
  const range = { from: period.from, to: period.to };
  const { data, error, retry } = useFigures("/earnings", range, earningsReport, range, seesEveryone ? null : me.id);
  const open = (staffId) => navigation.navigate("EarningsLines", { ...range, staffId });

  return (
    <Page title={seesEveryone ? "Earnings" : "My earnings"} action={<ExportButton kind="earnings" period={period} />}>
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      {data ? (
        <EarningsCards report={data} onOpen={open} />
      ) : (
        <Awaited title="No figures yet" error={error} retry={retry} />
      )}
    </Page>
  );
}
