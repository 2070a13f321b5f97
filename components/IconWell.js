import { StyleSheet, View } from "react-native";

import { radii, tones } from "../theme/index.js";
import Icon from "./Icon.js";

export default function IconWell({ icon, tone = "brand", size = 40 }) {
  const shape = { width: size, height: size, borderRadius: Math.min(size * 0.35, radii.card) };
  return (
    <View style={[styles.well, shape, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: "center", justifyContent: "center" },
});
