import { setStringAsync } from "expo-clipboard";
import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import { useAction } from "../../hooks/useAction.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";

const QUESTION = {
  title: "Delete it for good?",
  message: "It may be the only trace of a booking or a payment.",
  confirmLabel: "Delete",
  danger: true,
};

export default function UnreadableCard({ row: { key, text } }) {
  const [copy] = useAction(async () => (await setStringAsync(text)) && toast.success("Copied"));
  const [remove] = useAction(async () => (await confirm(QUESTION)) && phone.discardUnreadable(key));
  return (
    <Card>
      <ListRow icon="help-circle-outline" tone="danger" title="An unreadable change" />
      <Notice
        tone="danger"
        message="It is damaged, or from a newer app, so it cannot be sent. Check that your latest bookings and sales are there."
      />
      <Row even>
        <Button compact variant="secondary" title="Copy its text" onPress={copy} />
        <Button compact variant="dangerPlain" title="Delete" onPress={remove} />
      </Row>
    </Card>
  );
}
