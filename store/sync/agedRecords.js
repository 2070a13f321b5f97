import { kinds } from "../../domain/core/kinds.js";
import { limits } from "../../domain/core/limits.js";
import { DAY } from "../../domain/time/units.js";

/** By kind, the ids of what a first sync at `now` would leave out as history. */
export function* agedRecords(db, now) {
  const oldest = now - limits.historyDaysOnPhone * DAY;
  const aged = {};
  for (const [kind, { agesAt }] of Object.entries(kinds)) {
    if (agesAt)
      aged[kind] = (yield* db.all(kind)).filter((record) => (agesAt(record) ?? now) < oldest).map(({ id }) => id);
  }
  for (const [kind, { parent }] of Object.entries(kinds)) {
    for (const parentId of aged[parent?.kind] ?? []) {
      (aged[kind] ??= []).push(...(yield* db.find(kind, parent.key, parentId)).map(({ id }) => id));
    }
  }
  return aged;
}
