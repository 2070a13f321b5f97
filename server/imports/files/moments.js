import { invalid } from "../../../domain/core/refusal.js";
import { fold } from "../../../domain/core/search.js";
import { dateFromUtc } from "../../../domain/time/dates.js";
import { DAY, MINUTES_PER_DAY } from "../../../domain/time/units.js";
import { fileFault } from "./faults.js";

const MONTHS = new Map([["sept", 9]]);
for (const language of ["fr", "de", "es", "it", "pt", "nl", "en"]) {
  for (const month of ["long", "short"]) {
    const { format } = new Intl.DateTimeFormat(language, { month, timeZone: "UTC" });
    for (let at = 0; at < 12; at += 1) MONTHS.set(fold(format(Date.UTC(2001, at, 1))), at + 1);
  }
}

// prettier-ignore
const ZONE_HOURS = {
  z: 0, utc: 0, gmt: 0, bst: 1, cet: 1, cest: 2, aest: 10, aedt: 11, nzst: 12, nzdt: 13,
  est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7,
};

const CLOCK = String.raw`(\d{1,2})(?:[:.h](\d\d)(?::\d\d(?:[.,]\d+)?)?|h|(?= ?[ap]\.?m?\b)) ?(?:([ap])\.?m?\b\.?|uhr)?`;
const ONE_TIME = new RegExp(
  String.raw`^${CLOCK} ?(${Object.keys(ZONE_HOURS).join("|")})? ?(?:([+-])(\d\d?):?(\d\d)?)?$`,
);
const TWO_TIMES = new RegExp(`^${CLOCK} ?(?:-|–|to) ?${CLOCK}$`);

const YEAR_FIRST = /^(\d{4})(?:[-/.] ?(\d\d?)[-/.] ?(\d\d?)|(\d\d)(\d\d))(?!\d)/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME =
  /^(\d\d?)(?:st|nd|rd|th|er|\.)?[-/ ]?(?:of |de )?(\p{L}+)\.?[-/, ]*(?:de )?(\d{4}|\d\d)(?![\d:])/u;
const NAME_THEN_DAY = /^(\p{L}+)\.?[-/ ](\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)(?![\d:])/u;
const SPREADSHEET_DAY = /^[2-7]\d{4}(\.\d+)?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const tidy = (text) =>
  text
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /, "");

const unclear = () => invalid("Write it like 2027-01-31 14:30.");

function dateFrom(year, month, day) {
  const fullYear = year.length === 2 ? Number(year) + (year < 70 ? 2000 : 1900) : Number(year);
  const time = new Date(Date.UTC(fullYear, month - 1, day));
  if (time.getUTCMonth() !== month - 1 || fullYear < 1970 || fullYear > 2199) throw unclear();
  return dateFromUtc(time);
}

const DATE_FORMS = [
  [YEAR_FIRST, (year, month, day, tightMonth, tightDay) => [year, month ?? tightMonth, day ?? tightDay]],
  [YEAR_LAST, (month, day, year) => [year, month, day]],
  [DAY_THEN_NAME, (day, name, year) => [year, MONTHS.get(fold(name)), day]],
  [NAME_THEN_DAY, (name, day, year) => [year, MONTHS.get(fold(name)), day]],
];

/** The date that a text starts with, if any, and the rest of it. */
function takeDate(text, order) {
  for (const [form, partsOf] of DATE_FORMS) {
    const [whole, ...found] = text.match(form) ?? [];
    if (!whole) continue;
    const [year, month, day] = partsOf(...found);
    const date = form === YEAR_LAST && order === "dayFirst" ? dateFrom(year, day, month) : dateFrom(year, month, day);
    return { date, rest: text.slice(whole.length).replace(/^(t|[ ,@-]*(at )?)/, ""), isIso: form === YEAR_FIRST };
  }
  return { rest: text };
}

function minutesFrom(hour, minute = 0, half) {
  if (minute > 59 || hour > 24 || (half === "a" && hour > 12)) throw unclear();
  return (half ? (hour % 12) + (half === "p" ? 12 : 0) : Number(hour)) * 60 + Number(minute);
}

function readRange([, hour, minute, half, ...end]) {
  const untilMinutes = minutesFrom(...end);
  const shared = minutesFrom(hour, minute, half ?? end[2]);
  return { minutes: half || shared <= untilMinutes ? shared : minutesFrom(hour, minute), untilMinutes };
}

/** What a cell says of `{ date, minutes, offsetMin, untilMinutes }`: a date, a time or a range of times, or both. */
export function readMoment(text, { dateOrder, warn }) {
  if (SPREADSHEET_DAY.test(text)) {
    const minutes = Math.round((text % 1) * MINUTES_PER_DAY) || undefined;
    return { date: dateFromUtc(SPREADSHEET_EPOCH + Math.floor(text) * DAY), minutes };
  }
  const { date, rest, isIso } = takeDate(tidy(text), dateOrder);
  if (!rest) return { date };
  const [time, range] = [rest.match(ONE_TIME), rest.match(TWO_TIMES)];
  // "14:00-05:00" has the look of both a range and an offset from UTC.
  const hasOffset = time && range && isIso && (/\dT\d|:\d\d:\d\d/.test(text) || Number(range[4]) < Number(range[1]));
  if (range && !hasOffset) return { date, ...readRange(range) };
  if (!time) throw unclear();
  const [, hour, minute, half, zone, sign, hours, minutes = 0] = time;
  if (!half && /^[1-5]$/.test(hour)) warn("A time has no am or pm, and was read as early morning.");
  const offsetMin = sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) : zone && ZONE_HOURS[zone] * 60;
  return { date, minutes: minutesFrom(hour, minute, half), offsetMin };
}

/** The first cell of a column that proves each order, and the first that could be either. */
function evidenceIn(rows, at) {
  const found = {};
  for (const { row, cells } of rows) {
    const [text, first, second] = tidy(cells[at]?.trim() ?? "").match(YEAR_LAST) ?? [];
    if (!text || Number(first) === Number(second) || (first > 12 && second > 12)) continue;
    found[first > 12 ? "dayFirst" : second > 12 ? "monthFirst" : "either"] ??= `${text} in row ${row}`;
  }
  return found;
}

/** "dayFirst" or "monthFirst", as the whole of column `at` shows, or else the file's other columns. */
export function dateOrderOf(rows, at) {
  const own = evidenceIn(rows, at);
  const isOpen = own.either && !own.dayFirst && !own.monthFirst;
  const { dayFirst, monthFirst } = isOpen
    ? Object.assign(...rows[0].cells.map((_, other) => evidenceIn(rows, other)))
    : own;
  if (dayFirst && monthFirst) {
    throw fileFault(
      "date_order",
      `The dates disagree: ${dayFirst} has the day first, and ${monthFirst} the month first. Say which is right.`,
    );
  }
  if (own.either && !dayFirst && !monthFirst) {
    throw fileFault("date_order", `The date ${own.either} could have the day first or the month first. Say which.`);
  }
  return dayFirst ? "dayFirst" : "monthFirst";
}
