import Button from "../../components/Button.js";
import Page from "../../components/Page.js";
import Text from "../../components/Text.js";
import { describeWeek } from "../../domain/business/hours.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useHasTeam, useMe } from "../../hooks/useBusiness.js";
import Invitations from "../auth/Invitations.js";
import { HELP, OFFERS, rosterLink, THIS_PHONE, WAITLIST } from "./destinations.js";
import { askToJoin, askToLeave } from "./exits.js";
import LastBackup from "./LastBackup.js";
import LinkGroup from "./LinkGroup.js";

const YOURS = [
  { screen: "NotificationChoices", icon: "notifications-outline", title: "Notification choices" },
  { screen: "Passkeys", icon: "key-outline", title: "Passkeys", subtitle: "Sign in without an emailed code" },
];

const linksOf = (business) => [
  { screen: "BusinessDetails", icon: "storefront-outline", title: "Business details", subtitle: business.name },
  {
    screen: "OpeningHours",
    icon: "time-outline",
    title: "Opening hours",
    subtitle: describeWeek(business.hours, business),
  },
  { screen: "Tax", icon: "calculator-outline", title: "Sales tax", subtitle: `${business.taxRatePct}%` },
];

const TEAM = { screen: "Team", icon: "people-outline", title: "Staff", subtitle: "Roles, commission, hours" };

const bookingOptions = (hasTeam) => [
  {
    screen: "BookingPolicy",
    icon: "globe-outline",
    title: "Online booking",
    subtitle: "Notice, cancelling, accepting",
    needs: "manageBusiness",
  },
  rosterLink(hasTeam),
  { ...WAITLIST, subtitle: "Clients hoping for a time to free up" },
  {
    screen: "Rooms",
    icon: "bed-outline",
    title: "Rooms and equipment",
    subtitle: "For services that need one free",
    needs: "manageBusiness",
  },
];

export default function SettingsScreen() {
  const business = useBusiness();
  const me = useMe();
  const hasTeam = useHasTeam();
  const [leave, leaving] = useAction(() => askToLeave(business));

  return (
    <Page title="Settings">
      <Invitations onJoin={(invitation) => askToJoin(invitation, business)} />
      <LinkGroup
        title="Business"
        links={[...linksOf(business).map((link) => ({ ...link, needs: "manageBusiness", readable: true })), TEAM]}
      />
      <LinkGroup title="What you sell" links={OFFERS} />
      <LinkGroup title="Booking options" links={bookingOptions(hasTeam)} />
      <LinkGroup title="You and this phone" links={[...YOURS, ...THIS_PHONE]} />
      <LastBackup />
      <LinkGroup title="Help" links={HELP} />
      <Text variant="caption" center>
        Signed in as {me.email}
      </Text>
      <Button variant="dangerPlain" title="Leave this business" busy={leaving} onPress={leave} />
    </Page>
  );
}
