module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    overrides: [
      {
        // Hermes cannot compile the computed import() in this Kysely module.
        test: (filename) => !!filename?.includes("file-migration-provider"),
        plugins: [
          "@babel/plugin-transform-dynamic-import",
          "@babel/plugin-transform-modules-commonjs",
        ],
      },
    ],
  };
};
