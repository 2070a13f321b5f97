import assert from "node:assert/strict";
import { test } from "node:test";

import { watchSightings } from "./sightings.js";

test("a barcode held in view for 3 s counts once, and again when it is taken away and shown again", () => {
  const isNew = watchSightings();
  const held = [0, 600, 1200, 1800, 2400, 3000].filter((time) => isNew("036000291452", time));
  assert.deepEqual(held, [0]);
  assert.equal(isNew("036000291452", 5000), true);
});

test("two barcodes in view together count once each", () => {
  const isNew = watchSightings();
  assert.deepEqual(
    ["a", "b", "a", "b"].map((code, index) => isNew(code, index * 100)),
    [true, true, false, false],
  );
});
