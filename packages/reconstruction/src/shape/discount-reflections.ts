import { sum } from "d3-array";
import { getPixelBin } from "./color-histogram";
import type { Survey } from "./survey-top-view";
import { learnColors } from "./vote-by-color";

/** The share of a dish's colours that its rim must have too, for the vessel to be mostly bare. */
const MIN_BARE_FRACTION = 0.55;
const MIN_RIM_DENSITY_RATIO = 0.1;
const BARE_ALLOWANCE_WIDTHS = 0.07;

/**
 * Reflections put measured points well off a bare, glossy vessel. Where a pixel has the rim's
 * colour, this lowers its clearance, so that only something much higher counts as food.
 */
export function discountReflections(survey: Survey): Survey {
  const dishColors = learnColors(survey, () => true);
  const rimColors = learnColors(survey, ({ isOnRim }) => isOnRim);
  if (sum(dishColors, (density, bin) => Math.min(density, rimColors[bin]!)) < MIN_BARE_FRACTION)
    return survey;
  const samples = survey.samples.map((sample) => {
    const bin = getPixelBin(survey.view.image, sample.pixel);
    const hasRimColor = rimColors[bin]! > MIN_RIM_DENSITY_RATIO * dishColors[bin]!;
    const isReflection =
      hasRimColor && sample.clearance !== null && sample.clearance < BARE_ALLOWANCE_WIDTHS;
    return isReflection ? { ...sample, clearance: 0 } : sample;
  });
  return { ...survey, samples };
}
