import { StyleSheet, TextInput, View } from "react-native";

import FieldFrame, { fieldBox } from "../../components/FieldFrame.js";
import Text from "../../components/Text.js";
import { space } from "../../theme/index.js";

export const CODE_LENGTH = 6;

/** Six boxes over one real input, so that pasting and the keyboard's suggestion both work. */
export default function CodeBoxes({ value, onChange, error }) {
  return (
    <FieldFrame error={error}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} aria-hidden style={[fieldBox({ focused: index === value.length, error }), styles.box]}>
            <Text variant="amount" maxFontSizeMultiplier={1.3}>
              {value[index] ?? ""}
            </Text>
          </View>
        ))}
        <TextInput
          aria-label="Sign-in code"
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(typed) => onChange(typed.replace(/\D/g, "").slice(-CODE_LENGTH))}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: space.chip },
  box: { flex: 1, justifyContent: "center", paddingHorizontal: 0, borderRadius: 14 },
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent" },
});
