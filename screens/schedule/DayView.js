import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Avatar from "../../components/Avatar.js";
import Icon from "../../components/Icon.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { pageOfDay } from "../../domain/schedule/agenda/columns.js";
import { usePaneWidth } from "../../hooks/usePane.js";
import { useQuery } from "../../hooks/useRecords.js";
import { colors, layout, radii, space } from "../../theme/index.js";
import NothingBooked from "./NothingBooked.js";
import Swipeable from "./Swipeable.js";
import { GUTTER, MOST_TEXT_SCALE, NARROWEST_COLUMN } from "./timeline/metrics.js";
import Timeline from "./timeline/Timeline.js";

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

function MemberHeading({ name }) {
  return (
    <View style={styles.member}>
      <Avatar name={name} size={26} />
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

/** Which members are on show. A jump to one member turns to their page. */
function usePaging(jump) {
  const [{ heeded, ...paging }, setPaging] = useState({ turns: 0 });
  if (jump.memberId && jump !== heeded) setPaging({ turns: 0, startingWith: jump.memberId, heeded: jump });
  return [paging, (step) => setPaging((last) => ({ ...last, turns: last.turns + step }))];
}

/** A column for each member. A team too large to read at once is shown a few at a time. */
export default function DayView({ date, staffId, ...timeline }) {
  const width = usePaneWidth();
  const [paging, turn] = usePaging(timeline.jump);
  const most = Math.floor((width - GUTTER) / NARROWEST_COLUMN);
  const { columns, others, isEmpty } = useQuery(pageOfDay, date, staffId, { most, ...paging });

  return (
    <>
      <Swipeable onSwipe={turn} style={styles.members}>
        <View style={styles.corner}>{others > 0 && <MoreMembers count={others} onPress={() => turn(1)} />}</View>
        {columns.map(({ member }, index) => (
          <MemberHeading key={index} name={member.name} />
        ))}
      </Swipeable>
      <Timeline columns={columns} width={width} onTurn={turn} {...timeline} />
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
  member: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: 3 },
  name: { flexShrink: 1 },
});
