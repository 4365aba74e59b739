import { quantile, range } from "d3-array";
import type { Vector3 } from "../geometry/vector";
import { clamp } from "../grid/sample-grid";
import type { RgbImage } from "../image/raster";

const RED_CHANNEL = 0;
const BLUE_CHANNEL = 2;
const PIXEL_STRIDE = 397;
const WHITE_QUANTILE = 0.98;
/** Wood and food give even a neutrally lit scene this ratio of blue to red. */
const MIN_NEUTRAL_BLUE_RATIO = 0.81;
const MAX_BLUE_GAIN = 1.5;
/** A lamp that lacks blue also lacks green, by this power of the same factor. */
const GREEN_EXPONENT = 0.35;

function measureWhiteLevel(images: RgbImage[], channel: number): number {
  const levels = images.flatMap(({ data }) =>
    range(channel, data.length, 3 * PIXEL_STRIDE).map((offset) => data[offset]!),
  );
  return Math.max(1, quantile(levels, WHITE_QUANTILE)!);
}

/**
 * Returns the gains that take the colour of warm lamps out of `images`, judging the light by the
 * brightest parts of the whole scene. They are 1 in neutral or cool light.
 */
export function estimateWhiteBalance(images: RgbImage[]): Vector3 {
  const ratio = measureWhiteLevel(images, BLUE_CHANNEL) / measureWhiteLevel(images, RED_CHANNEL);
  const blueGain = clamp(MIN_NEUTRAL_BLUE_RATIO / ratio, 1, MAX_BLUE_GAIN);
  return [1, blueGain ** GREEN_EXPONENT, blueGain];
}
