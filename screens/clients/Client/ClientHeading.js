import { StyleSheet, View } from "react-native";

import AmountRow from "../../../components/AmountRow.js";
import Avatar from "../../../components/Avatar.js";
import Card from "../../../components/Card.js";
import ClientAlert from "../../../components/ClientAlert.js";
import Pill from "../../../components/Pill.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { clientWithVisits } from "../../../domain/schedule/visits.js";
import { formatDay } from "../../../domain/time/format.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useIsCramped } from "../../../hooks/useIsCramped.js";
import { useQuery } from "../../../hooks/useRecords.js";
import { space } from "../../../theme/index.js";

export default function ClientHeading({ client }) {
  const { name, tags, archived, lastVisitAt, totalSpendCents } = client;
  const { visitCount, noShowCount } = useQuery(clientWithVisits, client.id) ?? client;
  const business = useBusiness();
  const money = useMoney();
  const isCramped = useIsCramped();
  return (
    <Card>
      <Row style={styles.identity}>
        {!isCramped && <Avatar name={name} size={56} />}
        <View style={styles.words}>
          <Text variant="title">{name}</Text>
          {(archived || tags.length > 0) && (
            <Row wrap>
              {archived && <Pill title="Archived" tone="warning" icon="archive-outline" />}
              {[...new Set(tags)].map((tag) => (
                <Pill key={tag} title={tag} />
              ))}
            </Row>
          )}
        </View>
      </Row>
      <ClientAlert client={client} />
      <AmountRow
        label="Last visit"
        value={lastVisitAt ? formatDay(lastVisitAt, business, "D MMMM YYYY") : "None yet"}
      />
      {visitCount > 0 && <AmountRow label="Visits" value={String(visitCount)} />}
      {noShowCount > 0 && <AmountRow label="No-shows" value={String(noShowCount)} />}
      <AmountRow strong label="Total spend" value={money(totalSpendCents)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { gap: space.between },
  words: { flex: 1, gap: space.tight },
});
