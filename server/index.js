import { runServer } from "./runServer.js";
import { readSettings } from "./settings.js";

try {
  await runServer(readSettings(process.env));
} catch (error) {
  console.error(`The server could not start. ${error.message}`);
  process.exitCode = 1;
}
