import { StyleSheet, View } from "react-native";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import Text from "../../components/Text.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useNotifications } from "../../hooks/useNotifications.js";
import { phone } from "../../store/phone.js";
import { colors, radii } from "../../theme/index.js";
import { notificationLooks } from "./notificationLooks.js";

const FROM_A_NEWER_SERVER = { title: "Notification", icon: "notifications-outline" };

function NotificationRow({ notification: { kind, text, read, createdAt }, onPress }) {
  const business = useBusiness();
  const { title, icon, tone } = notificationLooks[kind] ?? FROM_A_NEWER_SERVER;
  const when = formatDayAndTime(createdAt, business);
  return (
    <ListRow
      card
      icon={icon}
      tone={tone}
      title={title}
      label={[title, text, when, !read && "unread"].filter(Boolean).join(", ")}
      mark={read ? undefined : <View style={styles.dot} />}
      style={!read && styles.unread}
      onPress={onPress}
    >
      <Text numberOfLines={4}>{text}</Text>
      <Text variant="caption">{when}</Text>
    </ListRow>
  );
}

export default function NotificationsScreen({ navigation }) {
  const notifications = useNotifications();
  const unreadIds = notifications.filter(({ read }) => !read).map(({ id }) => id);
  const [markRead] = useAction((ids) => phone.dispatch("notifications.markRead", { ids }));

  function open({ id, kind, refId, read }) {
    if (!read) markRead([id]);
    if (notificationLooks[kind]) navigation.navigate(...notificationLooks[kind].route(refId));
  }

  return (
    <Page
      title="Notifications"
      scroll={false}
      action={
        <IconButton
          icon="options-outline"
          label="Notification choices"
          onPress={() => navigation.navigate("NotificationChoices")}
        />
      }
      footer={
        unreadIds.length > 0 && (
          <Button variant="secondary" icon="checkmark-done" title="Mark all read" onPress={() => markRead(unreadIds)} />
        )
      }
    >
      <List
        items={notifications}
        renderItem={(item) => <NotificationRow notification={item} onPress={() => open(item)} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            message="Bookings, cancellations, messages and low stock appear here."
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.primary },
  unread: { borderLeftWidth: 3, borderLeftColor: colors.primary },
});
