import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import AmountRow from "../../components/AmountRow.js";
import Avatar from "../../components/Avatar.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import Text from "../../components/Text.js";
import { countOf } from "../../domain/core/words.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { colors } from "../../theme/index.js";
import RevenueBars from "./RevenueBars.js";
import { sessionWords } from "./sessionWords.js";
import SourceShares from "./SourceShares.js";

const KIND_NAMES = {
  service: "Services",
  product: "Products",
  package: "Packages",
  custom: "Fees and other items",
  surcharge: "Card surcharges",
};

function Figure({ label, value, detail, children }) {
  return (
    <Card style={styles.figure}>
      <Text variant="captionStrong" color={colors.secondary}>
        {label}
      </Text>
      <Text variant="amount" color={colors.pressed}>
        {value}
      </Text>
      {children}
      <Text variant="caption">{detail}</Text>
    </Card>
  );
}

function Ranking({ title, people, onPress }) {
  const money = useMoney();
  return (
    <RowGroup title={title}>
      {people.map(({ clientId, staffId, name, cents, ...work }) => (
        <ListRow
          key={clientId ?? staffId}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={sessionWords(work, money)}
          value={money(cents)}
          onPress={onPress && (() => onPress(clientId))}
        />
      ))}
    </RowGroup>
  );
}

export default function ReportCards({ report }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { revenueByKind, revenueByService, bookingsBySource, practiceCents } = report;
  const kinds = Object.keys(KIND_NAMES).filter((kind) => revenueByKind[kind]);

  return (
    <>
      <Figure
        label="Revenue"
        value={money(report.revenueCents)}
        detail="After discounts and refunds. No tax, tips, gift card sales or deposits."
      >
        {kinds.length > 1 &&
          kinds.map((kind) => <AmountRow key={kind} label={KIND_NAMES[kind]} value={money(revenueByKind[kind])} />)}
      </Figure>
      {practiceCents > 0 && <Notice message={`${money(practiceCents)} of practice sales is not counted.`} />}
      <Row even>
        <Figure label="Appointments" value={report.appointments} detail={`and ${report.cancelled} cancelled`} />
        <Figure label="No-show rate" value={`${report.noShowRatePct}%`} detail={countOf(report.noShows, "no-show")} />
      </Row>
      <Card title="Revenue by service">
        <RevenueBars services={revenueByService} />
        {revenueByService.length === 0 && <Text variant="caption">No service was paid for in this period.</Text>}
      </Card>
      <Card title="Bookings by source">
        {bookingsBySource.length > 0 ? (
          <SourceShares sources={bookingsBySource} />
        ) : (
          <Text variant="caption">Nothing was booked for this period.</Text>
        )}
      </Card>
      <Ranking title="Top clients" people={report.topClients} onPress={(id) => navigation.navigate("Client", { id })} />
      <Ranking title="Top staff" people={report.topStaff} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, gap: 2 },
});
