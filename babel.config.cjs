// Otherwise the compiler reads a handler's `chosen.id` during the render, when `chosen` may be null.
const compiler = { environment: { enableTreatFunctionDepsAsConditional: true } };

module.exports = (api) => {
  api.cache(true);
  return { presets: [["babel-preset-expo", { "react-compiler": compiler }]] };
};
