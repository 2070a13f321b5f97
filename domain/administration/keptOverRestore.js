import { lastSaleNumber } from "../checkout/sale/saleNumbers.js";
import { eraseClient } from "../clientRemoval/deleteClient.js";
import { mergeClients } from "../clientRemoval/mergeClients.js";
import { newClientDefaults } from "../clients/clientChanges.js";
import { currentClientId } from "../clients/formerClients.js";
import { linkVersionOf, withLinksWithdrawn } from "../marketing/clientLinks.js";

// Each takes a record as a backup has it and as it `later` became, either of which may be null.

const CONSENT = ["marketingOptIn", "unsubscribedAt", "unsubscribedFrom"];
const CONTACT = ["email", "phone", "phoneExtension", "contactReplacedAt"];

const pick = (record = {}, fields) =>
  Object.fromEntries(Object.entries(record).filter(([field]) => fields.includes(field)));

const KEEPERS = {
  *staff(ctx, stored, later) {
    const known = (yield* ctx.all("services")).map(({ id }) => id);
    ctx.put("staff", { ...later, serviceIds: later.serviceIds?.filter((id) => known.includes(id)) ?? null });
  },

  *formerClients(ctx, stored, later) {
    const client = yield* ctx.get("clients", later.id);
    const intoId = yield* currentClientId(ctx, later.mergedInto);
    // They have since been merged the other way round.
    if (intoId === later.id) return;
    const isErased = later.erasedAt || (yield* ctx.get("formerClients", intoId))?.erasedAt;
    if (client && isErased) yield* eraseClient(ctx, later.id);
    else if (client) {
      // Merged into a client that the backup lacks, they take that id.
      if (!(yield* ctx.get("clients", intoId))) ctx.put("clients", blankTwin(client, intoId));
      yield* mergeClients(ctx, later.id, intoId);
    }
    ctx.put("formerClients", { ...later, ...(intoId && { mergedInto: intoId }) });
  },

  unsubscribes: (ctx, stored, later) => void ctx.put("unsubscribes", later),

  clients(ctx, stored, later) {
    if (!stored) return;
    // A deleted client comes back, but not their links.
    const kept = later ?? withLinksWithdrawn(stored);
    const fields = [...CONSENT, ...CONTACT];
    const stamps = { ...stored.stamps, ...pick(kept.stamps, fields) };
    const linkVersion = Math.max(linkVersionOf(stored), linkVersionOf(kept));
    ctx.put("clients", { ...stored, ...pick(kept, fields), stamps, linkVersion });
  },

  campaigns(ctx, stored, later) {
    if (later) ctx.put("campaigns", later);
    else if (stored) ctx.put("campaigns", { ...stored, state: "draft", sendAt: null });
  },

  messages(ctx, stored, later) {
    if (stored && later) ctx.put("messages", { ...stored, ...pick(later, ["state", "delivery"]) });
  },

  // The numbers of lost sales stay free for when they are returned.
  *saleCounters(ctx, stored, later) {
    if (later.last > (yield* lastSaleNumber(ctx))) ctx.put("saleCounters", later);
  },
};

const blankTwin = ({ name, createdAt }, id) => ({ ...newClientDefaults, id, name, createdAt, stamps: {} });

export const KEPT_KINDS = Object.keys(KEEPERS);

/** Keeps, in a backup that is being restored, what must not be undone of a record that changed after it. */
export function* keepLater(ctx, kind, id, later) {
  yield* KEEPERS[kind](ctx, yield* ctx.get(kind, id), later) ?? [];
}
