import { Linking } from "react-native";
import { toast } from "sonner-native";

import { useAction } from "../../hooks/useAction.js";

/** Gives the action that opens the phone's dialler on a number. */
export function useCall(number) {
  const [call] = useAction(
    () => Linking.openURL(`tel:${number}`),
    () => toast.error("This device cannot make calls."),
  );
  return call;
}
