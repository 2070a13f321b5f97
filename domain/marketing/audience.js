import { z } from "zod";

import { text, wholeNumber } from "../core/fields.js";
import { DAY, toIso, toMs } from "../time/units.js";

export const campaignAudience = z.discriminatedUnion(
  "type",
  [
    z.object({ type: z.literal("all") }),
    z.object({ type: z.literal("tag"), tag: text("The tag", 40) }),
    z.object({ type: z.literal("lastVisit"), days: wholeNumber("The number of days", 1, 3650) }),
  ],
  'The audience\'s type must be "all", "tag" or "lastVisit".',
);

export const addressOn = (channel, client) => (channel === "email" ? client.email : client.phone);

const filters = {
  all: () => () => true,
  tag: ({ tag }) => {
    const wanted = tag.toLowerCase();
    return ({ tags }) => tags.some((own) => own.toLowerCase() === wanted);
  },
  lastVisit: ({ days }, now) => {
    const cutOff = toIso(toMs(now) - days * DAY);
    return ({ lastVisitAt }) => Boolean(lastVisitAt) && lastVisitAt < cutOff;
  },
};

/** Whether a client is in a campaign's audience, has agreed to marketing and has an address on its channel. */
export function reaches({ channel, audience }, now) {
  const matches = filters[audience.type](audience, now);
  return (client) => client.marketingOptIn && !client.archived && addressOn(channel, client) && matches(client);
}

/** How many a campaign would reach; nobody while its audience is half typed. */
export function* countRecipients(db, { channel, audience }, now) {
  const { success, data } = campaignAudience.safeParse(audience);
  return success ? (yield* db.all("clients")).filter(reaches({ channel, audience: data }, now)).length : 0;
}

export function* tagsInUse(db) {
  const tags = new Set();
  for (const client of yield* db.all("clients")) for (const tag of client.tags) tags.add(tag);
  return [...tags].sort();
}

export function describeAudience({ type, tag, days }) {
  if (type === "tag") return `Tagged ${tag}`;
  return type === "all" ? "All clients" : `Last visit over ${days} days ago`;
}
