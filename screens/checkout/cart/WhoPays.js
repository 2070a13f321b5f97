import { useState } from "react";
import { StyleSheet } from "react-native";

import Chip from "../../../components/Chip.js";
import Notice from "../../../components/Notice.js";
import OptionList from "../../../components/OptionList.js";
import Row from "../../../components/Row.js";
import Sheet from "../../../components/Sheet.js";
import { addAppointment, chooseClient } from "../../../domain/checkout/cart/edits.js";
import { appointmentsToAdd } from "../../../domain/checkout/cart/findCart.js";
import { formatDayAndTime, formatTime } from "../../../domain/time/format.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useIsCramped } from "../../../hooks/useIsCramped.js";
import { useNow } from "../../../hooks/useNow.js";
import { useQuery, useRecord } from "../../../hooks/useRecords.js";
import { phone } from "../../../store/phone.js";
import ClientStep from "../../booking/NewAppointment/ClientStep.js";

/** The client who pays, and other appointments that they can pay for. */
export default function WhoPays({ counter: { cart, edit } }) {
  const [sheet, setSheet] = useState(null);
  const business = useBusiness();
  const client = useRecord("clients", cart.clientId);
  const inCart = cart.lines.flatMap(({ appointmentId }) => appointmentId ?? []);
  const others = useQuery(appointmentsToAdd, inCart, useNow());
  const theirs = client && others.find(({ clientId }) => clientId === client.id);
  const isCramped = useIsCramped();
  const close = () => setSheet(null);

  function pick(change, ...args) {
    close();
    edit(change, ...args);
  }

  const include = (appointment) => pick(addAppointment, phone.newId(), appointment);

  return (
    <>
      <Row wrap={isCramped}>
        <Chip
          icon={client ? "person-outline" : "person-add-outline"}
          title={client?.name ?? "Add client"}
          label={client ? `Client, ${client.name}` : "Add client"}
          style={styles.client}
          onPress={() => setSheet("client")}
        />
        {others.length > 0 && (
          <Chip icon="calendar-outline" title="Add appointment" onPress={() => setSheet("visit")} />
        )}
      </Row>
      {theirs && (
        <Notice
          icon="calendar-outline"
          message={`Not paid yet: ${theirs.serviceName} at ${formatTime(theirs.start, business)} with ${theirs.staffName}`}
          action="Add"
          onPress={() => include(theirs)}
        />
      )}
      {sheet === "client" && (
        <Sheet title="Who is paying?" onClose={close}>
          <ClientStep onPick={(clientId) => pick(chooseClient, clientId)} />
        </Sheet>
      )}
      {sheet === "visit" && (
        <Sheet title="Add an appointment" message="Each keeps its own price and staff member." onClose={close}>
          <OptionList
            options={others.map(({ id, clientName, serviceName, staffName, start }) => ({
              value: id,
              title: `${clientName} · ${serviceName}`,
              subtitle: `${formatDayAndTime(start, business)} · ${staffName}`,
            }))}
            onChange={(id) => include(others.find((other) => other.id === id))}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  client: { flexShrink: 1 },
});
