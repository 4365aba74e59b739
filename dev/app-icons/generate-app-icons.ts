// Renders the committed icons and splash image: npx tsx dev/app-icons/generate-app-icons.ts
import path from "node:path";
import sharp from "sharp";

const MARK_PATH = path.join(import.meta.dirname, "cloche-mark.svg");
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../apps/mobile/assets");
const IMAGE_SIZE = 1024;
const PLUM = "#861270";

async function writeImage(fileName: string, markSize: number, background: string): Promise<void> {
  const mark = await sharp(MARK_PATH).resize(markSize).png().toBuffer();
  const image = sharp({
    create: { width: IMAGE_SIZE, height: IMAGE_SIZE, channels: 4, background },
  }).composite([{ input: mark }]);
  // The App Store rejects an icon that has an alpha channel.
  if (background !== "transparent") image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

await writeImage("icon.png", 740, PLUM);
// Android's masks keep only a centred circle of 61% of the image's width.
await writeImage("adaptive-icon.png", 520, "transparent");
await writeImage("splash-icon.png", 800, "transparent");
