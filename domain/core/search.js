const PLAIN_LETTERS = { ß: "ss", ø: "o", ł: "l", đ: "d", æ: "ae", œ: "oe", ı: "i" };

/** Text as a search compares it: without case, accents or punctuation. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f!-/:-@[-`{-~\u2010-\u2027]/g, "")
    .replace(/[ßøłđæœı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/\s+/g, " ")
    .trim();

/** The folded words of what was typed into a search. */
export const wordsOf = (typed) => fold(typed.replace(/[-\u2010-\u2015]/g, " ")).split(" ");
