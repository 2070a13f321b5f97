import { StyleSheet } from "react-native";

import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { colors } from "../../theme/index.js";
import { MOST_TEXT_SCALE } from "./timeline/metrics.js";

/** Takes the place of the strip of days in the week view, at the same height. */
export default function WeekStepper({ title, onStep }) {
  return (
    <Row style={styles.stepper}>
      <IconButton plain color={colors.onPrimary} icon="chevron-back" label="Previous week" onPress={() => onStep(-1)} />
      <Text
        variant="rowTitle"
        color={colors.onPrimary}
        center
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton plain color={colors.onPrimary} icon="chevron-forward" label="Next week" onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { minHeight: 48 },
  title: { flex: 1 },
});
