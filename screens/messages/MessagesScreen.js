import Avatar from "../../components/Avatar.js";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import Pill from "../../components/Pill.js";
import SideStack from "../../components/SideStack.js";
import Text from "../../components/Text.js";
import { latestThreads } from "../../domain/messages/queries.js";
import { formatDay, formatTime } from "../../domain/time/format.js";
import { dateOf } from "../../domain/time/zone.js";
import { useBusiness, useMe } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useOpenedBeside } from "../../hooks/usePane.js";
import { useQuery } from "../../hooks/useRecords.js";

function ThreadRow({ thread: { clientId, name, preview, lastSender, lastMessageAt, unreadCount }, today, onPress }) {
  const opened = useOpenedBeside("Thread");
  const business = useBusiness();
  const { timeZone } = business;
  const isToday = dateOf(lastMessageAt, timeZone) === today;
  return (
    <ListRow
      card
      current={clientId === opened?.clientId}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={lastSender === "business" ? `You: ${preview}` : preview}
      trailing={
        <SideStack>
          <Text variant="caption">
            {isToday ? formatTime(lastMessageAt, business) : formatDay(lastMessageAt, business, "D MMM")}
          </Text>
          {unreadCount > 0 && <Pill title={`${unreadCount} new`} tone="pink" />}
        </SideStack>
      }
      onPress={onPress}
    />
  );
}

export default function MessagesScreen({ navigation }) {
  const today = useToday();
  const threads = useQuery(latestThreads, useMe().id);
  const compose = () => navigation.navigate("NewMessage");
  return (
    <Page
      root
      title="Messages"
      scroll={false}
      action={<IconButton icon="create-outline" label="New message" onPress={compose} />}
    >
      <List
        items={threads}
        renderItem={(thread) => (
          <ThreadRow
            thread={thread}
            today={today}
            onPress={() => navigation.navigate("Thread", { clientId: thread.clientId })}
          />
        )}
        empty={
          <EmptyState
            icon="chatbubble-outline"
            title="No messages yet"
            message="Clients get your messages by email or text, and never see your own number."
          >
            <Button title="Write to a client" onPress={compose} />
          </EmptyState>
        }
      />
    </Page>
  );
}
