import { StyleSheet, View } from "react-native";

import { useIsCramped } from "../hooks/useIsCramped.js";
import { colors, radii, space } from "../theme/index.js";
import Icon from "./Icon.js";
import IconWell from "./IconWell.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/**
 * An icon well or `leading`, a title over a subtitle and any children, then `value`, `trailing` and a small `mark` such
 * as a switch. With `onPress` it is a button, so keep other buttons out of it. `card` makes it stand
 * alone in a List, and `current` marks the row whose detail is open beside it.
 * Under large text the words take the icon's room, and only the mark stays beside them.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  trailing,
  mark,
  onPress,
  card,
  current,
  style,
  children,
  ...props
}) {
  const isCramped = useIsCramped();
  const Row = onPress ? Touchable : View;
  const leadsOn = onPress && !value && trailing === undefined && mark === undefined;
  const figures = (
    <>
      {value ? <Text variant="rowTitle">{value}</Text> : null}
      {trailing}
    </>
  );
  return (
    <Row
      style={[styles.row, card && styles.card, current && styles.current, style]}
      aria-current={current || undefined}
      {...(onPress && { onPress })}
      {...props}
    >
      {!isCramped && (icon ? <IconWell icon={icon} tone={tone} /> : leading)}
      <View style={styles.words}>
        <Text variant="rowTitle" numberOfLines={isCramped ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={isCramped ? 6 : 3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isCramped && <View style={styles.below}>{figures}</View>}
      </View>
      {!isCramped && figures}
      {leadsOn ? <Icon name="chevron-forward" size={18} color={colors.fieldBorder} /> : mark}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: space.between, paddingVertical: 10 },
  card: {
    paddingHorizontal: space.card,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.primary, backgroundColor: colors.tint },
  words: { flex: 1 },
  below: { alignItems: "flex-start", gap: space.tight },
});
