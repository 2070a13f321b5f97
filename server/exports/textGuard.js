// A spreadsheet would run these as formulas, or take them for numbers and drop some of their digits.
const AT_RISK = /^'*([=+\-@\t\r＝＋－＠]|0\d+$|\d{12,}$|\d+e\d+$)/i;

/** Text that stays text in a spreadsheet. */
export const withGuard = (text) => (AT_RISK.test(text) ? `'${text}` : text);

/** Undoes `withGuard`, and the same habit of other products. */
export const withoutGuard = (text) =>
  text[0] === "'" && (AT_RISK.test(text) || /^'[\d(][\d ().-]*$/.test(text)) ? text.slice(1) : text;
