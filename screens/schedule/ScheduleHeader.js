import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "../../components/Icon.js";
import IconButton from "../../components/IconButton.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useUnreadNotifications } from "../../hooks/useNotifications.js";
import { colors, cornerDisc, layout, space } from "../../theme/index.js";

const GRADIENT = { colors: [colors.primary, colors.pressed], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

const HeaderButton = (props) => <IconButton plain color={colors.onPrimary} {...props} />;

const LightStatusBar = () => useIsFocused() && <StatusBar style="light" />;

function Bell() {
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="notifications-outline"
      label="Notifications"
      count={useUnreadNotifications()}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}

/** The purple top of the schedule. A button whose handler is not given is left out. */
export default function ScheduleHeader({ period, onJump, onToday, onFilter, children }) {
  const insets = useSafeAreaInsets();
  const { name } = useBusiness();
  return (
    <LinearGradient {...GRADIENT} style={[styles.header, { paddingTop: insets.top + space.between }]}>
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
        {onFilter && <HeaderButton icon="people-outline" label="Filter by member" onPress={onFilter} />}
        <Bell />
      </View>
      {children}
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
