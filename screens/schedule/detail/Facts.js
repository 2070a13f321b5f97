import { statusLooks } from "../../../components/AppointmentStatus.js";
import Button from "../../../components/Button.js";
import IconButton from "../../../components/IconButton.js";
import ListRow from "../../../components/ListRow.js";
import RowGroup from "../../../components/RowGroup.js";
import { dotted } from "../../../domain/core/words.js";
import { SOURCE_NAMES } from "../../../domain/schedule/agenda/entries.js";
import { describeDate } from "../../../domain/schedule/agenda/periods.js";
import { formatDay, formatDuration, formatTime } from "../../../domain/time/format.js";
import { minutesBetween } from "../../../domain/time/units.js";
import { dateOf } from "../../../domain/time/zone.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useToday } from "../../../hooks/useNow.js";

const CANCELLED_AS = { declined: "Declined", lapsed: "Lapsed" };

const lengthOf = ({ start, end, gapMin, bufferMin }) =>
  dotted(
    formatDuration(minutesBetween(start, end)),
    gapMin && `${formatDuration(gapMin)} processing`,
    bufferMin && `${formatDuration(bufferMin)} clean-up`,
  );

/** How the appointment stands, and on its day the one tap that says the client is here. */
function StatusRow({ entry, isToday, actions }) {
  const business = useBusiness();
  const { status, arrivedAt, createdAt, cancelReason } = entry;
  const { title, icon, tone } = statusLooks[status];
  const origin = dotted(SOURCE_NAMES[entry.source], createdAt && formatDay(createdAt, business, "D MMM"));
  if (status === "confirmed" && arrivedAt) {
    const undo = () => actions.takeBackArrival(entry);
    return (
      <ListRow
        icon="enter-outline"
        title={`Arrived ${formatTime(arrivedAt, business)}`}
        subtitle={origin}
        mark={
          <IconButton plain icon="arrow-undo-outline" label="Not here yet" disabled={actions.busy} onPress={undo} />
        }
      />
    );
  }
  const arrive = () => actions.arrive(entry);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={dotted(CANCELLED_AS[entry.cancelledAs] ?? title, entry.payment)}
      subtitle={cancelReason ? `Reason: ${cancelReason}\n${origin}` : origin}
      trailing={
        status === "confirmed" &&
        isToday && <Button compact variant="secondary" title="Arrived" disabled={actions.busy} onPress={arrive} />
      }
    />
  );
}

/** What, when, with whom and how it stands. `children` are further rows. */
export default function Facts({ entry, actions, children }) {
  const business = useBusiness();
  const money = useMoney();
  const today = useToday();
  const date = dateOf(entry.start, business.timeZone);
  const repeats =
    entry.repeatWeeks && `Repeats every ${entry.repeatWeeks === 1 ? "week" : `${entry.repeatWeeks} weeks`}`;
  return (
    <RowGroup>
      <ListRow
        icon="cut-outline"
        title={entry.serviceName}
        subtitle={lengthOf(entry)}
        value={money(entry.priceCents)}
      />
      <ListRow
        icon="time-outline"
        title={dotted(entry.times, entry.staffName)}
        subtitle={dotted(describeDate(date, today, business), repeats)}
      />
      <StatusRow entry={entry} isToday={date === today} actions={actions} />
      {children}
    </RowGroup>
  );
}
