import { StyleSheet, View } from "react-native";

import Card from "../../components/Card.js";
import Chip from "../../components/Chip.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import { toggled } from "../../components/SwitchList.js";
import Text from "../../components/Text.js";
import { bookableStaff } from "../../domain/business/queries.js";
import { PARTS_OF_DAY } from "../../domain/schedule/findTime.js";
import { performs } from "../../domain/schedule/workingHours.js";
import { WEEKDAY_NAMES, weekdaysOf } from "../../domain/time/dates.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { colors, radii, space } from "../../theme/index.js";
import ChipStrip from "../booking/ChipStrip.js";
import { useBookableStaffIds } from "../booking/useProposal.js";
import ServiceChips from "./ServiceChips.js";

const Label = (props) => <Text variant="captionStrong" color={colors.secondary} {...props} />;

/** What a client asks for. `onChange(name, value)` sets `serviceIds`, `staffId`, `weekdays` or `partOfDay`. */
export default function WishCard({ wish: { serviceIds, staffId, weekdays, partOfDay }, onChange, error }) {
  const business = useBusiness();
  const bookable = useBookableStaffIds();
  const canHelp = (member) => !serviceIds.length || serviceIds.some((serviceId) => performs(member, serviceId));
  const team = useQuery(bookableStaff).filter(
    (member) => member.id === staffId || (canHelp(member) && (!bookable || bookable.includes(member.id))),
  );

  return (
    <Card style={styles.card}>
      <ServiceChips value={serviceIds} onChange={(ids) => onChange("serviceIds", ids)} />
      <Notice tone="danger" message={error} />
      {team.length > 1 && (
        <>
          <Label>With</Label>
          <ChipStrip label="With">
            {[{ id: null, name: "Anyone" }, ...team].map(({ id, name }) => (
              <Chip key={id ?? name} title={name} selected={id === staffId} onPress={() => onChange("staffId", id)} />
            ))}
          </ChipStrip>
        </>
      )}
      <Label>{weekdays.length || partOfDay ? "Only on" : "Any time, or only on"}</Label>
      <View role="group" aria-label="Days" style={styles.days}>
        {weekdaysOf(business).map((day) => (
          <Chip
            key={day}
            role="checkbox"
            title={WEEKDAY_NAMES[day].slice(0, 3)}
            label={WEEKDAY_NAMES[day]}
            selected={weekdays.includes(day)}
            style={[styles.day, !weekdays.includes(day) && styles.unchosen]}
            onPress={() => onChange("weekdays", toggled(weekdays, day))}
          />
        ))}
      </View>
      <Row wrap role="group" aria-label="Part of the day">
        {Object.entries(PARTS_OF_DAY).map(([part, { title }]) => (
          <Chip
            key={part}
            role="checkbox"
            title={title}
            selected={part === partOfDay}
            style={styles.part}
            onPress={() => onChange("partOfDay", part === partOfDay ? null : part)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.chip },
  // Seven thumbs need a little of the card's padding.
  days: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginHorizontal: -10,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  day: { flexGrow: 1, paddingHorizontal: space.tight },
  unchosen: { borderColor: colors.tint, backgroundColor: colors.tint },
  part: { flexGrow: 1, paddingHorizontal: space.chip },
});
