const { createTransformer } = require("babel-jest");

// The app's own code is tested as it ships, through the React Compiler.
const babelFor = (platform, isNodeModule) =>
  createTransformer({ caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: !isNodeModule } });

/** Babel, run once for both platforms. Outside a release, it writes the platform only in place of EXPO_OS. */
exports.createTransformer = ({ platform }) => {
  const [own, library, either] = [babelFor(platform, false), babelFor(platform, true), babelFor("ios", true)];
  return {
    process: (source, file, options) => (file.includes("node_modules") ? library : own).process(source, file, options),
    getCacheKey: (source, file, options) =>
      either.getCacheKey(source, file, { ...options, configString: source.includes("EXPO_OS") ? platform : "" }),
  };
};
