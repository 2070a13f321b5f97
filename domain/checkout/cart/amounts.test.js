import assert from "node:assert/strict";
import { test } from "node:test";

import { cashOutcome, evenShares, isAbsurdCash, likelyCash } from "./amounts.js";
import { expiryAfter, lastDayOf } from "./couponTerms.js";

test("quick cash amounts are round in the business's currency", () => {
  assert.deepEqual(likelyCash(4320, "USD"), [4500, 5000, 6000]);
  assert.deepEqual(likelyCash(4320, "JPY"), [4500, 5000, 6000]);
  assert.deepEqual(likelyCash(43_200, "KWD"), [45_000, 50_000, 60_000]);
});

test("typed cash shows the change or what is short", () => {
  assert.equal(cashOutcome("50", "USD", 3200).changeCents, 1800);
  assert.equal(cashOutcome("20", "USD", 3200).shortCents, 1200);
  assert.equal(cashOutcome("abc", "USD", 3200).shortCents, 3200);
});

test("the first of an even split takes the odd cent", () => {
  assert.deepEqual(
    evenShares(1001).map(({ cents }) => cents),
    [501, 334, 251],
  );
});

test("a coupon lasts to the end of its last day, also when the clocks change", () => {
  const expiresAt = expiryAfter("2027-03-14", "America/New_York");
  assert.equal(expiresAt, "2027-03-15T04:00:00.000Z");
  assert.equal(lastDayOf({ expiresAt }, "America/New_York"), "2027-03-14");
});

test("a slipped decimal point is queried, and a large note is not", () => {
  const queried = (typed, dueCents) => isAbsurdCash(cashOutcome(typed, "USD", dueCents), "USD");
  assert.deepEqual([queried("5400", 5400), queried("540", 5400)], [true, true]);
  assert.deepEqual([queried("100", 200), queried("200", 5400), queried("1000", 81_000)], [false, false, false]);
});
