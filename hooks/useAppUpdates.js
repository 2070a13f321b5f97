import { useEffect } from "react";
import { toast } from "sonner-native";

import { keepAppOffline } from "../utils/appUpdates";

// Never reloads by itself: someone may be in the middle of a form.
const offer = (reload) =>
  toast("A new version is ready", { duration: 60_000, action: { label: "Reload", onClick: reload } });

export function useAppUpdates() {
  useEffect(() => keepAppOffline(offer), []);
}
