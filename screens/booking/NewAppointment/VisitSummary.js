import ClientAlert from "../../../components/ClientAlert.js";
import ListRow from "../../../components/ListRow.js";
import RowGroup from "../../../components/RowGroup.js";
import { clientWithVisits, describeVisits } from "../../../domain/schedule/visits.js";
import { describeWhen } from "../../../domain/schedule/wording.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useQuery, useRecord } from "../../../hooks/useRecords.js";
import PartRow from "./PartRow.js";

/** What has been chosen so far. `timeNote` goes under the time, in place of the member's name. */
export default function VisitSummary({ booking, timeNote }) {
  const { clientId, parts, when } = booking.draft;
  const business = useBusiness();
  const client = useQuery(clientWithVisits, clientId);
  const member = useRecord("staff", booking.staffId);
  const name = client?.name ?? "Walk-in";

  return (
    <>
      <ClientAlert client={client} />
      <RowGroup>
        {clientId !== undefined && (
          <ListRow
            icon={client ? "person-outline" : "walk-outline"}
            accessibilityHint="Changes the client"
            title={name}
            subtitle={client && describeVisits(client, business)}
            onPress={() => booking.change({ clientId: undefined })}
          />
        )}
        {parts.map((part) => (
          <PartRow
            key={part.id}
            {...{ part, clientId }}
            onChange={(fields) => booking.changePart(part.id, fields)}
            onRemove={() => booking.removePart(part.id)}
          />
        ))}
        {when && (
          <ListRow
            icon="time-outline"
            title={describeWhen(when, business)}
            subtitle={timeNote ?? (member && `with ${member.name}`)}
          />
        )}
      </RowGroup>
    </>
  );
}
