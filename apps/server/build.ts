import { readdirSync, rmSync } from "node:fs";
import { isBuiltin } from "node:module";
import { basename, join, relative } from "node:path";
import { build, type Plugin } from "esbuild";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "dist");
const SOURCE_DIRECTORIES = [
  "src",
  "../../packages/menu-import/src",
  "../../packages/reconstruction/src",
];

/** Each `*.worker.ts` file is the entry point of a thread or process, written beside the bundles. */
function findThreadEntryPoints(): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(import.meta.dirname, directory), { recursive: true, encoding: "utf8" })
      .filter((path) => path.endsWith(".worker.ts"))
      .map((path) => join(directory, path)),
  );
}

/**
 * Bundles the workspaces, which ship as TypeScript, and leaves other packages in node_modules. A
 * package keeps its name if Node finds the same copy from dist/; otherwise it is imported by path.
 */
const externalPackagesPlugin: Plugin = {
  name: "external-packages",
  setup(builder) {
    builder.onResolve({ filter: /^[^./]/ }, async ({ path, kind, resolveDir, pluginData }) => {
      if (pluginData || kind === "entry-point" || path.startsWith("@cloche/") || isBuiltin(path)) {
        return undefined;
      }
      const options = { kind, pluginData: "skip this plugin" };
      const fromSource = await builder.resolve(path, { ...options, resolveDir });
      if (fromSource.errors.length > 0) return { errors: fromSource.errors };
      const fromOutput = await builder.resolve(path, {
        ...options,
        resolveDir: import.meta.dirname,
      });
      const isSameCopy = fromOutput.path === fromSource.path;
      return {
        path: isSameCopy ? path : relative(OUTPUT_DIRECTORY, fromSource.path),
        external: true,
      };
    });
  },
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ["src/server.ts", "src/worker.ts", ...findThreadEntryPoints()].map((path) => ({
    in: path,
    out: basename(path, ".ts"),
  })),
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  format: "esm",
  platform: "node",
  target: "node20",
  // Resolves as Node does, which lacks the "module" condition.
  conditions: [],
  sourcemap: true,
  plugins: [externalPackagesPlugin],
  logLevel: "warning",
});
