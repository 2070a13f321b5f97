import { StyleSheet } from "react-native";

import { borders, colors, fills, layout, radii, space, tones } from "../theme/index.js";
import ControlText from "./ControlText.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

/** A pill. Give `selected` when it is one of several choices, and leave it out when it is an action. */
export default function Chip({ title, selected, count, icon, tone, style, ...props }) {
  const resting = tone ? tones[tone] : { fill: colors.card, text: colors.text };
  const { fill, text } = selected ? { fill: colors.primary, text: colors.onPrimary } : resting;
  const words = count === undefined ? title : `${title} ${count}`;
  return (
    <Touchable
      {...(selected !== undefined && { role: "radio", "aria-checked": selected })}
      style={[styles.chip, fills[fill], borders[selected || tone ? fill : colors.outline], style]}
      {...props}
    >
      {/* As one child, it stays the same when only the handler is new. */}
      <>
        {icon && <Icon name={icon} size={15} color={text} />}
        <ControlText variant="label" color={text} numberOfLines={1} style={styles.title}>
          {words}
        </ControlText>
      </>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  title: { flexShrink: 1, fontSize: 13 },
});
