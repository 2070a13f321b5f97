import Avatar from "../../components/Avatar.js";
import Button from "../../components/Button.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import Pill from "../../components/Pill.js";
import RowGroup from "../../components/RowGroup.js";
import { byName, takesAppointments } from "../../domain/business/queries.js";
import { ROLE_NAMES } from "../../domain/core/capabilities.js";
import { dotted } from "../../domain/core/words.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useRecords } from "../../hooks/useRecords.js";
import ToMoveNotice from "../schedule/ToMoveNotice.js";

// Staff are sent no colleague's rate.
const summaryOf = ({ role, commissionPct, hours, rota, bookable }) =>
  dotted(
    ROLE_NAMES[role],
    commissionPct > 0 && `${commissionPct}% commission`,
    rota ? `${rota.weeks.length}-week rota` : hours && "own hours",
    !takesAppointments({ bookable }) && "no appointments",
  );

const isInvited = ({ active, email, userId }) => active && email && !userId;

export default function TeamScreen({ navigation }) {
  const mayEdit = useMay("manageBusiness");
  const team = [...useRecords("staff")].sort(byName);

  const rowOf = (member) => (
    <ListRow
      key={member.id}
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={summaryOf(member)}
      trailing={isInvited(member) ? <Pill tone="warning" title="Invited" /> : undefined}
      onPress={mayEdit ? () => navigation.navigate("StaffForm", { id: member.id }) : null}
    />
  );

  return (
    <Page
      title="Staff"
      footer={
        mayEdit && <Button icon="add" title="New staff member" onPress={() => navigation.navigate("StaffForm")} />
      }
    >
      <ToMoveNotice />
      <RowGroup>{team.filter(({ active }) => active).map(rowOf)}</RowGroup>
      {mayEdit && <RowGroup title="Former staff">{team.filter(({ active }) => !active).map(rowOf)}</RowGroup>}
    </Page>
  );
}
