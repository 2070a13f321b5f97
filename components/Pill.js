import { StyleSheet, View } from "react-native";

import { fills, radii, space, tones } from "../theme/index.js";
import ControlText from "./ControlText.js";
import Icon from "./Icon.js";

/** A status, always as a word on its colour. */
export default function Pill({ title, tone = "brand", icon }) {
  return (
    <View style={[styles.pill, fills[tones[tone].fill]]}>
      {icon && <Icon name={icon} size={13} color={tones[tone].text} />}
      <ControlText variant="captionStrong" color={tones[tone].text}>
        {title}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
});
