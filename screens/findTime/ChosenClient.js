import ClientAlert from "../../components/ClientAlert.js";
import ListRow from "../../components/ListRow.js";
import { clientWithVisits, describeVisits } from "../../domain/schedule/visits.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";

export default function ChosenClient({ clientId, onChange }) {
  const business = useBusiness();
  const client = useQuery(clientWithVisits, clientId);
  return (
    <>
      <ListRow
        card
        icon={client ? "person-outline" : "walk-outline"}
        accessibilityHint="Changes the client"
        title={client?.name ?? "Walk-in"}
        subtitle={client && describeVisits(client, business)}
        onPress={onChange}
      />
      <ClientAlert client={client} />
    </>
  );
}
