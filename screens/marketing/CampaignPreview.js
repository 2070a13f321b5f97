import { StyleSheet, View } from "react-native";

import Card from "../../components/Card.js";
import Text from "../../components/Text.js";
import { campaignText } from "../../domain/marketing/campaigns.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { colors, radii, space } from "../../theme/index.js";

export default function CampaignPreview({ campaign }) {
  const business = useBusiness();
  return (
    <Card title="What clients get">
      <View style={styles.message}>
        {campaign.channel === "email" && <Text variant="rowTitle">{campaign.name}</Text>}
        <Text>{campaignText(campaign, business, "(their own link)")}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.tight, padding: space.between, borderRadius: radii.field, backgroundColor: colors.tint },
});
