import { lookOf, marksOf } from "../entryMarks.js";

// Usual widths in points. Measuring the text would cost a second drawing.
const LETTER = 5.9;
const NAME_LETTER = 7;
const GLYPH = 13;
const NAME_ONLY_BELOW = 48;
const TIME_BESIDE_NAME_FROM = 150;

// A word with no room in the corner goes under the name: these after the service, and the rest before it.
const SAID_LAST = { New: "New client", Paid: "Paid" };
const TO_MOVE = { icon: "alert-circle", urgent: true };

/** Shortens each word that would otherwise break over two lines. */
function fitted(text, letters) {
  const most = Math.max(3, Math.floor(letters));
  return text.replace(/[^\s-]+/g, (word) => (word.length > most ? `${[...word].slice(0, most - 1).join("")}…` : word));
}

function wordFor(entry) {
  if (entry.saleId) return "Paid";
  if (entry.status === "completed") return "Unpaid";
  if (entry.status === "cancelled" || entry.status === "no_show") return lookOf(entry).title;
  return entry.isNew ? "New" : "";
}

/** The status and anything urgent are always shown. Then come the word and the other marks, while there is `room`. */
function signsFor({ entry, isFinish }, room) {
  const marks = [entry.blocked && TO_MOVE, ...marksOf(entry)].filter(Boolean);
  const urgent = marks.filter((mark) => mark.urgent).map(({ icon }) => icon);
  const others = isFinish ? [] : marks.filter((mark) => !mark.urgent).map(({ icon }) => icon);
  const wanted = isFinish ? "" : wordFor(entry);
  const left = room - (urgent.length + 1) * GLYPH;
  const word = (wanted.length + 1) * LETTER <= left ? wanted : "";
  const spare = Math.max(0, Math.floor((left - (word && word.length + 2) * LETTER) / GLYPH));
  return { word, unsaid: word ? "" : wanted, urgent, icons: [...others.slice(0, spare), lookOf(entry).icon] };
}

/** What a card can say in `lines` of this `width`: its `time`, `name` and `details`, a `word`, and `urgent` and plain `icons`. */
export function faceOf(card, width, lines) {
  const { entry, isFinish, where } = card;
  if (width < NAME_ONLY_BELOW) {
    return { name: fitted(entry.firstName, width / NAME_LETTER), isNarrow: true, ...signsFor(card, width), word: "" };
  }
  if (lines < 2) {
    const time = width >= TIME_BESIDE_NAME_FROM ? `${card.time}  ` : "";
    const name = entry.shortName.length * NAME_LETTER + GLYPH <= width ? entry.shortName : entry.firstName;
    const details = time && `  ${entry.serviceName}`;
    return { time, name, details, ...signsFor(card, width - time.length * LETTER - (name.length + 1) * NAME_LETTER) };
  }
  const signs = signsFor(card, width - card.time.length * LETTER);
  const trouble = (entry.blocked || entry.doubleBooked) && entry.remark;
  const source = entry.status === "requested" && entry.remark;
  const later = SAID_LAST[signs.unsaid];
  const details = isFinish ? ["Finish"] : [trouble, !later && signs.unsaid, entry.serviceName, where, source, later];
  const name = entry.shortName.length * NAME_LETTER <= width + NAME_LETTER ? entry.shortName : entry.firstName;
  return {
    time: `${card.time}\n`,
    name: fitted(name, width / NAME_LETTER),
    details: fitted(["", ...details.filter(Boolean)].join("\n"), width / LETTER + 0.6),
    ...signs,
  };
}

/** The points that a face's word and icons take. */
export const widthOfSigns = ({ word, urgent, icons }) =>
  (word && word.length + 2) * LETTER + (urgent.length + icons.length) * GLYPH;
