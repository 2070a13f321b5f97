import assert from "node:assert/strict";
import { test } from "node:test";

import { describePeriod, periodAround } from "./periods.js";

test("periods step across months and years, and weeks start on Monday", () => {
  assert.deepEqual(periodAround("month", "2028-01-31", {}, 1), { from: "2028-02-01", to: "2028-02-29" });
  assert.deepEqual(periodAround("week", "2027-01-10", {}, -1), { from: "2026-12-28", to: "2027-01-03" });
  assert.deepEqual(
    ["day", "week", "month", "year"].map((unit) => describePeriod(periodAround(unit, "2027-01-01", {}), {})),
    ["Fri 1 Jan 2027", "28 Dec 2026 – 3 Jan 2027", "January 2027", "2027"],
  );
});
