import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchRow from "../../components/SwitchRow.js";
import Text from "../../components/Text.js";
import { optionalKinds } from "../../domain/notifications/notificationChanges.js";
import { mayGetKind, wantsKind } from "../../domain/notifications/queries.js";
import { useAction } from "../../hooks/useAction.js";
import { useMe } from "../../hooks/useBusiness.js";
import { phone } from "../../store/phone.js";
import { notificationLooks } from "./notificationLooks.js";

export default function NotificationChoicesScreen() {
  const me = useMe();
  const offered = optionalKinds.filter((kind) => mayGetKind(me, kind));
  const [choose] = useAction((chosen, wanted) => {
    const mutedKinds = optionalKinds.filter((kind) => !(kind === chosen ? wanted : wantsKind(me, kind)));
    return phone.dispatch("notifications.choose", { mutedKinds });
  });

  return (
    <Page title="Notification choices">
      <RowGroup title="Tell me about">
        {offered.map((kind) => {
          const { choice, icon, tone } = notificationLooks[kind];
          return (
            <SwitchRow
              key={kind}
              title={choice}
              icon={icon}
              tone={tone}
              value={wantsKind(me, kind)}
              onChange={(wanted) => choose(kind, wanted)}
            />
          );
        })}
      </RowGroup>
      <Text variant="caption" center>
        These choices are yours alone. Notifications appear in the app, not on the lock screen. While nobody has the app
        open, news from clients is emailed.
      </Text>
    </Page>
  );
}
