import { blurImage } from "../grid/blur-grid";
import {
  addObservation,
  computeAffinities,
  createObservations,
  interpolateGuided,
} from "../grid/interpolate-guided";
import { smoothStep } from "../grid/sample-grid";
import type { FloatImage } from "../image/raster";
import { createColorHistogram, getPixelBin } from "./color-histogram";
import type { Vessel } from "./fit-vessel";
import { getInset } from "./footprint";
import type { RaySample, Survey } from "./survey-view";

/** A measured point is on the vessel below the first clearance, and on food above the second. */
const VESSEL_CLEARANCE_WIDTHS = 0.005;
const FOOD_CLEARANCE_WIDTHS = 0.018;
/** Food seldom covers this band along the rim, so it shows the vessel's colours. */
const RIM_BAND_WIDTHS = 0.04;
/** Points on a rim are measured less exactly, and a bump there is conspicuous. */
const RIM_ALLOWANCE_WIDTHS = 0.01;
/** With fewer examples than this share of the dish, a class's colours count for less. */
const MIN_EXAMPLE_FRACTION = 0.1;
/** A colour that neither histogram has is more likely food, which varies more. */
const UNKNOWN_COLOR_DENSITY = 1e-4;
const COLOR_WEIGHT = 0.03;
const GEOMETRY_WEIGHT = 0.3;
/** A point on the vessel's surface is weak evidence, since food may be flat. */
const ON_VESSEL_VOTE = -0.25;
const OUTLINE_BAND_PX = 4;
const SOLVER_ITERATION_COUNT = 20;
const LABEL_BLUR_PX = 1.2;

function getClearance({ body, field }: Vessel, { measured }: RaySample): number | null {
  if (!measured) return null;
  const isOnRim =
    getInset(body.footprint, measured.position[0], measured.position[2]) < RIM_BAND_WIDTHS;
  return -field(measured.position) - (isOnRim ? RIM_ALLOWANCE_WIDTHS : 0);
}

/** Returns, for each colour bin, a vote from -1 (vessel) to 1 (food). */
function learnFoodColors({ view, samples }: Survey, vessel: Vessel): Float32Array {
  const foodBins: number[] = [];
  const vesselBins: number[] = [];
  for (const sample of samples) {
    const { pixel, vesselHit } = sample;
    const clearance = getClearance(vessel, sample);
    const isOnRim =
      vesselHit !== null &&
      getInset(vessel.body.footprint, vesselHit[0], vesselHit[2]) < RIM_BAND_WIDTHS;
    if (clearance === null ? isOnRim : clearance < VESSEL_CLEARANCE_WIDTHS)
      vesselBins.push(getPixelBin(view.image, pixel));
    if (clearance !== null && clearance > FOOD_CLEARANCE_WIDTHS)
      foodBins.push(getPixelBin(view.image, pixel));
  }
  const vesselHistogram = createColorHistogram(vesselBins, MIN_EXAMPLE_FRACTION * samples.length);
  return createColorHistogram(foodBins, MIN_EXAMPLE_FRACTION * samples.length).map(
    (density, bin) => {
      const foodDensity = density + UNKNOWN_COLOR_DENSITY;
      return (
        (foodDensity - vesselHistogram[bin]!) /
        (foodDensity + vesselHistogram[bin]! + UNKNOWN_COLOR_DENSITY)
      );
    },
  );
}

/** Returns a value for each pixel of the survey: positive on food, negative on the bare vessel. */
export function labelFood(survey: Survey, vessel: Vessel): FloatImage {
  const { image, silhouette } = survey.view;
  const colorVotes = learnFoodColors(survey, vessel);
  const observations = createObservations(silhouette.data.length);
  for (const sample of survey.samples) {
    const { pixel, measured, vesselHit } = sample;
    // Pixels on the outline mix the dish with the table, so they follow their neighbours.
    if (silhouette.data[pixel]! < OUTLINE_BAND_PX) {
      addObservation(observations, pixel, vesselHit ? ON_VESSEL_VOTE : 0, COLOR_WEIGHT);
      continue;
    }
    addObservation(observations, pixel, colorVotes[getPixelBin(image, pixel)]!, COLOR_WEIGHT);
    if (!vesselHit) addObservation(observations, pixel, 1, GEOMETRY_WEIGHT);
    if (!measured) continue;
    const elevation = smoothStep(0, FOOD_CLEARANCE_WIDTHS, getClearance(vessel, sample)!);
    const vote = ON_VESSEL_VOTE + elevation * (1 - ON_VESSEL_VOTE);
    addObservation(observations, pixel, vote, GEOMETRY_WEIGHT * measured.confidence);
  }
  const affinities = computeAffinities(image, (similarity, pixel, neighbor) =>
    observations.weights[pixel]! > 0 && observations.weights[neighbor]! > 0
      ? similarity + COLOR_WEIGHT
      : 0,
  );
  const votes = interpolateGuided(
    affinities,
    observations,
    new Float32Array(silhouette.data.length),
    SOLVER_ITERATION_COUNT,
  );
  return blurImage({ ...silhouette, data: votes.map(Math.sign) }, LABEL_BLUR_PX);
}
