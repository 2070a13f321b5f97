import { PostgresDialect } from "kysely";
import pg from "pg";

import { DatabaseUnavailable } from "./DatabaseUnavailable.js";

// SQLSTATEs for a lost connection, a read-only standby, an idle transaction, no room, a shutdown or timeout, and I/O.
const OUTAGES = /^(08|25006|25P03|53|57|58)/;

const isOutage = (error) => (error instanceof pg.DatabaseError ? OUTAGES.test(error.code) : error.name === "Error");

/** A pool that outlives its connections. Nothing waits longer than `timeout` milliseconds, unless that is 0. */
export function openPool(connectionString, { timeout = 0, max } = {}) {
  const types = new pg.TypeOverrides();
  // Every bigint here is a time, a count or an amount, far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: timeout,
    query_timeout: timeout,
    statement_timeout: timeout,
    // A process that freezes must not keep a business's lock from the others.
    idle_in_transaction_session_timeout: 5 * timeout,
  });
  // An error event that nobody hears ends the process. The query that next meets the fault reports it.
  const leaveToNextQuery = () => {};
  return pool.on("error", leaveToNextQuery).on("connect", (client) => client.on("error", leaveToNextQuery));
}

/** A connection that is given up at its first outage, so that the rollback does not wait as long again. */
async function connect(pool) {
  const client = await pool.connect().catch((error) => Promise.reject(new DatabaseUnavailable(error)));
  let outage;
  return {
    async query(sql, parameters) {
      if (outage) throw outage;
      try {
        return await client.query(sql, parameters);
      } catch (error) {
        if (isOutage(error)) outage = new DatabaseUnavailable(error);
        throw outage ?? error;
      }
    },
    release: (discard) => client.release(outage ?? discard),
  };
}

export const postgresDialect = (pool) =>
  new PostgresDialect({ pool: { connect: () => connect(pool), end: () => pool.end() } });
