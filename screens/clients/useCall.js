import { Linking } from "react-native";
import { toast } from "sonner-native";

import { dialLinkOf } from "../../domain/clients/phoneNumber.js";
import { useAction } from "../../hooks/useAction.js";

/** Gives the action that opens the phone's dialler on a client's number. */
export function useCall(client) {
  const [call] = useAction(
    () => Linking.openURL(dialLinkOf(client)),
    () => toast.error("This device cannot make calls."),
  );
  return call;
}
