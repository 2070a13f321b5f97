import { useNavigation } from "@react-navigation/native";

import Row from "../../../components/Row.js";
import Tile from "../../../components/Tile.js";
import { isExpected } from "../../../domain/schedule/heldTime.js";
import { hasBegun } from "../../../domain/schedule/status.js";
import { useNow } from "../../../hooks/useNow.js";

/** The lesser actions that an appointment's status allows. */
export default function Actions({ entry, client, actions }) {
  const navigation = useNavigation();
  const now = useNow();
  const open = (screen) => () => navigation.navigate(screen, { id: entry.id });
  const message = () => navigation.navigate("Thread", { clientId: entry.clientId });
  const tiles = [
    isExpected(entry, now) && (
      <Tile key="move" icon="swap-horizontal-outline" title="Reschedule" onPress={open("Reschedule")} />
    ),
    entry.canReopen && (
      <Tile key="reopen" icon="refresh-outline" title="Reopen" onPress={() => actions.reopen(entry)} />
    ),
    !entry.saleId && <Tile key="edit" icon="create-outline" title="Edit" onPress={open("EditAppointment")} />,
    client && <Tile key="message" icon="chatbubble-outline" title="Message" label="Message client" onPress={message} />,
  ].filter(Boolean);
  return (
    <>
      {tiles.length > 0 && <Row even>{tiles}</Row>}
      {entry.status === "confirmed" && (
        <Row even>
          <Tile
            icon="checkmark-done"
            title="Mark complete"
            disabled={actions.busy}
            onPress={() => actions.complete(entry)}
          />
          {hasBegun(entry, now) && !entry.arrivedAt && (
            <Tile icon="eye-off-outline" title="No-show" onPress={() => actions.noShow(entry)} />
          )}
          <Tile icon="close-circle-outline" title="Cancel" onPress={() => actions.cancel(entry)} />
        </Row>
      )}
    </>
  );
}
