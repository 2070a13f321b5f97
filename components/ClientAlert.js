import { tones } from "../theme/index.js";
import Notice from "./Notice.js";
import Text from "./Text.js";

/** What the team must know before serving a client, such as an allergy. It draws nothing when there is none. */
export default function ClientAlert({ client }) {
  if (!client?.alert) return null;
  const message = (
    <Text variant="label" color={tones.danger.text}>
      {client.alert}
    </Text>
  );
  return <Notice tone="danger" icon="warning" message={message} />;
}
