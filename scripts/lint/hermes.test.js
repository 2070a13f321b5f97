import { test } from "node:test";

import { RuleTester } from "eslint";

import { hermes } from "./hermes.js";

test("what Hermes lacks is reported, and its lookalikes are not", () => {
  new RuleTester().run("hermes", hermes, {
    valid: ["z.union([])", "Object.values(a).map(f)", "[...a.values()].map(f)", "new Intl.DateTimeFormat()"],
    invalid: [
      "a.toSorted()",
      "a.union(b)",
      "a.b.values().map(f)",
      "Map.groupBy(a, f)",
      "Array.fromAsync(a)",
      "new Intl.PluralRules()",
      "Intl.supportedValuesOf('currency')",
      "f({ currencyDisplay: 'narrowSymbol' })",
      "a.localeCompare(b)",
    ].map((code) => ({ code, errors: 1 })),
  });
});
