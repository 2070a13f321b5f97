import { useState } from "react";

import Card from "../../components/Card.js";
import ClientAlert from "../../components/ClientAlert.js";
import EmptyState from "../../components/EmptyState.js";
import Field from "../../components/Field.js";
import MoneyField from "../../components/MoneyField.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import PickedField from "../../components/PickedField.js";
import SelectField from "../../components/SelectField.js";
import { proposeEdit, serviceMenu } from "../../domain/schedule/booking/drafts.js";
import { amountText } from "../../domain/money/currency.js";
import { formatDuration, formatTimeRange } from "../../domain/time/format.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import ClientStep from "./NewAppointment/ClientStep.js";
import ProposalFooter from "./ProposalFooter.js";
import { useReview } from "./useProposal.js";

function ServiceField({ appointment: { clientId, serviceId, staffId }, hint, onChange }) {
  const money = useMoney();
  const menu = useQuery(serviceMenu, { clientId, staffId, staffIds: [staffId] });
  const options = menu.map(({ service, durationMin, priceCents }) => ({
    value: service.id,
    title: service.name,
    subtitle: `${formatDuration(durationMin)} · ${money(priceCents)}`,
  }));
  const { name } = useRecord("services", serviceId);
  return (
    <SelectField
      label="Service"
      placeholder={name}
      options={options}
      value={serviceId}
      hint={hint}
      onChange={onChange}
    />
  );
}

/** It holds only what was edited, so whatever a colleague changes meanwhile shows through and stays. */
function EditForm({ appointment }) {
  const business = useBusiness();
  const maySetPrice = useMay("setPrices");
  const [edits, setEdits] = useState({});
  const [choosingClient, setChoosingClient] = useState(false);
  const edit = (fields) => setEdits((current) => ({ ...current, ...fields }));
  const edited = { ...appointment, ...edits };
  const client = useRecord("clients", edited.clientId);
  const { proposal, priceFault } = proposeEdit(appointment.id, edits, business.currency);
  const review = useReview(proposal);
  const dirty = Object.keys(edits).length > 0;
  const leave = useLeaveGuard(dirty);

  function pickClient(clientId) {
    setChoosingClient(false);
    edit({ clientId });
  }

  if (choosingClient) {
    return (
      <Page key="client" title="Who is it for?" onBack={() => setChoosingClient(false)}>
        <ClientStep onPick={pickClient} />
      </Page>
    );
  }

  const { lead } = review;
  const footer = (
    <ProposalFooter
      proposal={proposal}
      review={review}
      title="Save changes"
      disabled={!dirty || Boolean(priceFault)}
      onSaved={() => leave()}
    />
  );
  return (
    <Page title="Edit appointment" footer={footer}>
      <ClientAlert client={client} />
      {appointment.saleId ? (
        <Notice message="This has been paid for, so only its note can change." />
      ) : (
        <Card>
          <PickedField label="Client" shown={client?.name ?? "Walk-in"} onPress={() => setChoosingClient(true)} />
          <ServiceField
            appointment={edited}
            hint={
              lead && lead.end !== appointment.end && `It will run ${formatTimeRange(lead.start, lead.end, business)}.`
            }
            onChange={(serviceId) => edit({ serviceId })}
          />
          <MoneyField
            label="Price"
            currency={business.currency}
            readOnly={!maySetPrice}
            hint={
              maySetPrice ? "For this appointment only. Empty it for the usual price." : "Only the owner can change it."
            }
            value={edits.price ?? amountText(review.totalCents ?? appointment.priceCents, business.currency)}
            error={priceFault}
            onChange={(price) => edit({ price })}
          />
        </Card>
      )}
      <Card>
        <Field
          multiline
          label="Note for this visit"
          hint="The client never sees it."
          value={edited.note ?? ""}
          onChange={(note) => edit({ note })}
        />
      </Card>
    </Page>
  );
}

export default function EditAppointmentScreen({ route }) {
  const appointment = useRecord("appointments", route.params?.id);
  if (appointment) return <EditForm key={appointment.id} appointment={appointment} />;
  return (
    <Page title="Edit appointment">
      <EmptyState icon="calendar-outline" title="This appointment is no longer on your schedule" />
    </Page>
  );
}
