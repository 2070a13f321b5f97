import { StyleSheet, View } from "react-native";

import { colors, radii } from "../theme/index.js";
import ListRow from "./ListRow.js";

/** The whole row is the switch, so a thumb cannot miss it. */
export default function SwitchRow({ title, subtitle, value, onChange, error, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      label={title}
      title={title}
      subtitle={error ?? subtitle}
      onPress={() => onChange(!value)}
      mark={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colors.fieldBorder },
  on: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.card },
});
