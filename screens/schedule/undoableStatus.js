import { toast } from "sonner-native";

import { may } from "../../domain/core/capabilities.js";
import { doubleBookedWith } from "../../domain/schedule/conflicts.js";
import { takingStatus } from "../../domain/schedule/statusChanges.js";
import { toIso } from "../../domain/time/units.js";
import { offerUndo } from "../../hooks/offerUndo.js";
import { phone } from "../../store/phone.js";

/** Undo puts a double-booking back as it was, but over nothing that is booked meanwhile. */
function standingOverride(appointments) {
  if (!may(phone.state.getState(), "doubleBook")) return {};
  const overrideIds = phone.read(doubleBookedWith, appointments, toIso(phone.now()));
  return overrideIds.length ? { override: true, overrideIds } : {};
}

/** Cancels, completes or marks a no-show, and says so on a toast whose Undo brings back all that it changed. */
export async function setStatusWithUndo(data, done) {
  const changed = phone.read(takingStatus, data);
  const override = standingOverride(changed);
  await phone.dispatch("appointment.setStatus", data);
  if (!changed.length) return;
  const [id, ...withIds] = changed.map((appointment) => appointment.id);
  offerUndo(withIds.length ? `${done}, with ${withIds.length} more` : done, async () => {
    await phone.dispatch("appointment.reinstate", { id, withIds, asRequest: true, ...override });
    toast.success("Undone");
  });
}
