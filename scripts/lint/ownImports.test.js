import { test } from "node:test";

import { RuleTester } from "eslint";

import { ownImports } from "./ownImports.js";

const here = (code) => ({ code, filename: import.meta.filename });

test("an import of a file or a name that is not there is reported", () => {
  new RuleTester().run("own-imports", ownImports, {
    valid: [
      'import { hermes as rule } from "./hermes.js"',
      'import * as all from "./hermes.js"',
      'import config from "../../eslint.config.js"',
      'import { vault } from "../../utils/vault"',
      'import { anything } from "a-package"',
    ].map(here),
    invalid: [
      'import "./missing.js"',
      'import("./missing.js")',
      'import { herm } from "./hermes.js"',
      'export { herm } from "./hermes.js"',
      'import hermes from "./hermes.js"',
      'import { hermes } from "./hermes"',
    ].map((code) => ({ ...here(code), errors: 1 })),
  });
});
