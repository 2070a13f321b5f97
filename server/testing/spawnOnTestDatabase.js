import { spawnServer } from "./spawnServer.js";
import { createTestDatabase } from "./startTestServer.js";

/** Spawns servers that share one database, PostgreSQL when the tests run on it, until test `t` ends. */
export async function spawnOnTestDatabase(t, count = 1, settings = {}) {
  const database = await createTestDatabase();
  const env = { ...settings, ...(database && { DATABASE_URL: database.url }) };
  const first = await spawnServer(env);
  env.DATA_DIR = first.dataDir;
  const others = await Promise.all(Array.from({ length: count - 1 }, () => spawnServer(env)));
  t.after(async () => {
    for (const server of [...others, first]) await server.close();
    await database?.drop();
  });
  return { servers: [first, ...others], env };
}
