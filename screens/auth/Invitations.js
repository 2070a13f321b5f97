import { StyleSheet } from "react-native";

import IconButton from "../../components/IconButton.js";
import ListRow from "../../components/ListRow.js";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { ROLE_NAMES } from "../../domain/core/capabilities.js";
import { useAction } from "../../hooks/useAction.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { confirm } from "../../store/confirm.js";
import { turnDownBusiness } from "../../store/signIn.js";

/** The businesses that have invited this user, if any. `watchEvery` keeps asking, for someone who is waiting for one. */
export default function Invitations({ onJoin, watchEvery }) {
  const { data, retry } = useServerQuery("/auth/invitations", {}, { refetchInterval: watchEvery });
  const [join] = useAction(onJoin);
  const [decline] = useAction(async ({ businessId, businessName }) => {
    const question = {
      title: `Decline the invitation to ${businessName}?`,
      message: "Its owner is told, and can invite you again.",
      confirmLabel: "Decline",
      danger: true,
    };
    if (!(await confirm(question))) return;
    await turnDownBusiness(businessId);
    retry();
  });
  return (
    <RowGroup title="You are invited">
      {data?.invitations.map((invitation) => (
        <Row key={invitation.businessId}>
          <ListRow
            icon="mail-open-outline"
            title={invitation.businessName}
            subtitle={`As ${invitation.name} · ${ROLE_NAMES[invitation.role]}`}
            trailing={<Pill title="Join" />}
            style={styles.invitation}
            onPress={() => join(invitation)}
          />
          <IconButton
            plain
            icon="close"
            label={`Decline ${invitation.businessName}`}
            onPress={() => decline(invitation)}
          />
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  invitation: { flex: 1 },
});
