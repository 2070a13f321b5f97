import assert from "node:assert/strict";
import { test } from "node:test";

import { formatMoney } from "./currency.js";
import { parseAmount, parsePercent } from "./typedNumbers.js";

const READABLE = {
  USD: {
    12: 1200,
    12.5: 1250,
    "12,50": 1250,
    "$1,234.50": 123450,
    " 12. ": 1200,
    ".5": 50,
    "1,234": 123400,
    "usd 3": 300,
    "１２": 1200,
  },
  EUR: { "1.234,50 €": 123450, "1 234,5": 123450, "1.234.567": 123456700 },
  INR: { "₹1,23,456.00": 12345600 },
  JPY: { "¥1,200": 1200, "1200.00": 1200 },
  KWD: { 1.234: 1234, "0,5": 500, "1,234.500": 1234500 },
};
const UNCLEAR = {
  USD: ["", "abc", "12.3.4", "1.234", "1.200", "12.345", "-5", "1,2,3", "1e3", ".", "12 50"],
  JPY: ["12.5"],
  KWD: ["1,234"],
};

test("ordinary ways of typing an amount are read rightly", () => {
  for (const [currency, cases] of Object.entries(READABLE)) {
    for (const [typed, cents] of Object.entries(cases)) assert.equal(parseAmount(typed, currency), cents, typed);
  }
});

test("an unclear amount is refused", () => {
  for (const [currency, cases] of Object.entries(UNCLEAR)) {
    for (const typed of cases) assert.throws(() => parseAmount(typed, currency), { code: "invalid" }, typed);
  }
});

test("amounts are shown with their currency's decimals", () => {
  assert.deepEqual(
    [formatMoney(123450, "USD"), formatMoney(-5, "USD"), formatMoney(1200, "JPY"), formatMoney(1500, "KWD")],
    ["$1,234.50", "−$0.05", "¥1,200", "KWD\u00a01.500"],
  );
});

test("a percentage takes a comma or a sign, up to 100", () => {
  assert.deepEqual(["8,875", "10 %"].map(parsePercent), [8.875, 10]);
  assert.throws(() => parsePercent("101"), /between 0 and 100/);
});

test("an amount may be typed in Arabic, Persian or Bengali digits", () => {
  for (const typed of ["١٢٫٥", "۱۲.۵۰", "১২.৫"]) assert.equal(parseAmount(typed, "USD"), 1250);
});

test("a currency's symbol does not depend on the engine", (t) => {
  t.mock.method(Intl, "NumberFormat", () => assert.fail("Intl was asked."));
  assert.deepEqual(
    ["CAD", "NGN", "PLN", "CHF"].map((currency) => formatMoney(150, currency)),
    ["$1.50", "₦1.50", "zł1.50", "CHF\u00a01.50"],
  );
});
