import ListRow from "../../../components/ListRow.js";
import RowGroup from "../../../components/RowGroup.js";
import { SOURCE_NAMES } from "../../../domain/schedule/agenda/entries.js";
import { describeDate } from "../../../domain/schedule/agenda/periods.js";
import { formatDayAndTime, formatDuration } from "../../../domain/time/format.js";
import { minutesBetween } from "../../../domain/time/units.js";
import { dateOf } from "../../../domain/time/zone.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useToday } from "../../../hooks/useNow.js";

const lengthOf = ({ start, end, gapMin, bufferMin }) =>
  [
    formatDuration(minutesBetween(start, end)),
    gapMin && `${formatDuration(gapMin)} processing`,
    bufferMin && `${formatDuration(bufferMin)} clean-up`,
  ]
    .filter(Boolean)
    .join(" · ");

export default function Facts({ entry }) {
  const business = useBusiness();
  const { timeZone } = business;
  const money = useMoney();
  const date = describeDate(dateOf(entry.start, timeZone), useToday(), business);
  const repeats =
    entry.repeatWeeks && `Repeats every ${entry.repeatWeeks === 1 ? "week" : `${entry.repeatWeeks} weeks`}`;
  return (
    <RowGroup>
      <ListRow icon="time-outline" title={entry.times} subtitle={[date, repeats].filter(Boolean).join(" · ")} />
      <ListRow
        icon="cut-outline"
        title={entry.serviceName}
        subtitle={lengthOf(entry)}
        value={money(entry.priceCents)}
      />
      <ListRow icon="person-outline" title={`With ${entry.staffName}`} />
      <ListRow
        icon={entry.source === "manual" ? "create-outline" : "globe-outline"}
        title={SOURCE_NAMES[entry.source]}
        subtitle={entry.createdAt && `On ${formatDayAndTime(entry.createdAt, business)}`}
      />
    </RowGroup>
  );
}
