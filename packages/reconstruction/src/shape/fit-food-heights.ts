import {
  addObservation,
  computeAffinities,
  createObservations,
  interpolateGuided,
  type Observations,
} from "../grid/interpolate-guided";
import { clamp } from "../grid/sample-grid";
import type { FloatImage } from "../image/raster";
import type { RaySample, Survey } from "./survey-view";

interface Round {
  measurementWeight: number;
  outlierScaleWidths: number;
  iterationCount: number;
}

/** Each round trusts the measurements more, and ignores those further from the last surface. */
const ROUNDS: Round[] = [
  { measurementWeight: 0.05, outlierScaleWidths: Infinity, iterationCount: 90 },
  { measurementWeight: 0.3, outlierScaleWidths: 0.025, iterationCount: 40 },
  { measurementWeight: 1, outlierScaleWidths: 0.012, iterationCount: 30 },
];
/** Ties food to its neighbours even across a colour edge, since most such edges are not steps. */
const MIN_FOOD_AFFINITY = 0.01;
/** Without measurements, food sinks onto the vessel. */
const RESTING_WEIGHT = 0.00005;
const OUTLINE_WEIGHT = 0.05;
const OUTLINE_BAND_PX = 1.5;
const HULL_WEIGHT = 0.1;
/** Ties food to the bare vessel beside it where the two look alike. */
const VESSEL_AFFINITY = 0.1;

function clampToHull({ hullEntry, hullExit }: RaySample, height: number): number {
  return clamp(height, hullExit[1], hullEntry[1]);
}

function observeFood(
  observations: Observations,
  sample: RaySample,
  current: number,
  round: Round,
): void {
  const { pixel, measured } = sample;
  const allowed = clampToHull(sample, current);
  if (allowed !== current) addObservation(observations, pixel, allowed, HULL_WEIGHT);
  if (!measured) return;
  const residual = (measured.position[1] - current) / round.outlierScaleWidths;
  const weight = (round.measurementWeight * measured.confidence) / (1 + residual * residual) ** 2;
  addObservation(observations, pixel, measured.position[1], weight);
}

/**
 * Returns the height of the food at each pixel of the top photo, and NaN where there is none: a
 * surface through the measured points that breaks only at colour edges.
 */
export function fitFoodHeights(
  { view, samples }: Survey,
  labels: FloatImage,
  rimHeight: number,
): FloatImage {
  // 1 on food, -1 on the vessel, 0 outside the dish.
  const classes = new Int8Array(labels.data.length);
  let heights: Float32Array = new Float32Array(classes.length);
  for (const { pixel, measured, vesselHit } of samples) {
    classes[pixel] = labels.data[pixel]! > 0 ? 1 : -1;
    heights[pixel] = measured?.position[1] ?? vesselHit?.[1] ?? rimHeight;
  }
  const affinities = computeAffinities(view.image, (similarity, pixel, neighbor) => {
    if (classes[pixel] === 1 && classes[neighbor] === 1) return similarity + MIN_FOOD_AFFINITY;
    return classes[pixel]! * classes[neighbor]! < 0 ? VESSEL_AFFINITY * similarity ** 2 : 0;
  });

  for (const round of ROUNDS) {
    const observations = createObservations(heights.length);
    for (const sample of samples) {
      const { pixel, vesselHit } = sample;
      const restingHeight = clampToHull(sample, vesselHit?.[1] ?? rimHeight);
      const restingWeight =
        view.silhouette.data[pixel]! < OUTLINE_BAND_PX ? OUTLINE_WEIGHT : RESTING_WEIGHT;
      addObservation(observations, pixel, restingHeight, classes[pixel] === 1 ? restingWeight : 1);
      if (classes[pixel] === 1) observeFood(observations, sample, heights[pixel]!, round);
    }
    heights = interpolateGuided(affinities, observations, heights, round.iterationCount);
  }

  const data = new Float32Array(heights.length).fill(NaN);
  for (const sample of samples) {
    if (classes[sample.pixel] === 1)
      data[sample.pixel] = clampToHull(sample, heights[sample.pixel]!);
  }
  return { ...labels, data };
}
