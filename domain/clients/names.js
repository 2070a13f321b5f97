import { fold, wordsOf } from "../core/search.js";

export const isSameName = (a, b) => fold(a) === fold(b);

/** Whether every word of `name` is in `fullName`, as "Jo" is in "Jo Walker". */
export function isShortFor(name, fullName) {
  const words = wordsOf(fullName);
  return wordsOf(name).every((word) => words.includes(word));
}
