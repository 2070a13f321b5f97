import { columnsOn } from "../../domain/schedule/agenda/columns.js";
import { useQuery } from "../../hooks/useRecords.js";
import NothingBooked from "./NothingBooked.js";
import Timeline from "./timeline/Timeline.js";
import WeekdayHeadings from "./WeekdayHeadings.js";

/** One member's week, with a column for each day. */
export default function MemberWeek({ dates, today, staffId, onOpenDay, ...timeline }) {
  const columns = useQuery(columnsOn, dates, [staffId]);
  return (
    <>
      <WeekdayHeadings dates={dates} today={today} onOpenDay={onOpenDay} />
      <Timeline columns={columns} {...timeline} />
      {columns.every(({ cards }) => !cards.length) && <NothingBooked />}
    </>
  );
}
