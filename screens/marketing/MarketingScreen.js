import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import Pill from "../../components/Pill.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchRow from "../../components/SwitchRow.js";
import { describeAudience } from "../../domain/marketing/audience.js";
import { campaignsNewestFirst, progressOf } from "../../domain/marketing/campaigns.js";
import { isAutomated } from "../../domain/marketing/marketingChanges.js";
import { formatDay } from "../../domain/time/format.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import { SEND_CHANNELS, SEND_STATES } from "./sendLooks.js";

const AUTOMATIONS = {
  sendReminders: { icon: "alarm-outline", title: "Appointment reminder", subtitle: "24 hours before the start" },
  sendRebookings: {
    icon: "repeat-outline",
    title: "Rebooking reminder",
    subtitle: "After the days set on the client, unless they have booked",
  },
  askForReviews: {
    icon: "star-outline",
    title: "Review request",
    subtitle: "2 hours after a visit, until they leave one",
  },
};

export default function MarketingScreen({ navigation }) {
  const business = useBusiness();
  const campaigns = useQuery(campaignsNewestFirst);
  const [automate] = useAction((name, on) => phone.dispatch("automations.save", { [name]: on }));
  const footer = <Button title="New campaign" icon="add" onPress={() => navigation.navigate("Campaign")} />;

  return (
    <Page title="Marketing" footer={footer}>
      <RowGroup title="Automations">
        {Object.entries(AUTOMATIONS).map(([name, row]) => (
          <SwitchRow key={name} {...row} value={isAutomated(business, name)} onChange={(on) => automate(name, on)} />
        ))}
        <ListRow
          icon="paper-plane-outline"
          title="Emails and texts"
          subtitle="What has gone out, and what failed"
          onPress={() => navigation.navigate("SendLog")}
        />
      </RowGroup>
      <RowGroup title="Campaigns">
        {campaigns.map((campaign) => (
          <ListRow
            key={campaign.id}
            icon={SEND_CHANNELS[campaign.channel].icon}
            title={campaign.name}
            subtitle={campaign.sendAt ? formatDay(campaign.sendAt, business) : describeAudience(campaign.audience)}
            trailing={<Pill {...SEND_STATES[progressOf(campaign)]} />}
            onPress={() => navigation.navigate("Campaign", { id: campaign.id })}
          />
        ))}
      </RowGroup>
      {!campaigns.length && (
        <EmptyState
          icon="megaphone-outline"
          title="No campaigns yet"
          message="Send an offer to the clients who have agreed to hear from you."
        />
      )}
    </Page>
  );
}
