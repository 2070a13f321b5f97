import Notice from "../../components/Notice.js";
import { phoneOf } from "../../domain/clients/phoneNumber.js";
import { contactToAdopt } from "../../domain/presence/bookingClient.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { confirm } from "../../store/confirm.js";
import { editClient } from "../../store/editClient.js";

/** Offers the email or phone that a client typed when booking, where it is not the one on their record. */
export default function TypedContactNotice({ clientId }) {
  const business = useBusiness();
  const typed = useQuery(contactToAdopt, clientId);
  const fields = { email: typed?.email, phone: typed?.phone && phoneOf(typed, business) };
  const contact = Object.values(fields).filter(Boolean).join(" and ");
  const [adopt] = useAction(async () => {
    const question = {
      title: `Use ${contact}?`,
      message: "Anyone can type this when booking, so check with the client. It replaces the one on their record.",
      confirmLabel: "Use it",
      icon: "swap-horizontal-outline",
    };
    if (await confirm(question)) await editClient({ id: clientId, ...fields });
  });
  return <Notice message={contact && `They gave ${contact} when booking.`} action="Use it" onPress={adopt} />;
}
