import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];

const TOOLING_IMPORTS = "^@cloche/dev|^(\\.\\./)+(dev|e2e|bench)/|(^|/)test/";
const WORKSPACE_PATH_IMPORTS = "^(\\.\\./)+((apps|packages)/|[\\w-]+/src/)";

/** Forbids shipped `files` to import tooling, another workspace by path, or `packageNames`. */
function restrictImports(files, packageNames) {
  const regex = `${TOOLING_IMPORTS}|${WORKSPACE_PATH_IMPORTS}|^(${packageNames.join("|")})`;
  const message = "Imports run one way: dev, e2e and bench → apps → packages → packages/domain.";
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/generated/", "**/.cache/", "**/.expo/"]),
  js.configs.recommended,
  {
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
    rules: { eqeqeq: "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["{apps/mobile,dev/mobile,e2e/app}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  restrictImports(["apps/mobile/src/**"], ["@cloche/server", "react-native-web$"]),
  restrictImports(["apps/server/src/**"], ["@cloche/mobile"]),
  restrictImports(["packages/*/src/**"], ["@cloche/mobile", "@cloche/server"]),
  restrictImports(["packages/domain/src/**"], ["@cloche/"]),
);
