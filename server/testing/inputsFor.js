import fc from "fast-check";
import { z } from "zod";

import { DAY, toIso } from "../../domain/time/units.js";

const KIND_BY_PREFIX = {
  clientPrice: "clientPrices",
  staff: "staff",
  timeOff: "timeOff",
  line: "saleLines",
  thread: "messageThreads",
};
const AWKWARD_TEXT = [
  "",
  "\0",
  "\ud800",
  "<b>&\"'",
  "__proto__",
  "constructor",
  "%_\\",
  "x".repeat(6000),
  "0",
  "2027-02-30",
];

/** Values that no form would send. */
export const junk = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT, null, -1, 1.5, 1e21, true, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

/**
 * Random `data` for a change, shaped by its own schema so that it reaches the rule, and naming the
 * given business's records. With `spoiled`, some values are junk.
 */
export function inputsFor(type, schema, records, { spoiled = false } = {}) {
  const anyId = fc.constantFrom(...Object.values(records).map(([first]) => first.id));

  function idsFor(field) {
    const prefix = field === "id" ? type.split(".")[0] : field.replace(/Ids?$/, "");
    const ids = records[KIND_BY_PREFIX[prefix] ?? `${prefix}s`]?.map(({ id }) => id);
    const known = ids ? fc.constantFrom(...ids) : anyId;
    return fc.oneof({ weight: 4, arbitrary: known }, { weight: field === "id" ? 4 : 1, arbitrary: fc.uuid() });
  }

  function strings({ format }, field) {
    const soon = fc.integer({ min: -40, max: 40 }).map((steps) => toIso(Date.now() + (steps * DAY) / 8));
    if (format === "uuid") return idsFor(field);
    if (format === "date-time") return soon;
    if (format === "date") return soon.map((instant) => instant.slice(0, 10));
    return fc.constantFrom("Jo", "jo@example.com", "+12125550100", "09:00", "036000291452", "1234");
  }

  function wellFormed(node, field) {
    const choices =
      node.anyOf ?? node.oneOf ?? (Array.isArray(node.type) && node.type.map((one) => ({ ...node, type: one })));
    if (choices) return fc.oneof(...choices.map((choice) => wellFormed(choice, field)));
    if (node.enum || "const" in node) return fc.constantFrom(...(node.enum ?? [node.const]));
    if (node.type === "string") return strings(node, field);
    if (node.type === "boolean") return fc.boolean();
    if (node.type === "array") return fc.array(valuesFor(node.items || {}, field), { minLength: 1, maxLength: 2 });
    if (node.type === "object") {
      const fields = Object.entries(node.properties ?? {}).map(([name, child]) => [name, valuesFor(child, name)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: fields.length ? (node.required ?? []) : [] });
    }
    if (node.type !== "integer" && node.type !== "number") return fc.constant(null);
    return fc
      .constantFrom(node.minimum ?? 0, 1, 30, 5000, node.maximum ?? 100)
      .map((value) => Math.min(value, node.maximum ?? value));
  }

  const valuesFor = (node, field) =>
    spoiled ? fc.oneof({ weight: 12, arbitrary: wellFormed(node, field) }, junk) : wellFormed(node, field);

  return valuesFor(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), "data");
}
