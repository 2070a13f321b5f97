import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import ExportButton from "../../components/ExportButton.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import { byCategory, byName } from "../../domain/business/queries.js";
import { dotted } from "../../domain/core/words.js";
import { formatDuration } from "../../domain/time/format.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useRecords } from "../../hooks/useRecords.js";

const timingOf = ({ durationMin, gapMin, bufferMin }) =>
  dotted(formatDuration(durationMin), gapMin && `${gapMin} min gap`, bufferMin && `${bufferMin} min clean-up`);

export default function ServiceListScreen({ navigation }) {
  const money = useMoney();
  const mayEdit = useMay("manageBusiness");
  const services = [...useRecords("services")].sort(byName);

  const rowOf = (service) => (
    <ListRow
      key={service.id}
      icon="cut-outline"
      title={service.name}
      subtitle={timingOf(service)}
      value={money(service.priceCents)}
      onPress={mayEdit ? () => navigation.navigate("ServiceForm", { id: service.id }) : null}
    />
  );

  return (
    <Page
      title="Services"
      action={<ExportButton kind="services" />}
      footer={mayEdit && <Button icon="add" title="New service" onPress={() => navigation.navigate("ServiceForm")} />}
    >
      {byCategory(services.filter(({ active }) => active)).map(({ category, title, items }) => (
        <RowGroup key={category} title={title}>
          {items.map(rowOf)}
        </RowGroup>
      ))}
      <RowGroup title="No longer offered">{services.filter(({ active }) => !active).map(rowOf)}</RowGroup>
      {services.length === 0 && (
        <EmptyState icon="cut-outline" title="No services yet" message="An appointment needs a service." />
      )}
    </Page>
  );
}
