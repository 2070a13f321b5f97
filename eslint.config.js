import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import globals from "globals";

import { domainLayers } from "./scripts/lint/domainLayers.js";
import { hermes } from "./scripts/lint/hermes.js";
import { ownImports } from "./scripts/lint/ownImports.js";
import { webTwins } from "./scripts/lint/webTwins.js";
import { yieldRules } from "./scripts/lint/yieldRules.js";

const TESTS = ["**/*.test.js", "**/testing/**", "store/simulation/**"];
const APP = ["App.js", "{screens,navigation,components,hooks,theme,reader,utils,store}/**"];
const UI = ["screens", "navigation", "components", "hooks"];

/** Imports run one way: screens → components, hooks → store, reader → utils → domain, and server → domain. */
const mayNotImport = (folder, folders, packages = []) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        paths: packages,
        patterns: [
          { regex: `^(\\.\\./)+(${folders.join("|")})/`, message: `${folder}/ may not depend on that layer.` },
        ],
      },
    ],
  },
});

export default [
  { ignores: ["dist", "data", "data-phone", ".expo", "android", "ios"] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // A rule that reads nothing is still a generator.
      "require-yield": "off",
      "no-restricted-syntax": [
        "error",
        {
          selector: "ObjectExpression > SpreadElement > ObjectExpression",
          message: "Write these as plain properties.",
        },
      ],
    },
  },
  { ignores: [...APP, "domain/**"], languageOptions: { globals: globals.node } },
  {
    files: [...APP, "e2e/**", "bench/**", "**/*.browser.js"],
    languageOptions: { globals: { ...globals.browser, __DEV__: "readonly" } },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: [...APP, "testing/**"],
    plugins: { react, "react-hooks": reactHooks, "react-native": reactNative },
    settings: { react: { version: "19" } },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-native/no-unused-styles": "error",
    },
  },
  {
    plugins: {
      local: {
        rules: {
          "domain-layers": domainLayers,
          hermes,
          "own-imports": ownImports,
          "web-twins": webTwins,
          "yield-rules": yieldRules,
        },
      },
    },
    rules: { "local/own-imports": "error", "local/yield-rules": "error" },
  },
  { files: ["domain/**"], ignores: TESTS, rules: { "local/domain-layers": "error" } },
  { files: APP, ignores: TESTS, rules: { "local/web-twins": "error" } },
  { files: [...APP, "domain/**"], ignores: [...TESTS, "**/*.web.js"], rules: { "local/hermes": "error" } },
  mayNotImport("domain", [...UI, "store", "reader", "utils", "server", "theme"], ["react", "react-native", "axios"]),
  mayNotImport("server", [...UI, "store", "reader", "utils"]),
  mayNotImport("utils", [...UI, "store", "reader", "server"]),
  mayNotImport("store", [...UI, "server"], ["axios"]),
  mayNotImport("reader", [...UI, "server"], ["axios"]),
  mayNotImport("hooks", ["screens", "navigation", "server"], ["axios"]),
  mayNotImport("components", ["screens", "navigation", "server"], ["axios"]),
  mayNotImport("screens", ["navigation", "server"], ["axios"]),
];
