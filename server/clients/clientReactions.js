import { ADDRESS_FIELDS } from "../../domain/clients/addresses.js";
import { honourUnsubscribes } from "../../domain/marketing/consent.js";
import { threadIdOf } from "../../domain/messages/threads.js";
import { appointmentsAhead } from "../../domain/presence/ownAppointments.js";
import { DAY, toMs } from "../../domain/time/units.js";
import { tellClient } from "../notices/tellClient.js";

const CONTACT = Object.values(ADDRESS_FIELDS);
const CONVERSATION_LASTS = 14 * DAY;

const savedClients = (ctx) => ctx.writes.filter(({ kind, after }) => kind === "clients" && after);

/** A reaction: no edit, import or second record undoes an unsubscribe. */
export async function keepUnsubscribes({ ctx, run }) {
  for (const { before, after } of savedClients(ctx)) {
    const bearsOnConsent = [...CONTACT, "marketingOptIn"].some((field) => before?.[field] !== after[field]);
    if (bearsOnConsent) await run(honourUnsubscribes(ctx, after, before));
  }
}

function* needsLink(ctx, clientId) {
  const now = toMs(ctx.now);
  const thread = yield* ctx.get("messageThreads", threadIdOf(clientId));
  if (thread && now - toMs(thread.lastMessageAt) < CONVERSATION_LASTS) return true;
  return (yield* appointmentsAhead(ctx, clientId, now)).length > 0;
}

/** A reaction: links sent to a replaced address stop working, so a client who has a use for one gets another. */
export async function renewLinks(transaction) {
  const { ctx, run } = transaction;
  for (const { id, before, after } of savedClients(ctx)) {
    if (!CONTACT.some((field) => before?.[field] && before[field] !== after[field])) continue;
    const client = ctx.put("clients", { ...after, contactReplacedAt: ctx.now });
    if (!(await run(needsLink(ctx, id)))) continue;
    const { name } = await run(ctx.business());
    await tellClient(transaction, client, {
      subject: `${name} has updated your contact details`,
      invitation: "Your new link to your appointments and messages",
    });
  }
}

/** A reaction: an archived client who is booked is a client again. */
export async function restoreBookedClients({ ctx, run }) {
  for (const { kind, before, after } of ctx.writes) {
    if (kind !== "appointments" || !(after?.end > ctx.now) || after.status === "cancelled") continue;
    if (before?.clientId === after.clientId && before.status !== "cancelled") continue;
    const client = await run(ctx.get("clients", after.clientId));
    if (client?.archived) ctx.put("clients", { ...client, archived: false });
  }
}
