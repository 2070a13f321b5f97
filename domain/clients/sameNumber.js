import { soFar } from "../core/soFar.js";
import { parsePhone } from "./phoneNumber.js";

const MOST_FOUND = 3;

/** The clients who already have a typed number. None while it is still half typed. */
export function* clientsWithNumber(db, typed) {
  const business = yield* db.business();
  const number = soFar(parsePhone, typed, business)?.phone;
  if (!number) return [];
  return (yield* db.find("clients", "phone", number)).filter(({ archived }) => !archived).slice(0, MOST_FOUND);
}
