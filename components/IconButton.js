import { StyleSheet } from "react-native";

import { colors, layout, radii, shadows } from "../theme/index.js";
import CountBadge from "./CountBadge.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

/** A round white button; `plain` drops the disc. */
export default function IconButton({ icon, label, color, count = 0, plain = false, style, ...props }) {
  return (
    <Touchable
      label={count ? `${label}, ${count} new` : label}
      style={[styles.button, !plain && styles.disc, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
      <CountBadge count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: layout.touch, height: layout.touch, alignItems: "center", justifyContent: "center" },
  disc: { borderRadius: radii.round, backgroundColor: colors.card, ...shadows.soft },
});
