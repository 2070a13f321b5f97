import ListRow from "../../../components/ListRow.js";
import RowGroup from "../../../components/RowGroup.js";
import { phoneOf } from "../../../domain/clients/phoneNumber.js";
import { countOf } from "../../../domain/core/words.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useRecordsBy } from "../../../hooks/useRecords.js";
import { describeConsent } from "../describeConsent.js";
import { useCall } from "../useCall.js";

export default function ClientFacts({ client, onEdit }) {
  const { id, phone, email, rebookAfterDays } = client;
  const business = useBusiness();
  const call = useCall(client);
  const packages = useRecordsBy("clientPackages", "clientId", id).filter(({ remaining }) => remaining > 0);

  return (
    <RowGroup>
      {phone && <ListRow icon="call-outline" title={phoneOf(client, business)} value="Call" onPress={call} />}
      {email && <ListRow icon="mail-outline" title={email} />}
      {!phone && !email && (
        <ListRow
          icon="call-outline"
          title="Add a phone or email"
          subtitle="Needed for reminders and messages"
          onPress={onEdit}
        />
      )}
      <ListRow
        icon="megaphone-outline"
        title={describeConsent(client, business)}
        subtitle={rebookAfterDays && `Due to rebook ${countOf(rebookAfterDays, "day")} after a visit`}
      />
      {packages.map((held) => (
        <ListRow
          key={held.id}
          icon="albums-outline"
          title={held.name}
          subtitle={`${countOf(held.remaining, "session")} left`}
        />
      ))}
    </RowGroup>
  );
}
