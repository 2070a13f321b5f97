import { limits } from "../../../domain/core/limits.js";
import { countMatches } from "./matchColumns.js";

// A sheet is `{ name, rows }`. Each row is `{ row, cells }`: its number in a spreadsheet, and its text.

/** How far down a header is looked for. */
export const HEAD_ROWS = 50;

const TOTAL = /^((grand |sub-?)?totals?|sum|summe|gesamt|totale|totaal)\s*(:.*|\(.*\)|\d+( \w+)?)?$/i;
const REMARK =
  /^(#|\/\/|(report )?(generated|exported|printed|created|downloaded)\b|(source|notes?):|page \d|end of |\(?\d+ (rows?|records?)\b)/i;
const RULE = /^([-=_+:| ]*|```\w*)$/;
const DATUM = /@|^\W*\d/;

const filled = (cells) => cells.map((cell) => cell.trim()).filter(Boolean);

/** The item whose scores are highest, the first of them counting most. The earliest wins a tie. */
function highest(items, scoresOf) {
  const scored = items.map((item) => ({ item, scores: scoresOf(item) }));
  return scored.sort((a, b) => b.scores.map((score, at) => score - a.scores[at]).find(Boolean) ?? 0)[0]?.item;
}

function headerOf(kind, sheet) {
  const head = sheet.rows.slice(0, HEAD_ROWS).map(({ cells }, at) => ({
    at,
    cells,
    width: filled(cells).length,
    known: countMatches(kind, cells.slice(0, limits.importColumns)),
  }));
  const widest = Math.max(...head.map(({ width }) => width));
  const header = highest(head, ({ known, width }) => [known > 1 ? known : 0, Number(2 * width > widest), known]);
  const alike = head.filter(({ cells }) => cells.length === header.cells.length).length;
  // Quotes that were not taken off show that a space belongs to the separator.
  const quoted = head.filter(({ cells }) => cells.some((cell) => cell.startsWith(' "'))).length;
  return { ...header, alike: alike - quoted, sheet };
}

/** The sheet that looks most like a table of this kind, with the place of its header. Nothing if all are empty. */
export const bestTable = (kind, sheets) =>
  highest(
    sheets.filter(({ rows }) => rows.length).map((sheet) => headerOf(kind, sheet)),
    ({ known, width, alike }) => [known, width, alike],
  );

function isTrimming(cells, headerText) {
  const texts = filled(cells);
  const text = texts.join();
  if (text === headerText || RULE.test(texts.join(""))) return true;
  return (TOTAL.test(texts[0]) && !text.includes("@")) || (texts.length === 1 && REMARK.test(text));
}

/** A `bestTable`'s `{ headers, rows }`, without titles, totals and repeated headers. It may have no header at all. */
export function bodyOf({ sheet, at, cells, known }) {
  const hasHeader = known > 0 || !cells.some((cell) => DATUM.test(cell));
  const headerText = hasHeader ? filled(cells).join() : null;
  // Our own export has no totals or stand-ins for nothing, so a client may be called Total.
  const isExact = sheet.isExact || cells.includes("Chairside ID");
  return {
    isExact,
    headerRow: sheet.rows[at].row,
    headers: cells.map((cell) => (hasHeader ? cell.trim() : "")),
    rows: sheet.rows.slice(hasHeader ? at + 1 : at).filter((row) => isExact || !isTrimming(row.cells, headerText)),
  };
}
