import { useNavigation } from "@react-navigation/native";

import AppointmentStatus from "../../../components/AppointmentStatus.js";
import Avatar from "../../../components/Avatar.js";
import Card from "../../../components/Card.js";
import ListRow from "../../../components/ListRow.js";
import Text from "../../../components/Text.js";
import { formatPhoneNumber } from "../../../domain/clients/phoneNumber.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import Progress from "./Progress.js";

/** Who the appointment is for, and how far it has come. */
export default function ClientCard({ entry, client }) {
  const navigation = useNavigation();
  const business = useBusiness();
  return (
    <Card>
      <ListRow
        leading={<Avatar name={entry.clientName} size={48} />}
        title={entry.clientName}
        subtitle={client?.phone ? formatPhoneNumber(client.phone, business) : client?.email}
        trailing={<AppointmentStatus status={entry.status} />}
        onPress={client ? () => navigation.navigate("Client", { id: client.id }) : undefined}
      />
      <Progress entry={entry} />
      {entry.cancelReason ? <Text>Reason: {entry.cancelReason}</Text> : null}
      {client?.notes ? (
        <Text variant="caption" numberOfLines={4}>
          Notes: {client.notes}
        </Text>
      ) : null}
    </Card>
  );
}
