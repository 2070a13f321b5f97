import { z } from "zod";

import { addressOn } from "../clients/addresses.js";
import { tagKey } from "../clients/tags.js";
import { text, wholeNumber } from "../core/fields.js";
import { DAY, toIso, toMs } from "../time/units.js";
import { takesCampaigns } from "./consent.js";

export const campaignAudience = z.discriminatedUnion(
  "type",
  [
    z.object({ type: z.literal("all") }),
    z.object({ type: z.literal("tag"), tag: text("The tag", 40) }),
    z.object({ type: z.literal("lastVisit"), days: wholeNumber("The number of days", 1, 3650) }),
  ],
  'The audience\'s type must be "all", "tag" or "lastVisit".',
);

const filters = {
  all: () => () => true,
  tag:
    ({ tag }) =>
    (client) =>
      client.tags.map(tagKey).includes(tagKey(tag)),
  lastVisit: ({ days }, now) => {
    const cutOff = toIso(toMs(now) - days * DAY);
    return ({ lastVisitAt }) => Boolean(lastVisitAt) && lastVisitAt < cutOff;
  },
};

/** Whether a client is in a campaign's audience, has agreed to marketing and has an address on its channel. */
export function reaches({ channel, audience }, now) {
  const matches = filters[audience.type](audience, now);
  return (client) => takesCampaigns(client, channel) && matches(client);
}

/** How many addresses a campaign would reach; nobody while its audience is half typed. */
export function* countRecipients(db, { channel, audience }, now) {
  const { success, data } = campaignAudience.safeParse(audience);
  const clients = success ? (yield* db.all("clients")).filter(reaches({ channel, audience: data }, now)) : [];
  return new Set(clients.map((client) => addressOn(channel, client))).size;
}

export function describeAudience({ type, tag, days }) {
  if (type === "tag") return `Tagged ${tag}`;
  return type === "all" ? "All clients" : `Last visit over ${days} days ago`;
}
