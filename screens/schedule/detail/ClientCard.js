import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import AppointmentStatus from "../../../components/AppointmentStatus.js";
import Avatar from "../../../components/Avatar.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import ListRow from "../../../components/ListRow.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { formatPhoneNumber } from "../../../domain/clients/phoneNumber.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { space } from "../../../theme/index.js";
import { useCall } from "../../clients/useCall.js";
import Progress from "./Progress.js";

/** Who the appointment is for, and how far it has come. */
export default function ClientCard({ entry, client }) {
  const navigation = useNavigation();
  const business = useBusiness();
  const call = useCall(client?.phone);
  return (
    <Card>
      <ListRow
        leading={<Avatar name={entry.clientName} size={48} />}
        title={entry.clientName}
        subtitle={client?.phone ? formatPhoneNumber(client.phone, business) : client?.email}
        onPress={client ? () => navigation.navigate("Client", { id: client.id }) : undefined}
      >
        <View style={styles.status}>
          <AppointmentStatus status={entry.status} />
        </View>
      </ListRow>
      <Progress entry={entry} />
      {entry.cancelReason ? <Text>Reason: {entry.cancelReason}</Text> : null}
      {client?.notes ? (
        <Text variant="caption" numberOfLines={4}>
          Notes: {client.notes}
        </Text>
      ) : null}
      {client && (
        <Row even>
          <Button
            compact
            variant="secondary"
            icon="chatbubble-outline"
            title="Message"
            label="Message client"
            onPress={() => navigation.navigate("Thread", { clientId: client.id })}
          />
          {client.phone && (
            <Button compact variant="secondary" icon="call-outline" title="Call" label="Call client" onPress={call} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "flex-start", marginTop: space.tight },
});
