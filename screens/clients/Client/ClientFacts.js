import ListRow from "../../../components/ListRow.js";
import RowGroup from "../../../components/RowGroup.js";
import { priceListOf } from "../../../domain/clients/customPrice.js";
import { formatPhoneNumber } from "../../../domain/clients/phoneNumber.js";
import { countOf } from "../../../domain/core/words.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useMay } from "../../../hooks/usePhoneState.js";
import { useQuery, useRecordsBy } from "../../../hooks/useRecords.js";
import { useCall } from "../useCall.js";

export default function ClientFacts({ client, onEdit, onOpenPrices }) {
  const { id, phone, email, marketingOptIn, rebookAfterDays } = client;
  const business = useBusiness();
  const money = useMoney();
  const call = useCall(phone);
  const setsPrices = useMay("setPrices");
  const prices = useQuery(priceListOf, id).filter(({ custom }) => custom);
  const packages = useRecordsBy("clientPackages", "clientId", id).filter(({ remaining }) => remaining > 0);

  return (
    <>
      <RowGroup>
        {phone && (
          <ListRow icon="call-outline" title={formatPhoneNumber(phone, business)} value="Call" onPress={call} />
        )}
        {email && <ListRow icon="mail-outline" title={email} />}
        {!phone && !email && (
          <ListRow
            icon="call-outline"
            title="Add a phone or email"
            subtitle="Needed for reminders and messages"
            onPress={onEdit}
          />
        )}
        <ListRow
          icon="megaphone-outline"
          title={marketingOptIn ? "Agrees to marketing" : "No marketing"}
          subtitle={rebookAfterDays && `Due to rebook ${countOf(rebookAfterDays, "day")} after a visit`}
        />
        {packages.map((held) => (
          <ListRow
            key={held.id}
            icon="albums-outline"
            title={held.name}
            subtitle={`${countOf(held.remaining, "session")} left`}
          />
        ))}
      </RowGroup>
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
    </>
  );
}
