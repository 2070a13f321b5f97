import { sum } from "../domain/money/arithmetic.js";
import { useQuery } from "../hooks/useRecords.js";

const ICONS = { Schedule: "calendar", Checkout: "cart", Clients: "people", Messages: "chatbubble", More: "grid" };

function* unreadMessages(db) {
  return sum(yield* db.all("messageThreads"), (thread) => thread.unreadCount);
}

/** What the bottom bar or the rail shows for each of its destinations. */
export function useSlots(names, current) {
  const counts = { Messages: useQuery(unreadMessages) };
  return names.map((name) => ({
    name,
    selected: name === current,
    icon: name === current ? ICONS[name] : `${ICONS[name]}-outline`,
    count: counts[name],
    label: counts[name] ? `${name}, ${counts[name]} unread` : name,
  }));
}
