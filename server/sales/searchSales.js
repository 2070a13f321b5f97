import { sql } from "kysely";

import { searchWordsOf } from "../../domain/checkout/sale/history.js";
import { may } from "../../domain/core/capabilities.js";
import { redactFor } from "../../domain/core/kinds.js";
import { limits } from "../../domain/core/limits.js";
import { keyColumn } from "../records/lookups.js";

const SEARCH_COLUMN = keyColumn("sales", "search");
const searchText = sql`' ' || ${sql.ref(SEARCH_COLUMN)}`;

/** One page of the closed sales that `actor` may see, newest first. `before` and `afterId` say where it starts. */
export async function searchSales(db, actor, { q, before, afterId }) {
  const sales = db.selectFrom("records").where("businessId", "=", actor.businessId).where("kind", "=", "sales");
  // Every closed sale has both. Saying so lets the database search one index, and read only the sales that match.
  let rows = sales.where("startsAt", "is not", null).where(SEARCH_COLUMN, "is not", null);
  if (before) {
    const time = Date.parse(before);
    rows = rows
      .where("startsAt", "<=", time)
      .where((row) => row.or([row("startsAt", "<", time), row("id", ">", afterId ?? "")]));
  }
  if (!may(actor, "allSales")) rows = rows.where("viewers", "like", `%${actor.staffId}%`);
  // Folding has removed every character that LIKE treats specially.
  for (const word of searchWordsOf(q)) rows = rows.where(searchText, "like", `% ${word}%`);

  const newestFirst = (query) => query.orderBy("startsAt", "desc").orderBy("id");
  const page = newestFirst(rows.select("id")).limit(limits.salesListed + 1);
  const found = await newestFirst(sales.select("body").where("id", "in", page)).execute();
  return {
    sales: found.slice(0, limits.salesListed).map(({ body }) => redactFor(actor, "sales", JSON.parse(body))),
    more: found.length > limits.salesListed,
  };
}
