import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from "react-native";

import TapSurface, { useTarget } from "../../components/TapSurface.js";
import { countOf } from "../../domain/core/words.js";
import { teamWeek } from "../../domain/schedule/agenda/teamWeek.js";
import { formatDate, formatDurationBriefly } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useNow } from "../../hooks/useNow.js";
import { usePaneWidth } from "../../hooks/usePane.js";
import { useQuery } from "../../hooks/useRecords.js";
import { colors, fonts, layout, space } from "../../theme/index.js";
import NothingBooked from "./NothingBooked.js";
import Swipeable from "./Swipeable.js";
import { MOST_TEXT_SCALE } from "./timeline/metrics.js";
import SmallText from "./timeline/SmallText.js";
import { fitted } from "./timeline/textWidth.js";
import WeekBars, { Legend } from "./WeekBars.js";
import WeekdayHeadings from "./WeekdayHeadings.js";

const WORDY_FROM = 700;
const NAMES = { narrowest: 64, widest: 130 };

function sizesFor(width, textScale) {
  const names = Math.min(NAMES.widest, Math.max(NAMES.narrowest, width - 7 * layout.touch - space.tight));
  const isWordy = width >= WORDY_FROM;
  return {
    names,
    day: (width - names - space.tight) / 7,
    row: Math.round((isWordy ? 58 : 52) * textScale),
    lettering: (isWordy ? 16 : 12.5) * textScale,
    isWordy,
  };
}

function wordsFor({ off, count, freeMin }, isWordy) {
  if (off) return { rest: "Off" };
  if (!count) return { rest: freeMin ? "Free" : "None" };
  const free = freeMin ? `${formatDurationBriefly(freeMin)}${isWordy ? " free" : ""}` : "Full";
  return { figure: `${count}${isWordy ? " booked" : ""}`, rest: freeMin === null ? "" : free };
}

function DayCell({ path, name, day, isWordy }) {
  const { figure, rest } = wordsFor(day, isWordy);
  const label = [name, figure && countOf(day.count, "appointment"), wordsFor(day, true).rest]
    .filter(Boolean)
    .join(", ");
  return (
    <View style={styles.day}>
      <SmallText aria-hidden center numberOfLines={2}>
        {figure && <Text style={styles.figure}>{figure}</Text>}
        {figure && rest ? `\n${rest}` : rest}
      </SmallText>
      <View {...useTarget(path, label)} style={StyleSheet.absoluteFill} />
    </View>
  );
}

function MemberRow({ row: { name, days, count }, index, dayNames, sizes }) {
  const label = `${name}, ${countOf(count, "appointment")}, open their week`;
  return (
    <View style={[styles.row, { height: sizes.row }]}>
      <View style={[styles.member, { width: sizes.names }]}>
        <SmallText aria-hidden strong numberOfLines={2} style={sizes.isWordy && styles.name}>
          {fitted(name, sizes.names - space.chip, sizes.lettering)}
        </SmallText>
        <View {...useTarget(`${index}`, label)} style={StyleSheet.absoluteFill} />
      </View>
      {days.map((day, at) => (
        <DayCell key={at} path={`${index}/${at}`} name={`${name}, ${dayNames[at]}`} day={day} isWordy={sizes.isWordy} />
      ))}
    </View>
  );
}

/** The team's week as a table: how much each has booked on each day, and where the gaps are. */
export default function TeamWeek({ dates, today, staffIds, onSwipe, onOpenMember, onOpenDay }) {
  const business = useBusiness();
  const sizes = sizesFor(usePaneWidth(), Math.min(useWindowDimensions().fontScale, MOST_TEXT_SCALE));
  const { rows, hours, shown } = useQuery(teamWeek, dates, staffIds, useNow());
  const dayNames = dates.map((date) => formatDate(date, business));

  const open = ([row, day]) => (day ? onOpenDay(dates[day], rows[row].staffId) : onOpenMember(rows[row].staffId));
  function renderPressed([row, day]) {
    const across = day ? { left: sizes.names + day * sizes.day, width: sizes.day } : { left: 0, right: 0 };
    return <View style={[styles.pressed, across, { top: row * sizes.row, height: sizes.row }]} />;
  }

  return (
    <>
      <WeekdayHeadings
        dates={dates}
        today={today}
        onOpenDay={onOpenDay}
        style={[styles.row, { paddingLeft: sizes.names }]}
      />
      <ScrollView showsVerticalScrollIndicator={false}>
        <Swipeable onSwipe={onSwipe} style={styles.team}>
          <WeekBars rows={rows} hours={hours} sizes={sizes} />
          <TapSurface onPress={open} renderPressed={renderPressed}>
            {rows.map((row, index) => (
              <MemberRow key={index} index={index} row={row} dayNames={dayNames} sizes={sizes} />
            ))}
          </TapSurface>
          <Legend kinds={shown} hours={hours} />
        </Swipeable>
      </ScrollView>
      {rows.every(({ count }) => !count) && <NothingBooked />}
    </>
  );
}

const styles = StyleSheet.create({
  team: { paddingBottom: space.section },
  row: { flexDirection: "row", paddingRight: space.tight },
  member: { justifyContent: "center", paddingLeft: space.chip },
  name: { paddingLeft: 10, fontSize: 14, lineHeight: 19 },
  day: { flex: 1, justifyContent: "center", paddingBottom: 9 },
  figure: { fontFamily: fonts.semibold, fontSize: 13, color: colors.text },
  pressed: { position: "absolute", borderRadius: 10, backgroundColor: colors.shadow, pointerEvents: "none" },
});
