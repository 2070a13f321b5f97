import Pill from "./Pill.js";

/** Each status as a word, a colour and an icon. */
export const statusLooks = {
  requested: { title: "Requested", tone: "warning", icon: "hourglass-outline" },
  confirmed: { title: "Confirmed", tone: "brand", icon: "checkmark" },
  completed: { title: "Completed", tone: "success", icon: "checkmark-done" },
  cancelled: { title: "Cancelled", tone: "danger", icon: "close" },
  no_show: { title: "No-show", tone: "pink", icon: "eye-off-outline" },
};

export default function AppointmentStatus({ status }) {
  return <Pill {...statusLooks[status]} />;
}
