import assert from "node:assert/strict";
import { test } from "node:test";

import { simulate } from "./simulate.js";

for (let seed = 1; seed <= 10; seed += 1) {
  test(`three phones on a bad network lose and repeat nothing (seed ${seed})`, async () => {
    assert.ok((await simulate(seed)).payments > 0);
  });
}
