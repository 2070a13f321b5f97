import { alphabetically, inSequence } from "../core/order.js";

export const byName = (a, b) => alphabetically(a.name, b.name);

const byJoining = (a, b) => inSequence(a.createdAt, b.createdAt) || byName(a, b);

/** The active members, longest-serving first. */
export function* activeStaff(db) {
  return (yield* db.all("staff")).filter((member) => member.active).sort(byJoining);
}

export const takesAppointments = (member) => member.bookable !== false;

/** The active members who take appointments. */
export function* bookableStaff(db) {
  return (yield* activeStaff(db)).filter(takesAppointments);
}

export function* activeServices(db) {
  return (yield* db.all("services")).filter((service) => service.active).sort(byName);
}

/** Whether clients see a service on the booking pages. */
export const isShownOnline = (service) => service.active && service.listed !== false;

/** Items in their own order under each category, as `{ category, title, items }`. Those with none come last. */
export function byCategory(items, serviceOf = (item) => item) {
  const categoryOf = (item) => serviceOf(item).category ?? null;
  return [...new Set(items.map(categoryOf))]
    .sort((a, b) => (a && b ? alphabetically(a, b) : Number(!a) - Number(!b)))
    .map((category, index) => ({
      category,
      title: category ?? (index > 0 ? "Other" : null),
      items: items.filter((item) => categoryOf(item) === category),
    }));
}
