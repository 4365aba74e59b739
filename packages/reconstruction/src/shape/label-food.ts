import {
  addObservation,
  computeAffinities,
  createObservations,
  interpolateGuided,
} from "../grid/interpolate-guided";
import { smoothStep } from "../grid/sample-grid";
import { createFloatImage, type FloatImage } from "../image/raster";
import { createColorHistogram, getColorBin } from "./color-histogram";
import type { Footprint } from "./footprint";
import type { RaySample, Survey } from "./survey-view";
import type { DistanceField } from "./trace-ray";

/** A measured point is on the vessel below the first clearance, and on food above the second. */
const VESSEL_CLEARANCE_WIDTHS = 0.005;
const FOOD_CLEARANCE_WIDTHS = 0.018;
/** Food seldom covers this band along the rim, so it shows the vessel's colours. */
const RIM_BAND_WIDTHS = 0.04;
/** A colour that neither histogram has is more likely food, which varies more. */
const UNKNOWN_COLOR_DENSITY = 1e-4;
const COLOR_WEIGHT = 0.03;
const GEOMETRY_WEIGHT = 0.3;
const SOLVER_ITERATION_COUNT = 40;

/** Returns, for each colour bin, a vote from -1 (vessel) to 1 (food). */
export function learnFoodColors(
  { view, samples }: Survey,
  footprint: Footprint,
  vessel: DistanceField,
): Float32Array {
  const createHistogram = (isMember: (sample: RaySample) => boolean): Float32Array =>
    createColorHistogram(
      samples.filter(isMember).map(({ pixel }) => getColorBin(view.image, pixel)),
    );
  const foodHistogram = createHistogram(
    ({ measured }) => measured !== undefined && -vessel(measured.position) > FOOD_CLEARANCE_WIDTHS,
  );
  const vesselHistogram = createHistogram(({ measured, vesselHit }) =>
    measured
      ? -vessel(measured.position) < VESSEL_CLEARANCE_WIDTHS
      : vesselHit !== null && footprint.getInset(vesselHit[0], vesselHit[2]) < RIM_BAND_WIDTHS,
  );
  return foodHistogram.map((density, bin) => {
    const foodDensity = density + UNKNOWN_COLOR_DENSITY;
    return (
      (foodDensity - vesselHistogram[bin]!) /
      (foodDensity + vesselHistogram[bin]! + UNKNOWN_COLOR_DENSITY)
    );
  });
}

/** Returns a value for each pixel of the survey: positive on food, negative on the bare vessel. */
export function labelFood(
  { view, samples }: Survey,
  vessel: DistanceField,
  colorVotes: Float32Array,
): FloatImage {
  const labels = createFloatImage(view.image.width, view.image.height);
  const observations = createObservations(labels.data.length);
  for (const { pixel, measured, vesselHit } of samples) {
    addObservation(observations, pixel, colorVotes[getColorBin(view.image, pixel)]!, COLOR_WEIGHT);
    if (measured) {
      const vote = smoothStep(0, FOOD_CLEARANCE_WIDTHS, -vessel(measured.position)) * 1.25 - 0.25;
      addObservation(observations, pixel, vote, GEOMETRY_WEIGHT * measured.confidence);
    }
    if (!vesselHit && view.silhouette.data[pixel]! > 2)
      addObservation(observations, pixel, 1, GEOMETRY_WEIGHT);
  }
  const affinities = computeAffinities(view.image, (pixel, neighbor) =>
    Number(observations.weights[pixel]! > 0 && observations.weights[neighbor]! > 0),
  );
  labels.data.set(interpolateGuided(affinities, observations, labels.data, SOLVER_ITERATION_COUNT));
  return labels;
}
