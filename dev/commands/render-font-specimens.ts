/** Draws each heading font for the Design screen. Run it after changing `GUEST_FONTS`. */
import { writeFile } from "node:fs/promises";
import { GUEST_FONTS } from "@cloche/guest-menu";
import { FONT_FILES } from "@cloche/guest-menu/assets";
import { launchChromium } from "../testing/launch-chromium";

const OUTPUT_FILE = new URL(
  "../../apps/mobile/src/presentation/screens/design/font-specimens.json",
  import.meta.url,
);

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: 80, height: 64 }, deviceScaleFactor: 3 });
const dataUrlsByFontId: Record<string, string> = {};
for (const [fontId, { weight }] of Object.entries(GUEST_FONTS)) {
  if (fontId === "system") continue;
  const fontFile = FONT_FILES[`${fontId}-latin-${weight}-normal.woff2`];
  await page.setContent(`<style>
    @font-face { font-family: specimen; src: url(data:font/woff2;base64,${fontFile}) }
    body { margin: 0; font: 34px/60px specimen; text-align: center }
  </style>Ag`);
  await page.evaluate(() => document.fonts.load("1em specimen"));
  const image = await page.screenshot({ omitBackground: true });
  dataUrlsByFontId[fontId] = `data:image/png;base64,${image.toString("base64")}`;
}
await browser.close();
await writeFile(OUTPUT_FILE, `${JSON.stringify(dataUrlsByFontId, null, 2)}\n`);
