import { useNavigation } from "@react-navigation/native";

import Avatar from "../../components/Avatar.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { describeWait, servicesWaitedFor, wishOf } from "../../domain/schedule/waitlist.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import { useFoundDays } from "./useFoundDays.js";
import { paramsOf } from "./wishParams.js";

export default function WaitingCard({ entry }) {
  const navigation = useNavigation();
  const business = useBusiness();
  const { name = "" } = useRecord("clients", entry.clientId) ?? {};
  const services = useQuery(servicesWaitedFor, entry);
  const wanted = useRecord("staff", entry.staffId);
  const wish = wishOf(entry);
  const { days, done } = useFoundDays(wish, 1);
  const first = days[0]?.times[0];
  const member = useRecord("staff", first?.parts[0].staffId);

  return (
    <Card role="group" aria-label={name}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        onPress={() => navigation.navigate("WaitlistEntry", { id: entry.id })}
      >
        <Text>
          {services} with {wanted?.name ?? "anyone"}
        </Text>
        <Text variant="caption">{describeWait(entry, business)}</Text>
        {entry.note && <Text variant="caption">“{entry.note}”</Text>}
      </ListRow>
      {first ? (
        <Notice tone="success" message={`${member.name} is free on ${formatDayAndTime(first.start, business)}`} />
      ) : (
        <Notice icon="hourglass-outline" message={done ? "Nothing is free yet" : "Looking…"} />
      )}
      <Row even>
        <Button
          compact
          variant={first ? "primary" : "secondary"}
          title="Book"
          onPress={() => navigation.navigate("FindTime", paramsOf({ ...wish, waiting: true }))}
        />
        <Button
          compact
          variant="secondary"
          title="Message"
          onPress={() => navigation.navigate("Thread", { clientId: entry.clientId })}
        />
      </Row>
    </Card>
  );
}
