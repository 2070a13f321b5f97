import { DAY, MINUTE, toMs } from "../../domain/time/units.js";
import { createPoller } from "../jobs/createPoller.js";
import { lastBackupAt } from "./backup.js";
import { backsUpDaily, backUpIfDue } from "./dailyBackups.js";

const FIRST_LOOK = 10_000;

/** Keeps the daily backups, and tells an owner when the last of any kind was made. */
export function backupRoutes(app, services) {
  const daily = backsUpDaily(services.settings);
  const startedAt = services.now();
  if (daily) {
    const backups = createPoller("The daily backup", () => backUpIfDue(services), services.log, 10 * MINUTE);
    setTimeout(backups.wake, FIRST_LOOK).unref();
    app.addHook("onClose", () => backups.stop());
  }

  app.get("/backups", { config: { access: "manageBusiness" } }, async () => {
    const last = await lastBackupAt(services.db);
    const dueAt = last ? toMs(last) + 2 * DAY : startedAt + (daily ? DAY : 0);
    return { lastBackupAt: last, daily, overdue: dueAt <= services.now() };
  });
}
