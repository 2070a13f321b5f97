// One for the whole app, since Hermes builds a Collator for each call of localeCompare.
const collator = new Intl.Collator();

/** Compares words that a person reads. */
export const alphabetically = (a, b) => collator.compare(a, b);

/** Compares instants, dates, clock times or ids, which sort by their characters. */
export const inSequence = (a, b) => Number(a > b) - Number(a < b);
