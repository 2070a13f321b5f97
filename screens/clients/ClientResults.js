import { useDeferredValue } from "react";

import Avatar from "../../components/Avatar.js";
import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import { formatPhoneNumber } from "../../domain/clients/phoneNumber.js";
import { searchClients } from "../../domain/clients/search.js";
import { formatDay } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useGrowingLimit } from "../../hooks/useGrowingLimit.js";
import { useOpenedBeside } from "../../hooks/usePane.js";
import { useQuery } from "../../hooks/useRecords.js";

function summaryOf({ phone, phoneExtension, lastVisitAt }, business) {
  const visit = lastVisitAt ? `Last visit ${formatDay(lastVisitAt, business, "D MMM YYYY")}` : "No visits yet";
  return phone ? `${visit}\n${formatPhoneNumber(phone, business, phoneExtension)}` : visit;
}

/** The clients that match `search`, by last visit. More are found as the list is scrolled. */
export default function ClientResults({ search, archived = false, exceptId, empty, onPick }) {
  const business = useBusiness();
  const opened = useOpenedBeside("Client");
  const searched = useDeferredValue(search);
  const [limit, grow] = useGrowingLimit(searched);
  const clients = useQuery(searchClients, searched, { limit, archived });
  const noMatch = (
    <EmptyState icon="search-outline" title="No client matches" message="Try part of a name or number." />
  );

  return (
    <List
      items={exceptId ? clients.filter(({ id }) => id !== exceptId) : clients}
      onEndReached={() => grow(clients)}
      renderItem={(client) => (
        <ListRow
          card
          current={client.id === opened?.id}
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={summaryOf(client, business)}
          onPress={() => onPick(client.id)}
        />
      )}
      empty={searched.trim() ? noMatch : empty}
    />
  );
}
