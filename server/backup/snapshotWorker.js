import { workerData } from "node:worker_threads";

import Sqlite from "better-sqlite3";

// Runs in a thread of its own, since the copy is one long call.
const sqlite = new Sqlite(workerData.source, { fileMustExist: true });
try {
  sqlite.prepare("vacuum into ?").run(workerData.target);
} catch (cause) {
  // SQLite's own kind of error loses its message between threads.
  throw Object.assign(new Error(cause.message), { code: cause.code });
} finally {
  sqlite.close();
}
