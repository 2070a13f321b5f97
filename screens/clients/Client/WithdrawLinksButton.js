import { toast } from "sonner-native";

import Button from "../../../components/Button.js";
import { useAction } from "../../../hooks/useAction.js";
import { confirm } from "../../../store/confirm.js";
import { phone } from "../../../store/phone.js";

const QUESTION = {
  title: "Withdraw their links?",
  message:
    "Do this if someone else has seen one. The links in earlier emails and texts stop working, and the next has a new one.",
  confirmLabel: "Withdraw links",
  icon: "unlink-outline",
};

export default function WithdrawLinksButton({ clientId }) {
  const [withdraw] = useAction(async () => {
    if (!(await confirm(QUESTION))) return;
    await phone.dispatch("client.withdrawLinks", { id: clientId });
    toast.success("Links withdrawn");
  });
  return <Button variant="plain" title="Withdraw their links" onPress={withdraw} />;
}
