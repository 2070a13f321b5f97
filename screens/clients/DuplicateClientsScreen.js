import Avatar from "../../components/Avatar.js";
import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import { likelyDuplicates } from "../../domain/clients/duplicates.js";
import { useQuery } from "../../hooks/useRecords.js";

export default function DuplicateClientsScreen({ navigation }) {
  return (
    <Page title="Duplicate clients" scroll={false}>
      <List
        items={useQuery(likelyDuplicates)}
        renderItem={({ clients: [first, second], reason }) => (
          <ListRow
            card
            leading={<Avatar name={first.name} />}
            title={first.name === second.name ? `${first.name}, twice` : `${first.name} and ${second.name}`}
            subtitle={reason}
            onPress={() => navigation.navigate("MergeClients", { id: first.id, otherId: second.id })}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="No likely duplicates"
            message="Clients with the same name, phone or email appear here. Any two can be merged from a client's page."
          />
        }
      />
    </Page>
  );
}
