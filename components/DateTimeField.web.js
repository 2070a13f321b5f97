import { useState } from "react";
import { View } from "react-native";

import { colors, fonts } from "../theme/index.js";
import FieldFrame, { fieldBox } from "./FieldFrame.js";

const inputStyle = {
  flex: 1,
  minWidth: 0,
  alignSelf: "stretch",
  padding: 0,
  border: 0,
  outline: "none",
  background: "none",
  fontFamily: fonts.regular,
  fontSize: 15,
  color: colors.text,
};

/** The browser's own date or time input. */
export default function DateTimeField({ mode, label, hideLabel, value, onChange, error, hint }) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={hideLabel ? null : label} error={error} hint={hint}>
      <View style={[fieldBox({ focused, error }), { paddingHorizontal: 10 }]}>
        <input
          type={mode}
          aria-label={label}
          value={value}
          max={mode === "date" ? "2199-12-31" : undefined}
          onChange={({ target }) => target.value && onChange(target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={inputStyle}
        />
      </View>
    </FieldFrame>
  );
}
