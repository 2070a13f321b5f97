import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readExcelFile from "read-excel-file/node";

import { limits } from "../../../domain/core/limits.js";
import { toIso } from "../../../domain/time/units.js";
import { fileFault, unreadableFile } from "./faults.js";

const INDEX = "xl/workbook.xml";

/** The workbook's XML alone. No part unpacks to more than it declares, so the limit holds whatever it claims. */
function withinLimit(bytes) {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize, size: packedSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      size += Math.max(originalSize, packedSize);
      if (size <= limits.workbookBytes) return true;
      const most = limits.workbookBytes / 1024 / 1024;
      throw fileFault("too_large", `This workbook is too large: it unpacks to over ${most} MB. Save its sheet as CSV.`);
    },
  });
  if (!parts[INDEX])
    throw unreadableFile("This is an archive, or not an Excel workbook. Save the list as CSV or .xlsx.");
  // LibreOffice writes "true", and the library knows only "1".
  parts[INDEX] = strToU8(strFromU8(parts[INDEX]).replace('date1904="true"', 'date1904="1"'));
  const { buffer, byteOffset, length } = zipSync(parts, { level: 0 });
  return Buffer.from(buffer, byteOffset, length);
}

function textOf(cell) {
  // A spreadsheet keeps 15 digits, so a longer number has lost its end.
  if (typeof cell === "number") return cell >= 1e15 ? cell.toExponential() : String(Number(cell.toPrecision(15)));
  if (!(cell instanceof Date)) return String(cell ?? "");
  const [date, time] = toIso(Math.round(cell / 1000) * 1000).split(/[T.]/);
  // A time by itself falls on the first day of the workbook's calendar.
  if (date < "1905") return time;
  return time === "00:00:00" ? date : `${date} ${time}`;
}

export async function readWorkbook(bytes) {
  return (await readExcelFile(withinLimit(bytes))).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((cells, at) =>
      cells.some((cell) => cell !== null) ? { row: at + 1, cells: cells.map(textOf) } : [],
    ),
  }));
}
