import { simulate } from "./simulate.js";

// `npm run simulate -- <count> <first seed>`
const [count = 1000, first = 1] = process.argv.slice(2).map(Number);
const totals = { seeds: count, failed: 0, payments: 0, applied: 0, refused: 0 };

for (let seed = first; seed < first + count; seed += 1) {
  try {
    for (const [name, value] of Object.entries(await simulate(seed))) totals[name] += value;
  } catch (error) {
    totals.failed += 1;
    console.error(`Seed ${seed}: ${error.stack}`);
  }
}
console.log(totals);
process.exitCode = totals.failed ? 1 : 0;
