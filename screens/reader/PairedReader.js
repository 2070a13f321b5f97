import Icon from "../../components/Icon.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import Text from "../../components/Text.js";
import { useReaderState } from "../../hooks/useCardReader.js";
import { terminalOf } from "../../reader/network/address.js";
import { colors } from "../../theme/index.js";

const LOW = 20;
const NEARLY_FLAT = 5;

function BatteryLevel({ level }) {
  const icon = level <= LOW ? "battery-dead-outline" : level < 90 ? "battery-half-outline" : "battery-full-outline";
  const color = level <= LOW ? colors.dangerText : colors.text;
  return (
    <Row accessible role="img" aria-label={`Battery ${level}%`}>
      <Icon name={icon} color={color} />
      <Text variant="label" color={color}>{`${level}%`}</Text>
    </Row>
  );
}

function BatteryWarning({ level }) {
  if (level <= NEARLY_FLAT)
    return <Notice tone="danger" message="The reader's battery is almost flat. Plug it in now." />;
  return level <= LOW ? <Notice tone="warning" message="The reader's battery is low. Charge it soon." /> : null;
}

/** A terminal is connected only while it is in use, so its row says how the last login went. */
function describeLink({ paired, connected, connecting, loginWorked }) {
  const terminal = terminalOf(paired.id);
  if (connecting) return "Connecting…";
  if (!terminal) return connected ? "Connected" : "Not connected";
  if (loginWorked === null) return terminal.address;
  return `${loginWorked ? "Login worked" : "Login failed"} · ${terminal.address}`;
}

/** This phone's reader, with its link and its battery. */
export default function PairedReader({ title, onPress }) {
  const reader = useReaderState();
  const { paired, connected, battery } = reader;
  if (!paired) return null;
  const known = connected && battery !== null;
  return (
    <>
      <RowGroup title={title}>
        <ListRow
          icon={paired.practice ? "school-outline" : terminalOf(paired.id) ? "wifi" : "bluetooth"}
          title={paired.name}
          subtitle={describeLink(reader)}
          trailing={known ? <BatteryLevel level={battery} /> : undefined}
          onPress={onPress}
        />
      </RowGroup>
      {known && <BatteryWarning level={battery} />}
    </>
  );
}
