import { sql } from "kysely";

import { addSaleWords } from "../../sales/saleWords.js";
import { required } from "./columns.js";
import { storedRecords } from "./storedRecords.js";

export const addDayBooks = ({ schema }) => schema.alterTable("days").addColumn("books", "text").execute();

export async function createSaleWords(db, { postgres }) {
  await db.schema
    .createTable("saleWords")
    .addColumn("businessId", "text", required)
    // Words that start alike must sort together, whatever the database's language.
    .addColumn("word", postgres ? sql`text collate "C"` : "text", required)
    .addColumn("period", "integer", required)
    .addPrimaryKeyConstraint("saleWordsKey", ["businessId", "word", "period"])
    .execute();

  let batch = [];
  const flush = () => addSaleWords(db, batch[0]?.businessId, batch);
  for await (const sale of storedRecords(db, "sales")) {
    if (batch.length === 1000 || batch[0]?.businessId !== sale.businessId) {
      await flush();
      batch = [];
    }
    if (sale.closedAt) batch.push(sale);
  }
  await flush();
}
