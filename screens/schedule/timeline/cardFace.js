import { lookOf, marksOf } from "../entryMarks.js";
import { fitted, widthOf } from "./textWidth.js";

// Sizes in points. A name is also heavier, and so a little wider.
const SMALL = 11;
const NAME = 12.5;
const GLYPH = 13;
const NAME_ONLY_BELOW = 48;
const TIME_BESIDE_NAME_FROM = 150;

// A word with no room in the corner goes under the name: these after the service, and the rest before it.
const SAID_LAST = { New: "New client", Paid: "Paid" };
const TO_MOVE = { icon: "alert-circle", urgent: true };

const widthOfWord = (word) => (word ? widthOf(` ${word} `, SMALL) : 0);
const nameWithin = ({ shortName, firstName }, width) => (widthOf(shortName, NAME) <= width ? shortName : firstName);

function wordFor(entry) {
  if (entry.saleId) return "Paid";
  if (entry.status === "completed") return "Unpaid";
  if (entry.status === "cancelled" || entry.status === "no_show") return lookOf(entry).title;
  return entry.isNew ? "New" : "";
}

/** The status and anything urgent are always shown. Then come the word and the other marks, while there is `room`. */
function signsFor({ entry, isFinish }, room, hasDetails = false) {
  const marks = [entry.blocked && TO_MOVE, ...marksOf(entry)].filter(Boolean);
  const urgent = marks.filter((mark) => mark.urgent).map(({ icon }) => icon);
  const others = isFinish ? [] : marks.filter((mark) => !mark.urgent).map(({ icon }) => icon);
  const wanted = isFinish ? "" : wordFor(entry);
  const left = room - (urgent.length + 1) * GLYPH;
  const word = widthOf(`${wanted} `, SMALL) <= left ? wanted : "";
  const spare = Math.max(0, Math.floor((left - widthOfWord(word)) / GLYPH));
  const icons = wanted === "Unpaid" && !word && !hasDetails ? ["cash-outline"] : others.slice(0, spare);
  return { word, unsaid: word ? "" : wanted, urgent, icons: [...icons, lookOf(entry).icon] };
}

/** What a card can say in `lines` of this `width`: its `time`, `name` and `details`, a `word`, and `urgent` and plain `icons`. */
export function faceOf(card, width, lines) {
  const { entry, isFinish, where } = card;
  if (width < NAME_ONLY_BELOW) {
    return { name: fitted(entry.firstName, width, NAME), isNarrow: true, ...signsFor(card, width), word: "" };
  }
  if (lines < 2) {
    const time = width >= TIME_BESIDE_NAME_FROM ? `${card.time}  ` : "";
    const name = nameWithin(entry, width - GLYPH);
    const details = time && `  ${entry.serviceName}`;
    return { time, name, details, ...signsFor(card, width - widthOf(`${time}${name} `, NAME)) };
  }
  const signs = signsFor(card, width - widthOf(card.time, SMALL), lines > 2);
  const trouble = (entry.blocked || entry.doubleBooked) && entry.remark;
  const source = entry.status === "requested" && entry.remark;
  const later = SAID_LAST[signs.unsaid];
  const details = isFinish ? ["Finish"] : [trouble, !later && signs.unsaid, entry.serviceName, where, source, later];
  return {
    time: `${card.time}\n`,
    name: fitted(nameWithin(entry, width), width, NAME),
    details: lines > 2 && fitted(["", ...details.filter(Boolean)].join("\n"), width, SMALL),
    ...signs,
  };
}

/** The points that a face's word and icons take. */
export const widthOfSigns = ({ word, urgent, icons }) => widthOfWord(word) + (urgent.length + icons.length) * GLYPH;
