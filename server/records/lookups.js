import { kinds } from "../../domain/core/kinds.js";
import { RecordReader, runAsync } from "../../domain/core/RecordReader.js";

export const keyColumn = (kind, key) => `key${Object.keys(kinds[kind].keys).indexOf(key)}`;

const narrow = {
  get: (rows, { id }) => rows.where("id", "=", id),
  all: (rows) => rows,
  find: (rows, { kind, key, value }) => rows.where(keyColumn(kind, key), "=", value),
  during: (rows, { kind, from, to }) =>
    rows
      .where("startsAt", ">=", from - (kinds[kind].longest ?? from))
      .where("startsAt", "<", to)
      .where("endsAt", ">", from),
};

/** Answers a RecordReader's look-ups from one business's rows. */
export const answerFrom = (db, businessId) => async (lookup) => {
  const live = db
    .selectFrom("records")
    .select("body")
    .where("businessId", "=", businessId)
    .where("kind", "=", lookup.kind)
    .where("body", "is not", null);
  const records = (await narrow[lookup.op](live, lookup).execute()).map((row) => JSON.parse(row.body));
  return lookup.op === "get" ? (records[0] ?? null) : records;
};

/** Runs a query from domain/, `function* (db, ...args)`, against one business. */
export const readRecords = (db, businessId, query, ...args) =>
  runAsync(query(new RecordReader(businessId), ...args), answerFrom(db, businessId));
