import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import { useRecords } from "../../hooks/useRecords.js";

export default function MessagesScreen() {
  return (
    <Page root title="Messages" scroll={false}>
      <List
        items={useRecords("messageThreads")}
        renderItem={(record) => <ListRow card icon="chatbubble-outline" title={record.name} />}
        empty={<EmptyState icon="chatbubble-outline" title="No messages yet" />}
      />
    </Page>
  );
}
