import ICAL from "ical.js";
import { legacyHookDecode as toText } from "@exodus/bytes/encoding.js";
import { decode } from "libqp";

import { limits } from "../../../domain/core/limits.js";
import { JOINER } from "./cells.js";
import { tooManyRows } from "./faults.js";

const HEADERS = ["Name", "Company", "Mobile", "Phone", "Email", "Notes", "Tags"];
const WANTED = /^(?:[\w-]+\.)?(FN|N|ORG|TEL|EMAIL|NOTE|CATEGORIES)(;[^:]*)?:(.*)$/i;

/** A line as version 3 has it. Version 2.1 has bare parameters and quoted-printable text, which the library refuses. */
function modernLine(line) {
  const [, name, parameters = "", value] = line.match(WANTED) ?? [];
  if (!name || /fax|pager/i.test(parameters)) return [];
  const charset = parameters.match(/charset=([\w-]+)/i)?.[1] ?? "utf-8";
  const text = /quoted-printable/i.test(parameters) ? toText(decode(value), charset) : value;
  return `${/cell|mobile|iphone/i.test(parameters) && /tel/i.test(name) ? "X-MOBILE" : name}:${text.replace(/\r?\n/g, "\\n")}`;
}

function unfolded(card) {
  const lines = [""];
  for (const line of card.split(/\r*\n|\r/)) {
    const last = lines.at(-1);
    if (last.endsWith("=") && /^[^:]*quoted-printable/i.test(last)) lines.push(lines.pop().slice(0, -1) + line);
    else lines.push(/^[ \t]/.test(line) ? lines.pop() + line.slice(1) : line);
  }
  return lines;
}

function cellsOf(text) {
  const lines = ["BEGIN:VCARD", "VERSION:3.0", ...unfolded(text).flatMap(modernLine), "END:VCARD"];
  const card = new ICAL.Component(ICAL.parse(lines.join("\r\n")));
  const all = (name) => card.getAllProperties(name).flatMap((property) => property.getValues());
  const numbers = (name) => all(name).map((number) => number.replace(/^tel:/, "").replace(";ext=", " ext. "));
  const [family, given, middle] = all("n").flat();
  return [
    all("fn")[0]?.trim() || [given, middle, family].flat().join(" "),
    all("org").flat()[0] ?? "",
    numbers("x-mobile").join(JOINER),
    numbers("tel").join(JOINER),
    all("email").join(JOINER),
    [...new Set(card.getAllProperties("note").map((note) => note.getValues().join()))]
      .join("\n")
      .replaceAll('\\"', '"'),
    all("categories").join(JOINER),
  ];
}

/** Contact cards as a sheet, in which a card's row is its place in the file. */
export function readVcards(text) {
  const cards = text.split(/BEGIN:VCARD\s*$/im).slice(1);
  if (cards.length > limits.importRows) throw tooManyRows();
  const rows = cards.map((card, at) => ({
    row: at + 1,
    ...(/^END:VCARD/im.test(card) ? { cells: cellsOf(card) } : { cells: [], skip: "This card is cut short." }),
  }));
  return [{ isExact: true, rows: [{ row: 0, cells: HEADERS }, ...rows] }];
}
