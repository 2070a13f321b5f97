import { openSettings } from "../utils/openSettings";
import Notice from "./Notice.js";

export default function CalendarDeniedBanner({ onPress = openSettings, ...props }) {
  return (
    <Notice
      tone="warning"
      icon="calendar-outline"
      message="Calendar access is off, so your own plans are not blocked."
      action="Settings"
      onPress={onPress}
      {...props}
    />
  );
}
