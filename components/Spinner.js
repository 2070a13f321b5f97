import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";

import { colors } from "../theme/index.js";

const APPEAR_AFTER = 1000;

/** Appears only after a second, so that quick work never flickers. */
export default function Spinner({ color = colors.primary, size = "small", delay = APPEAR_AFTER }) {
  const [visible, setVisible] = useState(delay === 0);
  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), delay);
    return () => clearTimeout(timer);
  }, [delay]);
  return visible ? <ActivityIndicator aria-label="Working" color={color} size={size} /> : null;
}
