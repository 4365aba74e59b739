import { blurAxis } from "../grid/blur-grid";
import { clamp } from "../grid/sample-grid";
import type { RgbImage } from "../image/raster";

// Shadows and highlights change brightness much more than hue, so brightness has few, wide bins.
const BRIGHTNESS_BIN_COUNT = 8;
const CHROMA_BIN_COUNT = 48;
const BLUR_BINS = 1;
/** Keeps the chroma of nearly black pixels, which is mostly noise, close to neutral. */
const DARK_OFFSET_LEVELS = 60;

function getChromaBin(chroma: number): number {
  return Math.floor(clamp((chroma + 1) / 2, 0, 0.999) * CHROMA_BIN_COUNT);
}

export function getColorBin(red: number, green: number, blue: number): number {
  const sum = red + green + blue;
  const brightness = Math.floor((sum / (3 * 256)) * BRIGHTNESS_BIN_COUNT);
  const redness = getChromaBin((2 * (red - green)) / (sum + DARK_OFFSET_LEVELS));
  const yellowness = getChromaBin((red + green - 2 * blue) / (sum + DARK_OFFSET_LEVELS));
  return (brightness * CHROMA_BIN_COUNT + redness) * CHROMA_BIN_COUNT + yellowness;
}

export function getPixelBin({ data }: RgbImage, pixel: number): number {
  return getColorBin(data[3 * pixel]!, data[3 * pixel + 1]!, data[3 * pixel + 2]!);
}

/** Returns the smoothed share of `bins` in each bin, as if there were at least `minCount`. */
export function createColorHistogram(bins: number[], minCount: number): Float32Array {
  const histogram = new Float32Array(BRIGHTNESS_BIN_COUNT * CHROMA_BIN_COUNT ** 2);
  for (const bin of bins) histogram[bin]! += 1 / Math.max(minCount, bins.length);
  blurAxis(histogram, CHROMA_BIN_COUNT, 1, BLUR_BINS);
  blurAxis(histogram, CHROMA_BIN_COUNT, CHROMA_BIN_COUNT, BLUR_BINS);
  blurAxis(histogram, BRIGHTNESS_BIN_COUNT, CHROMA_BIN_COUNT ** 2, BLUR_BINS);
  return histogram;
}
