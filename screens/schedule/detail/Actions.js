import { useNavigation } from "@react-navigation/native";

import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import Tile from "../../../components/Tile.js";
import { isOpen } from "../../../domain/schedule/heldTime.js";
import { canBecome } from "../../../domain/schedule/status.js";
import { useRecord } from "../../../hooks/useRecords.js";

/** The lesser actions that an appointment's status allows. */
export function ActionTiles({ entry, actions }) {
  const navigation = useNavigation();
  if (!isOpen(entry)) return null;
  const cancel = entry.status === "requested" ? "Decline" : "Cancel";
  return (
    <Row even>
      <Tile
        icon="calendar-outline"
        title="Reschedule"
        onPress={() => navigation.navigate("Reschedule", { id: entry.id })}
      />
      {canBecome(entry, "no_show") && (
        <Tile icon="eye-off-outline" title="No-show" onPress={() => actions.noShow(entry)} />
      )}
      <Tile icon="close-circle-outline" title={cancel} onPress={() => actions.cancel(entry)} />
    </Row>
  );
}

/** The next step for an appointment. */
export function NextStep({ entry, client, actions }) {
  const navigation = useNavigation();
  const sale = useRecord("sales", entry.saleId);
  const { id, status, staffId, serviceId } = entry;
  if (status === "requested") return <Button title="Accept" onPress={() => actions.accept(entry)} />;

  const unpaid = !entry.saleId && (status === "confirmed" || status === "completed");
  const bookAgain = () =>
    navigation.navigate("NewAppointment", {
      staffId,
      serviceId,
      ...(client && { clientId: client.id }),
      ...(client && status === "completed" && { nextVisit: "yes" }),
    });
  return (
    <Row even>
      {status === "confirmed" && (
        <Button
          compact
          variant="secondary"
          title="Mark complete"
          disabled={actions.busy}
          onPress={() => actions.complete(entry)}
        />
      )}
      {sale && (
        <Button
          compact
          variant="secondary"
          title="View sale"
          onPress={() => navigation.navigate("Sale", { id: sale.id })}
        />
      )}
      {status !== "confirmed" && (
        <Button compact variant={unpaid ? "secondary" : "primary"} title="Book again" onPress={bookAgain} />
      )}
      {unpaid && (
        <Button compact title="Check out" onPress={() => navigation.navigate("Checkout", { appointmentId: id })} />
      )}
    </Row>
  );
}
