import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { stillWaiting } from "../../domain/schedule/waitlist.js";
import { useToday } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";
import WaitingCard from "./WaitingCard.js";

/** A notification opens it with the `id` of an entry, which then comes first. */
export default function WaitlistScreen({ route: { params = {} }, navigation }) {
  const entries = useQuery(stillWaiting, useToday());
  const named = entries.find(({ id }) => id === params.id);
  return (
    <Page
      title="Waitlist"
      scroll={false}
      footer={<Button icon="add" title="Add to waitlist" onPress={() => navigation.navigate("WaitlistEntry")} />}
    >
      <List
        items={named ? [named, ...entries.filter((entry) => entry !== named)] : entries}
        header={params.id && !named ? <Notice message="That client is no longer waiting." /> : null}
        renderItem={(entry) => <WaitingCard entry={entry} />}
        empty={
          <EmptyState
            icon="hourglass-outline"
            title="Nobody is waiting"
            message="Add a client who could not get a time. You are told when one frees up."
          />
        }
      />
    </Page>
  );
}
