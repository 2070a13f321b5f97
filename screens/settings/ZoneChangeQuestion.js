import GroupTitle from "../../components/GroupTitle.js";
import OptionList from "../../components/OptionList.js";
import { countOf } from "../../domain/core/words.js";
import { plannedInBrief } from "../../domain/schedule/wallTimes.js";
import { formatTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";

/** Asks whether what is planned keeps its clock times in the new `timeZone`. With nothing planned, it asks nothing. */
export default function ZoneChangeQuestion({ timeZone, value, onChange }) {
  const business = useBusiness();
  const { appointmentCount, example } = useQuery(plannedInBrief, useNow());
  if (!example) return null;
  const [before, after] = [formatTime(example, business), formatTime(example, { ...business, timeZone })];
  const options = [
    { value: true, title: "Keep the clock times", subtitle: `${before} stays ${before}, as clients were told.` },
    { value: false, title: "Keep the moments", subtitle: `${before} becomes ${after}. Clients are not told.` },
  ];
  return (
    <>
      <GroupTitle>
        {appointmentCount
          ? `What about ${countOf(appointmentCount, "appointment")} ahead, and time off?`
          : "What about the plans ahead?"}
      </GroupTitle>
      <OptionList options={options} value={value} onChange={onChange} />
    </>
  );
}
