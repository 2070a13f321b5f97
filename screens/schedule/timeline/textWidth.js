// Widths are estimated from the letters, since measuring a text would cost a second drawing.

const THIN = "fijlrtI1 .,:'";
const BROAD = "mwMW…";
// From here on, characters are square and a line may break between any two.
const SQUARE_FROM = "\u2e80";

function emsOf(letter) {
  if (THIN.includes(letter)) return 0.3;
  return BROAD.includes(letter) || letter >= SQUARE_FROM ? 0.98 : 0.63;
}

/** About how wide a text is in the body's font at this `size`. */
export const widthOf = (text, size) => [...text].reduce((ems, letter) => ems + emsOf(letter), 0) * size;

/** Shortens each word that would otherwise break over two lines of this `width`. */
export const fitted = (text, width, size) =>
  text.replace(/[^\s\u2e80-\uffff-]+/g, (word) => {
    if (word.length * size <= width || widthOf(word, size) <= width) return word;
    let kept = 1;
    while (widthOf(`${word.slice(0, kept + 1)}…`, size) <= width) kept += 1;
    return `${word.slice(0, kept)}…`;
  });
