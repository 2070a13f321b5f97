import Ionicons from "@expo/vector-icons/Ionicons";

import { colors } from "../theme/index.js";

/** An Ionicon. It is decoration: the control around it carries the name. */
export default function Icon({ name, size = 20, color = colors.pressed, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
