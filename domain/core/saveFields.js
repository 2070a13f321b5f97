import { kinds } from "./kinds.js";
import { notFound, invalid } from "./refusal.js";

/**
 * Creates or edits a record. The last write wins field by field, so two people who edit different
 * fields both keep their work. `required` lists what a new record must be given.
 */
export function* saveFields(ctx, kind, { id, ...fields }, { required = [], defaults = {} } = {}) {
  const existing = yield* ctx.get(kind, id);
  if (!existing) checkNewRecord(kind, id, fields, required);

  const record = existing
    ? { ...existing, stamps: { ...existing.stamps } }
    : { id, ...defaults, createdAt: ctx.at, stamps: {} };
  const stamp = Date.parse(ctx.at);
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined || stamp < record.stamps[field]) continue;
    record[field] = value;
    record.stamps[field] = stamp;
  }
  return ctx.put(kind, record);
}

function checkNewRecord(kind, id, fields, required) {
  const { label } = kinds[kind];
  const missing = required.find((field) => fields[field] === undefined);
  if (!missing) return;
  // Without even the first field, this was meant as an edit of a record that is not there.
  if (missing === required[0]) throw notFound(`That ${label} could not be found.`, { kind, id });
  throw invalid(`A new ${label} needs "${missing}".`, missing);
}
