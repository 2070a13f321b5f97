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
import { firstArrivedRequest } from "../../domain/presence/arrivedRequest.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useMe } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import { colors, layout, radii, shadows, space } from "../../theme/index.js";
import { CHANNEL_LOOKS } from "./channelLooks.js";

const SHOWN_FOR = 6000;
// In a rush, the Pending badge speaks for the rest.
const MOST_IN_LINE = 3;
const DROP = { from: -60, duration: 180 };

function DroppedCard({ request, onView, onDone }) {
  const insets = useSafeAreaInsets();
  const { timeZone } = useBusiness();
  const { id, clientName, serviceName, staffName, start, source } = request;
  const offset = useSharedValue(DROP.from);
  const dropping = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));

  useEffect(() => {
    offset.value = withTiming(0, { duration: DROP.duration });
    AccessibilityInfo.announceForAccessibility("New booking request");
    const timer = setTimeout(onDone, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [offset, onDone]);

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
          New booking request
        </Text>
        <IconButton plain icon="close" label="Dismiss" onPress={onDone} />
      </Row>
      <Text variant="rowTitle" numberOfLines={2}>{`${clientName} · ${serviceName} with ${staffName}`}</Text>
      <Row wrap>
        <Pill tone="warning" icon="time-outline" title={formatDayAndTime(start, timeZone)} />
        <Pill icon={CHANNEL_LOOKS[source].icon} title={CHANNEL_LOOKS[source].title} />
      </Row>
      <Row even>
        <Button compact variant="secondary" title="View" onPress={onView} />
        <Button compact title="Accept" busy={busy} onPress={accept} />
      </Row>
    </Animated.View>
  );
}

/** Drops a card over any screen when a booking arrives. A later one waits its turn behind the one being read. */
export default function BookingAlert() {
  const navigation = useNavigation();
  const [arrivals, setArrivals] = useState([]);
  const request = useQuery(firstArrivedRequest, arrivals, useMe()?.id);
  const id = request?.id;
  const dismiss = useCallback(() => setArrivals((ids) => ids.slice(ids.indexOf(id) + 1)), [id]);

  useEffect(
    () =>
      phone.on("booking.requested", ({ appointment }) =>
        setArrivals((ids) => [...ids.slice(0, MOST_IN_LINE - 1), appointment.id]),
      ),
    [],
  );

  function view() {
    dismiss();
    navigation.navigate("Appointment", { id });
  }

  if (!request) return null;
  return (
    <Portal>
      <View style={styles.top}>
        <DroppedCard key={id} request={request} onView={view} onDone={dismiss} />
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
