import { Portal } from "@gorhom/portal";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import IconButton from "../../components/IconButton.js";
import IconWell from "../../components/IconWell.js";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { newestArrivedRequest } from "../../domain/presence/arrivedRequests.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useMe } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { withdrawQuestion } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { colors, layout, radii, shadows, space } from "../../theme/index.js";
import { CHANNEL_LOOKS } from "./channelLooks.js";

const SHOWN_FOR = 6000;
const MOST_COUNTED = 99;
const DROP = { from: -60, duration: 180 };

function DroppedCard({ request, onView, onDone }) {
  const insets = useSafeAreaInsets();
  const business = useBusiness();
  const { id, clientName, serviceName, staffName, start, source, count, autoAccepted } = request;
  const what = autoAccepted ? "booking" : "booking request";
  const title = count > 1 ? `${count} new ${what}s` : `New ${what}`;
  const offset = useSharedValue(DROP.from);
  const dropping = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: DROP.duration }));
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(onDone, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [offset, onDone, id, title]);

  const [accept, busy] = useAction(async () => {
    await phone.dispatch("appointment.setStatus", { id, status: "confirmed" });
    onDone();
    toast.success("Booking accepted");
  });

  return (
    <Animated.View role="alert" style={[styles.card, { paddingTop: insets.top + space.between }, dropping]}>
      <Row>
        <IconWell icon="calendar-outline" />
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton plain icon="close" label="Dismiss" onPress={onDone} />
      </Row>
      <Text variant="rowTitle" numberOfLines={4}>{`${clientName} · ${serviceName} with ${staffName}`}</Text>
      <Row wrap>
        <Pill tone="warning" icon="time-outline" title={formatDayAndTime(start, business)} />
        <Pill icon={CHANNEL_LOOKS[source].icon} title={CHANNEL_LOOKS[source].title} />
      </Row>
      {count > 1 || autoAccepted ? (
        <Button compact title={autoAccepted ? "View" : "See all requests"} onPress={onView} />
      ) : (
        <Row even>
          <Button compact variant="secondary" title="View" onPress={onView} />
          <Button compact title="Accept" busy={busy} onPress={accept} />
        </Row>
      )}
    </Animated.View>
  );
}

/**
 * Drops a card over any screen when a booking arrives. Later ones join it, the newest showing. It
 * then offers no Accept, since what it shows may change under the finger.
 */
export default function BookingAlert() {
  const navigation = useNavigation();
  const [arrivals, setArrivals] = useState([]);
  const request = useQuery(newestArrivedRequest, arrivals, useMe()?.id);
  const dismiss = useCallback(() => setArrivals([]), []);

  useEffect(
    () =>
      phone.on("booking.requested", ({ appointment }) =>
        setArrivals((ids) => [...new Set([...ids, appointment.id])].slice(-MOST_COUNTED)),
      ),
    [],
  );

  function view({ id, count, autoAccepted }) {
    dismiss();
    // It was about the screen that is now covered.
    withdrawQuestion();
    if (count > 1) navigation.navigate(autoAccepted ? "Notifications" : "Requests");
    else navigation.navigate("Appointment", { id });
  }

  if (!request) return null;
  return (
    <Portal>
      <View style={styles.top}>
        <DroppedCard request={request} onView={() => view(request)} onDone={dismiss} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  top: { position: "absolute", top: 0, left: 0, right: 0, alignItems: "center", pointerEvents: "box-none" },
  card: {
    width: "100%",
    maxWidth: layout.contentWidth,
    gap: space.between,
    padding: space.gutter,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    ...shadows.soft,
  },
  title: { flex: 1 },
});
