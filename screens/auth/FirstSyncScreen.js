import { useEffect } from "react";
import { StyleSheet } from "react-native";

import AppointmentStatus from "../../components/AppointmentStatus.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import ProgressBar from "../../components/ProgressBar.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { useOnline, usePhoneState } from "../../hooks/usePhoneState.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { phone } from "../../store/phone.js";
import { colors, space } from "../../theme/index.js";
import { stopAll } from "../../utils/stopAll.js";

const TITLE = "Getting your business";

function SyncProgress() {
  const online = useOnline();
  const fetched = usePhoneState((state) => state.recordsFetched);
  const { data: size } = useServerQuery("/sync/size");
  // The size is an estimate, so the bar waits short of its end.
  const percent = size ? Math.min(99, Math.floor((100 * fetched) / size.records)) : 0;

  return (
    <Card style={styles.progress}>
      <Row>
        <Text variant="heading" style={styles.fill}>
          {online ? TITLE : "Connection needed"}
        </Text>
        {size && <Text variant="label" color={colors.pressed}>{`${percent}%`}</Text>}
      </Row>
      <ProgressBar label={TITLE} percent={percent} />
      <Text variant="caption">
        {online
          ? "Booking and checkout open when it is all here."
          : "This phone must fetch your business once. After that it works offline."}
      </Text>
    </Card>
  );
}

const glanceRow = ({ clientName, times, serviceName, staffName, status }) => (
  <ListRow
    card
    title={clientName}
    subtitle={`${times}\n${serviceName} with ${staffName}`}
    trailing={<AppointmentStatus status={status} />}
  />
);

/** Today is worded by the server and only for reading, so that no rule ever runs on half of the records. */
export default function FirstSyncScreen() {
  const online = useOnline();
  const { data: today, retry } = useServerQuery("/sync/today");
  useEffect(() => {
    return stopAll(["booking.requested", "appointment.updated"].map((event) => phone.on(event, retry)));
  }, [retry]);

  const mismatch = usePhoneState((state) => state.mismatch);
  const waysOn = (!online || mismatch) && (
    <>
      <Button title="Try again" onPress={phone.refresh} />
      <Button variant="plain" title="Sign out" onPress={phone.signOut} />
    </>
  );
  return (
    <Page root scroll={false} footer={waysOn}>
      <SyncProgress />
      {today && (
        <List
          items={today.appointments}
          renderItem={glanceRow}
          header={<Text variant="heading">{`Today, ${today.dayName}`}</Text>}
          empty={<EmptyState icon="calendar-outline" title="Nothing booked today" />}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: space.gutter, marginBottom: space.card },
  fill: { flex: 1 },
});
