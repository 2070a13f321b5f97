const ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;

const known = new WeakMap();

/** The ids of the records that a change names. */
export function idsIn(change) {
  if (!known.has(change)) known.set(change, JSON.stringify(change.data).match(ID) ?? []);
  return known.get(change);
}
