import { installDependencies } from "./prepare.js";
import { filesUnder, run, runTool } from "./run.js";

// Neither UTC nor any test business's zone, and off the whole hour, so that a use of the host's zone shows.
const env = { TZ: "Asia/Kathmandu" };

function nodeTests(...folders) {
  const files = filesUnder(...folders).filter((file) => file.endsWith(".test.js"));
  run(process.execPath, ["--test", "--test-reporter=spec", ...files], env);
}

// `npm test -- server` runs one part.
const parts = {
  lint: () => run("npm", ["run", "lint"]),
  rules: () => nodeTests("domain", "store", "scripts"),
  server: () => nodeTests("server"),
  native: () => runTool("jest", [], env),
};

installDependencies();
const chosen = process.argv.slice(2);
for (const name of chosen.length ? chosen : Object.keys(parts)) parts[name]();
