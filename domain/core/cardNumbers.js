import valid from "card-validator";

// Ids and IBANs are matched whole and passed over, since a stretch of their digits can pass for a card's.
const DIGIT_RUN = /([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\b[A-Z]{2}\d\d(?: ?\d{4}){3,})|\d+(?:[\s.-]{1,3}\d+)*/gi;
const AS_ON_A_CARD = /^(1[4-9]|4,4,4,4(,3)?|4,4,4,3|4,6,[45]|8,8)$/;
const MOST_GROUPS = 5;

function isCardNumber(groups) {
  if (!AS_ON_A_CARD.test(groups.map(({ length }) => length).join())) return false;
  const digits = groups.join("");
  const { isValid, card } = valid.number(digits, { luhnValidateUnionPay: true });
  // Shops' own gift cards are numbered from 60, which the library takes for Maestro.
  return isValid && !(card.type === "maestro" && digits.startsWith("60"));
}

function maskRun(run, passedOver) {
  if (passedOver || run.length < 14) return run;
  const pieces = run.split(/(\D+)/);
  for (let first = 0; first < pieces.length; first += 2) {
    const groups = [];
    for (let last = first; last < pieces.length && groups.length < MOST_GROUPS; last += 2) {
      groups.push(pieces[last]);
      if (pieces[last].length < 3) break;
      if (!isCardNumber(groups)) continue;
      pieces.fill("", first, last)[last] = `•••• ${groups.join("").slice(-4)}`;
      first = last;
      break;
    }
  }
  return pieces.join("");
}

/** The text with each payment card's number cut to its last four digits. */
export const maskCardNumbers = (text) => text.replace(DIGIT_RUN, maskRun);

export const holdsCardNumber = (text) => maskCardNumbers(text) !== text;

/** A record with them masked in all of its text. */
export const withoutCardNumbers = (record) =>
  JSON.parse(JSON.stringify(record), (_key, value) => (typeof value === "string" ? maskCardNumbers(value) : value));
