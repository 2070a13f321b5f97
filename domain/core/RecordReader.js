import { kinds } from "./kinds.js";
import { notFound } from "./refusal.js";

/**
 * How rules and queries read records. Each method is a generator that yields one look-up, so the
 * phone can answer it from memory at once and the server from its database.
 */
export class RecordReader {
  constructor(businessId) {
    this.businessId = businessId;
  }

  /** The record, or null. */
  *get(kind, id) {
    return id ? yield { op: "get", kind, id } : null;
  }

  *need(kind, id) {
    const record = yield* this.get(kind, id);
    if (!record) throw notFound(`That ${kinds[kind].label} could not be found.`, { kind, id });
    return record;
  }

  *business() {
    return yield* this.need("businesses", this.businessId);
  }

  /** Every record of a kind, in no set order. Do not change the array. */
  *all(kind) {
    return yield { op: "all", kind };
  }

  /** The same in parts, each the same array until one of its records changes. On the phone only. */
  *parts(kind) {
    return yield { op: "parts", kind };
  }

  /** The records whose `key`, as declared in kinds.js, has this value, in no set order. */
  *find(kind, key, value) {
    return value ? yield { op: "find", kind, key, value } : [];
  }

  /** The records whose span overlaps [from, to), given in milliseconds, in no set order. */
  *during(kind, from, to) {
    return yield { op: "during", kind, from, to };
  }
}

export const isDuring = ({ from, to }, span) => span !== null && span[0] < to && span[1] > from;

/** Whether a record belongs in the answer to a look-up. */
export function answers(lookup, record) {
  const { keys, span } = kinds[lookup.kind];
  if (lookup.op === "find") return keys[lookup.key](record) === lookup.value;
  if (lookup.op === "all") return true;
  return isDuring(lookup, span(record));
}

export function runSync(steps, answer) {
  let step = steps.next();
  while (!step.done) step = steps.next(answer(step.value));
  return step.value;
}

export async function runAsync(steps, answer) {
  let step = steps.next();
  while (!step.done) step = steps.next(await answer(step.value));
  return step.value;
}
