import { mean } from "d3-array";
import { blurImage } from "../grid/blur-grid";
import {
  addObservation,
  computeAffinities,
  createObservations,
  interpolateGuided,
  type Observations,
} from "../grid/interpolate-guided";
import { smoothStep } from "../grid/sample-grid";
import { replaceData, type FloatImage } from "../image/raster";
import { findComponents } from "../segmentation/find-components";
import type { Survey } from "./survey-top-view";
import { FOOD_CLEARANCE_WIDTHS, voteByColor } from "./vote-by-color";

// Votes run from -1 for the vessel to 1 for food.
const COLOR_WEIGHT = 0.03;
const GEOMETRY_WEIGHT = 0.15;
/** A point on the vessel's surface is weak evidence, since food may be flat. */
const ON_VESSEL_VOTE = -0.25;
const OUTLINE_BAND_PX = 4;
const MIN_AFFINITY = 0.03;
const SOLVER_ITERATION_COUNT = 20;
const LABEL_BLUR_PX = 1.2;
/** A smaller island of food that has the vessel's colours is a mismatched highlight or shadow. */
const MAX_SPECK_FRACTION = 0.015;
const MAX_SPECK_COLOR_VOTE = 0.25;
/** An island this close to the outline is a shadow or a reflection that the mask included. */
const MAX_SHADOW_WIDTH_PX = 18;

function collectVotes({ view, samples }: Survey, colorVotes: Float32Array): Observations {
  const observations = createObservations(colorVotes.length);
  for (const { pixel, vesselHeight, clearance } of samples) {
    // Pixels on the outline mix the dish with the table, so their colour is ignored.
    if (view.silhouette.data[pixel]! < OUTLINE_BAND_PX) {
      addObservation(observations, pixel, vesselHeight === null ? 0 : ON_VESSEL_VOTE, COLOR_WEIGHT);
      continue;
    }
    addObservation(observations, pixel, colorVotes[pixel]!, COLOR_WEIGHT);
    if (vesselHeight === null) addObservation(observations, pixel, 1, GEOMETRY_WEIGHT);
    if (clearance === null) continue;
    const elevation = smoothStep(0, FOOD_CLEARANCE_WIDTHS, clearance);
    addObservation(
      observations,
      pixel,
      ON_VESSEL_VOTE + elevation * (1 - ON_VESSEL_VOTE),
      GEOMETRY_WEIGHT,
    );
  }
  return observations;
}

/** Returns a value for each pixel of the survey: positive on food, negative on the bare vessel. */
export function labelFood(survey: Survey): FloatImage {
  const colorVotes = voteByColor(survey);
  const observations = collectVotes(survey, colorVotes);
  const affinities = computeAffinities(survey.view.image, (similarity, pixel, neighbor) =>
    observations.weights[pixel]! > 0 && observations.weights[neighbor]! > 0
      ? similarity + MIN_AFFINITY
      : 0,
  );
  const votes = interpolateGuided(affinities, observations, colorVotes, SOLVER_ITERATION_COUNT);
  const labels = blurImage(
    replaceData(survey.view.silhouette, votes.map(Math.sign)),
    LABEL_BLUR_PX,
  );
  const foodMask = replaceData(
    labels,
    Uint8Array.from(labels.data, (label) => Number(label > 0)),
  );
  for (const { pixels } of findComponents(foodMask, 1)) {
    const isSpeck =
      pixels.length < MAX_SPECK_FRACTION * survey.samples.length &&
      mean(pixels, (pixel) => colorVotes[pixel])! < MAX_SPECK_COLOR_VOTE;
    const isShadow = pixels.every(
      (pixel) => survey.view.silhouette.data[pixel]! < MAX_SHADOW_WIDTH_PX,
    );
    if (isSpeck || isShadow) for (const pixel of pixels) labels.data[pixel] = -1;
  }
  return labels;
}
