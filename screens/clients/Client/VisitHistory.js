import { useNavigation } from "@react-navigation/native";

import AppointmentStatus from "../../../components/AppointmentStatus.js";
import Button from "../../../components/Button.js";
import ListRow from "../../../components/ListRow.js";
import Notice from "../../../components/Notice.js";
import RowGroup from "../../../components/RowGroup.js";
import Spinner from "../../../components/Spinner.js";
import Text from "../../../components/Text.js";
import { historyOf } from "../../../domain/clients/history.js";
import { limits } from "../../../domain/core/limits.js";
import { formatDay, formatTime } from "../../../domain/time/format.js";
import { toIso } from "../../../domain/time/units.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useNow } from "../../../hooks/useNow.js";
import { useOlderVisits } from "../../../hooks/useOlderVisits.js";
import { useOnline } from "../../../hooks/usePhoneState.js";
import { useQuery } from "../../../hooks/useRecords.js";

function routeOf({ id, onPhone, saleId }) {
  if (onPhone) return ["Appointment", { id }];
  return saleId ? ["Sale", { id: saleId }] : null;
}

function VisitRow({ visit }) {
  const navigation = useNavigation();
  const business = useBusiness();
  const route = routeOf(visit);
  return (
    <ListRow
      title={visit.serviceName}
      subtitle={`${formatDay(visit.start, business, "D MMM YYYY")}, ${formatTime(visit.start, business)} · ${visit.staffName}`}
      trailing={<AppointmentStatus status={visit.status} />}
      onPress={route && (() => navigation.navigate(...route))}
    >
      {visit.note ? <Text numberOfLines={3}>{visit.note}</Text> : null}
    </ListRow>
  );
}

function OlderVisitsControl({ older: { loading, error, fetchMore } }) {
  const online = useOnline();
  if (!online) return <Notice message={`Visits older than ${limits.historyDaysOnPhone} days need a connection.`} />;
  if (error) return <Notice tone="danger" message={error} action="Retry" onPress={fetchMore} />;
  return loading ? <Spinner /> : <Button variant="plain" title="Show older visits" onPress={fetchMore} />;
}

const rowOf = (visit) => <VisitRow key={visit.id} visit={visit} />;

export default function VisitHistory({ clientId }) {
  const older = useOlderVisits(clientId);
  const { ahead, past } = useQuery(historyOf, clientId, toIso(useNow()), older.appointments);
  return (
    <>
      <RowGroup title="Coming up">{ahead.map(rowOf)}</RowGroup>
      <RowGroup title="History">
        {past.map(rowOf)}
        {past.length === 0 && !older.more && <ListRow icon="time-outline" title="No past visits" />}
      </RowGroup>
      {older.more && <OlderVisitsControl older={older} />}
    </>
  );
}
