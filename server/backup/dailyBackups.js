import { mkdir, readdir, rm, stat } from "node:fs/promises";
import path from "node:path";

import { DAY, toIso } from "../../domain/time/units.js";
import { noteBackup, SCRATCH_PREFIX, writeSnapshot } from "./backup.js";

const DAILY = /^daily-[\d-]{10}\.backup$/;

export const backsUpDaily = ({ databaseUrl, inMemory, backupsKept }) => !databaseUrl && !inMemory && backupsKept > 0;

/** Makes today's backup if there is none, and only then drops the oldest. */
export async function backUpIfDue({ db, now, settings }) {
  const { backupDir, backupsKept } = settings;
  // An empty database, as on a new machine before its restore, must not push out real backups.
  if (!(await db.selectFrom("businessClocks").select("businessId").limit(1).executeTakeFirst())) return;
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  const [names, time] = [await readdir(backupDir), now()];
  const today = `daily-${toIso(time).slice(0, 10)}.backup`;
  if (names.includes(today)) return;

  await writeSnapshot(settings, path.join(backupDir, today));
  await noteBackup(db, time);
  const daily = [...names.filter((name) => DAILY.test(name)).sort(), today];
  for (const name of daily.slice(0, -backupsKept)) await rm(path.join(backupDir, name), { force: true });
  for (const name of names.filter((each) => each.startsWith(SCRATCH_PREFIX))) {
    const leftByCrash = path.join(backupDir, name);
    if ((await stat(leftByCrash)).mtimeMs < Date.now() - DAY) await rm(leftByCrash, { recursive: true });
  }
}
