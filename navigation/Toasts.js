import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { type } from "../theme/index.js";

const HEADER_HEIGHT = 64;

/** One at a time, and under the header, so that Back is never covered. */
export default function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      theme="light"
      visibleToasts={1}
      duration={3000}
      offset={top + HEADER_HEIGHT}
      toastOptions={{ titleStyle: type.label }}
    />
  );
}
