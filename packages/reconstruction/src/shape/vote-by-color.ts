import { sum } from "d3-array";
import { computeAffinities } from "../grid/interpolate-guided";
import { computeSignedDistance } from "../grid/signed-distance";
import { replaceData } from "../image/raster";
import { findComponents } from "../segmentation/find-components";
import { createColorHistogram, getPixelBin } from "./color-histogram";
import type { RaySample, Survey } from "./survey-top-view";

/** A measured point is on the vessel below the first clearance, and on food above the second. */
const VESSEL_CLEARANCE_WIDTHS = 0.005;
export const FOOD_CLEARANCE_WIDTHS = 0.018;
/** With fewer examples than this share of the dish, a class's colours count for less. */
const MIN_EXAMPLE_FRACTION = 0.1;
/** A colour that neither histogram has is more likely food, which varies more. */
const UNKNOWN_COLOR_DENSITY = 1e-4;
/** Neighbours that are less alike than this lie on an edge between two regions. */
const MIN_REGION_SIMILARITY = 0.3;
/** Within a matching window's reach of food, the vessel is measured at the food's height. */
const WINDOW_REACH_PX = 2.5;
const MIN_RAISED_COUNT = 60;
const MIN_RAISED_FRACTION = 0.03;

function isFoodExample({ clearance }: RaySample): boolean {
  return clearance !== null && clearance > FOOD_CLEARANCE_WIDTHS;
}

function isVesselExample({ clearance, isOnRim }: RaySample): boolean {
  return clearance === null ? isOnRim : clearance < VESSEL_CLEARANCE_WIDTHS;
}

export function learnColors(
  { view, samples }: Survey,
  isExample: (sample: RaySample) => boolean,
): Float32Array {
  const bins = samples.filter(isExample).map(({ pixel }) => getPixelBin(view.image, pixel));
  return createColorHistogram(bins, MIN_EXAMPLE_FRACTION * samples.length);
}

/** Finds food that has the vessel's colour, such as icing: enclosed regions with raised points. */
function reviseRaisedRegions({ view, samples }: Survey, votes: Float32Array): Float32Array {
  const { right, down } = computeAffinities(view.image, (similarity) => similarity);
  const isPlain = votes.map((vote, pixel) =>
    Number(vote < 0 && Math.min(right[pixel]!, down[pixel]!) > MIN_REGION_SIMILARITY),
  );
  const edgeDistance = computeSignedDistance(replaceData(view.silhouette, isPlain));
  const cores = replaceData(
    edgeDistance,
    new Uint8Array(edgeDistance.data.map((distance) => Number(distance > WINDOW_REACH_PX))),
  );
  const evidence = new Int8Array(votes.length);
  for (const sample of samples)
    evidence[sample.pixel] = Number(isFoodExample(sample)) - Number(isVesselExample(sample));

  const isRaised = new Float32Array(votes.length);
  for (const { pixels } of findComponents(cores, 1)) {
    const minCount = Math.max(MIN_RAISED_COUNT, MIN_RAISED_FRACTION * pixels.length);
    if (sum(pixels, (pixel) => evidence[pixel]) < minCount) continue;
    for (const pixel of pixels) isRaised[pixel] = 1;
  }
  const raisedDistance = computeSignedDistance(replaceData(cores, isRaised)).data;
  return votes.map((vote, pixel) => (raisedDistance[pixel]! > -WINDOW_REACH_PX - 1 ? 1 : vote));
}

/** Returns a vote for each pixel of the survey, from -1 for the vessel to 1 for food. */
export function voteByColor(survey: Survey): Float32Array {
  const foodHistogram = learnColors(survey, isFoodExample);
  const vesselHistogram = learnColors(survey, isVesselExample);
  const votes = new Float32Array(survey.view.silhouette.data.length);
  for (const { pixel } of survey.samples) {
    const bin = getPixelBin(survey.view.image, pixel);
    const food = foodHistogram[bin]! + UNKNOWN_COLOR_DENSITY;
    const vessel = vesselHistogram[bin]!;
    votes[pixel] = (food - vessel) / (food + vessel + UNKNOWN_COLOR_DENSITY);
  }
  return reviseRaisedRegions(survey, votes);
}
