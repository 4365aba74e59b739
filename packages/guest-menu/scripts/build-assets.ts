/**
 * Writes the page's CSS, scripts and fonts to generated/ as JSON, the one format that Node,
 * Jest and Metro all import without a loader.
 */
import { build, type BuildOptions } from "esbuild";
import { createHash } from "node:crypto";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { GUEST_FONTS } from "../src/design/fonts";

const PACKAGE_DIRECTORY = path.join(import.meta.dirname, "..");
const OUTPUT_DIRECTORY = path.join(PACKAGE_DIRECTORY, "generated");
const BROWSER_TARGETS = ["chrome105", "firefox121", "safari15.4"];

/** The Fontsource subsets that the 33 languages use. */
const FONT_SUBSETS = ["latin", "latin-ext", "vietnamese", "cyrillic", "greek"];

const require = createRequire(import.meta.url);

interface FontFace {
  fontId: string;
  fileName: string;
  unicodeRange: string;
}

/** Bundles `entryPoints` and returns each minified output by its base name. */
async function bundleEntryPoints(
  entryPoints: string[],
  options: BuildOptions = {},
): Promise<Record<string, string>> {
  const { outputFiles } = await build({
    ...options,
    entryPoints,
    absWorkingDir: PACKAGE_DIRECTORY,
    outdir: OUTPUT_DIRECTORY,
    target: BROWSER_TARGETS,
    charset: "utf8",
    bundle: true,
    minify: true,
    write: false,
  });
  return Object.fromEntries(
    outputFiles.map((file) => [path.parse(file.path).name, file.text.trim()]),
  );
}

function listFontFaces(): FontFace[] {
  return Object.entries(GUEST_FONTS)
    .filter(([fontId]) => fontId !== "system")
    .flatMap(([fontId, { weight }]) => {
      const ranges = require(`@fontsource/${fontId}/unicode.json`) as Record<string, string>;
      return Object.entries(ranges)
        .filter(([subset]) => FONT_SUBSETS.includes(subset))
        .map(([subset, unicodeRange]) => ({
          fontId,
          fileName: `${fontId}-${subset}-${String(weight)}-normal.woff2`,
          unicodeRange,
        }));
    });
}

/** Returns each font file as base64, by file name. */
async function readFontFiles(fontFaces: FontFace[]): Promise<Record<string, string>> {
  const entries = fontFaces.map(async ({ fontId, fileName }) => {
    const filePath = require.resolve(`@fontsource/${fontId}/files/${fileName}`);
    return [fileName, await readFile(filePath, "base64")] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}

function hashContent(content: unknown): string {
  return createHash("sha256").update(JSON.stringify(content)).digest("hex").slice(0, 8);
}

/** Writes through a rename, so a process that is starting never reads a partial file. */
async function writeGeneratedFile(fileName: string, content: unknown): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  const temporaryPath = `${filePath}.${String(process.pid)}.tmp`;
  await writeFile(temporaryPath, JSON.stringify(content));
  await rename(temporaryPath, filePath);
}

const fontFaces = listFontFaces();
const [css, layoutCss, styleCss, scripts, fonts, viewerScript] = await Promise.all([
  bundleEntryPoints(["src/css/base.css", "src/css/print.css"]),
  bundleEntryPoints(["src/css/layouts/*.css"]),
  bundleEntryPoints(["src/css/styles/*.css"]),
  bundleEntryPoints(["src/browser/entry-points/*.ts"], { format: "iife" }),
  readFontFiles(fontFaces),
  readFile(require.resolve("@google/model-viewer/dist/model-viewer.min.js"), "utf8"),
]);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all([
  writeGeneratedFile("fonts.json", fonts),
  writeGeneratedFile("viewer.json", { script: viewerScript }),
  writeGeneratedFile("page.json", { css, layoutCss, styleCss, scripts, fontFaces }),
  writeGeneratedFile("versions.json", {
    assets: hashContent([fonts, viewerScript]),
    scripts: hashContent(scripts),
  }),
]);
