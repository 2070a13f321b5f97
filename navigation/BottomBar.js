import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CountBadge from "../components/CountBadge.js";
import Icon from "../components/Icon.js";
import Text from "../components/Text.js";
import Touchable from "../components/Touchable.js";
import { colors, layout, radii, shadows, space } from "../theme/index.js";
import AddSheet from "./AddSheet.js";
import { useSlots } from "./useSlots.js";

function Slot({ name, label, icon, selected, count, onPress }) {
  const color = selected ? colors.primary : colors.secondary;
  return (
    <Touchable label={label} aria-current={selected} onPress={onPress} style={styles.slot}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

export default function BottomBar({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const [adding, setAdding] = useState(false);
  const slots = useSlots(state.routeNames, state.routes[state.index].name).map((slot) => (
    <Slot key={slot.name} {...slot} onPress={() => navigation.navigate(slot.name)} />
  ));

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.chip) }]}>
      <View style={styles.slots}>
        {slots.slice(0, 2)}
        <View style={styles.slot}>
          <Touchable label="Add" onPress={() => setAdding(true)} style={styles.add}>
            <Icon name="add" size={30} color={colors.onPrimary} />
          </Touchable>
        </View>
        {slots.slice(2)}
      </View>
      {adding && <AddSheet navigate={navigation.navigate} onClose={() => setAdding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.tight, backgroundColor: colors.card, ...shadows.raised },
  slots: { width: "100%", maxWidth: layout.contentWidth, alignSelf: "center", flexDirection: "row" },
  slot: { flex: 1, minHeight: 52, alignItems: "center", justifyContent: "center" },
  name: { fontSize: 11 },
  badge: { right: "auto", left: "54%" },
  add: {
    width: 56,
    height: 56,
    marginTop: -20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    ...shadows.soft,
  },
});
