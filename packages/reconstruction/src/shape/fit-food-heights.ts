import { least } from "d3-array";
import {
  addObservation,
  computeAffinities,
  createObservations,
  interpolateGuided,
  type Observations,
} from "../grid/interpolate-guided";
import { clamp } from "../grid/sample-grid";
import { BLOCKED, EMPTY, FILLED, spreadPixels } from "../grid/spread-pixels";
import { replaceData, type FloatImage } from "../image/raster";
import { findPixel } from "../stereo/frame-view";
import type { RaySample, Survey } from "./survey-top-view";

interface Round {
  measurementWeight: number;
  outlierScaleWidths: number;
  iterationCount: number;
}

/** Each round trusts the measurements more, and ignores those further from the last surface. */
const ROUNDS: Round[] = [
  { measurementWeight: 0.05, outlierScaleWidths: Infinity, iterationCount: 60 },
  { measurementWeight: 0.3, outlierScaleWidths: 0.025, iterationCount: 30 },
  { measurementWeight: 1, outlierScaleWidths: 0.012, iterationCount: 25 },
];
/** Ties food to its neighbours even across a colour edge, since most such edges are not steps. */
const MIN_FOOD_AFFINITY = 0.01;
/** Without measurements, food sinks onto the vessel. */
const RESTING_WEIGHT = 0.00002;
const OUTLINE_WEIGHT = 0.05;
const OUTLINE_BAND_PX = 1.5;
/** Taller food that forms the outline hides its own side, and does not slope down to the rim. */
const MAX_OUTLINE_DROP_WIDTHS = 0.25;
const HULL_WEIGHT = 0.1;
const RAY_WEIGHT = 0.2;
/** Ties food to the bare vessel beside it where the two are alike in colour and height. */
const VESSEL_AFFINITY = 0.1;
const MAX_TIED_STEP_WIDTHS = 0.1;

function clampHeight({ minHeight, maxHeight }: RaySample, height: number): number {
  return clamp(height, minHeight, maxHeight);
}

function observeFood(
  observations: Observations,
  sample: RaySample,
  current: number,
  round: Round,
): void {
  const { pixel, measured } = sample;
  const allowed = clampHeight(sample, current);
  if (allowed !== current) addObservation(observations, pixel, allowed, HULL_WEIGHT);
  if (!measured) return;
  const residual = (measured.position[1] - current) / round.outlierScaleWidths;
  const weight = (round.measurementWeight * measured.confidence) / (1 + residual * residual) ** 2;
  addObservation(observations, pixel, measured.position[1], weight);
}

/** Raises the food to each outline ray that passes over it, where the gap is smallest. */
function observeOutlines(
  observations: Observations,
  { view, foodRays }: Survey,
  labels: FloatImage,
  heights: Float32Array,
): void {
  for (const ray of foodRays) {
    const candidates = ray
      .map((point) => ({ pixel: findPixel(view.camera, point), height: point[1] }))
      .filter(({ pixel }) => labels.data[pixel]! > 0);
    const contact = least(candidates, ({ pixel, height }) => height - heights[pixel]!);
    if (contact && contact.height > heights[contact.pixel]!)
      addObservation(observations, contact.pixel, contact.height, RAY_WEIGHT);
  }
}

/** Gives food the height of the nearest measurement on it, which saves many solver iterations. */
function guessHeights({ samples }: Survey, labels: FloatImage, rimHeight: number): Float32Array {
  const heights = new Float32Array(labels.data.length);
  const states = new Uint8Array(heights.length).fill(BLOCKED);
  for (const { pixel, measured, vesselHeight } of samples) {
    const isFood = labels.data[pixel]! > 0;
    heights[pixel] = isFood && measured ? measured.position[1] : (vesselHeight ?? rimHeight);
    if (isFood) states[pixel] = measured ? FILLED : EMPTY;
  }
  spreadPixels(replaceData(labels, states), (source, target) => {
    heights[target] = heights[source]!;
  });
  return heights;
}

/**
 * Returns the height of the food at each pixel of the top photo, and NaN where there is none: a
 * surface through the measured points that breaks only at colour edges.
 */
export function fitFoodHeights(survey: Survey, labels: FloatImage, rimHeight: number): FloatImage {
  const { view, samples } = survey;
  let heights = guessHeights(survey, labels, rimHeight);
  // 1 on food, -1 on the vessel, 0 outside the dish.
  const classes = new Int8Array(heights.length);
  for (const { pixel } of samples) classes[pixel] = labels.data[pixel]! > 0 ? 1 : -1;
  const affinities = computeAffinities(view.image, (similarity, pixel, neighbor) => {
    if (classes[pixel] === 1 && classes[neighbor] === 1) return similarity + MIN_FOOD_AFFINITY;
    const isLevel = Math.abs(heights[pixel]! - heights[neighbor]!) < MAX_TIED_STEP_WIDTHS;
    return classes[pixel]! * classes[neighbor]! < 0 && isLevel
      ? VESSEL_AFFINITY * similarity ** 2
      : 0;
  });

  for (const round of ROUNDS) {
    const observations = createObservations(heights.length);
    for (const sample of samples) {
      const { pixel, vesselHeight } = sample;
      const restingHeight = clampHeight(sample, vesselHeight ?? rimHeight);
      const isLowOutline =
        view.silhouette.data[pixel]! < OUTLINE_BAND_PX &&
        heights[pixel]! - restingHeight < MAX_OUTLINE_DROP_WIDTHS;
      const restingWeight = isLowOutline ? OUTLINE_WEIGHT : RESTING_WEIGHT;
      addObservation(observations, pixel, restingHeight, classes[pixel] === 1 ? restingWeight : 1);
      if (classes[pixel] === 1) observeFood(observations, sample, heights[pixel]!, round);
    }
    observeOutlines(observations, survey, labels, heights);
    heights = interpolateGuided(affinities, observations, heights, round.iterationCount);
  }

  const data = new Float32Array(heights.length).fill(NaN);
  for (const sample of samples) {
    if (classes[sample.pixel] === 1)
      data[sample.pixel] = clampHeight(sample, heights[sample.pixel]!);
  }
  return replaceData(labels, data);
}
