import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { copyFile, mkdir, rename } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { sql } from "kysely";

import { deriveId } from "../../domain/core/ids.js";
import { notify } from "../../domain/notifications/notify.js";
import { toIso } from "../../domain/time/units.js";
import { loadSigner } from "../auth/signingKey.js";
import { SQLITE_FILE } from "../database/openDatabase.js";
import { DatabaseTooNew } from "../database/schemaVersion.js";
import { withDatabase } from "../database/withDatabase.js";
import { countHeldSends, holdOverdueSends } from "../delivery/heldSends.js";
import { createRecordStore } from "../records/createRecordStore.js";
import { inScratchFolder, writeSnapshot } from "./backup.js";
import { carryOver } from "./carryOver.js";
import { copyTables } from "./copyTables.js";

/** A record store with no sockets and no senders, for a database that no server is using. */
async function quietRecordStore(db, time, dataDir) {
  const idle = { wake() {}, publish() {} };
  const services = { db, now: () => time, settings: { dataDir }, log: console, origin: () => "" };
  return createRecordStore({ ...services, sign: await loadSigner(db), realtime: idle, delivery: idle, jobs: idle });
}

function* noteRestore(ctx, backedUpAt, sendsAreHeld) {
  ctx.put("restores", { id: ctx.businessId, restoredAt: ctx.now, backedUpAt });
  if (!sendsAreHeld) return;
  const text = "The server was restored from a backup. Choose whether its overdue emails and texts are sent.";
  yield* notify(ctx, {
    id: deriveId(ctx.businessId, "sends_held", ctx.now),
    kind: "sends_held",
    refId: ctx.businessId,
    text,
  });
}

/**
 * Readies a copy of a `backup` to be served from `time` on. `replaced` is the database whose place it takes, if that
 * can be read. Each business gets a new epoch, which makes its phones return what they hold and sync afresh.
 */
export async function readyForUse({ backup, replaced, time, dataDir }) {
  const records = await quietRecordStore(backup, time, dataDir);
  for (const { businessId, clock } of await backup.selectFrom("businessClocks").selectAll().execute()) {
    const its = (rows) => rows.where("businessId", "=", businessId);
    const later = replaced && (await its(replaced.selectFrom("businessClocks")).selectAll().executeTakeFirst());
    if (later) await carryOver({ backup, replaced, records, time }, later, clock);
    else await holdOverdueSends(backup, businessId, time);
    const sendsAreHeld = (await countHeldSends(backup, businessId)) > 0;
    await records.write(businessId, (ctx) => noteRestore(ctx, toIso(clock), sendsAreHeld));
    await its(backup.updateTable("businessClocks")).set({ epoch: randomUUID() }).execute();
  }
}

/** Opening migrates an older backup, so that is done to a copy. */
const withCopyOf = (file, work) =>
  inScratchFolder(tmpdir(), async (dataDir) => {
    await copyFile(file, path.join(dataDir, SQLITE_FILE));
    return withDatabase({ dataDir }, ({ db }) => work(db, dataDir));
  });

const isDamaged = (error) => /^SQLITE_(CORRUPT|NOTADB)/.test(error.code) || error instanceof DatabaseTooNew;

/** Moves a SQLite database that cannot be read out of the way, and gives its new name. */
async function setAsideIfUnreadable(settings, stamp) {
  const isWhole = async ({ db }) => (await sql`pragma quick_check`.execute(db)).rows[0].quick_check === "ok";
  const isReadable = await withDatabase(settings, isWhole).catch((error) =>
    isDamaged(error) ? false : Promise.reject(error),
  );
  if (isReadable) return null;
  const [from, to] = [SQLITE_FILE, `unreadable-${stamp}.sqlite`].map((name) => path.join(settings.dataDir, name));
  for (const part of ["", "-wal", "-shm"]) if (existsSync(from + part)) await rename(from + part, to + part);
  return to;
}

/**
 * Replaces everything with a backup's contents, in one transaction. Gives the number of `records`, and
 * where what it replaced was `saved`, or `setAside` if it could not be read.
 */
export function restore(settings, file, now = Date.now) {
  return withCopyOf(file, async (backup, dataDir) => {
    if (!(await backup.selectFrom("secrets").select("name").where("name", "=", "signing").executeTakeFirst())) {
      throw new Error(`${file} is not a backup.`);
    }
    const stamp = new Date().toISOString().replaceAll(":", "");
    const setAside = settings.databaseUrl ? null : await setAsideIfUnreadable(settings, stamp);

    async function replace(trx) {
      // From here on nothing is written that would be missed. On SQLite the transaction sees to that.
      if (settings.databaseUrl) await sql`lock table "businessClocks" in exclusive mode`.execute(trx);
      const hasData = await trx.selectFrom("businessClocks").select("businessId").limit(1).executeTakeFirst();
      const saved = hasData ? path.join(settings.backupDir, `replaced-${stamp}.backup`) : null;
      const ready = (replaced) => readyForUse({ backup, replaced, time: now(), dataDir });
      if (saved) {
        await mkdir(settings.backupDir, { recursive: true, mode: 0o700 });
        await writeSnapshot(settings, saved, trx);
      }
      await (saved ? withCopyOf(saved, ready) : ready(null));
      return { records: (await copyTables({ from: backup, to: trx })).records, saved, setAside };
    }
    return withDatabase(settings, ({ db }) => db.transaction().execute(replace));
  });
}
