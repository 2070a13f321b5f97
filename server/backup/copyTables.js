import { sql } from "kysely";

const ROWS_AT_A_TIME = 200;

async function* pagesFromPostgres(trx, table) {
  await sql`declare page_cursor cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_AT_A_TIME)} from page_cursor`.execute(trx);
    if (!rows.length) break;
    yield rows;
  }
  await sql`close page_cursor`.execute(trx);
}

export async function* pagesFromSqlite(db, table, narrow = (rows) => rows) {
  const inOrder = narrow(db.selectFrom(table))
    .selectAll()
    .select("rowid as position")
    .orderBy("rowid")
    .limit(ROWS_AT_A_TIME);
  for (let after = 0; ;) {
    const rows = await inOrder.where("rowid", ">", after).execute();
    if (!rows.length) break;
    after = rows.at(-1).position;
    yield rows.map(({ position, ...row }) => row);
  }
}

/** Replaces the rows of every table in `to` with those in `from`, and gives the count for each. */
export async function copyTables({ from, to, fromPostgres = false }) {
  // The SQLite side has exactly the tables that hold data.
  const tables = (await (fromPostgres ? to : from).introspection.getTables()).map(({ name }) => name);
  const pagesOf = fromPostgres ? pagesFromPostgres : pagesFromSqlite;
  // Emptying the clocks first waits for every write in flight, and holds off new ones.
  for (const table of new Set(["businessClocks", ...tables])) await to.deleteFrom(table).execute();

  const counts = {};
  for (const table of tables) {
    counts[table] = 0;
    for await (const rows of pagesOf(from, table)) {
      await to.insertInto(table).values(rows).execute();
      counts[table] += rows.length;
    }
  }
  return counts;
}
