import { StyleSheet, View } from "react-native";

import { colors, radii, space } from "../theme/index.js";
import Icon from "./Icon.js";
import IconWell from "./IconWell.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/**
 * An icon well or `leading`, a title over a subtitle, then `value` and `trailing`. With `onPress`
 * it is a button, so keep other buttons out of it. `card` makes it stand alone in a List.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  card,
  style,
  ...props
}) {
  const Row = onPress ? Touchable : View;
  return (
    <Row style={[styles.row, card && styles.card, style]} {...(onPress && { onPress })} {...props}>
      {icon ? <IconWell icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? <Text variant="rowTitle">{value}</Text> : null}
      {trailing}
      {onPress && !value && trailing === undefined && (
        <Icon name="chevron-forward" size={18} color={colors.fieldBorder} />
      )}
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
  words: { flex: 1 },
});
