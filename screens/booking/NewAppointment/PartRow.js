import { useState } from "react";

import Button from "../../../components/Button.js";
import ListRow from "../../../components/ListRow.js";
import Sheet from "../../../components/Sheet.js";
import Stepper from "../../../components/Stepper.js";
import { customPriceOf } from "../../../domain/clients/customPrice.js";
import { limits } from "../../../domain/core/limits.js";
import { dotted } from "../../../domain/core/words.js";
import { priceFor } from "../../../domain/schedule/prices.js";
import { formatDuration } from "../../../domain/time/format.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useQuery, useRecord } from "../../../hooks/useRecords.js";
import MemberChoice from "../MemberChoice.js";

const STEP = 5;

/** One service of the visit. Tapping it changes its member or length, or takes it out. */
export default function PartRow({ part: { service, staffId, minutes }, clientId, onChange, onRemove }) {
  const money = useMoney();
  const member = useRecord("staff", staffId);
  const priceCents = useQuery(priceFor, clientId, service, staffId);
  const custom = useQuery(customPriceOf, clientId, service.id);
  const [open, setOpen] = useState(false);
  const notes = [minutes > 0 && formatDuration(minutes), member.name, custom && "custom price"];

  return (
    <>
      <ListRow
        icon="cut-outline"
        accessibilityHint="Changes who does it and how long it takes"
        title={service.name}
        subtitle={dotted(...notes)}
        value={money(priceCents)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={service.name} onClose={() => setOpen(false)}>
          <MemberChoice serviceId={service.id} value={staffId} onChange={(chosen) => onChange({ staffId: chosen })} />
          <ListRow
            title="Length"
            trailing={
              <Stepper
                {...{ label: "length", min: STEP, max: limits.serviceMinutes, step: STEP, format: formatDuration }}
                value={Math.max(0, minutes)}
                onChange={(chosen) => onChange({ minutes: chosen })}
              />
            }
          />
          <Button title="Done" onPress={() => setOpen(false)} />
          <Button title="Remove this service" variant="dangerPlain" onPress={onRemove} />
        </Sheet>
      )}
    </>
  );
}
