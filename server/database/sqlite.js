import { setTimeout } from "node:timers/promises";

import Sqlite from "better-sqlite3";
import { CompiledQuery, SelectQueryNode, SqliteDialect, SqliteDriver } from "kysely";
import { LRUCache } from "lru-cache";

import { DatabaseUnavailable } from "./DatabaseUnavailable.js";

const OUTAGES = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|NOMEM)/;
const RETRY_LOCK_AFTER = 5;

/** One SQLite connection, used by one caller at a time in the order that they came. */
class Lane {
  #waiting = [];
  taken = false;

  constructor(sqlite) {
    // SQLite's own wait for another process's lock would stop this whole process.
    sqlite.pragma("busy_timeout = 0");
    this.sqlite = sqlite;
    // Preparing a statement costs more than running it.
    this.statements = new LRUCache({ max: 500, memoMethod: (sql) => sqlite.prepare(sql) });
  }

  async enter() {
    if (this.taken) await new Promise((resolve) => this.#waiting.push(resolve));
    this.taken = true;
    return this;
  }

  leave() {
    if (this.#waiting.length) this.#waiting.shift()();
    else this.taken = false;
  }

  run({ sql, parameters }) {
    const statement = this.statements.memo(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}

/** What Kysely holds for one statement or transaction. It takes a lane once it knows whether it writes. */
class Connection {
  constructor(laneFor, timeout) {
    this.laneFor = laneFor;
    this.deadline = performance.now() + timeout;
  }

  async executeQuery(compiled) {
    this.lane ??= await this.laneFor({ reading: SelectQueryNode.is(compiled.query) });
    for (;;) {
      try {
        return this.lane.run(compiled);
      } catch (error) {
        const worthWaiting = error.code?.startsWith("SQLITE_BUSY") && performance.now() < this.deadline;
        if (!worthWaiting) throw OUTAGES.test(error.code) ? new DatabaseUnavailable(error) : error;
        await setTimeout(RETRY_LOCK_AFTER);
      }
    }
  }
}

/** Lets reads pass a write in progress, on a second connection. Otherwise they use the first, whose cache is warm. */
class TwoLaneDriver extends SqliteDriver {
  constructor(file, timeout) {
    super({});
    const sqlite = new Sqlite(file);
    sqlite.pragma("journal_mode = WAL");
    // Without FULL, a commit can be acknowledged before it is on disk.
    sqlite.pragma("synchronous = FULL");
    // What is erased must not linger in the file's free pages.
    sqlite.pragma("secure_delete = ON");
    this.writer = new Lane(sqlite);
    this.reader = sqlite.memory ? this.writer : new Lane(new Sqlite(file, { readonly: true }));
    this.timeout = timeout || Infinity;
  }

  #laneFor = ({ reading }) => (reading && this.writer.taken ? this.reader : this.writer).enter();

  async init() {}

  async acquireConnection() {
    return new Connection(this.#laneFor, this.timeout);
  }

  async beginTransaction(connection, { accessMode }) {
    const reading = accessMode === "read only";
    connection.lane ??= await this.#laneFor({ reading });
    await connection.executeQuery(CompiledQuery.raw(reading ? "begin" : "begin immediate"));
  }

  // A full disk ends the transaction by itself, and the error of a second rollback would hide that cause.
  async rollbackTransaction(connection) {
    if (connection.lane.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }

  async releaseConnection(connection) {
    connection.lane?.leave();
  }

  async destroy() {
    this.reader.sqlite.close();
    this.writer.sqlite.close();
  }
}

/** A lock that another process holds is waited for `timeout` milliseconds, or for good if that is 0. */
export const sqliteDialect = (file, timeout) =>
  Object.assign(new SqliteDialect({}), { createDriver: () => new TwoLaneDriver(file, timeout) });
