import { useState } from "react";

import ListRow from "../../../components/ListRow.js";
import { roomAhead } from "../../../domain/checkout/cart/findCart.js";
import { useQuery } from "../../../hooks/useRecords.js";
import DepositSheet from "./DepositSheet.js";

/** For an open appointment with a client, until its whole price has been paid ahead. */
export default function TakeDeposit({ appointment: { id, depositCents } }) {
  const mostCents = useQuery(roomAhead, id).cents;
  const [taking, setTaking] = useState(false);
  if (!mostCents) return null;
  return (
    <>
      <ListRow
        card
        icon="wallet-outline"
        title={depositCents ? "Add to the deposit" : "Take a deposit"}
        onPress={() => setTaking(true)}
      />
      {taking && <DepositSheet depositFor={id} mostCents={mostCents} onClose={() => setTaking(false)} />}
    </>
  );
}
