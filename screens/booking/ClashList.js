import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import Text from "../../components/Text.js";
import { describeOverlap } from "../../domain/schedule/wording.js";
import { dateOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";

const MOST_SHOWN = 3;
const LOOKS = {
  appointments: { icon: "calendar-outline" },
  calendarBlocks: { icon: "phone-portrait-outline", tone: "blocked" },
  timeOff: { icon: "airplane-outline", tone: "blocked" },
};

/** What a proposal runs into, and by how much. */
export default function ClashList({ review: { clashes, lead } }) {
  const business = useBusiness();
  const { timeZone } = business;
  return (
    <RowGroup>
      {clashes.slice(0, MOST_SHOWN).map((clash, index) => (
        <ListRow
          key={index}
          {...LOOKS[clash.kind]}
          title={clash.title}
          subtitle={describeOverlap(clash, dateOf(lead.start, timeZone), business)}
        />
      ))}
      {clashes.length > MOST_SHOWN && (
        <Text variant="caption" center>
          and {clashes.length - MOST_SHOWN} more
        </Text>
      )}
    </RowGroup>
  );
}
