/** Splits a team into the fewest pages of at most `most`, as evenly as it can. */
export function pagesOf(members, most) {
  const count = Math.max(1, Math.ceil(members.length / Math.max(1, most)));
  const edge = (page) => Math.ceil((page * members.length) / count);
  return Array.from({ length: count }, (_, page) => members.slice(edge(page), edge(page + 1)));
}
