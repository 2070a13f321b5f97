import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import { useRecords } from "../../hooks/useRecords.js";

export default function ClientsScreen() {
  return (
    <Page root title="Clients" scroll={false}>
      <List
        items={useRecords("clients")}
        renderItem={(record) => <ListRow card icon="people-outline" title={record.name} />}
        empty={<EmptyState icon="people-outline" title="No clients yet" />}
      />
    </Page>
  );
}
