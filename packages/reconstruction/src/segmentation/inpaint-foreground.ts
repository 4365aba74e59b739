import { range } from "d3-array";
import type { Vector3 } from "../geometry/vector";
import { sampleColor } from "../grid/sample-grid";
import { createRgbImage, type RgbImage } from "../image/raster";
import { thresholdMatte } from "./extract-dish-mask";
import { CELL_SIZE_PX, computeCellDistances, sampleCells } from "./measure-mask";
import type { Matte } from "./segmenter";

// Distances outside the foreground.
export const PAINT_DISTANCE_CELLS = 1.5;
const SAMPLE_DISTANCE_CELLS = 2.5;
const SAMPLE_STRIDE = 5;

interface ColorSample {
  x: number;
  y: number;
  color: Vector3;
}

/** Inverse distance weighting. */
function interpolateColor(samples: ColorSample[], x: number, y: number): Vector3 {
  let red = 0;
  let green = 0;
  let blue = 0;
  let weightSum = 0;
  for (const sample of samples) {
    const weight = 1 / (1 + (sample.x - x) ** 2 + (sample.y - y) ** 2) ** 2;
    red += weight * sample.color[0];
    green += weight * sample.color[1];
    blue += weight * sample.color[2];
    weightSum += weight;
  }
  return [red / weightSum, green / weightSum, blue / weightSum];
}

/** Returns `image` with every object of `matte` painted over in the colours that surround it. */
export function inpaintForeground({ image, matte }: { image: RgbImage; matte: Matte }): RgbImage {
  const mask = thresholdMatte(matte);
  const depths = computeCellDistances(mask);
  const { width } = depths;
  const samples = range(depths.data.length)
    .filter((cell) => Math.abs(depths.data[cell]! + SAMPLE_DISTANCE_CELLS) <= 0.5)
    .filter((_, index) => index % SAMPLE_STRIDE === 0)
    .map((cell): ColorSample => {
      const x = cell % width;
      const y = Math.floor(cell / width);
      return {
        x,
        y,
        color: sampleColor(image, (x + 0.5) * CELL_SIZE_PX, (y + 0.5) * CELL_SIZE_PX),
      };
    });

  const fill = createRgbImage(width, depths.height);
  for (const [cell, depth] of depths.data.entries()) {
    if (depth < -2 * SAMPLE_DISTANCE_CELLS) continue;
    fill.data.set(interpolateColor(samples, cell % width, Math.floor(cell / width)), 3 * cell);
  }

  const result = createRgbImage(image.width, image.height);
  result.data.set(image.data);
  for (let pixel = 0; pixel < mask.data.length; pixel++) {
    if (sampleCells(depths, mask, pixel) < -PAINT_DISTANCE_CELLS) continue;
    const color = sampleColor(
      fill,
      (pixel % mask.width) / CELL_SIZE_PX,
      pixel / mask.width / CELL_SIZE_PX,
    );
    for (let channel = 0; channel < 3; channel++)
      result.data[3 * pixel + channel] = color[channel]!;
  }
  return result;
}
