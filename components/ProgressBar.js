import { StyleSheet, View } from "react-native";

import { colors, radii } from "../theme/index.js";

export default function ProgressBar({ label, percent }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: "hidden", borderRadius: radii.round, backgroundColor: colors.tint },
  bar: { height: "100%", borderRadius: radii.round, backgroundColor: colors.primary },
});
