import { useState } from "react";

import ListRow from "../../components/ListRow.js";
import OptionList from "../../components/OptionList.js";
import Sheet from "../../components/Sheet.js";
import { holdsTime } from "../../domain/schedule/heldTime.js";
import { roomChoicesFor } from "../../domain/schedule/rooms.js";
import { useAction } from "../../hooks/useAction.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";

/** An appointment's room, which a tap changes. It draws nothing for a service that needs none. */
export default function RoomRow({ appointment, ...props }) {
  const room = useRecord("resources", appointment.resourceId);
  const choices = useQuery(roomChoicesFor, appointment.id);
  const [choosing, setChoosing] = useState(false);
  const [choose] = useAction(async (resourceId) => {
    setChoosing(false);
    if (resourceId !== room?.id) await phone.dispatch("appointment.setResource", { id: appointment.id, resourceId });
  });
  if (!choices.length || !holdsTime(appointment)) return null;

  const options = choices.map(({ id, name, active, free }) => ({
    value: id,
    title: name,
    subtitle: free ? "Free then" : active ? "In use then" : "Out of use",
    disabled: !free,
  }));
  return (
    <>
      <ListRow
        icon="bed-outline"
        tone={room ? undefined : "warning"}
        title={room?.name ?? "No room yet"}
        accessibilityHint="Changes the room"
        onPress={() => setChoosing(true)}
        {...props}
      />
      {choosing && (
        <Sheet title="Room" onClose={() => setChoosing(false)}>
          <OptionList options={options} value={room?.id} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
