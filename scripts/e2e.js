import { prepareAll } from "./prepare.js";
import { filesUnder, run } from "./run.js";

await prepareAll();

// `npm run e2e -- checkout` runs the journeys whose file name has that word.
const [word = ""] = process.argv.slice(2);
const journeys = filesUnder("e2e").filter((file) => file.endsWith(".test.js") && file.includes(word));
await run(process.execPath, ["--test", "--test-reporter=spec", "--test-concurrency=3", ...journeys]);
