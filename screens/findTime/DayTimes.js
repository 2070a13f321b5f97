import { useState } from "react";
import { StyleSheet } from "react-native";

import Card from "../../components/Card.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { describeDate } from "../../domain/schedule/agenda/periods.js";
import { shortlist } from "../../domain/schedule/findTime.js";
import { formatTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useToday } from "../../hooks/useNow.js";
import { useRecords } from "../../hooks/useRecords.js";
import { colors, fills, radii, space, tones } from "../../theme/index.js";

export const SNUG_ICON = "sparkles";

function TimeTile({ time, business, team, width, onPick }) {
  const { text, fill } = time.snug ? tones.success : tones.brand;
  const clock = formatTime(time.start, business);
  const staffIds = [...new Set(time.parts.map(({ staffId }) => staffId))];
  const names = staffIds.map((staffId) => team.find(({ id }) => id === staffId).name).join(" + ");
  return (
    <Touchable
      label={`${clock} ${names}${time.snug ? ", leaves no gap" : ""}`}
      style={[styles.tile, width, fills[fill]]}
      onPress={() => onPick(time)}
    >
      <Text variant="label" color={text}>
        {clock} {time.snug && <Icon name={SNUG_ICON} size={12} color={text} />}
      </Text>
      {team.length > 1 && (
        <Text variant="caption" numberOfLines={1}>
          {names}
        </Text>
      )}
    </Touchable>
  );
}

/** One day's times: two lines of the best, and the rest on request. */
export default function DayTimes({ date, times, onPick }) {
  const business = useBusiness();
  const today = useToday();
  const team = useRecords("staff");
  const [isCramped, isWide] = [useIsCramped(), useIsWide()];
  const [showsAll, setShowsAll] = useState(false);
  const room = isWide ? 10 : 6;
  const shown = showsAll || times.length <= room ? times : shortlist(times, room - 1);
  const width = isCramped ? styles.whole : isWide ? styles.fifth : styles.third;

  return (
    <Card title={describeDate(date, today, business)}>
      <Row wrap style={styles.tiles}>
        {shown.map((time) => (
          <TimeTile key={time.start} time={time} business={business} team={team} width={width} onPick={onPick} />
        ))}
        {shown !== times && (
          <Touchable style={[styles.tile, width]} onPress={() => setShowsAll(true)}>
            <Text variant="label" color={colors.pressed}>
              {times.length - shown.length} more
            </Text>
          </Touchable>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 6 },
  tile: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    padding: space.tight,
    borderRadius: radii.well,
  },
  whole: { width: "100%" },
  third: { width: "31.6%" },
  fifth: { width: "18.6%", minWidth: 96 },
});
