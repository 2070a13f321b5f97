import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useRecord } from "../../hooks/useRecords.js";
import { describeClient } from "../booking/NewAppointment/describeClient.js";

export default function ChosenClient({ clientId, onChange }) {
  const business = useBusiness();
  const client = useRecord("clients", clientId);
  return (
    <>
      <ListRow
        card
        icon={client ? "person-outline" : "walk-outline"}
        accessibilityHint="Changes the client"
        title={client?.name ?? "Walk-in"}
        subtitle={client && describeClient(client, business)}
        onPress={onChange}
      />
      <Notice tone="warning" message={client?.alert} />
    </>
  );
}
