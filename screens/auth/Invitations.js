import ListRow from "../../components/ListRow.js";
import Pill from "../../components/Pill.js";
import RowGroup from "../../components/RowGroup.js";
import { ROLE_NAMES } from "../../domain/core/capabilities.js";
import { useAction } from "../../hooks/useAction.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";

/** The businesses that have invited this user, if any. `watchEvery` keeps asking, for someone who is waiting for one. */
export default function Invitations({ onJoin, watchEvery }) {
  const { data } = useServerQuery("/auth/invitations", {}, { refetchInterval: watchEvery });
  const [join] = useAction(onJoin);
  return (
    <RowGroup title="You are invited">
      {data?.invitations.map((invitation) => (
        <ListRow
          key={invitation.businessId}
          icon="mail-open-outline"
          title={invitation.businessName}
          subtitle={`As ${invitation.name} · ${ROLE_NAMES[invitation.role]}`}
          trailing={<Pill title="Join" />}
          onPress={() => join(invitation)}
        />
      ))}
    </RowGroup>
  );
}
