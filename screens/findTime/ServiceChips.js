import { useState } from "react";

import Chip from "../../components/Chip.js";
import OptionList from "../../components/OptionList.js";
import Row from "../../components/Row.js";
import Sheet from "../../components/Sheet.js";
import { toggled } from "../../components/SwitchList.js";
import { activeServices, byName } from "../../domain/business/queries.js";
import { limits } from "../../domain/core/limits.js";
import { mostBookedServices } from "../../domain/schedule/findTime.js";
import { useQuery, useRecords } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";

const MOST_CHIPS = 7;

/** The services of a visit, in the order that they were tapped. The most booked are at hand, and a sheet has the rest. */
export default function ServiceChips({ value, onChange }) {
  const services = useQuery(activeServices);
  const hasMore = services.length > MOST_CHIPS;
  const [usualIds] = useState(() => phone.read(mostBookedServices, MOST_CHIPS - Number(hasMore), phone.now()));
  const atHand = useRecords("services")
    .filter(({ id }) => usualIds.includes(id) || value.includes(id))
    .sort(byName);
  const [browsing, setBrowsing] = useState(false);

  function toggle(id) {
    setBrowsing(false);
    onChange(toggled(value, id));
  }

  const isFull = value.length >= limits.servicesPerVisit;
  return (
    <Row wrap role="group" aria-label="Services">
      {atHand.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          title={value.length > 1 && value.includes(id) ? `${value.indexOf(id) + 1}. ${name}` : name}
          selected={value.includes(id)}
          disabled={isFull && !value.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
      {hasMore && (
        <Chip
          tone="brand"
          icon="add"
          title="More"
          label="More services"
          disabled={isFull}
          onPress={() => setBrowsing(true)}
        />
      )}
      {browsing && (
        <Sheet title="Add a service" onClose={() => setBrowsing(false)}>
          <OptionList
            options={services
              .filter(({ id }) => !value.includes(id))
              .map(({ id, name, category }) => ({ value: id, title: name, category }))}
            onChange={toggle}
          />
        </Sheet>
      )}
    </Row>
  );
}
