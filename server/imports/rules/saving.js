import { applyChange } from "../../../domain/applyChange.js";

const CHANGES = { clients: "client.save", services: "service.save", products: "product.save" };

const isEmpty = (value) => value === undefined || value === null || value.length === 0;

/** Saves through the change that the kind's own form sends, and gives the record. */
export function* saveAsForm(ctx, kind, data) {
  yield* applyChange(ctx, { type: CHANGES[kind], data });
  return yield* ctx.get(kind, data.id);
}

/** Gives a record those of `fields` that it lacks, and overwrites none. */
export function* fillEmpty(ctx, kind, record, fields) {
  const lacking = Object.entries(fields).filter(([name, value]) => isEmpty(record[name]) && !isEmpty(value));
  if (lacking.length) yield* saveAsForm(ctx, kind, { id: record.id, ...Object.fromEntries(lacking) });
  return yield* ctx.get(kind, record.id);
}

/** Warns where the file disagrees with a record that is already here. `labels` names the fields to compare. */
export function warnOfKept({ warn }, record, fields, labels) {
  const differing = Object.keys(labels).filter((name) => !isEmpty(fields[name]) && fields[name] !== record[name]);
  if (!differing.length) return;
  const words = new Intl.ListFormat("en-GB").format(differing.map((name) => labels[name]));
  warn(`It is already here, and the file differs in its ${words}. What was here is kept.`);
}
