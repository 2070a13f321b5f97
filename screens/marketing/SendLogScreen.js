import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import Spinner from "../../components/Spinner.js";
import Text from "../../components/Text.js";
import { clientsAt } from "../../domain/clients/addresses.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { space } from "../../theme/index.js";
import HeldSends from "./HeldSends.js";
import { SEND_STATES } from "./sendLooks.js";

/** It opens the client who has the address, so that a wrong one can be put right. */
function DeliveryRow({ channel, recipient, subject, queuedAt, state, error }) {
  const navigation = useNavigation();
  const business = useBusiness();
  const [client, another] = useQuery(clientsAt, channel, recipient);
  return (
    <ListRow
      card
      title={client && !another ? client.name : recipient}
      subtitle={client && !another && recipient}
      onPress={client && (() => navigation.navigate("Client", { id: client.id }))}
    >
      <Text variant="caption">{error ?? subject}</Text>
      <Row wrap style={styles.outcome}>
        <Pill {...SEND_STATES[state]} />
        <Text variant="caption">{formatDayAndTime(queuedAt, business)}</Text>
      </Row>
    </ListRow>
  );
}

export default function SendLogScreen({ route }) {
  const failedIn = route.params?.failedIn;
  const { data, error, retry } = useServerQuery("/deliveries", { failedIn });
  const held = data?.held ? <HeldSends onSettled={retry} /> : null;
  const empty = data ? (
    <EmptyState
      icon="paper-plane-outline"
      title={failedIn ? "These are no longer kept" : "Nothing sent yet"}
      message="Notices, reminders, receipts and campaigns appear here."
    />
  ) : (
    !error && <Spinner />
  );

  return (
    <Page
      title={failedIn ? "Not delivered" : "Emails and texts"}
      action={<IconButton icon="refresh" label="Refresh" onPress={retry} />}
      scroll={false}
    >
      <List
        items={data?.deliveries ?? []}
        header={error ? <Notice tone="danger" message={error} action="Try again" onPress={retry} /> : held}
        empty={empty || null}
        renderItem={(delivery) => <DeliveryRow {...delivery} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  outcome: { marginTop: space.tight },
});
