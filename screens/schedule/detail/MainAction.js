import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useRecord } from "../../../hooks/useRecords.js";
import TellClient from "../../booking/TellClient.js";
import { useReview } from "../../booking/useProposal.js";
import CheckOutButton from "../../checkout/deposit/CheckOutButton.js";

function Answer({ entry, actions }) {
  const [tells, setTells] = useState(true);
  const { told } = useReview({ type: "appointment.setStatus", data: { id: entry.id, status: "confirmed" } });
  return (
    <>
      <TellClient told={told} value={tells} onChange={setTells} />
      <Row even>
        <Button variant="secondary" title="Decline" onPress={() => actions.cancel(entry, tells)} />
        <Button title="Accept" onPress={() => actions.accept(entry, tells)} />
      </Row>
    </>
  );
}

/** The next step for an appointment. */
export default function MainAction({ entry, client, actions }) {
  const navigation = useNavigation();
  const sale = useRecord("sales", entry.saleId ?? entry.refundedSaleId);
  const { id, status, staffId, serviceId } = entry;
  if (status === "requested") return <Answer entry={entry} actions={actions} />;

  if (status === "confirmed") return <CheckOutButton showsDue appointment={entry} />;

  const unpaid = !entry.saleId && status === "completed";
  const toPay = unpaid && !entry.refundedSaleId;
  const bookAgain = () =>
    navigation.navigate("NewAppointment", {
      staffId,
      serviceId,
      ...(client && { clientId: client.id }),
      ...(client && status === "completed" && { nextVisit: "yes", after: id }),
    });
  return (
    <>
      {unpaid && !toPay && <CheckOutButton compact variant="plain" title="Check out again" appointment={entry} />}
      <Row even>
        {sale && (
          <Button variant="secondary" title="View sale" onPress={() => navigation.navigate("Sale", { id: sale.id })} />
        )}
        <Button variant={toPay ? "secondary" : "primary"} title="Book again" onPress={bookAgain} />
        {toPay && <CheckOutButton appointment={entry} />}
      </Row>
    </>
  );
}
