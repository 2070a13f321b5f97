import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Avatar from "../../components/Avatar.js";
import Icon from "../../components/Icon.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { pageOfDay } from "../../domain/schedule/agenda/columns.js";
import { usePane, usePaneWidth } from "../../hooks/usePane.js";
import { useQuery } from "../../hooks/useRecords.js";
import { colors, layout, radii, space } from "../../theme/index.js";
import NothingBooked from "./NothingBooked.js";
import Swipeable from "./Swipeable.js";
import { GUTTER, NARROWEST_COLUMN } from "./timeline/metrics.js";
import SmallText from "./timeline/SmallText.js";
import Timeline from "./timeline/Timeline.js";

const AVATAR_FROM = 100;
const FULL_NAME_FROM = 150;

function MoreMembers({ count, onPress }) {
  return (
    <Touchable label={`Next members, ${count} more`} onPress={onPress} style={styles.more}>
      <View style={styles.morePill}>
        <Text variant="captionStrong" color={colors.onPrimary} allowFontScaling={false}>
          +{count}
        </Text>
        <Icon name="chevron-forward" size={11} color={colors.onPrimary} />
      </View>
    </Touchable>
  );
}

function ColumnHeading({ name, hours, isMember, width }) {
  return (
    <View style={styles.member}>
      {width >= AVATAR_FROM && isMember && <Avatar name={name} size={28} />}
      <View style={styles.name}>
        <SmallText strong style={styles.title}>
          {name}
        </SmallText>
        {isMember && <SmallText>{hours ?? "Off"}</SmallText>}
      </View>
    </View>
  );
}

/** A first name is enough in a narrow column, unless a neighbour shares it. */
function headingOf({ name, staffId }, columns, width) {
  const firstOf = (whole) => whole.split(" ")[0];
  const isShared = columns.filter((other) => firstOf(other.name) === firstOf(name)).length > 1;
  return staffId && width < FULL_NAME_FROM && !isShared ? firstOf(name) : name;
}

/** Which members are on show. A jump to one member turns to their page. */
function usePaging(jump) {
  const [{ heeded, ...paging }, setPaging] = useState({ turns: 0 });
  if (jump.memberId && jump !== heeded) setPaging({ turns: 0, startingWith: jump.memberId, heeded: jump });
  return [paging, (step) => setPaging((last) => ({ ...last, turns: last.turns + step }))];
}

/** A column for each member at work, or each room. A team too large to read at once is shown a few at a time. */
export default function DayView({ date, staffIds, byRoom, ...timeline }) {
  const width = usePaneWidth();
  const [paging, turn] = usePaging(timeline.jump);
  // A panel narrows the columns and hides none, so that the diary keeps its shape.
  const wholeWidth = width + (usePane().place === "main" ? layout.panel : 0);
  const most = Math.floor((wholeWidth - GUTTER) / NARROWEST_COLUMN);
  const { columns, others, isEmpty } = useQuery(pageOfDay, date, staffIds, { most, byRoom, ...paging });
  const columnWidth = (width - GUTTER) / columns.length;

  return (
    <>
      <Swipeable onSwipe={turn} style={styles.members}>
        <View style={styles.corner}>{others > 0 && <MoreMembers count={others} onPress={() => turn(1)} />}</View>
        {columns.map((column, index) => (
          <ColumnHeading
            key={index}
            name={headingOf(column, columns, columnWidth)}
            hours={column.hours}
            isMember={Boolean(column.staffId)}
            width={columnWidth}
          />
        ))}
      </Swipeable>
      <Timeline columns={columns} onTurn={turn} {...timeline} />
      {isEmpty && <NothingBooked />}
    </>
  );
}

const styles = StyleSheet.create({
  members: { minHeight: layout.touch, flexDirection: "row", alignItems: "center" },
  corner: { width: GUTTER },
  more: { height: layout.touch, alignItems: "center", justifyContent: "center" },
  morePill: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 6,
    paddingRight: 3,
    paddingVertical: space.tight,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  member: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6, paddingLeft: 6 },
  name: { flexShrink: 1 },
  title: { fontSize: 13, lineHeight: 18 },
});
