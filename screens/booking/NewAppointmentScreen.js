import { useState } from "react";

import Page from "../../components/Page.js";
import { dateOf, minutesOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import ClientStep from "./NewAppointment/ClientStep.js";
import ServiceStep from "./NewAppointment/ServiceStep.js";
import { useBookingDraft } from "./NewAppointment/useBookingDraft.js";
import VisitForm from "./NewAppointment/VisitForm.js";
import VisitSummary from "./NewAppointment/VisitSummary.js";
import Pencil from "./Pencil.js";

export default function NewAppointmentScreen({ route: { params = {} }, navigation }) {
  const { timeZone } = useBusiness();
  const booking = useBookingDraft(params);
  const { clientId, parts } = booking.draft;
  const [addingService, setAddingService] = useState(false);
  const [typingClient, setTypingClient] = useState(false);
  const leave = useLeaveGuard(typingClient || parts.length > 1 || Boolean(booking.draft.repeat || booking.draft.note));

  function showSaved({ start, staffId }) {
    const place = { date: dateOf(start, timeZone), minute: String(minutesOf(start, timeZone)), memberId: staffId };
    const showDay = () => navigation.popTo("Home", { screen: "Schedule", params: place });
    leave(params.clientId ? undefined : showDay);
  }

  function addService(offer) {
    setAddingService(false);
    booking.addPart(offer);
  }

  if (clientId !== undefined && parts.length && !addingService) {
    return (
      <VisitForm booking={booking} leave={leave} onAddService={() => setAddingService(true)} onSaved={showSaved} />
    );
  }
  return (
    <Page key={clientId === undefined ? "client" : "service"} title="New appointment">
      {booking.slot && <Pencil placements={[booking.slot]} />}
      <VisitSummary booking={booking} />
      {clientId === undefined ? (
        <ClientStep onPick={(picked) => booking.change({ clientId: picked })} onDirty={setTypingClient} />
      ) : (
        <ServiceStep
          clientId={clientId}
          staffId={booking.staffId}
          onPick={addService}
          onCancel={parts.length ? () => setAddingService(false) : null}
        />
      )}
    </Page>
  );
}
