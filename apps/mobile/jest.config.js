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

/**
 * Reading a global in Jest's `vm` context calls into C++. React reads these for every element, so
 * they are passed to each module as parameters.
 */
const INJECTED_GLOBALS = ["__DEV__", "Array", "Error", "Map", "Math", "Object", "Set", "String"];

/** Compiles for Hermes, as Metro does. The default target needs many more Babel plugins. */
const [babelJestPath, babelOptions] = expoPreset.transform["\\.[jt]sx?$"];
const babelTransform = [
  babelJestPath,
  { ...babelOptions, caller: { ...babelOptions.caller, engine: "hermes" } },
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
  globals: { __DEV__: true },
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transform: { "\\.[jt]sx?$": babelTransform, "\\.mjs$": babelTransform },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    // These are already CommonJS.
    "/lib/commonjs/.*\\.js$",
    "/react-native/Libraries/Renderer/implementations/",
    "/expo/virtual/streams",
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
