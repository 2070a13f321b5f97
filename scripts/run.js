import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

// These scripts run before anything is installed, so they use Node alone.

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Expo needs no account and reports nothing. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command in the project's folder, and ends this process if it fails. */
export async function run(command, args, env = {}) {
  const shell = process.platform === "win32" && command === "npm";
  const child = spawn(command, args, { cwd: ROOT, stdio: "inherit", shell, env: { ...process.env, ...env } });
  const [status] = await once(child, "exit");
  if (status !== 0) process.exit(status ?? 1);
}

/** Says what is about to happen, and afterwards how long it took. */
export async function step(name, work) {
  const began = performance.now();
  console.log(`▸ ${name}…`);
  await work();
  console.log(`✓ ${name}: ${Math.round((performance.now() - began) / 1000)} s`);
}

export const runTool = (tool, args, env) => run("npm", ["exec", "--no", "--", tool, ...args], env);

/** Every file under these folders, relative to the project. */
export const filesUnder = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(ROOT, path.join(entry.parentPath, entry.name))),
  );
