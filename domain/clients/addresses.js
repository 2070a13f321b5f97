import { contactOf } from "./contact.js";

/** The field of a client that holds their address on each channel. */
export const ADDRESS_FIELDS = { email: "email", sms: "phone" };

export const addressOn = (channel, client) => client[ADDRESS_FIELDS[channel]];

export const channelsOf = (client) => Object.keys(ADDRESS_FIELDS).filter((channel) => addressOn(channel, client));

/** Where a client's notices, and so their links, are sent. */
export const mainAddressOf = (client) => contactOf(client)?.to;

export const clientsAt = (db, channel, address) => db.find("clients", ADDRESS_FIELDS[channel], address);

/** The clients who have the email or the phone of `contact`. */
export function* clientsReachedAt(db, contact) {
  const found = new Map();
  for (const channel of channelsOf(contact)) {
    for (const client of yield* clientsAt(db, channel, addressOn(channel, contact))) found.set(client.id, client);
  }
  return [...found.values()];
}
