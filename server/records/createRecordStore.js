import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import { ChangeContext } from "../../domain/core/ChangeContext.js";
import { runAsync } from "../../domain/core/RecordReader.js";
import { notFound } from "../../domain/core/refusal.js";
import { toIso } from "../../domain/time/units.js";
import { createTurns } from "../createTurns.js";
import { precompiled } from "../database/precompiled.js";
import { checkSchemaVersion, schemaVersion } from "../database/schemaVersion.js";
import { givingWay } from "../giveWay.js";
import { answerFrom, readRecords } from "./lookups.js";
import { reactions } from "./reactions.js";
import { storeWrites, withReach } from "./storeWrites.js";

const SYSTEM = { role: "system", active: true, userId: null, staffId: null };

const advanceClock = precompiled((db, { businessId, time }) =>
  db
    .updateTable("businessClocks")
    .set({ clock: sql`case when "clock" < ${time} then ${time} else "clock" + 1 end` })
    .where("businessId", "=", businessId)
    .returning(["clock", schemaVersion]),
);

/** The one way that a business's records are read and written. */
export function createRecordStore(services) {
  const { db, now, settings } = services;
  const takeTurn = createTurns();

  /** Advancing the clock first takes the business's write lock, on SQLite and PostgreSQL alike. */
  async function lock(trx, businessId) {
    const [row] = await advanceClock(trx, { businessId, time: now() });
    if (!row) throw notFound("That business could not be found.");
    checkSchemaVersion(row);
    return row.clock;
  }

  /**
   * Runs `work({ trx, commit })` in one transaction under the business's lock. Each `commit(rule)`
   * runs a rule and the reactions to it, and stores their writes at a clock value of their own; a
   * rule that refuses has written nothing. `prepare(trx)` runs before the lock is taken.
   */
  function transact(businessId, work, prepare) {
    // Waiting here, and not at the lock, leaves the database's connections to the other businesses.
    return takeTurn(businessId, () => transactNow(businessId, work, prepare));
  }

  async function transactNow(businessId, work, prepare) {
    const stored = [];
    const news = [];
    const afterCommit = [];
    const outcome = await db.transaction().execute(async (trx) => {
      await prepare?.(trx);
      const firstClock = await lock(trx, businessId);
      let nextClock = firstClock;
      const [answer, giveWay] = [answerFrom(trx, businessId), givingWay()];
      const run = (steps) => runAsync(steps, (lookup) => giveWay()?.then(() => answer(lookup)) ?? answer(lookup));

      async function commit(rule, { actor = SYSTEM, change } = {}) {
        const time = toIso(now());
        const ctx = new ChangeContext({
          businessId,
          actor,
          now: time,
          onServer: true,
          localMode: settings.localMode,
          changeId: change?.id ?? randomUUID(),
          at: change?.at ?? time,
        });
        const result = await run(rule(ctx));
        for (const react of reactions) await react({ ctx, change, trx, run, afterCommit, services });
        const writes = await run(withReach(ctx, ctx.writes));
        const clock = nextClock++;
        await storeWrites(trx, businessId, clock, writes);
        stored.push(...writes);
        // Phones sync what an import writes, but are not alerted to each record.
        if (!change?.inBulk) news.push(...writes);
        return { result, clock };
      }

      const result = await work({ trx, commit, run, afterCommit, stored });
      const clock = Math.max(firstClock, nextClock - 1);
      if (clock > firstClock) {
        await trx.updateTable("businessClocks").set({ clock }).where("businessId", "=", businessId).execute();
      }
      return { result, clock };
    });
    if (stored.length) services.realtime.publish(businessId, outcome.clock, news);
    for (const task of afterCommit) task();
    return outcome.result;
  }

  return {
    transact,
    /** Runs one rule, `function* (ctx)`, as the server itself, and gives its result. */
    write: (businessId, rule) => transact(businessId, async ({ commit }) => (await commit(rule)).result),
    read: (businessId, query, ...args) => readRecords(db, businessId, query, ...args),
  };
}
