import {
  addObservation,
  computeAffinities,
  createObservations,
  interpolateGuided,
} from "../grid/interpolate-guided";
import { clamp } from "../grid/sample-grid";
import type { FloatImage } from "../image/raster";
import type { Survey } from "./survey-view";

/** Each round trusts the measurements more, and ignores those further from the last surface. */
const ROUNDS = [
  { measurementWeight: 0.03, outlierScaleWidths: Infinity, iterationCount: 120 },
  { measurementWeight: 0.1, outlierScaleWidths: 0.03, iterationCount: 50 },
  { measurementWeight: 0.4, outlierScaleWidths: 0.015, iterationCount: 40 },
  { measurementWeight: 1, outlierScaleWidths: 0.01, iterationCount: 40 },
];
/** Without measurements, food sinks onto the vessel. */
const RESTING_WEIGHT = 0.00005;
const OUTLINE_WEIGHT = 0.05;
const OUTLINE_BAND_PX = 1.5;
const HULL_WEIGHT = 0.1;

/**
 * Returns the height of the food at each pixel of the top photo, and NaN where there is none: a
 * surface through the measured points that breaks only at colour edges.
 */
export function fitFoodHeights({ view, samples }: Survey, outlineHeight: number): FloatImage {
  const { width, height } = view.image;
  const isFood = new Uint8Array(width * height);
  let heights: Float32Array = new Float32Array(width * height);
  for (const { pixel, measured, vesselHit } of samples) {
    isFood[pixel] = 1;
    heights[pixel] = measured?.position[1] ?? vesselHit?.[1] ?? outlineHeight;
  }
  const affinities = computeAffinities(
    view.image,
    (pixel, neighbor) => isFood[pixel]! * isFood[neighbor]!,
  );

  for (const { measurementWeight, outlierScaleWidths, iterationCount } of ROUNDS) {
    const observations = createObservations(heights.length);
    for (const { pixel, measured, vesselHit, hullEntry, hullExit } of samples) {
      const limitHeight = (value: number): number => clamp(value, hullExit[1], hullEntry[1]);
      const current = heights[pixel]!;
      const isOutline = view.silhouette.data[pixel]! < OUTLINE_BAND_PX;
      addObservation(
        observations,
        pixel,
        limitHeight(vesselHit?.[1] ?? outlineHeight),
        isOutline ? OUTLINE_WEIGHT : RESTING_WEIGHT,
      );
      if (limitHeight(current) !== current)
        addObservation(observations, pixel, limitHeight(current), HULL_WEIGHT);
      if (!measured) continue;
      const residual = (measured.position[1] - current) / outlierScaleWidths;
      const weight = (measurementWeight * measured.confidence) / (1 + residual * residual) ** 2;
      addObservation(observations, pixel, measured.position[1], weight);
    }
    heights = interpolateGuided(affinities, observations, heights, iterationCount);
  }

  const data = new Float32Array(heights.length).fill(NaN);
  for (const { pixel, hullEntry, hullExit } of samples)
    data[pixel] = clamp(heights[pixel]!, hullExit[1], hullEntry[1]);
  return { width, height, data };
}
