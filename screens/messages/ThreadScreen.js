import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import List from "../../components/List.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import PhotoViewer from "../../components/PhotoViewer.js";
import { may } from "../../domain/core/capabilities.js";
import { limits } from "../../domain/core/limits.js";
import { NOT_THEIR_CLIENT } from "../../domain/messages/messageChanges.js";
import { messagesWith, threadSeenBy } from "../../domain/messages/queries.js";
import { useMe } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import WithClient from "../clients/WithClient.js";
import MessageBubble from "./Thread/MessageBubble.js";
import SendBox from "./Thread/SendBox.js";

const FROM_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

/** Reading a thread clears its count, and its notifications behind the bell. */
function useMarkRead({ clientId, unreadCount, lastMessageAt, unreadAlertIds }) {
  const focused = useIsFocused();
  const asked = useRef(null);
  useEffect(() => {
    const ids = unreadAlertIds.slice(-limits.notificationsListed);
    const drafts = [
      unreadCount > 0 && { type: "thread.markRead", data: { clientId, upTo: lastMessageAt } },
      ids.length > 0 && { type: "notifications.markRead", data: { ids } },
    ].filter(Boolean);
    // Asked once, so that a refusal or a full disk cannot start a loop.
    if (!focused || !drafts.length || asked.current === JSON.stringify(drafts)) return;
    asked.current = JSON.stringify(drafts);
    phone.dispatchAll(drafts).catch(console.warn);
  }, [focused, clientId, unreadCount, lastMessageAt, unreadAlertIds]);
}

function Conversation({ client, navigation }) {
  const me = useMe();
  const thread = useQuery(threadSeenBy, client.id, me.id);
  const messages = useQuery(messagesWith, client.id);
  const [viewed, setViewed] = useState(null);
  const list = useRef(null);
  useMarkRead(thread);

  const openClient = (screen) => () => navigation.navigate(screen, { id: client.id });
  const footer = (
    <>
      {!may(me, "allThreads") && !thread.staffIds.includes(me.id) && (
        <Notice tone="warning" message={NOT_THEIR_CLIENT} />
      )}
      {!client.email && !client.phone && (
        <Notice
          tone="warning"
          message="There is no email or phone to reach them at."
          action="Add"
          onPress={openClient("ClientForm")}
        />
      )}
      <SendBox clientId={client.id} onSent={() => list.current?.scrollToEnd()} />
    </>
  );

  return (
    <Page
      title={client.name}
      scroll={false}
      action={<IconButton icon="person-outline" label="Open client" onPress={openClient("Client")} />}
      footer={footer}
    >
      {messages.length ? (
        <List
          ref={list}
          items={messages}
          maintainVisibleContentPosition={FROM_THE_END}
          renderItem={(message) => <MessageBubble message={message} onOpenPhoto={setViewed} />}
        />
      ) : (
        <EmptyState
          icon="chatbubble-outline"
          title="No messages yet"
          message="They get an email or text with a link to reply. Your own number is never shown."
        />
      )}
      {viewed && <PhotoViewer id={viewed} onClose={() => setViewed(null)} />}
    </Page>
  );
}

export default function ThreadScreen({ route, navigation }) {
  return (
    <WithClient id={route.params?.clientId}>
      {(client) => <Conversation key={client.id} client={client} navigation={navigation} />}
    </WithClient>
  );
}
