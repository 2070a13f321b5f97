import { useState } from "react";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import ExportButton from "../../components/ExportButton.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import PeriodPicker from "../../components/PeriodPicker.js";
import Spinner from "../../components/Spinner.js";
import { describePeriod, periodAround } from "../../domain/analytics/periods.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import ReportCards from "./ReportCards.js";
import { useReport } from "./useReport.js";

export default function AnalyticsScreen() {
  const today = useToday();
  const business = useBusiness();
  const [period, setPeriod] = useState(() => ({ unit: "month", ...periodAround("month", today, business) }));
  const { report, isForRange, error, retry } = useReport(period);

  return (
    <Page title="Analytics" action={<ExportButton kind="sales" period={period} />}>
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      {error && report && (
        <Notice
          tone="warning"
          message={`Could not update. Showing ${describePeriod(report, business)}, as of ${formatDayAndTime(report.madeAt, business)}.`}
          action="Retry"
          onPress={retry}
        />
      )}
      {error && !report && (
        <EmptyState icon="bar-chart-outline" tone="warning" title="No figures yet" message={error}>
          <Button compact variant="secondary" title="Try again" onPress={retry} />
        </EmptyState>
      )}
      {!error && !isForRange && <Spinner size="large" />}
      {report && (isForRange || error) && <ReportCards report={report} />}
    </Page>
  );
}
