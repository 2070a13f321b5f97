import { useNavigation } from "@react-navigation/native";

import Button from "../../components/Button.js";
import ProposalSheet from "../booking/ProposalSheet.js";

/** For accepting a request or reopening an appointment. When its time has gone, it leads to another. */
export default function ConfirmingSheet({ entry, onClose, ...props }) {
  const navigation = useNavigation();
  const { id, status, clientId, serviceId, staffId } = entry;

  function chooseAnother() {
    onClose();
    if (status === "requested") navigation.navigate("Reschedule", { id });
    else navigation.navigate("NewAppointment", { serviceId, staffId, ...(clientId && { clientId }) });
  }

  return (
    <ProposalSheet
      icon={status === "requested" ? "checkmark" : "refresh-outline"}
      wayOut={<Button title="Choose another time or member" onPress={chooseAnother} />}
      onClose={onClose}
      {...props}
    />
  );
}
