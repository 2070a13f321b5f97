import { clash } from "../../domain/core/refusal.js";
import { countOf } from "../../domain/core/words.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { leaveBusiness } from "../../store/signIn.js";

/** How many changes the server still lacks, after one more try if it can be reached. */
async function countUnsent() {
  const count = () => phone.state.getState().queue.filter(({ clock }) => !clock).length;
  if (count() && phone.state.getState().online) await phone.sync();
  return count();
}

export async function askToSignOut() {
  const unsent = await countUnsent();
  const warning = {
    title: `${countOf(unsent, "change")} not sent yet`,
    message: "Your team will not see what is unsent, cash sales included, until you sign in on this phone again.",
    confirmLabel: "Sign out anyway",
    cancelLabel: "Stay signed in",
    danger: true,
  };
  if (!unsent || (await confirm(warning))) await phone.signOut();
}

export async function askToLeave(business) {
  const unsent = await countUnsent();
  if (unsent) {
    throw clash("unsent", `${countOf(unsent, "change")} would be lost. Reconnect, or settle Needs attention, first.`);
  }
  const question = {
    title: `Leave ${business.name}?`,
    message: "You lose access to its schedule and clients at once. Only an owner can let you back in.",
    confirmLabel: "Leave",
    danger: true,
  };
  if (await confirm(question)) await leaveBusiness();
}
