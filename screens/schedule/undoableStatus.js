import { toast } from "sonner-native";

import { takingStatus } from "../../domain/schedule/statusChanges.js";
import { offerUndo } from "../../hooks/offerUndo.js";
import { phone } from "../../store/phone.js";

/** Cancels, completes or marks a no-show, and says so on a toast whose Undo brings back all that it changed. */
export async function setStatusWithUndo(data, done) {
  const changed = phone.read(takingStatus, data);
  await phone.dispatch("appointment.setStatus", data);
  if (!changed.length) return;
  const [id, ...withIds] = changed.map((appointment) => appointment.id);
  offerUndo(withIds.length ? `${done}, with ${withIds.length} more` : done, async () => {
    await phone.dispatch("appointment.reinstate", { id, withIds, asRequest: true });
    toast.success("Undone");
  });
}
