import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CountBadge from "../components/CountBadge.js";
import Icon from "../components/Icon.js";
import Text from "../components/Text.js";
import Touchable from "../components/Touchable.js";
import { brandGradient, colors, layout, radii, space } from "../theme/index.js";
import AddSheet from "./AddSheet.js";
import { HOSTS, openOnTab, TAB_NAMES } from "./panes.js";
import { useSlots } from "./useSlots.js";

const DESTINATIONS = ["Schedule", "Checkout", "Clients", "Messages", "More"];

/** What the bottom bar becomes on a desk. It stays beside every screen. */
export default function SideRail({ current, navigation }) {
  const insets = useSafeAreaInsets();
  const [adding, setAdding] = useState(false);
  const slots = useSlots(DESTINATIONS, current);

  function open(name, params) {
    const host = TAB_NAMES.find((tab) => HOSTS[tab]?.opens.includes(name));
    if (host) navigation.dispatch(openOnTab(host, name, params));
    else navigation.navigate(name, params);
  }

  function turnTo(name) {
    if (TAB_NAMES.includes(name)) navigation.popTo("Home", { screen: name });
    // A sale that is under way is returned to, as it was.
    else navigation.navigate(name, undefined, { pop: true, merge: true });
  }

  return (
    <LinearGradient {...brandGradient} role="navigation" style={[styles.rail, { paddingTop: insets.top + space.card }]}>
      <Touchable label="Add" onPress={() => setAdding(true)} style={styles.add}>
        <Icon name="add" size={30} color={colors.primary} />
      </Touchable>
      {slots.map(({ name, label, icon, count, selected }) => (
        <Touchable key={name} label={label} aria-current={selected} onPress={() => turnTo(name)} style={styles.slot}>
          <View style={[styles.well, selected && styles.selected]}>
            <Icon name={icon} size={22} color={selected ? colors.pressed : colors.onPrimary} />
            <CountBadge count={count} />
          </View>
          <Text variant="captionStrong" color={colors.onPrimary} maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {name}
          </Text>
        </Touchable>
      ))}
      {adding && <AddSheet navigate={open} onClose={() => setAdding(false)} />}
    </LinearGradient>
  );
}

const round = { alignItems: "center", justifyContent: "center", borderRadius: radii.round };

const styles = StyleSheet.create({
  rail: { flex: 1, width: layout.rail, alignItems: "center", gap: space.gutter },
  add: { ...round, width: 56, height: 56, backgroundColor: colors.card },
  slot: { alignSelf: "stretch", alignItems: "center", gap: 2 },
  well: { ...round, width: 54, height: 34 },
  selected: { backgroundColor: colors.card },
});
