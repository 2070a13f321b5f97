import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { useAction } from "../../hooks/useAction.js";
import { confirm } from "../../store/confirm.js";
import { settleHeldSends } from "../../store/outreach.js";

const DROP_QUESTION = {
  title: "Send none of them?",
  message: "Overdue reminders and notices are dropped, and overdue campaigns are stopped.",
  confirmLabel: "Send none",
  danger: true,
};

/** Asks the owner about the emails and texts that a restore has held. */
export default function HeldSends({ onSettled }) {
  const [settle, busy] = useAction(async (send) => {
    if (!send && !(await confirm(DROP_QUESTION))) return;
    await settleHeldSends(send);
    toast.success(send ? "Sending them now" : "They will not be sent");
    onSettled();
  });
  return (
    <Card title="Held after a restore">
      <Text>
        Some reminders, notices or campaigns are overdue. Clients may have had them already, before the restore.
      </Text>
      <Row even>
        <Button compact variant="secondary" title="Don't send" disabled={busy} onPress={() => settle(false)} />
        <Button compact title="Send them" disabled={busy} onPress={() => settle(true)} />
      </Row>
    </Card>
  );
}
