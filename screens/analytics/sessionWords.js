import { countOf } from "../../domain/core/words.js";

/** The work in a ranking's row that a package paid for. It was revenue when the package was sold. */
export function sessionWords({ sessions, sessionCents }, money) {
  if (sessions === undefined) return null;
  const words = `${countOf(Math.abs(sessions), "package session")}, worth ${money(sessionCents)}`;
  return `${sessions < 0 ? "Less" : "Plus"} ${words}`;
}
