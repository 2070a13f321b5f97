import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "../../components/Icon.js";
import IconButton from "../../components/IconButton.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { describeDate, describeWeek } from "../../domain/schedule/agenda/periods.js";
import { formatDate } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { brandGradient, colors, cornerDisc, layout, space } from "../../theme/index.js";
import Bell from "./Bell.js";
import WeekStepper from "./WeekStepper.js";
import WeekStrip from "./WeekStrip.js";

const HeaderButton = (props) => <IconButton plain color={colors.onPrimary} {...props} />;

const LightStatusBar = () => useIsFocused() && <StatusBar style="light" />;

/** The purple top of the schedule. A button whose handler is not given is left out. */
export default function ScheduleHeader({ date, dates, today, isWeek, onPick, onStepWeek, ...buttons }) {
  const { onJump, onToday, onFind, onFilter } = buttons;
  const insets = useSafeAreaInsets();
  const business = useBusiness();
  const { name } = business;
  const period = isWeek ? formatDate(date, business, "MMMM YYYY") : describeDate(date, today, business);
  return (
    <LinearGradient {...brandGradient} style={[styles.header, { paddingTop: insets.top + space.between }]}>
      <LightStatusBar />
      <View style={styles.disc} />
      <View style={styles.top}>
        <Touchable label={`Jump to a date, ${name}, ${period}`} onPress={onJump} style={styles.titles}>
          <Text variant="title" color={colors.onPrimary} numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
          <View style={styles.period}>
            <Text color={colors.onPrimary} numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.date}>
              {period}
            </Text>
            <Icon name="chevron-down" size={15} color={colors.onPrimary} />
          </View>
        </Touchable>
        {onToday && <HeaderButton icon="today-outline" label="Today" onPress={onToday} />}
        {onFind && <HeaderButton icon="search-outline" label="Find a time" onPress={onFind} />}
        {onFilter && <HeaderButton icon="people-outline" label="Filter by member" onPress={onFilter} />}
        <Bell plain color={colors.onPrimary} />
      </View>
      {isWeek ? (
        <WeekStepper title={describeWeek(dates, business)} onStep={onStepWeek} />
      ) : (
        <WeekStrip dates={dates} selected={date} today={today} onPick={onPick} onSwipe={onStepWeek} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { overflow: "hidden", gap: space.chip, paddingHorizontal: space.between, paddingBottom: 10 },
  disc: {
    ...cornerDisc,
    backgroundColor: colors.glint,
  },
  top: { flexDirection: "row", alignItems: "center" },
  titles: { flex: 1, minHeight: layout.touch, paddingLeft: 6 },
  period: { flexDirection: "row", alignItems: "center", gap: space.tight },
  date: { flexShrink: 1 },
});
