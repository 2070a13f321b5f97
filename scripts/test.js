import { buildSqlite, installDependencies } from "./prepare.js";
import { filesUnder, run, runTool, step } from "./run.js";

// Neither UTC nor any test business's zone, and off the whole hour, so that a use of the host's zone shows.
const env = { TZ: "Asia/Kathmandu" };

function nodeTests(...folders) {
  const files = filesUnder(...folders).filter((file) => file.endsWith(".test.js"));
  return run(process.execPath, ["--test", "--test-reporter=spec", ...files], env);
}

// `npm test -- server` runs one part.
const parts = {
  lint: () => run("npm", ["run", "lint"]),
  rules: () => nodeTests("domain", "store", "scripts"),
  server: () => nodeTests("server"),
  native: () => runTool("jest", [], env),
};

await installDependencies();
const sqlite = buildSqlite();
const chosen = process.argv.slice(2);
for (const name of chosen.length ? chosen : Object.keys(parts)) {
  if (name !== "lint") await sqlite;
  await step(`Checking ${name}`, parts[name]);
}
