import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import ListRow from "../../../components/ListRow.js";
import RowGroup from "../../../components/RowGroup.js";
import { creditStatement } from "../../../domain/checkout/sale/credit.js";
import { dotted } from "../../../domain/core/words.js";
import { holdsTime } from "../../../domain/schedule/heldTime.js";
import { formatDayAndTime } from "../../../domain/time/format.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useQuery } from "../../../hooks/useRecords.js";
import DepositSheet from "./DepositSheet.js";

/** On a client: what they have paid ahead, and the way to take more. */
export default function ClientCredit({ clientId }) {
  const navigation = useNavigation();
  const business = useBusiness();
  const money = useMoney();
  const { freeCents, deposits } = useQuery(creditStatement, clientId);
  const [taking, setTaking] = useState(false);
  const describe = (visit) => dotted(formatDayAndTime(visit.start, business), !holdsTime(visit) && "No longer booked");

  return (
    <>
      <RowGroup>
        {freeCents > 0 && (
          <ListRow
            icon="wallet-outline"
            tone="success"
            title="Credit"
            subtitle="Comes off at checkout"
            value={money(freeCents)}
          />
        )}
        {deposits.map(({ id, cents, appointment }) => (
          <ListRow
            key={id}
            icon="wallet-outline"
            tone="success"
            title="Deposit"
            subtitle={appointment ? describe(appointment) : "Held for an appointment"}
            value={money(cents)}
            onPress={appointment && (() => navigation.navigate("Appointment", { id }))}
          />
        ))}
        <ListRow icon="wallet-outline" title="Take a deposit" onPress={() => setTaking(true)} />
      </RowGroup>
      {taking && <DepositSheet depositFor={clientId} onClose={() => setTaking(false)} />}
    </>
  );
}
