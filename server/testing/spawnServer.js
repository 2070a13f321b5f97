import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { connectTo } from "./testClient.js";

/**
 * Runs `node server/index.js` as its own process on a scratch folder, from the project's root.
 * `stop(signal)` and `start()` keep its port and data; `close()` removes them.
 */
export async function spawnServer(env = {}) {
  const dataDir = env.DATA_DIR ?? mkdtempSync(path.join(tmpdir(), "salon-spawned-"));
  let port = env.PORT ?? "0";
  let child;
  let output = "";

  function start() {
    child = spawn(process.execPath, ["server/index.js"], {
      env: { ...process.env, ...env, DATA_DIR: dataDir, PORT: port },
    });
    const from = output.length;
    return new Promise((resolve, reject) => {
      child.stderr.on("data", (chunk) => (output += chunk));
      child.stdout.on("data", (chunk) => {
        output += chunk;
        const listening = output.slice(from).match(/Listening at \S+?(?::(\d+))?\n/);
        if (listening) resolve((port = env.PORT ?? listening[1]));
      });
      child.once("exit", () => reject(new Error(`The server stopped:\n${output}`)));
    });
  }

  async function stop(signal = "SIGTERM") {
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, "exit");
  }

  await start();
  return {
    ...connectTo({ url: `http://localhost:${port}`, dataDir }),
    start,
    stop,
    output: () => output,
    pid: () => child.pid,
    async close() {
      await stop();
      if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
