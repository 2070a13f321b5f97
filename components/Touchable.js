import { Pressable, StyleSheet } from "react-native";

import { useLatest } from "../hooks/useLatest.js";

/** Anything that can be tapped: it has a role, and shows that it was pressed. */
export default function Touchable({
  role = "button",
  label,
  style,
  pressedStyle = styles.pressed,
  disabled = false,
  onPress,
  ...props
}) {
  // A new handler alone then redraws nothing.
  const latest = useLatest(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => latest.current()}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
