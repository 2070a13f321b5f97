import { worksAlone } from "../../domain/administration/giveUpBusiness.js";
import { clash } from "../../domain/core/refusal.js";
import { countOf } from "../../domain/core/words.js";
import { UNSENT_RECEIPTS } from "../../store/checkout/createReceiptSender.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import { joinBusiness, leaveBusiness } from "../../store/signIn.js";

function describeUnsent() {
  const changes = phone.state.getState().queue.filter(({ clock }) => !clock).length;
  const receipts = (phone.state.getState().local[UNSENT_RECEIPTS] ?? []).filter(({ error }) => !error).length;
  return [changes && countOf(changes, "change"), receipts && countOf(receipts, "receipt")]
    .filter(Boolean)
    .join(" and ");
}

/** What the server still lacks, in words, after one more try if it can be reached. */
async function stillUnsent() {
  if (describeUnsent() && phone.state.getState().online) await phone.sync();
  return describeUnsent();
}

async function confirmLeaving(question) {
  const unsent = await stillUnsent();
  if (unsent) throw clash("unsent", `${unsent} would be lost. Reconnect, or settle Needs attention, first.`);
  return confirm({ ...question, danger: true });
}

export async function askToSignOut() {
  const unsent = await stillUnsent();
  const warning = {
    title: `${unsent} not sent yet`,
    message: "Nobody gets what is unsent, cash sales included, until you sign in on this phone again.",
    confirmLabel: "Sign out anyway",
    cancelLabel: "Stay signed in",
    danger: true,
  };
  if (!unsent || (await confirm(warning))) await phone.signOut();
}

const LEAVING = "You lose access to its schedule and clients at once. Only an owner can let you back in.";
const CLOSING = "It closes for good. Its upcoming appointments are cancelled, and its clients do not come with you.";

export async function askToLeave(business) {
  if (await confirmLeaving({ title: `Leave ${business.name}?`, message: LEAVING, confirmLabel: "Leave" })) {
    await leaveBusiness();
  }
}

export async function askToJoin({ businessId, businessName }, business) {
  const alone = phone.read(worksAlone, phone.state.getState().user.staffId);
  const [verb, message] = alone ? ["Give up", CLOSING] : ["Leave", LEAVING];
  const question = {
    title: `${verb} ${business.name} to join ${businessName}?`,
    message,
    confirmLabel: `${verb} and join`,
  };
  if (await confirmLeaving(question)) await joinBusiness(businessId, { leave: true });
}
