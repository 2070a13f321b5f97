import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { colors, fonts, space } from "../theme/index.js";
import FieldFrame, { fieldBox } from "./FieldFrame.js";
import Icon from "./Icon.js";
import Input from "./Input";
import Text from "./Text.js";

const verbatim = { autoCapitalize: "none", autoCorrect: false };
const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { ...verbatim, inputMode: "email" },
  phone: { inputMode: "tel" },
  decimal: { inputMode: "decimal", selectTextOnFocus: true },
  number: { inputMode: "numeric", selectTextOnFocus: true },
  code: { autoCapitalize: "characters", autoCorrect: false },
  search: { ...verbatim, inputMode: "search" },
};

/** A typed value. `kind` chooses the keyboard. With `hideLabel`, the label is only read aloud. */
export default function Field({
  label,
  hideLabel,
  kind = "text",
  onChange,
  error,
  hint,
  icon,
  prefix,
  suffix,
  inputStyle,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={hideLabel ? null : label} error={error} hint={hint}>
      <View style={[fieldBox({ focused, error }), props.readOnly && styles.fixed]}>
        {icon && <Icon name={icon} color={colors.secondary} />}
        {prefix && <Text color={colors.secondary}>{prefix}</Text>}
        <Input
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={2}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...KEYBOARDS[kind]}
          {...props}
        />
        {suffix && <Text color={colors.secondary}>{suffix}</Text>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingVertical: space.between,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  fixed: { borderColor: colors.outline, backgroundColor: colors.page },
  multiline: { minHeight: 110, textAlignVertical: "top" },
});
