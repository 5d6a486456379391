const { transform } = require("jest-expo/jest-preset");

const SOURCE_PATTERN = "\\.[jt]sx?$";
const [transformer, babelOptions] = transform[SOURCE_PATTERN];

const transformedPackages = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "immer",
  "react-redux",
  "@reduxjs",
  "@shopify",
  "color",
  "p-timeout",
  "@kayahr",
];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["<rootDir>/src/__tests__/**/*.test.ts?(x)"],
  // With a cold cache, the first screen test transforms the whole app.
  testTimeout: 240_000,
  setupFilesAfterEnv: ["<rootDir>/src/__tests__/helpers/setup.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // Metro bundles this source file; the CommonJS build lacks its worklet markers.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transform: {
    // Metro passes this caller flag for experiments.reactCompiler.
    [SOURCE_PATTERN]: [
      transformer,
      {
        ...babelOptions,
        caller: { ...babelOptions.caller, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${transformedPackages.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
};
