import { StyleSheet } from "react-native";

import { useIsCramped } from "../hooks/useIsCramped.js";
import { colors, radii, space } from "../theme/index.js";
import ControlText from "./ControlText.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

/** A one-tap shortcut, for an even Row: an icon or a `detail` line with its title. */
export default function Tile({ icon, title, detail, filled = false, ...props }) {
  const ink = filled ? colors.onPrimary : colors.text;
  const isCramped = useIsCramped();
  // Four abreast, a tile has little width to spare.
  const limit = !isCramped && !icon && { maxFontSizeMultiplier: 1.1 };
  return (
    <Touchable style={[styles.tile, isCramped && icon && styles.inLine, filled && styles.filled]} {...props}>
      {icon && <Icon name={icon} size={22} color={filled ? ink : colors.pressed} />}
      <ControlText variant={icon ? "captionStrong" : "label"} color={ink} center {...limit}>
        {title}
      </ControlText>
      {detail ? (
        <ControlText variant="caption" color={ink} center>
          {detail}
        </ControlText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.chip,
    paddingHorizontal: 2,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  inLine: { flexDirection: "row", gap: space.tight },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
});
