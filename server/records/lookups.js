import { sql } from "kysely";

import { kinds } from "../../domain/core/kinds.js";
import { RecordReader, runAsync } from "../../domain/core/RecordReader.js";
import { DAY } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";

export const KEY_COLUMNS = ["key0", "key1", "key2", "key3", "key4", "key5", "key6", "key7"];

export const keyColumn = (kind, key) => KEY_COLUMNS[Object.keys(kinds[kind].keys).indexOf(key)];

/** The columns by which a record is found. A removed one, null, is found by none. */
export function lookupColumnsOf(kind, record) {
  const { keys = {}, span } = kinds[kind];
  const values = record ? Object.values(keys).map((keyOf) => keyOf(record)) : [];
  const [startsAt, endsAt] = (record && span?.(record)) ?? [null, null];
  return {
    startsAt,
    endsAt,
    ...Object.fromEntries(KEY_COLUMNS.map((column, index) => [column, values[index] || null])),
  };
}

// Part of the definition of an index.
const LONG_SPAN = 2 * DAY;

const rowsOfKind = (db, { businessId, kind }) =>
  db
    .selectFrom("records")
    .select("body")
    .where("businessId", "=", businessId)
    .where("kind", "=", kind)
    .where("body", "is not", null);

const bodies = (narrow) => precompiled((db, slot) => narrow(rowsOfKind(db, slot), slot));

const begunSince = (rows, { earliest, from, to }) =>
  rows.where("startsAt", ">=", earliest).where("startsAt", "<", to).where("endsAt", ">", from);

// Adding 0 keeps the database on the index of long spans.
const begunBefore = (rows, { earliest, from }) =>
  rows
    .where(sql`"endsAt" - "startsAt"`, ">", sql.lit(LONG_SPAN))
    .where("endsAt", ">", from)
    .where(sql`"startsAt" + 0`, "<", earliest);

const queries = {
  get: bodies((rows, { id }) => rows.where("id", "=", id)),
  all: bodies((rows) => rows),
  during: bodies(begunSince),
  duringAnyLength: bodies((rows, slot) => begunSince(rows, slot).unionAll(begunBefore(rows, slot))),
  ...Object.fromEntries(
    KEY_COLUMNS.map((column) => [column, bodies((rows, { value }) => rows.where(column, "=", value))]),
  ),
};

const starting = bodies((rows, { from, to }) => rows.where("startsAt", ">=", from).where("startsAt", "<", to));

const latest = bodies((rows, { count }) =>
  rows.where("startsAt", "is not", null).orderBy("startsAt", "desc").limit(count),
);

const following = bodies((rows, { afterId, count }) => rows.where("id", ">", afterId).orderBy("id").limit(count));

const parsed = (rows) => rows.map((row) => JSON.parse(row.body));

/** The records whose span starts in [from, to). */
export const recordsStarting = async (db, businessId, kind, [from, to]) =>
  parsed(await starting(db, { businessId, kind, from, to }));

/** The `count` records whose spans start last, latest first. */
export const latestRecords = async (db, businessId, kind, count) =>
  parsed(await latest(db, { businessId, kind, count }));

/** A page of records in the order of their ids. */
export const recordsAfter = async (db, businessId, kind, afterId, count) =>
  parsed(await following(db, { businessId, kind, afterId, count }));

function queryFor({ op, kind, key }) {
  if (op === "find") return queries[keyColumn(kind, key)];
  return op === "during" && !kinds[kind].longest ? queries.duringAnyLength : queries[op];
}

/** Answers a RecordReader's look-ups from one business's rows. */
export const answerFrom = (db, businessId) => async (lookup) => {
  const { op, kind, from } = lookup;
  const values = { businessId, earliest: from - (kinds[kind].longest ?? LONG_SPAN), ...lookup };
  // PostgreSQL refuses a NUL in text, and no record has one in its id or keys.
  const possible = !`${businessId}${lookup.id}${lookup.value}`.includes("\0");
  const records = possible ? parsed(await queryFor(lookup)(db, values)) : [];
  return op === "get" ? (records[0] ?? null) : records;
};

/** Runs a query from domain/, `function* (db, ...args)`, against one business. */
export const readRecords = (db, businessId, query, ...args) =>
  runAsync(query(new RecordReader(businessId), ...args), answerFrom(db, businessId));
