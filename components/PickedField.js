import { StyleSheet } from "react-native";

import { colors, space } from "../theme/index.js";
import FieldFrame, { fieldBox } from "./FieldFrame.js";
import Icon from "./Icon.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** Looks like a Field, and opens a picker. `shown` is the current value in words. */
export default function PickedField({ label, hideLabel, shown, icon = "chevron-down", error, hint, onPress }) {
  return (
    <FieldFrame label={hideLabel ? null : label} error={error} hint={hint}>
      <Touchable label={`${label}, ${shown}`} onPress={onPress} style={fieldBox({ error })}>
        <Text style={styles.shown}>{shown}</Text>
        {icon && <Icon name={icon} size={18} color={colors.secondary} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1, paddingVertical: space.chip, fontSize: 16, lineHeight: 24 },
});
