import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import Avatar from "../../../components/Avatar.js";
import IconButton from "../../../components/IconButton.js";
import ListRow from "../../../components/ListRow.js";
import Row from "../../../components/Row.js";
import { phoneOf } from "../../../domain/clients/phoneNumber.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useCall } from "../../clients/useCall.js";

/** The way to the client's record, and to ring them. */
export default function ClientRow({ client }) {
  const navigation = useNavigation();
  const business = useBusiness();
  const call = useCall(client);
  return (
    <Row>
      <ListRow
        card
        leading={<Avatar name={client.name} />}
        title="Client record"
        subtitle={phoneOf(client, business) || client.email}
        onPress={() => navigation.navigate("Client", { id: client.id })}
        style={styles.record}
      />
      {client.phone && <IconButton icon="call-outline" label="Call client" onPress={call} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  record: { flex: 1 },
});
