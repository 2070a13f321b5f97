import Button from "../../../components/Button.js";
import { tiesOf } from "../../../domain/clientRemoval/deleteClient.js";
import { countOf } from "../../../domain/core/words.js";
import { toIso } from "../../../domain/time/units.js";
import { useAction } from "../../../hooks/useAction.js";
import { useNow } from "../../../hooks/useNow.js";
import { useQuery } from "../../../hooks/useRecords.js";
import { confirm } from "../../../store/confirm.js";
import { phone } from "../../../store/phone.js";

/** Deletes a client, or archives one who has sales, or restores one who is archived. */
export default function RemoveClientButton({ client: { id, name, archived }, onRemoved }) {
  const { hasSales, upcoming } = useQuery(tiesOf, id, toIso(useNow()));

  const [restore] = useAction(() => phone.dispatch("client.save", { id, archived: false }));
  const [archive] = useAction(async () => {
    const message =
      "A client with sales cannot be deleted. They leave the list, and their history and appointments stay.";
    if (!(await confirm({ title: `Archive ${name}?`, message, confirmLabel: "Archive", icon: "archive-outline" })))
      return;
    await phone.dispatch("client.save", { id, archived: true });
    onRemoved();
  });
  const [remove] = useAction(async () => {
    const cancels = upcoming.length ? `This cancels ${countOf(upcoming.length, "upcoming appointment")}. ` : "";
    const message = `${cancels}Their notes, photos, messages and review are deleted for good.`;
    if (!(await confirm({ title: `Delete ${name}?`, message, confirmLabel: "Delete", danger: true }))) return;
    await phone.dispatch("client.delete", { id });
    onRemoved();
  });

  if (archived) return <Button variant="secondary" title="Restore client" onPress={restore} />;
  if (hasSales) return <Button variant="dangerPlain" title="Archive client" onPress={archive} />;
  return <Button variant="dangerPlain" title="Delete client" onPress={remove} />;
}
