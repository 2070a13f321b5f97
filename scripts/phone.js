import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";

import { chooseNetworkAddress, phoneSettings } from "./networkAddress.js";
import { buildSqlite, installDependencies } from "./prepare.js";
import { EXPO_ENV, ROOT } from "./run.js";

const address = chooseNetworkAddress(networkInterfaces());
if (!address) {
  console.error("This computer is on no private network. Join the same Wi-Fi as the phone, and try again.");
  process.exit(1);
}

await installDependencies();
await buildSqlite();
const { runServer } = await import("../server/runServer.js");
const settings = phoneSettings(process.env, address);
const server = await runServer(settings);
console.log(`Anyone on this network can reach the server, over plain HTTP. Its data is in ${settings.dataDir}.`);

const env = { ...process.env, ...EXPO_ENV, REACT_NATIVE_PACKAGER_HOSTNAME: address, PORT: String(settings.port) };
const expo = spawn(process.execPath, ["node_modules/expo/bin/cli", "start", "--lan"], {
  cwd: ROOT,
  stdio: "inherit",
  env,
});
expo.once("exit", () => server.close());
process.once("SIGTERM", () => expo.kill());
