import { limits } from "../../domain/core/limits.js";
import { fieldsOf, isOff, listOf, wordsOf } from "./readValues.js";

const FOR_THE_CLIENT = ["CustomerReceipt", "SaleReceipt"];

const linesOf = (pieces) =>
  pieces
    .map(({ Text, EndOfLineFlag }) => (typeof Text === "string" ? Text : "") + (isOff(EndOfLineFlag) ? "" : "\n"))
    .join("")
    .split("\n");

function rowOf(line) {
  const fields = fieldsOf(line);
  const parts = fields.has("key") ? [fields.get("name"), fields.get("value")] : [line, null];
  const [label, value] = parts.map((part) => wordsOf(part, limits.slipLineLength) ?? "");
  return { label, value };
}

/** The client's copy in a PaymentReceipt, as rows of `{ label, value }`. Undefined when there is none. */
export function readSlip(receipts) {
  const copy = listOf(receipts).find(({ DocumentQualifier }) => FOR_THE_CLIENT.includes(DocumentQualifier));
  const rows = linesOf(listOf(copy?.OutputContent?.OutputText))
    // A payment outlives an erased client, so it must not hold their name.
    .filter((line) => !/holder ?name/i.test(line))
    .map(rowOf)
    .filter(({ label, value }) => label || value);
  return rows.length ? rows.slice(0, limits.slipLines) : undefined;
}
