import { useState } from "react";
import { StyleSheet } from "react-native";

import Card from "../../components/Card.js";
import Chip from "../../components/Chip.js";
import OutOfSight from "../../components/OutOfSight.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { membersFor } from "../../domain/schedule/booking/drafts.js";
import { nextFree } from "../../domain/schedule/booking/otherTimes.js";
import { timeSeenFrom } from "../../domain/schedule/wording.js";
import { dateOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";
import { layout, space } from "../../theme/index.js";
import ChipStrip, { useInSight } from "./ChipStrip.js";
import { useBookableStaffIds } from "./useProposal.js";

// About a whole working day.
const COUNT = 36;
const IN_SIGHT = { narrow: 5, wide: 8 };

/**
 * Who takes the lead, and the first openings from `date` with them or with anyone.
 * `onMember` gets a member's id, and `onPick` gets `{ start, staffId }`. `whenFull` shows when `date` has none.
 */
export default function NextFree({
  proposal,
  lead,
  date,
  anyoneFirst = false,
  onMember,
  onPick,
  action,
  whenFull,
  children,
}) {
  const business = useBusiness();
  const bookable = useBookableStaffIds();
  const team = useQuery(membersFor, lead.serviceId, bookable);
  // The member that it opened with stays first, so that they are in sight however large the team.
  const [firstId] = useState(lead.staffId);
  const members = [...team.filter(({ id }) => id === firstId), ...team.filter(({ id }) => id !== firstId)];
  const hasColleagues = team.some(({ id }) => id !== lead.staffId);
  const [wantsAnyone, setAnyone] = useState(anyoneFirst);
  const anyone = hasColleagues && (wantsAnyone || !team.some(({ id }) => id === lead.staffId));
  const search = { staffIds: anyone ? bookable : [lead.staffId], from: date, count: COUNT, now: useNow() };
  const openings = useQuery(nextFree, proposal, search);
  const inSight = useIsWide() ? IN_SIGHT.wide : IN_SIGHT.narrow;

  const isFull = openings && !openings.some(({ start }) => dateOf(start, business.timeZone) === date);

  function choose(staffId) {
    setAnyone(false);
    onMember(staffId);
  }

  const strip = useInSight();
  const isChosen = ({ start, staffId }) => start === lead.start && staffId === lead.staffId;

  function pick(opening) {
    strip.leaveToFinger();
    onPick(opening);
  }

  const memberChip = ({ id, name }) => (
    <Chip key={id} title={name} selected={!anyone && id === lead.staffId} onPress={() => choose(id)} />
  );
  const timeChip = (opening) => (
    <Chip
      key={opening.start}
      tone="brand"
      title={`${timeSeenFrom(date, opening.start, business)}${anyone ? ` · ${opening.memberName}` : ""}`}
      selected={isChosen(opening)}
      onLayout={isChosen(opening) ? strip.onChosenLayout : undefined}
      onPress={() => pick(opening)}
    />
  );

  return (
    <Card style={styles.card}>
      <Row wrap style={styles.heading}>
        <Text variant="heading">{hasColleagues ? "Next free with" : "Next free"}</Text>
        {action}
      </Row>
      {hasColleagues && (
        <ChipStrip label="With">
          {memberChip(members[0])}
          <Chip title="Anyone" selected={anyone} onPress={() => setAnyone(true)} />
          {members.slice(1).map(memberChip)}
        </ChipStrip>
      )}
      {children}
      {openings?.length ? (
        <ChipStrip {...strip.props} label="Free times">
          <OutOfSight from={inSight}>{openings.map(timeChip)}</OutOfSight>
        </ChipStrip>
      ) : (
        <Text variant="caption" style={styles.none}>
          {openings ? "Nothing is free in the two months from this date." : "Correct the time to see what is free."}
        </Text>
      )}
      {isFull && whenFull}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.chip, paddingTop: space.tight },
  heading: {
    minHeight: layout.touch,
    alignContent: "center",
    justifyContent: "space-between",
    marginRight: -space.between,
  },
  none: { minHeight: layout.touch },
});
