import { legacyHookDecode as toText } from "@exodus/bytes/encoding.js";
import { chardet } from "jschardet";

import { maskCardNumbers } from "../../../domain/core/cardNumbers.js";
import { limits } from "../../../domain/core/limits.js";
import { Refusal } from "../../../domain/core/refusal.js";
import { clip } from "../../../domain/core/words.js";
import { readCsv } from "./csv.js";
import { fileFault, tooManyRows, unreadableFile } from "./faults.js";
import { bestTable, bodyOf } from "./findTable.js";
import { layouts } from "./layouts.js";
import { likelierKind, matchColumns, missingField } from "./matchColumns.js";
import { rowReader } from "./readRows.js";

const ROWS_IN_A_PART = 250;

// What spreadsheets and phones save in. Among rarer encodings, a file with few accents is often guessed wrong.
const DETECTION = {
  maxBytes: limits.importBytes,
  includeEncodings: [
    ..."utf-8 utf-16 cp1250 cp1251 cp1252 cp1253 cp1254 cp1255 cp1256 shift_jis euc-kr gb18030 big5".split(" "),
    ...["mac-roman", "utf-16-le", "utf-16-be"],
  ],
};
const DECODER_NAMES = { MacRoman: "macintosh", "utf-16-le": "utf-16le", "utf-16-be": "utf-16be" };

const otherFormat = () =>
  unreadableFile("This is not a CSV, Excel, vCard or iCalendar file. Save the list as one of those.");

function wrongKind(found, { kind }) {
  const message = `This looks like a file of ${layouts[found].noun}, not of ${layouts[kind].noun}.`;
  return Object.assign(fileFault("wrong_kind", message), { details: { kind: found } });
}

// Each format's library is loaded only when it is needed, since every file starts a process.
async function readSheets(bytes, options) {
  const start = bytes.toString("latin1", 0, 4);
  if (start === "PK\x03\x04") return (await import("./workbook.js")).readWorkbook(bytes);
  if (start === "\xd0\xcf\x11\xe0") {
    throw unreadableFile("This workbook has a password, or is in the old .xls format. Save it as .xlsx or CSV.");
  }
  const { encoding } = chardet.detect(bytes, DETECTION);
  if (!encoding) throw otherFormat();
  const text = toText(bytes, DECODER_NAMES[encoding] ?? encoding);
  const head = text.slice(0, 2000);
  if (/^\s*(%PDF|<[?!a-z]|\[?\s*\{)/i.test(head)) throw otherFormat();
  const format = head.match(/^\s*BEGIN:(VCARD|VCALENDAR)/i)?.[1].toUpperCase();
  if (!format) return readCsv(text, options);
  const holds = format === "VCARD" ? "clients" : "appointments";
  if (holds !== options.kind) throw wrongKind(holds, options);
  if (format === "VCARD") return (await import("./vcards.js")).readVcards(text);
  return (await import("./calendar.js")).readCalendar(text, options);
}

const glimpse = (text = "") => clip(maskCardNumbers(text.slice(0, 200)).replace(/\s+/g, " ").trim(), 60);

function checkColumns({ headers }, matched, options) {
  const likelier = !options.columns && likelierKind(options.kind, headers);
  if (likelier) throw wrongKind(likelier, options);
  const missing = missingField(options.kind, matched);
  if (missing)
    throw fileFault("column_missing", `No column was found for the ${missing.toLowerCase()}. Say which one holds it.`);
}

/**
 * Reads a file for `{ kind, business, now, columns?, dateOrder?, sheet? }`. It yields `{ outline }`, which says how
 * the file was understood, then `{ rows }` a part at a time. A file that is refused yields no rows.
 */
export async function* readFile(bytes, options) {
  const { kind } = options;
  const all = await readSheets(bytes, options).catch((error) => {
    throw error instanceof Refusal
      ? error
      : unreadableFile("This file is damaged or cut short. Save it again, as CSV or .xlsx if you can.");
  });
  const sheets = all.filter(({ rows }) => rows.length);
  const table = bestTable(kind, options.sheet ? sheets.filter(({ name }) => name === options.sheet) : sheets);
  if (!table) throw unreadableFile(options.sheet ? "That sheet is missing or empty." : "This file is empty.");
  if (table.cells.length > limits.importColumns) {
    throw fileFault("too_large", `A file can have at most ${limits.importColumns} columns.`);
  }
  const body = bodyOf(table);
  const { headers, rows } = body;
  if (rows.length > limits.importRows) throw tooManyRows();

  const matched = options.columns ? headers.map((_, at) => options.columns[at] || null) : matchColumns(kind, headers);
  const columns = headers.map((header, at) => ({
    header: glimpse(header),
    field: matched[at],
    example: glimpse(rows.find(({ cells }) => cells[at]?.trim())?.cells[at]),
  }));
  const otherSheets = sheets.length > 1 && { sheet: table.sheet.name, sheets: sheets.map(({ name }) => name) };
  yield { outline: { total: rows.length, headerRow: body.headerRow, columns, ...otherSheets } };

  checkColumns(body, matched, options);
  const readRow = rowReader(body, matched, options);
  while (rows.length) yield { rows: rows.splice(0, ROWS_IN_A_PART).map(readRow) };
}
