import { clientsAt } from "../../domain/clients/addresses.js";
import { isStopped } from "../../domain/marketing/campaigns.js";
import { hasUnsubscribed, takesCampaigns } from "../../domain/marketing/consent.js";

// By what a message is about. One about a client is a rebooking reminder or a review request.
const stillWants = {
  campaigns: (client, { channel }) => takesCampaigns(client, channel),
  clients: (client, { channel, aboutId }) => client.id === aboutId && !hasUnsubscribed(client, channel),
};

/** Asked at the moment of sending, since consent or the campaign may have ended, or the client been erased, while a row waited. */
export async function isUnwanted(records, row) {
  if (!row.recipient) return true;
  const wants = stillWants[row.aboutKind];
  if (!wants) return false;
  if (row.aboutKind === "campaigns" && (await records.read(row.businessId, isStopped, row.aboutId))) return true;
  const clients = await records.read(row.businessId, clientsAt, row.channel, row.recipient);
  return !clients.some((client) => wants(client, row));
}
