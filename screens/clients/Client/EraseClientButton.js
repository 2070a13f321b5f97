import { toast } from "sonner-native";

import Button from "../../../components/Button.js";
import { tiesOf } from "../../../domain/clientRemoval/deleteClient.js";
import { countOf } from "../../../domain/core/words.js";
import { toIso } from "../../../domain/time/units.js";
import { useAction } from "../../../hooks/useAction.js";
import { confirm } from "../../../store/confirm.js";
import { phone } from "../../../store/phone.js";

function consequences({ upcoming, sessionsLeft }) {
  return [
    "For a client who asks to be forgotten. Their name, contacts, notes, photos, messages and review go for good. Sales stay, without a name.",
    upcoming.length > 0 && `This cancels ${countOf(upcoming.length, "upcoming appointment")}, and they are not told.`,
    sessionsLeft > 0 && `They lose ${countOf(sessionsLeft, "package session")}.`,
  ]
    .filter(Boolean)
    .join(" ");
}

export default function EraseClientButton({ client: { id, name }, onErased }) {
  const [erase, busy] = useAction(async () => {
    phone.preview("client.erase", { id });
    const message = consequences(phone.read(tiesOf, id, toIso(phone.now())));
    if (!(await confirm({ title: `Erase ${name}?`, message, confirmLabel: "Erase for good", danger: true }))) return;
    await phone.dispatchOnline([{ type: "client.erase", data: { id } }]);
    toast.success("Client erased");
    onErased();
  });
  return <Button variant="dangerPlain" title="Erase personal data" busy={busy} onPress={erase} />;
}
