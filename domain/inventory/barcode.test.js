import assert from "node:assert/strict";
import { test } from "node:test";

import { barcodeKey } from "./barcode.js";

test("every form of one retail code has one key", () => {
  for (const form of ["036000291452", "0036000291452", "00036000291452", " 0 36000 29145 2 "]) {
    assert.equal(barcodeKey(form), "00036000291452");
  }
});

test("UPC-E expands by each of its four patterns", () => {
  const pairs = {
    "04252614": "042100005264",
    "01234531": "012300000451",
    "01234543": "012340000053",
    "01234565": "012345000065",
  };
  for (const [short, long] of Object.entries(pairs)) assert.equal(barcodeKey(short), barcodeKey(long));
});

test("EAN-8 is only padded, a shop's own code ignores case, and no code has no key", () => {
  assert.equal(barcodeKey("96385074"), "00000096385074");
  assert.equal(barcodeKey("oil-7"), "OIL-7");
  assert.deepEqual([barcodeKey(" "), barcodeKey(null)], [null, null]);
});
