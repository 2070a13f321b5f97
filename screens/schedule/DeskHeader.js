import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Chip from "../../components/Chip.js";
import Icon from "../../components/Icon.js";
import IconButton from "../../components/IconButton.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { describeDate, describeWeek } from "../../domain/schedule/agenda/periods.js";
import { formatDate } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { usePaneWidth } from "../../hooks/usePane.js";
import { colors, layout, space } from "../../theme/index.js";
import Bell from "./Bell.js";
import { PendingChip, ViewChips } from "./ViewBar.js";

// Beside a panel the row first shortens its words, then leaves out what only opens another panel.
const WORDY_FROM = 1080;
const COMPLETE_FROM = 730;

/** The schedule's header and view bar as one row. A button whose handler is not given is left out. */
export default function DeskHeader({ date, dates, today, onStep, onJump, onToday, onFind, onFilter, ...choice }) {
  const insets = useSafeAreaInsets();
  const business = useBusiness();
  const width = usePaneWidth();
  const [isWordy, isComplete] = [width >= WORDY_FROM, width >= COMPLETE_FROM];
  const unit = choice.view === "week" ? "week" : "day";
  const day = isWordy ? describeDate(date, today, business) : formatDate(date, business, "ddd D MMM");
  const period = unit === "week" ? describeWeek(dates, business) : day;
  const button = { color: colors.text, plain: !isWordy };

  return (
    <View style={[styles.header, isWordy && styles.spaced, { paddingTop: insets.top + space.between }]}>
      {/* Before the date, so that they stay under the finger as its length changes. */}
      <IconButton {...button} icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <IconButton {...button} icon="chevron-forward" label={`Next ${unit}`} onPress={() => onStep(1)} />
      <Touchable label={`Jump to a date, ${period}`} onPress={onJump} style={styles.period}>
        <Text variant={isWordy ? "title" : "heading"} numberOfLines={2} style={styles.date}>
          {period}
        </Text>
        <Icon name="chevron-down" size={15} color={colors.text} />
      </Touchable>
      {onToday &&
        (isWordy ? (
          <Chip icon="today-outline" title="Today" onPress={onToday} />
        ) : (
          <IconButton {...button} icon="today-outline" label="Today" onPress={onToday} />
        ))}
      <ViewChips tight={!isWordy} {...choice} />
      {isComplete &&
        onFind &&
        (isWordy ? (
          <Chip icon="search-outline" title="Find a time" onPress={onFind} />
        ) : (
          <IconButton {...button} icon="search-outline" label="Find a time" onPress={onFind} />
        ))}
      {isComplete && <PendingChip brief={!isWordy} />}
      {isComplete && onFilter && (
        <IconButton {...button} icon="people-outline" label="Filter by member" onPress={onFilter} />
      )}
      <Bell {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: space.tight,
    paddingBottom: space.chip,
  },
  spaced: { gap: space.chip, paddingHorizontal: space.between },
  period: {
    flex: 1,
    minWidth: 110,
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight,
    paddingHorizontal: space.tight,
  },
  date: { flexShrink: 1, paddingTop: space.tight },
});
