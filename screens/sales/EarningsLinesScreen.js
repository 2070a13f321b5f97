import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import Text from "../../components/Text.js";
import { describePeriod } from "../../domain/analytics/periods.js";
import { earningsLines } from "../../domain/checkout/books/earnings.js";
import { dotted } from "../../domain/core/words.js";
import { useBusiness, useMe, useMoney } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useRecord } from "../../hooks/useRecords.js";
import Awaited from "./Awaited.js";
import { StatementRow } from "./Statement.js";
import { useFigures } from "./useFigures.js";
import { whenMade } from "./whenMade.js";

function LineRow({ line, onPress }) {
  const business = useBusiness();
  const money = useMoney();
  const { sale, items, commissionCents, tipCents } = line;
  const rates = [line.serviceCents && line.commissionPct, line.productCents && line.productCommissionPct];
  const itemWords = ({ name, qty, cents }) => `${qty > 1 ? `${qty} × ` : ""}${name} ${money(cents)}`;
  const details = [
    items.map(itemWords).join(", "),
    commissionCents && `Commission at ${rates.filter(Boolean).join("% and ")}%: ${money(commissionCents)}`,
    tipCents && `Tip: ${money(tipCents)}`,
  ];
  return (
    <ListRow
      card
      title={dotted(sale ? (sale.clientName ?? "Walk-in") : "A colleague's sale", line.isRefund && "Refund")}
      subtitle={dotted(sale?.number && `Sale ${sale.number}`, whenMade(line.at, business))}
      value={money(line.earnedCents)}
      onPress={sale ? onPress : undefined}
    >
      <Text variant="caption">{details.filter(Boolean).join("\n")}</Text>
    </ListRow>
  );
}

/** The sales and refunds behind one member's earnings. */
export default function EarningsLinesScreen({ route, navigation }) {
  const business = useBusiness();
  const money = useMoney();
  const me = useMe();
  const today = useToday();
  const { from = today, to = today, staffId: asked } = route.params ?? {};
  const staffId = (useMay("seePay") && asked) || me.id;
  const member = useRecord("staff", staffId);
  const params = { from, to, staffId };
  const actor = { staffId: me.id, role: me.role };
  const { data, error, retry } = useFigures("/earnings/lines", params, earningsLines, params, actor);
  const total = data && {
    label: describePeriod(params, business),
    note: `Commission ${money(data.total.commissionCents)} · Tips ${money(data.total.tipCents)}`,
    value: money(data.total.earnedCents),
    strong: true,
  };

  return (
    <Page title={member?.name ?? "Earnings"} scroll={false}>
      <List
        items={data?.lines ?? []}
        header={total && <StatementRow card row={total} />}
        renderItem={(line) => <LineRow line={line} onPress={() => navigation.navigate("Sale", { id: line.sale.id })} />}
        empty={
          data ? (
            <EmptyState icon="wallet-outline" title="No earnings in this period" message="Try another period." />
          ) : (
            <Awaited title="No figures yet" error={error} retry={retry} />
          )
        }
      />
    </Page>
  );
}
