import { StyleSheet } from "react-native";

import { borders, colors, fills, radii, space } from "../theme/index.js";
import ControlText from "./ControlText.js";
import Icon from "./Icon.js";
import Spinner from "./Spinner.js";
import Touchable from "./Touchable.js";

const LOOKS = {
  primary: { fill: colors.primary, border: colors.primary, ink: colors.onPrimary },
  secondary: { fill: colors.card, border: colors.primary, ink: colors.pressed },
  plain: { fill: "transparent", border: "transparent", ink: colors.pressed },
  danger: { fill: colors.danger, border: colors.danger, ink: colors.onPrimary },
  dangerPlain: { fill: "transparent", border: "transparent", ink: colors.dangerText },
};

/** A full-width pill. `compact` is for buttons inside a card or side by side. */
export default function Button({ title, variant = "primary", icon, busy = false, compact = false, style, ...props }) {
  const { fill, border, ink } = LOOKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, fills[fill], borders[border], style]}
      {...props}
    >
      {icon && <Icon name={icon} color={ink} size={18} />}
      <ControlText variant={compact ? "label" : "rowTitle"} color={ink} center style={styles.title}>
        {title}
      </ControlText>
      {busy && <Spinner color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.chip,
    paddingHorizontal: space.gutter,
    paddingVertical: space.chip,
    borderRadius: radii.round,
    borderWidth: 1.5,
  },
  compact: { minHeight: 44, paddingHorizontal: space.between },
  title: { flexShrink: 1 },
});
