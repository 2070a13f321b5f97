import Papa from "papaparse";

import { limits } from "../../../domain/core/limits.js";
import { tooManyRows, unreadableFile } from "./faults.js";
import { bestTable, HEAD_ROWS } from "./findTable.js";

const SEPARATORS = [",", ";", "\t", "|", ", ", "; "];

/** Up to `most` rows that hold anything, and the first row with a stray quote. */
function split(text, delimiter, most) {
  const rows = [];
  let [row, strayQuoteAt] = [0, null];
  Papa.parse(text, {
    delimiter,
    newline: "\n",
    fastMode: false,
    step({ data: cells, errors }, parser) {
      row += 1;
      if (errors.length) strayQuoteAt = row;
      if (cells.some((cell) => cell.trim())) rows.push({ row, cells });
      if (strayQuoteAt || rows.length >= most) parser.abort();
    },
  });
  return { delimiter, rows, strayQuoteAt };
}

/** The one sheet of a CSV file. A title misleads a count of separators, so the one that shows the header is taken. */
export function readCsv(raw, { kind }) {
  const lines = raw.replace(/\r*\n|\r/g, "\n");
  // A spreadsheet does not show this line, so it is not counted.
  const [hint = "", named] = lines.match(/^"?sep=([^\n"]).*\n/i) ?? [];
  const text = lines.slice(hint.length);
  const heads = [named ?? [], SEPARATORS]
    .flat()
    .map((delimiter) => split(text.slice(0, 100_000), delimiter, HEAD_ROWS));
  const most = limits.importRows + 2 * HEAD_ROWS;
  const { rows, strayQuoteAt } = split(text, bestTable(kind, heads)?.sheet.delimiter ?? ",", most);
  if (strayQuoteAt) {
    throw unreadableFile(
      `Row ${strayQuoteAt} has a stray quote mark ("), which hides the rows after it. Remove it, and try again.`,
    );
  }
  if (rows.length >= most) throw tooManyRows();
  return [{ rows }];
}
