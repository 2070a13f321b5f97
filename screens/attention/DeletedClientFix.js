import { useState } from "react";

import Button from "../../components/Button.js";
import Sheet from "../../components/Sheet.js";
import { amendsAppointment, booksAppointment } from "../../domain/schedule/amendments.js";
import { useAction } from "../../hooks/useAction.js";
import { phone } from "../../store/phone.js";
import ClientStep from "../booking/NewAppointment/ClientStep.js";

const keepsNothing = () => {};

/** For a change whose client was deleted meanwhile: add them again, or give the appointment to someone else. */
export default function DeletedClientFix({ entry: { change, error, about } }) {
  const [choosing, setChoosing] = useState(false);
  const goneId = error.details.id;
  const name = about?.client?.id === goneId ? about.client.name : null;

  const [addAgain, adding] = useAction(async () => {
    const id = phone.newId();
    await phone.dispatch("client.save", { id, name });
    await phone.retryForClient(goneId, id, { isSamePerson: true });
  });
  const [choose] = useAction((clientId) => phone.retryForClient(goneId, clientId));

  return (
    <>
      {name && <Button title={`Add ${name} again`} busy={adding} onPress={addAgain} />}
      {(booksAppointment(change) || amendsAppointment(change)) && (
        <Button variant="secondary" title="Choose a client or walk-in" onPress={() => setChoosing(true)} />
      )}
      {choosing && (
        <Sheet title="Who is it for?" onClose={() => setChoosing(false)}>
          <ClientStep onPick={choose} onDirty={keepsNothing} />
        </Sheet>
      )}
    </>
  );
}
