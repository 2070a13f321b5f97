import GroupTitle from "../../components/GroupTitle.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import ChannelCard from "./ChannelCard.js";
import { CHANNEL_LOOKS } from "./channelLooks.js";
import { describeScore } from "./describeScore.js";

export default function PresenceScreen({ navigation }) {
  const business = useBusiness();
  return (
    <Page title="Web presence">
      <RowGroup>
        <ListRow
          icon="create-outline"
          title="Profile"
          subtitle="Description, photos and the services shown"
          onPress={() => navigation.navigate("Listing")}
        />
        <ListRow
          icon="star-outline"
          title="Reviews"
          subtitle={describeScore(business)}
          onPress={() => navigation.navigate("ClientReviews")}
        />
      </RowGroup>
      <GroupTitle>Booking links</GroupTitle>
      {Object.keys(CHANNEL_LOOKS).map((source) => (
        <ChannelCard key={source} source={source} />
      ))}
    </Page>
  );
}
