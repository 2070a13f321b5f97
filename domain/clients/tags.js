import { alphabetically } from "../core/order.js";

/** Tags that differ only in case are one. */
export const tagKey = (tag) => tag.toLowerCase();

/** Each tag once, in its first spelling. */
export function uniqueTags(tags) {
  const spellings = new Map();
  for (const tag of tags) if (!spellings.has(tagKey(tag))) spellings.set(tagKey(tag), tag);
  return [...spellings.values()];
}

/** "VIP, colour, vip" gives ["VIP", "colour"]. */
export const parseTags = (typed) => uniqueTags(typed.split(/[,;\n]/).map((tag) => tag.trim())).filter(Boolean);

export function* tagsInUse(db) {
  const spellings = new Set((yield* db.all("clients")).flatMap(({ tags }) => tags));
  return uniqueTags([...spellings].sort()).sort((a, b) => alphabetically(a, b));
}
