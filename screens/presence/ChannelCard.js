import { setStringAsync } from "expo-clipboard";
import { Linking, StyleSheet } from "react-native";
import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import SwitchRow from "../../components/SwitchRow.js";
import Text from "../../components/Text.js";
import { bookingPath, channelOf, LINK_SOURCES } from "../../domain/presence/channels.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import { layout } from "../../theme/index.js";
import { serverUrl } from "../../utils/serverUrl";
import { canShareLinks, shareLink } from "../../utils/shareLink";
import { CHANNEL_LOOKS } from "./channelLooks.js";

function describeState({ enabled, lastBookingAt }, business) {
  if (!enabled) return "Off. The link takes no bookings.";
  return lastBookingAt
    ? `Last booking received ${formatDayAndTime(lastBookingAt, business)}`
    : "Link ready. No bookings yet.";
}

export default function ChannelCard({ source }) {
  const business = useBusiness();
  const channel = useQuery(channelOf, source);
  const { icon, title, use } = CHANNEL_LOOKS[source];
  const url = serverUrl + bookingPath(business.id, source);
  const heading = { icon, title, subtitle: describeState(channel, business), style: styles.heading };

  const [setEnabled] = useAction((enabled) => phone.dispatch("channel.save", { source, enabled }));
  const [copy] = useAction(async () => {
    if (await setStringAsync(url)) toast.success("Link copied");
    else toast.error("The link could not be copied. Open it, and copy its address.");
  });
  const [share] = useAction(() => shareLink(url));
  const [open] = useAction(() => Linking.openURL(url));
  const action = (name, onPress) => (
    <Button compact variant="secondary" title={name} label={`${name} link: ${title}`} onPress={onPress} />
  );

  return (
    <Card>
      {LINK_SOURCES.includes(source) ? (
        <SwitchRow {...heading} value={channel.enabled} onChange={setEnabled} />
      ) : (
        <ListRow {...heading} />
      )}
      {channel.enabled && (
        <>
          <Text variant="caption">{use}</Text>
          <Row even>
            {action("Copy", copy)}
            {canShareLinks && action("Share", share)}
            {action("Open", open)}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 0, minHeight: layout.touch },
});
