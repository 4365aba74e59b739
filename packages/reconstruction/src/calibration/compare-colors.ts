import { range, sum } from "d3-array";
import { blurAxis } from "../grid/blur-grid";
import { clamp } from "../grid/sample-grid";
import type { SegmentedPhoto } from "./calibration";

const BINS_PER_AXIS = 32;
const PIXEL_STRIDE = 37;
/** Bins per unit of the logarithm. Brightness is coarser, since exposure varies between photos. */
const CHROMA_BIN_DENSITY = 9;
const BRIGHTNESS_BIN_DENSITY = 3;
/** Keeps the hue of nearly black pixels from being noise. */
const BLACK_LEVEL = 20;

function getBin(ratio: number, density: number): number {
  return clamp(Math.round(BINS_PER_AXIS / 2 + density * Math.log(ratio)), 0, BINS_PER_AXIS - 1);
}

function computeHistogram({ image, mask }: SegmentedPhoto): Float32Array {
  const bins = new Float32Array(BINS_PER_AXIS ** 3);
  const pixels = range(0, mask.data.length, PIXEL_STRIDE).filter((pixel) => mask.data[pixel] === 1);
  for (const pixel of pixels) {
    const red = image.data[3 * pixel]! + BLACK_LEVEL;
    const green = image.data[3 * pixel + 1]! + BLACK_LEVEL;
    const blue = image.data[3 * pixel + 2]! + BLACK_LEVEL;
    const chromaBin =
      getBin(red / green, CHROMA_BIN_DENSITY) * BINS_PER_AXIS +
      getBin(blue / green, CHROMA_BIN_DENSITY);
    bins[chromaBin * BINS_PER_AXIS + getBin(green / BLACK_LEVEL, BRIGHTNESS_BIN_DENSITY)]! +=
      1 / pixels.length;
  }
  for (const axis of range(3)) blurAxis(bins, BINS_PER_AXIS, BINS_PER_AXIS ** axis, 0.7);
  return bins;
}

/** Returns the Bhattacharyya coefficient of the dishes' colours: 0 if disjoint, 1 if equal. */
export function getColorSimilarity(a: SegmentedPhoto, b: SegmentedPhoto): number {
  const histogramB = computeHistogram(b);
  return sum(computeHistogram(a), (value, bin) => Math.sqrt(value * histogramB[bin]!));
}
