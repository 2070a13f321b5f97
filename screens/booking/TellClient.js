import { StyleSheet } from "react-native";

import SwitchRow from "../../components/SwitchRow.js";
import Text from "../../components/Text.js";
import { promiseOf } from "../../domain/schedule/notices.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";
import { layout, space } from "../../theme/index.js";

/** Says what a review's `told` clients will hear of an act, with the switch that keeps it from them. */
export default function TellClient({ told, value, onChange }) {
  const config = usePhoneState((state) => state.config);
  const isCramped = useIsCramped();
  if (!told.length) return null;
  const { canTell, words } = promiseOf(told, value, config);
  if (!canTell) {
    return (
      <Text variant="caption" center>
        {words}
      </Text>
    );
  }
  return (
    <SwitchRow
      title="Tell the client"
      subtitle={!isCramped && words}
      value={value}
      onChange={onChange}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touch, paddingVertical: 0, paddingHorizontal: space.tight },
});
