import { fold } from "../../../domain/core/search.js";
import { layouts } from "./layouts.js";

const keyOf = (header) => fold(header.slice(0, 100).replace(/[([].*?[)\]]/g, "")).replace(/[^a-z\d]/g, "");

/** The field that each header stands for, or null. */
export function matchColumns(kind, headers) {
  const keys = headers.map(keyOf);
  const matched = keys.map(() => null);
  for (const [name, { headers: patterns, many: takesMany }] of Object.entries(layouts[kind].fields)) {
    const found = patterns.flatMap((pattern) =>
      keys.flatMap((key, at) => (!matched[at] && pattern.test(key) ? at : [])),
    );
    for (const at of takesMany ? found : found.slice(0, 1)) matched[at] = name;
  }
  return matched;
}

export const countMatches = (kind, headers) => matchColumns(kind, headers).filter(Boolean).length;

/** The label of the first field that a kind needs and no column holds. */
export function missingField(kind, matched) {
  const { needs, fields } = layouts[kind];
  return fields[needs.find((choices) => !choices.some((name) => matched.includes(name)))?.[0]]?.label;
}

function isPlainly(kind, headers) {
  const matched = matchColumns(kind, headers);
  return !missingField(kind, matched) && (layouts[kind].signs?.some((name) => matched.includes(name)) ?? true);
}

/** The kind that these headers suit better than the one asked for. Any list of people can give its clients. */
export function likelierKind(kind, headers) {
  if (kind === "clients" && isPlainly(kind, headers)) return undefined;
  return Object.keys(layouts)
    .filter((other) => isPlainly(other, headers) && countMatches(other, headers) > countMatches(kind, headers))
    .sort((a, b) => countMatches(b, headers) - countMatches(a, headers))[0];
}
