import { buildSqlite, installDependencies } from "./prepare.js";
import { filesUnder, run, runTool, step } from "./run.js";

// Neither UTC nor any test business's zone, and off the whole hour, so that a use of the host's zone shows.
const env = { TZ: "Asia/Kathmandu" };

// The Bluetooth library needs React Native, so Jest runs its tests.
const runsOnNode = (file) => file.endsWith(".test.js") && !file.includes("bluetooth");

const nodeTests = (...folders) =>
  run(process.execPath, ["--test", "--test-reporter=spec", ...filesUnder(...folders).filter(runsOnNode)], env);

// `npm test -- server` runs one part.
const parts = {
  lint: ["Linting", () => run("npm", ["run", "lint"])],
  rules: ["Testing the rules, store and reader", () => nodeTests("domain", "store", "reader", "scripts")],
  server: ["Testing the server", () => nodeTests("server")],
  // In one process, since each further one would compile the same files again.
  native: ["Testing the app as iOS and Android", () => runTool("jest", ["--runInBand"], env)],
};

await installDependencies();
const sqlite = buildSqlite();

async function inTurn(...names) {
  for (const name of names) {
    if (name !== "lint") await sqlite;
    await step(...parts[name]);
  }
}

const chosen = process.argv.slice(2);
await (chosen.length ? inTurn(...chosen) : Promise.all([inTurn("lint", "rules", "server"), inTurn("native")]));
