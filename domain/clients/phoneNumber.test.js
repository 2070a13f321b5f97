import assert from "node:assert/strict";
import { test } from "node:test";

import { formatPhoneNumber } from "./phoneNumber.js";

test("a number is shown as it is dialled from the business's country", () => {
  assert.equal(formatPhoneNumber("+12125550100", {}), "(212) 555-0100");
  assert.equal(formatPhoneNumber("+442079460958", { country: "GB" }), "020 7946 0958");
  assert.equal(formatPhoneNumber("+442079460958", { country: "US" }), "+44 20 7946 0958");
  assert.equal(formatPhoneNumber("+12125550100", { country: "ZZ" }), "+1 212 555 0100");
});
