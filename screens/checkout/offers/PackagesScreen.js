import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import List from "../../../components/List.js";
import ListRow from "../../../components/ListRow.js";
import Page from "../../../components/Page.js";
import { byName } from "../../../domain/business/queries.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useRecord, useRecords } from "../../../hooks/useRecords.js";

function PackageRow({ offer, onPress }) {
  const money = useMoney();
  const service = useRecord("services", offer.serviceId);
  return (
    <ListRow
      card
      icon="albums-outline"
      title={offer.name}
      subtitle={`${offer.sessions} × ${service?.name ?? "a service"}${offer.active ? "" : " · not on sale"}`}
      value={money(offer.priceCents)}
      onPress={onPress}
    />
  );
}

export default function PackagesScreen({ navigation }) {
  const packages = [...useRecords("packages")].sort(byName);
  return (
    <Page
      title="Packages"
      scroll={false}
      footer={<Button icon="add" title="New package" onPress={() => navigation.navigate("PackageForm")} />}
    >
      <List
        items={packages}
        empty={
          <EmptyState
            icon="albums-outline"
            title="No packages yet"
            message="Sell several sessions of a service at one price. Checkout counts them down."
          />
        }
        renderItem={(offer) => (
          <PackageRow offer={offer} onPress={() => navigation.navigate("PackageForm", { id: offer.id })} />
        )}
      />
    </Page>
  );
}
