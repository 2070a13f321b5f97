import { useNavigation } from "@react-navigation/native";

import Button from "../../components/Button.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Pill from "../../components/Pill.js";
import RowGroup from "../../components/RowGroup.js";
import { countOf } from "../../domain/core/words.js";
import { describeAudience } from "../../domain/marketing/audience.js";
import { progressOf } from "../../domain/marketing/campaigns.js";
import { formatDay } from "../../domain/time/format.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import CampaignPreview from "./CampaignPreview.js";
import { SEND_CHANNELS, SEND_STATES } from "./sendLooks.js";

const STOP_QUESTION = {
  title: "Stop this campaign?",
  message: "Clients who have not had it yet will not get it. It cannot be resumed.",
  confirmLabel: "Stop campaign",
  cancelLabel: "Keep sending",
  icon: "stop-circle-outline",
  danger: true,
};

export default function CampaignReport({ campaign }) {
  const navigation = useNavigation();
  const business = useBusiness();
  const { id, name, channel, audience, startedAt, recipients, results = {}, error } = campaign;
  const [stop, stopping] = useAction(async () => {
    if (await confirm(STOP_QUESTION)) await phone.dispatchOnline([{ type: "campaign.stop", data: { id } }]);
  });
  const showFailures = () => navigation.navigate("SendLog", { failedIn: id });
  const footer =
    progressOf(campaign) === "sending" ? (
      <Button title="Stop sending" variant="danger" busy={stopping} onPress={stop} />
    ) : (
      <Button title="Use again" variant="secondary" onPress={() => navigation.push("Campaign", { copyOf: id })} />
    );

  return (
    <Page title="Campaign" footer={footer}>
      <Notice tone="danger" message={error} />
      <RowGroup>
        <ListRow
          icon={SEND_CHANNELS[channel].icon}
          title={name}
          subtitle={formatDay(startedAt, business)}
          trailing={<Pill {...SEND_STATES[progressOf(campaign)]} />}
        />
        <ListRow icon="people-outline" title={describeAudience(audience)} value={countOf(recipients, "client")} />
        {Object.entries(results).map(
          ([state, count]) =>
            count > 0 && (
              <ListRow
                key={state}
                {...SEND_STATES[state]}
                value={String(count)}
                onPress={state === "failed" ? showFailures : undefined}
                subtitle={state === "failed" && "See who, and why"}
              />
            ),
        )}
      </RowGroup>
      <CampaignPreview campaign={campaign} />
    </Page>
  );
}
