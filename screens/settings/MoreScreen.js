import Avatar from "../../components/Avatar.js";
import Button from "../../components/Button.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import { ROLE_NAMES } from "../../domain/core/capabilities.js";
import { countOf } from "../../domain/core/words.js";
import { lowStockCount } from "../../domain/inventory/queries.js";
import { stillWaiting } from "../../domain/schedule/waitlist.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useHasTeam, useMe } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useAttentionCount } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { HELP, OFFERS, rosterLink, THIS_PHONE, WAITLIST } from "./destinations.js";
import { askToSignOut } from "./exits.js";
import LinkGroup from "./LinkGroup.js";

const TAKINGS = [
  { screen: "Sales", icon: "receipt-outline", title: "Sales", subtitle: "Receipts and open sales" },
  {
    screen: "Till",
    icon: "cash-outline",
    title: "Till",
    subtitle: "Count the cash and close the day",
    needs: "runTill",
  },
  { screen: "Earnings", icon: "wallet-outline", title: "Earnings", subtitle: "Commission and tips" },
  {
    screen: "Books",
    icon: "book-outline",
    title: "Books",
    subtitle: "Totals and tax for your accountant",
    needs: "seeReports",
  },
  {
    screen: "Analytics",
    icon: "bar-chart-outline",
    title: "Analytics",
    subtitle: "How the business is doing",
    needs: "seeReports",
  },
];
const INVENTORY = { screen: "Inventory", icon: "cube-outline", title: "Inventory" };
const GROWTH = [
  { screen: "Marketing", icon: "megaphone-outline", title: "Marketing", needs: "market" },
  { screen: "Presence", icon: "globe-outline", title: "Web presence", needs: "market" },
];
const DATA = [
  { screen: "Import", icon: "download-outline", title: "Import", needs: "moveData" },
  { screen: "Export", icon: "share-outline", title: "Export", needs: "moveData" },
  { screen: "DuplicateClients", icon: "git-merge-outline", title: "Duplicate clients", needs: "moveData" },
];
const ATTENTION = { screen: "NeedsAttention", icon: "alert-circle-outline", title: "Needs attention" };

const flagged = (link, count, subtitle) => (count ? { ...link, tone: "warning", subtitle } : link);

export default function MoreScreen({ navigation }) {
  const business = useBusiness();
  const me = useMe();
  const hasTeam = useHasTeam();
  const low = useQuery(lowStockCount);
  const waiting = useQuery(stillWaiting, useToday()).length;
  const refused = useAttentionCount();
  const [signOut, signingOut] = useAction(askToSignOut);

  return (
    <Page root title="More">
      <ListRow
        card
        leading={<Avatar name={me.name} size={56} />}
        title="Settings"
        subtitle={`${me.name} · ${ROLE_NAMES[me.role]}\n${business.name}`}
        onPress={() => navigation.navigate("Settings")}
      />
      {refused > 0 && <LinkGroup links={[flagged(ATTENTION, refused, `${countOf(refused, "change")} not saved`)]} />}
      <LinkGroup title="Takings" links={TAKINGS} />
      <LinkGroup
        title="Schedule"
        links={[
          (hasTeam || waiting > 0) && { ...WAITLIST, subtitle: `${waiting || "Nobody"} waiting` },
          hasTeam && rosterLink(hasTeam),
        ].filter(Boolean)}
      />
      <LinkGroup title="What you sell" links={[flagged(INVENTORY, low, `${low} low in stock`), ...OFFERS]} />
      <LinkGroup title="Finding clients" links={GROWTH} />
      <LinkGroup title="This phone" links={refused ? THIS_PHONE : [...THIS_PHONE, ATTENTION]} />
      <LinkGroup title="Your data" links={DATA} />
      <LinkGroup title="Help" links={HELP} />
      <Button variant="secondary" icon="log-out-outline" title="Sign out" busy={signingOut} onPress={signOut} />
    </Page>
  );
}
