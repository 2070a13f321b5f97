export const byName = (a, b) => a.name.localeCompare(b.name);

const byJoining = (a, b) => a.createdAt.localeCompare(b.createdAt) || byName(a, b);

/** The active members, longest-serving first. */
export function* activeStaff(db) {
  return (yield* db.all("staff")).filter((member) => member.active).sort(byJoining);
}

export function* activeServices(db) {
  return (yield* db.all("services")).filter((service) => service.active).sort(byName);
}

/** Whether clients see a service on the booking pages. */
export const isShownOnline = (service) => service.active && service.listed !== false;
