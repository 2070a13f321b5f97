import { maskCardNumbers } from "../../../domain/core/cardNumbers.js";
import { limits } from "../../../domain/core/limits.js";
import { Refusal } from "../../../domain/core/refusal.js";
import { withoutGuard } from "../../exports/textGuard.js";
import { cellReaders } from "./cells.js";
import { layouts } from "./layouts.js";
import { dateOrderOf } from "./moments.js";
import { dropsPlus } from "./phones.js";

const NOTHING = /^([-–—]+|#?n\/a|\\N)$/i;
// These are also people's names.
const NO_VALUE = /^(na|nan|null|none|nil)$/i;
const UNSEEN = /(?![\t\n])[\p{Cc}\u200b\u200e\u200f\u202a-\u202e\ufeff]/gu;
const SAMPLE_ROWS = 200;

function textIn(cell = "", type, isExact) {
  const text = cell
    .slice(0, 2 * limits.noteLength)
    .replace(UNSEEN, "")
    .normalize("NFC")
    .trim();
  const isEmpty = NOTHING.test(text) || text === "NULL" || (type !== "text" && NO_VALUE.test(text));
  return isEmpty && !isExact ? "" : withoutGuard(text);
}

/** What only a whole column shows about how its cells are written. */
function habitsOf(type, rows, at, { business, dateOrder }) {
  const texts = () => rows.map(({ cells }) => cells[at]?.trim()).filter(Boolean);
  if (type === "moment" || type === "expiry") return { dateOrder: dateOrder ?? dateOrderOf(rows, at) };
  if (type === "phones") return { withoutPlus: dropsPlus(texts().slice(0, SAMPLE_ROWS), business) };
  if (type !== "amount") return {};
  const marks = new Set(texts().map((text) => text.match(/([.,])\d\d?(?![\de])/i)?.[1]));
  return { hasDecimalCommas: marks.has(",") && !marks.has(".") };
}

function readRow({ row, cells, skip }, columns, { width, hasNotes, isExact }) {
  if (skip) return { row, skip };
  if (cells.slice(width).some((cell) => cell.trim())) {
    return { row, skip: "It has more cells than the header. Put quotes around any value that holds the separator." };
  }
  const read = { row, values: {}, warnings: [], asides: [] };
  const warn = (reason) => void read.warnings.push(reason);
  for (const column of columns) {
    const { at, label, type, header, fault } = column;
    const text = textIn(cells[at], type, isExact);
    if (!text) continue;
    const setAside = (part, advice) => {
      read.asides.push(`${header || label}: ${maskCardNumbers(part)}`);
      warn([fault, advice, hasNotes && "What the file says is kept in the notes."].filter(Boolean).join(" "));
    };
    try {
      const value = cellReaders[type](text, { warn, setAside, ...column.context });
      const name = /mobile|cell|iphone/i.test(cells[column.labelAt]) ? "mobile" : column.name;
      read.values[name] = column.many
        ? (read.values[name] ?? []).concat(column.prefix ? column.prefix + value : value)
        : value;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (column.vital) return { row, skip: `${fault} ${error.message}` };
      setAside(text, error.message);
    }
  }
  // A channel that is listed and left empty has not been agreed to.
  const { marketing } = read.values;
  if (marketing?.length < columns.filter(({ name }) => name === "marketing").length) marketing.push(false);
  return read;
}

/**
 * Gives `(row) => { row, values, warnings, asides }`, or `{ row, skip }` with the reason. `asides` are the lines for
 * the notes that keep what could not be read. `matched` names each column's field.
 */
export function rowReader({ headers, rows, isExact }, matched, options) {
  const { fields } = layouts[options.kind];
  const columns = matched.flatMap((name, at) => {
    if (!name) return [];
    const [header, { type, label }] = [headers[at], fields[name]];
    return {
      ...fields[name],
      name,
      at,
      header,
      fault: `The ${label.toLowerCase()} could not be read.`,
      labelAt: name === "phone" && matched[at - 1] === "phoneLabel" ? at - 1 : undefined,
      // A birthday that is put in the notes should say that it is one.
      prefix:
        type === "notes" && header && !/not[aei]|memo|comment|remark|description/i.test(header) ? `${header}: ` : "",
      context: { business: options.business, header, ...habitsOf(type, rows, at, options) },
    };
  });
  return (row) => readRow(row, columns, { width: headers.length, hasNotes: "notes" in fields, isExact });
}
