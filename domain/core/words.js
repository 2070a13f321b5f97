/** "1 change", "3 changes" */
export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** At most `length` characters, ending in "…" where some were cut. */
export function clip(text, length) {
  const characters = [...text];
  return characters.length > length ? `${characters.slice(0, length - 1).join("")}…` : text;
}

/** "Cut · 45 min", from the parts that are there. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
