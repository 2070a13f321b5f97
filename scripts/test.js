import { installDependencies } from "./prepare.js";
import { filesUnder, run, runTool } from "./run.js";

// Neither UTC nor any test business's zone, and off the whole hour, so that a use of the host's zone shows.
const env = { TZ: "Asia/Kathmandu" };

const nodeTests = () => filesUnder("domain", "server", "store", "scripts").filter((file) => file.endsWith(".test.js"));

const parts = {
  lint: () => run("npm", ["run", "lint"]),
  node: () => run(process.execPath, ["--test", "--test-reporter=spec", ...nodeTests()], env),
  native: () => runTool("jest", [], env),
};

installDependencies();
const chosen = process.argv.slice(2);
for (const name of chosen.length ? chosen : Object.keys(parts)) parts[name]();
