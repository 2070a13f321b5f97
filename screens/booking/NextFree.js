import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import Card from "../../components/Card.js";
import Chip from "../../components/Chip.js";
import ChipChoice from "../../components/ChipChoice.js";
import OutOfSight from "../../components/OutOfSight.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { membersFor } from "../../domain/schedule/booking/drafts.js";
import { nextFree } from "../../domain/schedule/booking/proposals.js";
import { timeSeenFrom } from "../../domain/schedule/wording.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import { layout, space } from "../../theme/index.js";
import { useBookableStaffIds } from "./useProposal.js";

// About a whole working day.
const COUNT = 36;
const NARROWEST_CHIP = 80;

/** The first openings from `date`, with the lead's member or with anyone. `onPick` gets `{ start, staffId }`. */
export default function NextFree({ proposal, lead, date, anyoneFirst = false, onPick, children }) {
  const business = useBusiness();
  const member = useRecord("staff", lead.staffId);
  const bookable = useBookableStaffIds();
  const hasColleagues = useQuery(membersFor, lead.serviceId, bookable).some(({ id }) => id !== member.id);
  const [wantsAnyone, setAnyone] = useState(anyoneFirst);
  const anyone = wantsAnyone && hasColleagues;
  const search = { staffIds: anyone ? bookable : [member.id], from: date, count: COUNT, now: useNow() };
  const openings = useQuery(nextFree, proposal, search);
  const whose = [
    { value: false, title: `${member.name} only` },
    { value: true, title: "Anyone" },
  ];
  const inSight = Math.ceil(Math.min(useWindowDimensions().width, layout.contentWidth) / NARROWEST_CHIP);
  const chipFor = (opening) => (
    <Chip
      key={opening.start}
      tone="brand"
      title={`${timeSeenFrom(date, opening.start, business)}${anyone ? ` · ${opening.memberName}` : ""}`}
      selected={opening.start === lead.start && opening.staffId === lead.staffId}
      onPress={() => onPick(opening)}
    />
  );

  return (
    <Card>
      <Row wrap style={styles.heading}>
        <Text variant="heading">Next free</Text>
        {hasColleagues && <ChipChoice label="Next free with" options={whose} value={anyone} onChange={setAnyone} />}
      </Row>
      {children}
      {!openings?.length ? (
        <Text variant="caption" style={styles.none}>
          {openings ? "Nothing is free in the two months from this date." : "Correct the time to see what is free."}
        </Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.bleed}
          contentContainerStyle={styles.times}
        >
          {openings.slice(0, inSight).map(chipFor)}
          <OutOfSight>{openings.slice(inSight).map(chipFor)}</OutOfSight>
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
  none: { minHeight: layout.touch },
  bleed: { marginHorizontal: -space.card },
  times: { gap: space.chip, paddingHorizontal: space.card },
});
