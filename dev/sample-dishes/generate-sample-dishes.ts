// Renders the committed sample photos: npx tsx dev/sample-dishes/generate-sample-dishes.ts
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import type { Page } from "playwright-core";
import sharp from "sharp";
import { launchChromium, SOFTWARE_WEBGL_ARGUMENTS } from "../testing/launch-chromium";
import { FOCAL_LENGTH_35MM } from "./generator/views";
import { SAMPLE_DISH_NAMES, getSampleDishDirectory, type SampleDishName } from "./sample-dishes";

async function writeSampleDish(page: Page, name: SampleDishName): Promise<void> {
  const { dishWidthCm, photos } = await page.evaluate(
    (dishName) => window.renderSampleDish(dishName),
    name,
  );
  const directory = getSampleDishDirectory(name);
  await mkdir(directory, { recursive: true });
  for (const { view, dataUrl } of photos) {
    const png = await (await fetch(dataUrl)).arrayBuffer();
    await sharp(png)
      .jpeg({ quality: 82, mozjpeg: true })
      .toFile(path.join(directory, `${view.angle}.jpg`));
  }
  const capture = {
    dishWidthCm,
    photos: photos.map(({ view: { angle, elevationDeg } }) => ({
      angle,
      file: `${angle}.jpg`,
      elevationDeg,
      rollDeg: angle === "top" ? null : 0,
      focalLength35mm: FOCAL_LENGTH_35MM,
    })),
  };
  await writeFile(path.join(directory, "capture.json"), `${JSON.stringify(capture, null, 2)}\n`);
  console.log(`Wrote ${directory}`);
}

const bundle = await build({
  entryPoints: [path.join(import.meta.dirname, "generator/browser-entry.ts")],
  bundle: true,
  write: false,
});
// A software-rendered frame can take longer than the GPU watchdog's timeout.
const browser = await launchChromium([...SOFTWARE_WEBGL_ARGUMENTS, "--disable-gpu-watchdog"]);
try {
  const page = await browser.newPage();
  for (const { text } of bundle.outputFiles) await page.addScriptTag({ content: text });
  for (const name of SAMPLE_DISH_NAMES) await writeSampleDish(page, name);
} finally {
  await browser.close();
}
