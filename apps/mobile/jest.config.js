const path = require("node:path");
const expoPreset = require("jest-expo/jest-preset");

const getPackageDirectory = (name) => path.dirname(require.resolve(`${name}/package.json`));

/** Packages that ship ES modules or untranspiled source, as name prefixes. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "gifted-charts-core",
  "immer",
  "preact",
  "react-redux",
  "uuid",
];

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/../../e2e/app"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 120_000,
  maxWorkers: "100%",
  cacheDirectory: "<rootDir>/../../.cache/jest",
  resolver: "react-native-worklets/jest/resolver",
  globalSetup: "<rootDir>/../../e2e/app/test/global-setup.ts",
  globalTeardown: "<rootDir>/../../e2e/app/test/global-teardown.ts",
  setupFilesAfterEnv: ["<rootDir>/src/test/setup.ts"],
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // The React Native build of axios needs XMLHttpRequest, which Jest lacks.
    "^axios$": require.resolve("axios"),
    // Metro resolves this package to its source. Its CommonJS build crashes on re-render.
    "^react-native-draggable-flatlist$": `${getPackageDirectory("react-native-draggable-flatlist")}/src`,
  },
};
