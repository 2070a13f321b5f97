import assert from "node:assert/strict";
import { test } from "node:test";

import { countryOptions } from "./countries.js";

test("every country has a name, and the business's own comes first", () => {
  const options = countryOptions("NP");
  assert.deepEqual(options[0], { value: "NP", title: "Nepal", subtitle: "NP +977" });
  assert.equal(options[1].title, "Afghanistan");
  assert.deepEqual(
    options.filter(({ title }) => !/^\p{Lu}.{3,}$/u.test(title)),
    [],
  );
});
