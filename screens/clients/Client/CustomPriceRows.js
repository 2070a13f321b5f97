import ListRow from "../../../components/ListRow.js";
import RowGroup from "../../../components/RowGroup.js";
import { priceListOf } from "../../../domain/clients/customPrice.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useMay } from "../../../hooks/usePhoneState.js";
import { useQuery } from "../../../hooks/useRecords.js";

export default function CustomPriceRows({ clientId, onOpenPrices }) {
  const money = useMoney();
  const setsPrices = useMay("setPrices");
  const prices = useQuery(priceListOf, clientId).filter(({ custom }) => custom);
  return (
    <RowGroup title="Custom prices">
      {prices.map(({ service, custom }) => (
        <ListRow
          key={service.id}
          title={service.name}
          subtitle={`Usually ${money(service.priceCents)}`}
          value={money(custom.priceCents)}
        />
      ))}
      {setsPrices && (
        <ListRow
          icon="pricetag-outline"
          title={prices.length ? "Edit custom prices" : "Set a custom price"}
          onPress={onOpenPrices}
        />
      )}
    </RowGroup>
  );
}
