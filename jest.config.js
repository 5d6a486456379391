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
];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["<rootDir>/src/__tests__/**/*.test.ts?(x)"],
  testTimeout: 60_000,
  setupFilesAfterEnv: [
    "<rootDir>/src/__tests__/helpers/setup-property-tests.ts",
  ],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!${transformedPackages.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
};
