import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import { useRecords } from "../../hooks/useRecords.js";

export default function ScheduleScreen() {
  return (
    <Page root title="Schedule" scroll={false}>
      <List
        items={useRecords("appointments")}
        renderItem={(record) => <ListRow card icon="calendar-outline" title={record.name} />}
        empty={<EmptyState icon="calendar-outline" title="No appointments — tap + to add one" />}
      />
    </Page>
  );
}
