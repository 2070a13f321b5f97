import { Readable } from "node:stream";

import { stringify } from "csv-stringify/sync";
import { z } from "zod";

import { localDate, parseInput } from "../../domain/core/fields.js";
import { RecordReader, runAsync } from "../../domain/core/RecordReader.js";
import { notFound } from "../../domain/core/refusal.js";
import { givingWay } from "../giveWay.js";
import { answerFrom } from "../records/lookups.js";
import { balanceTables } from "./balances.js";
import { listTables } from "./lists.js";
import { takingsTables } from "./takings.js";
import { withGuard } from "./textGuard.js";

/** Each has `rows(source)`, and `columns` that give a cell by header from `(row, business, names)`. Or it `prepare`s them. */
const tables = { ...listTables, ...balanceTables, ...takingsTables };

const ROWS_AT_A_TIME = 200;

const exportQuery = z
  .object({ from: localDate("The first day").optional(), to: localDate("The last day").optional() })
  .refine(({ from, to }) => !(from > to), { path: ["to"], error: "The last day cannot be before the first." });

const FOR_EXCEL = {
  record_delimiter: "windows",
  // A spreadsheet that splits at semicolons or tabs must not find a new cell inside one of ours.
  quoted_match: /[\r\n;\t]/,
  cast: { string: withGuard, boolean: (yes) => (yes ? "Yes" : "No"), object: ({ figure }) => figure },
};

function* namesById(db) {
  return new Map([...(yield* db.all("staff")), ...(yield* db.all("services"))].map(({ id, name }) => [id, name]));
}

async function* csvOf(table, services, actor, range) {
  const [answer, giveWay] = [answerFrom(services.db, actor.businessId), givingWay()];
  const read = (query, ...args) =>
    runAsync(query(new RecordReader(actor.businessId), ...args), async (lookup) => {
      await giveWay();
      return answer(lookup);
    });
  const source = { services, actor, range, read };
  const [business, names] = [await read((db) => db.business()), await read(namesById)];
  const { rows, columns } = (await table.prepare?.(source, business)) ?? table;
  const cellsOf = (row) => Object.values(columns).map((cellOf) => cellOf(row, business, names));

  yield `\ufeff${stringify([Object.keys(columns)], FOR_EXCEL)}`;
  for await (const some of rows(source)) {
    for (let at = 0; at < some.length; at += ROWS_AT_A_TIME) {
      yield stringify(some.slice(at, at + ROWS_AT_A_TIME).map(cellsOf), FOR_EXCEL);
      await giveWay();
    }
  }
}

export function exportRoutes(app, services) {
  app.get(
    "/exports/:kind.csv",
    { config: { access: "moveData", perMinute: 30 } },
    ({ actor, params: { kind }, query }, reply) => {
      if (!Object.hasOwn(tables, kind)) throw notFound(`What can be exported: ${Object.keys(tables).join(", ")}.`);
      const range = parseInput(exportQuery, query);
      return reply
        .type("text/csv; charset=utf-8")
        .headers({ "content-disposition": `attachment; filename="${kind}.csv"`, "cache-control": "no-store" })
        .send(Readable.from(csvOf(tables[kind], services, actor, range), { objectMode: false }));
    },
  );
}
