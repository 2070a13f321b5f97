import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import ListRow from "../../../components/ListRow.js";
import { roomAhead } from "../../../domain/checkout/cart/findCart.js";
import { holdsTime, isOpen } from "../../../domain/schedule/heldTime.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useQuery, useRecord } from "../../../hooks/useRecords.js";
import DepositSheet from "./DepositSheet.js";

/** On an appointment: its deposit or the fee that became of it, and the way to take one. */
export default function DepositRow({ appointmentId }) {
  const navigation = useNavigation();
  const money = useMoney();
  const appointment = useRecord("appointments", appointmentId);
  const room = useQuery(roomAhead, appointmentId).cents;
  const [taking, setTaking] = useState(false);
  if (!appointment) return null;

  const { depositCents, fee } = appointment;
  const take = isOpen(appointment) && room > 0 ? () => setTaking(true) : undefined;
  const row = { card: true, icon: "wallet-outline" };
  return (
    <>
      {fee && (
        <ListRow
          {...row}
          title="Deposit kept as a fee"
          value={money(fee.cents)}
          onPress={() => navigation.navigate("Sale", { id: fee.saleId })}
        />
      )}
      {depositCents > 0 && holdsTime(appointment) && (
        <ListRow
          {...row}
          tone="success"
          title={room ? "Deposit paid" : "Paid in advance"}
          subtitle={room ? `${money(room)} left to pay` : "Check out on the day"}
          value={money(depositCents)}
          onPress={take}
        />
      )}
      {!depositCents && take && <ListRow {...row} title="Take a deposit" onPress={take} />}
      {taking && <DepositSheet depositFor={appointmentId} mostCents={room} onClose={() => setTaking(false)} />}
    </>
  );
}
