import { useState } from "react";
import { StyleSheet } from "react-native";

import ExportButton from "../../components/ExportButton.js";
import IconButton from "../../components/IconButton.js";
import Notice from "../../components/Notice.js";
import OutOfSight from "../../components/OutOfSight.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { unpaidCount } from "../../domain/checkout/cart/findCart.js";
import { openSaleCount } from "../../domain/checkout/sale/history.js";
import { tillReport } from "../../domain/checkout/books/till.js";
import { earlierCountsSection, tillStatement } from "../../domain/checkout/receipts/statements.js";
import { countOf } from "../../domain/core/words.js";
import { addDays } from "../../domain/time/dates.js";
import { formatDate } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useNow, useToday } from "../../hooks/useNow.js";
import { useQuery, useRecords } from "../../hooks/useRecords.js";
import { confirm } from "../../store/confirm.js";
import Awaited from "./Awaited.js";
import ClosedTill from "./ClosedTill.js";
import PrintButton from "./PrintButton.js";
import Statement from "./Statement.js";
import TillCount from "./TillCount.js";
import TillMoves from "./TillMoves.js";
import TillTakings from "./TillTakings.js";
import { useFigures } from "./useFigures.js";

function Drawer({ report, names, onDirty }) {
  const [recounting, setRecounting] = useState(false);
  if (report.till?.closedAt && !recounting) {
    return <ClosedTill report={report} names={names} onCountAgain={() => setRecounting(true)} />;
  }
  return (
    <TillCount key={report.till?.updatedAt} report={report} onDirty={onDirty} onDone={() => setRecounting(false)} />
  );
}

export default function TillScreen({ navigation }) {
  const business = useBusiness();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [dirty, setDirty] = useState(false);
  useLeaveGuard(dirty);
  const { data: report, error, retry } = useFigures("/till", { date }, tillReport, date);
  const openSales = useQuery(openSaleCount);
  const names = Object.fromEntries(useRecords("staff").map(({ id, name }) => [id, name]));
  const unpaid = useQuery(unpaidCount, date, useNow());

  async function step(days) {
    const question = {
      title: "Discard this count?",
      confirmLabel: "Discard",
      cancelLabel: "Keep counting",
      danger: true,
    };
    if (!dirty || (await confirm(question))) setDate(addDays(date, days));
  }

  return (
    <Page
      title="Till"
      action={
        report && (
          <PrintButton
            title={`Till for ${formatDate(date, business, "ddd D MMMM YYYY")}`}
            sectionsOf={() => tillStatement(report, business, names)}
          />
        )
      }
    >
      <Row>
        <IconButton icon="chevron-back" label="Previous day" onPress={() => step(-1)} />
        <Text variant="rowTitle" center aria-live="polite" style={styles.date}>
          {date === today ? `Today, ${formatDate(date, business, "D MMMM")}` : formatDate(date, business)}
        </Text>
        <IconButton icon="chevron-forward" label="Next day" disabled={date >= today} onPress={() => step(1)} />
      </Row>
      {date === today && openSales > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(openSales, "sale is", "sales are")} still open.`}
          action="View"
          onPress={() => navigation.navigate("Sales", { show: "open" })}
        />
      )}
      {unpaid > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(unpaid, "appointment has", "appointments have")} not been checked out.`}
          action="View"
          onPress={() => navigation.popTo("Home", { screen: "Schedule", params: { date } })}
        />
      )}
      {report ? (
        <>
          <Drawer key={date} report={report} names={names} onDirty={setDirty} />
          <TillMoves moves={report.moves} names={names} isToday={date === today} />
          <OutOfSight>
            <TillTakings report={report} isToday={date === today} />
            <Statement sections={[earlierCountsSection(report, business, names)]} />
            <ExportButton kind="payments" period={{ unit: "day", from: date, to: date }} title="Export payments" />
          </OutOfSight>
        </>
      ) : (
        <Awaited title="This day can't be shown" error={error} retry={retry} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1 },
});
