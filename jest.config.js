const TRANSFORMED =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@shopify|sonner-native|uuid|standard-navigation";

// Jest runs what needs React Native. The rules, the store and the server run under Node's own test runner.
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["screens", "components", "hooks", "navigation", "reader/bluetooth", "utils", "testing"].map(
    (folder) => `<rootDir>/${folder}`,
  ),
  testMatch: ["**/*.test.js"],
  setupFiles: ["<rootDir>/testing/nativeMocks.js"],
  moduleNameMapper: {
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts",
  },
  // One id gives both platforms one cache.
  id: "chairside",
  transform: { "\\.[jt]sx?$": ["<rootDir>/testing/compileForJest.cjs", { platform }] },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED}))`],
});

export default { projects: [project("ios"), project("android")], testTimeout: 300_000, maxWorkers: 2 };
