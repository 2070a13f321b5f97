import ListRow from "../../components/ListRow.js";
import Pill from "../../components/Pill.js";
import RowGroup from "../../components/RowGroup.js";
import { formatDay, formatTimeRange } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";

const wordsOf = (cautions) => [...new Set(cautions.map(({ message }) => message))].join(" ");

function DatePill({ clash, cautions }) {
  if (clash) return <Pill tone="warning" icon="warning-outline" title="Clash" />;
  if (cautions.length) return <Pill title="Check" icon="alert-circle-outline" />;
  return <Pill tone="success" icon="checkmark" title="Free" />;
}

/** Each of a review's `dates` as it would be saved, and how it stands. It draws nothing for a single date. */
export default function SeriesDates({ dates }) {
  const business = useBusiness();
  if (dates.length < 2) return null;
  return (
    <RowGroup title="Dates">
      {dates.map(({ occurrence, start, end, memberName, clash, cautions }) => (
        <ListRow
          key={occurrence}
          title={formatDay(start, business, "ddd D MMM YYYY")}
          subtitle={`${formatTimeRange(start, end, business)} · ${memberName}\n${clash ?? wordsOf(cautions)}`.trim()}
          trailing={<DatePill clash={clash} cautions={cautions} />}
        />
      ))}
    </RowGroup>
  );
}
