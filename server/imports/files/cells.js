import { parseTags } from "../../../domain/clients/tags.js";
import { maskCardNumbers } from "../../../domain/core/cardNumbers.js";
import { email } from "../../../domain/core/fields.js";
import { limits } from "../../../domain/core/limits.js";
import { invalid } from "../../../domain/core/refusal.js";
import { fold } from "../../../domain/core/search.js";
import { hasRightCheckDigit } from "../../../domain/inventory/barcode.js";
import { symbolOf } from "../../../domain/money/currency.js";
import { parseAmount, parsePercent, parseWholeNumber } from "../../../domain/money/typedNumbers.js";
import { readMoment } from "./moments.js";
import { readPhone } from "./phones.js";

/** What Google Contacts puts between several values in one cell. */
export const JOINER = " ::: ";

const YES = /^(y|yes|true|1|x|on|enabled|oui|ja|si|sim|wahr|vrai|✓)$/;
const NO = /^(n|no|false|0|off|disabled|non|nein|nee|nao|falsch|faux)$/;
const STATUSES = Object.entries({
  no_show: /noshow|didnot|missed/,
  cancelled: /cancel|declin|delet|reject|void|annul|storn|abgesagt/,
  requested: /^(pending|request|tentative|awaiting)/,
  completed: /^(complet|done|finished|paid|checkedout|closed|attended|show|termin)/,
  confirmed: /^((un)?confirm|accept|book|new|schedul|arrived|checkedin|started|inprogress|active|upcoming|bestatigt)/,
});
const ADDRESS_BOOK_GROUPS = /^(\* .*|my ?contacts|starred)$/i;
const HOURS_AND_MINUTES =
  /^(?:pt)?(?:(\d*[.,]?\d+)(?:hours?|hrs?|h|std|heures?|horas?)\.?,?(?:and)?)?(?:(\d+)(?:[.,]0+)?(?:m|min\p{L}*|['′])?\.?)?$/u;

const wordOf = (text) => fold(text).replaceAll(" ", "");

function lines(text, { warn }) {
  const masked = maskCardNumbers(text);
  if (masked !== text) warn("A payment card's number was cut to its last four digits.");
  if (/Ã[\u00a0-\u00bf]|â€/.test(text)) warn("An accent looks garbled. Check the spelling.");
  return masked;
}

function yesNo(text) {
  if (![YES, NO].some((words) => words.test(wordOf(text)))) throw invalid("Write yes or no.");
  return YES.test(wordOf(text));
}

function code(text) {
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) throw invalid("A spreadsheet has rounded it, and its last digits are lost.");
  return text.replace(/^(\d+)\.0+$/, "$1");
}

/**
 * How each type of cell is read: `(text, column) => value`, or a refusal that says what would be right. A column has
 * the `business`, its `header` and habits, `warn(reason)`, and `setAside(text)` for a part that cannot be read.
 */
export const cellReaders = {
  lines,
  notes: lines,
  text: (text, column) => lines(text, column).replace(/\s+/g, " "),
  code,
  yesNo,
  percent: parsePercent,
  moment: readMoment,
  expiry: (text, column) => (/^(never|no)\b/i.test(text) ? undefined : readMoment(text, column).date),

  alert(text, column) {
    if (text.length > 500) throw invalid("It can have at most 500 characters.");
    return lines(text, column);
  },

  count: (text) => parseWholeNumber(text.replace(/[.,]00?$/, "").replace(/(?<=\d)[\s'’](?=\d{3})/g, ",")),

  amount(text, { business: { currency }, hasDecimalCommas, warn }) {
    if (/^(free|gratis|gratuit|kostenlos)$/i.test(text)) return 0;
    const exact = text.replace(/^from |\+$/i, "");
    const plain = /^\d(\.\d+)?e[+-]?\d+$/i.test(exact) ? String(Number(exact)) : exact;
    const cents = parseAmount(hasDecimalCommas ? plain.replace(/\.(?=\d{3}(?!\d))/g, "") : plain, currency);
    const [symbol] = text.match(/[$€£¥₹]/) ?? [];
    if (symbol && !symbolOf(currency).includes(symbol))
      warn(`An amount in ${symbol} was taken as ${currency}, unconverted.`);
    if (exact !== text) warn("A starting price was taken as the price.");
    return cents;
  },

  duration(text, { header }) {
    const unit = /\b(hours|hrs|h)\b/i.test(header) && /^[\d.,]+$/.test(text) ? "h" : "";
    const tight = text.toLowerCase().replace(/\s/g, "") + unit;
    const [found, hours = "0", minutes = 0] =
      tight.match(/^(\d+):([0-5]\d)(?::00)?$/) ?? tight.match(HOURS_AND_MINUTES) ?? [];
    if (!found) throw invalid("Write it like 45 min or 1h 30m.");
    return Math.round(hours.replace(",", ".") * 60) + Number(minutes);
  },

  barcode(text) {
    const digits = code(text);
    // A spreadsheet drops the zeros that start a UPC.
    return /^\d{9,11}$/.test(digits) && hasRightCheckDigit(digits) ? digits.padStart(12, "0") : digits;
  },

  status(text) {
    const [status] = STATUSES.find(([, words]) => words.test(wordOf(text))) ?? [];
    if (!status) throw invalid("It was taken as booked.");
    return status;
  },

  consent(text) {
    const word = wordOf(text);
    if (/^(unsubscribed|optedout)$/.test(word)) return "unsubscribed";
    if (/^(unknown|notsubscribed|bounced)$/.test(word)) return false;
    return /^(subscribed|optedin|accepted)$/.test(word) || yesNo(text);
  },

  tags: (text, column) =>
    parseTags(lines(text, column).replaceAll(JOINER, ","))
      .filter((tag) => !ADDRESS_BOOK_GROUPS.test(tag))
      .filter((tag, at) => (tag.length <= 40 && at < limits.tagsPerClient) || column.setAside(tag)),

  phones: (text, column) =>
    text
      .split(/ ::: |[;\n]|(?<=(?:\d\D{0,2}){8})(?:,|\/| or )(?=(?:\D{0,3}\d){7})/)
      .map((part) => part.trim())
      .filter(Boolean)
      .flatMap((part) => readPhone(part, column) ?? column.setAside(part) ?? []),

  emails: (text, column) =>
    text
      .split(/ ::: |(?<=@[^\s,;]{1,254})[\s,;/]+(?=[^\s,;]{1,64}@)/)
      .flatMap(
        (part) => email.safeParse(part.replace(/^mailto:|^.*<|[>,;]$/gi, "")).data ?? column.setAside(part) ?? [],
      ),
};
