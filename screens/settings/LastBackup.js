import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";

function adviceOn({ lastBackupAt, daily, overdue }) {
  if (overdue) return "Ask whoever runs your server to make one";
  if (!lastBackupAt) return "The first is due within minutes";
  return daily ? "Made every day" : "Made by whoever runs your server";
}

/** For an owner: when the server was last backed up. */
export default function LastBackup() {
  const business = useBusiness();
  const { data } = useServerQuery("/backups", {}, { enabled: useMay("manageBusiness") });
  if (!data) return null;
  const { lastBackupAt, overdue } = data;
  return (
    <RowGroup title="Last backup">
      <ListRow
        icon={overdue ? "warning-outline" : "server-outline"}
        tone={overdue ? "warning" : "brand"}
        title={lastBackupAt ? formatDayAndTime(lastBackupAt, business) : "None yet"}
        subtitle={adviceOn(data)}
      />
    </RowGroup>
  );
}
