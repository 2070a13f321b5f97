import { sql } from "kysely";

import { searchWordsOf } from "../../domain/checkout/history.js";
import { redactFor } from "../../domain/core/kinds.js";
import { limits } from "../../domain/core/limits.js";
import { keyColumn } from "../records/lookups.js";

const searchText = sql`' ' || ${sql.ref(keyColumn("sales", "search"))}`;

/** One page of the closed sales that `actor` may see, newest first. `before` and `afterId` say where it starts. */
export async function searchSales(db, actor, { q, before, afterId }) {
  let rows = db
    .selectFrom("records")
    .select("body")
    .where("businessId", "=", actor.businessId)
    .where("kind", "=", "sales")
    .where("startsAt", "is not", null);
  if (before) {
    const time = Date.parse(before);
    rows = rows
      .where("startsAt", "<=", time)
      .where((row) => row.or([row("startsAt", "<", time), row("id", ">", afterId ?? "")]));
  }
  if (actor.role !== "owner") rows = rows.where("viewers", "like", `%${actor.staffId}%`);
  // Folding has removed every character that LIKE treats specially.
  for (const word of searchWordsOf(q)) rows = rows.where(searchText, "like", `% ${word}%`);

  const found = await rows
    .orderBy("startsAt", "desc")
    .orderBy("id")
    .limit(limits.salesListed + 1)
    .execute();
  return {
    sales: found.slice(0, limits.salesListed).map(({ body }) => redactFor(actor, "sales", JSON.parse(body))),
    more: found.length > limits.salesListed,
  };
}
