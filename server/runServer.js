import { createServer } from "./createServer.js";
import { checkSchema, DatabaseTooNew } from "./database/schemaVersion.js";

const SCHEMA_CHECK_INTERVAL = 2000;

function stopOnceOutdated(app, { db, log }) {
  const timer = setInterval(async () => {
    // An outage is for /ready to report.
    const [{ reason }] = await Promise.allSettled([checkSchema(db)]);
    if (!(reason instanceof DatabaseTooNew)) return;
    clearInterval(timer);
    log.fatal(`Stopping. ${reason.message}`);
    process.exitCode = 1;
    await app.close();
  }, SCHEMA_CHECK_INTERVAL).unref();
}

/** Starts the server, prints its address, and finishes requests in flight on a signal. */
export async function runServer(settings) {
  const { app, services } = await createServer({ ...settings, print: console.log });
  try {
    await app.listen({ port: settings.port, host: settings.host });
  } catch (error) {
    await app.close();
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${settings.port} is in use. Stop the other program, or set PORT.`, { cause: error });
  }
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
  stopOnceOutdated(app, services);

  console.log(`Listening at ${services.origin()}`);
  if (settings.localMode) console.log("Local mode: sign-in codes are printed here.");
  return app;
}
