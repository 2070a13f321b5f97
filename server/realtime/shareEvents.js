import { createAdapter } from "@socket.io/postgres-adapter";

import { openPool } from "../database/postgres.js";

/**
 * Carries events between processes over PostgreSQL, on connections of their own, so that a burst of
 * them holds up no request. Gives the function that stops it.
 */
export function shareEvents(io, { settings, log }) {
  const pool = openPool(settings.databaseUrl, { timeout: settings.databaseTimeout, max: 3 });
  let interrupted = false;

  async function connectListener() {
    // The adapter would answer a refusal by trying again for ever.
    if (pool.ending) return new Promise(() => {});
    const client = await pool.connect();
    const { release } = client;
    // It has been told to listen, so it is never used again.
    client.release = () => {
      client.release = () => {};
      release(true);
    };
    client.once("error", (err) => {
      log.warn({ err }, "Events between processes have stopped, until the database is back.");
      interrupted = true;
      client.release();
    });
    if (pool.ending) client.release();
    // Events were missed meanwhile. A phone whose socket drops connects again, is checked again, and syncs.
    if (interrupted) io.local.disconnectSockets(true);
    interrupted = false;
    return client;
  }

  const errorHandler = (err) => log.warn({ err }, "An event did not reach the other processes.");
  io.adapter(createAdapter({ connect: connectListener, query: pool.query.bind(pool) }, { errorHandler }));
  return () => pool.end();
}
