const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** Android gives AsyncStorage 6 MB, which a salon's cache outgrows. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    return { ...gradle, modResults: [...others, { type: "property", key: KEY, value: "512" }] };
  });
