import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import { describeOverlap } from "../../domain/schedule/wording.js";
import { dateOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";

const LOOKS = {
  appointments: { icon: "calendar-outline" },
  calendarBlocks: { icon: "phone-portrait-outline", tone: "blocked" },
  resources: { icon: "bed-outline" },
  timeOff: { icon: "airplane-outline", tone: "blocked" },
};

/** All that a proposal runs into, and by how much. An override covers these and no others. */
export default function ClashList({ review: { clashes, lead } }) {
  const business = useBusiness();
  const { timeZone } = business;
  return (
    <RowGroup>
      {clashes.map((clash, index) => (
        <ListRow
          key={index}
          {...LOOKS[clash.kind]}
          title={clash.title}
          subtitle={describeOverlap(clash, dateOf(lead.start, timeZone), business)}
        />
      ))}
    </RowGroup>
  );
}
