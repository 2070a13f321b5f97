import { unreadMessages } from "../domain/messages/queries.js";
import { useMe } from "../hooks/useBusiness.js";
import { useQuery } from "../hooks/useRecords.js";

const ICONS = { Schedule: "calendar", Checkout: "cart", Clients: "people", Messages: "chatbubble", More: "grid" };

/** What the bottom bar or the rail shows for each of its destinations. */
export function useSlots(names, current) {
  const counts = { Messages: useQuery(unreadMessages, useMe().id) };
  return names.map((name) => ({
    name,
    selected: name === current,
    icon: name === current ? ICONS[name] : `${ICONS[name]}-outline`,
    count: counts[name],
    label: counts[name] ? `${name}, ${counts[name]} unread` : name,
  }));
}
