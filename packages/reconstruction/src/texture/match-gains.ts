import { max, mean, median, quantile } from "d3-array";
import { OBLIQUE } from "../calibration/calibration";
import { scaleVector, type Vector3 } from "../geometry/vector";
import { clamp } from "../grid/sample-grid";
import { blendPhotos } from "./blend-photos";
import { estimateWhiteBalance } from "./estimate-white-balance";
import { getProjectedColor, getVisibility, type Projector } from "./projector";
import type { Surfel } from "./surfel";

const MIN_VISIBILITY = 0.2;
/** Darker values are mostly reflections and noise, and brighter ones are clipped. */
const USABLE_LEVELS = [60, 245] as const;
const MIN_SAMPLE_COUNT = 30;
/** A larger difference between channels comes from reflections, not from white balance. */
const MAX_TINT_FACTOR = 1.06;
// A dish photographed in dim light is brightened so that its brightest parts approach this level.
const HIGHLIGHT_QUANTILE = 0.98;
const HIGHLIGHT_LEVEL = 228;
/** Below 1, because the dish may really be dark. */
const BRIGHTENING_EXPONENT = 0.7;
const MAX_BRIGHTENING = 1.6;

function mapChannels(getValue: (channel: number) => number): Vector3 {
  return [getValue(0), getValue(1), getValue(2)];
}

/** Returns the median factors that turn the colours of `source` into those of `target`. */
function measureGain(source: Projector, target: Projector, surfels: Surfel[]): Vector3 {
  const colorPairs = surfels
    .filter(
      (surfel) =>
        Math.min(getVisibility(source, surfel), getVisibility(target, surfel)) > MIN_VISIBILITY,
    )
    .map(({ position }) => [
      getProjectedColor(source, position),
      getProjectedColor(target, position),
    ]);
  const gain = mapChannels((channel) => {
    const ratios = colorPairs
      .map((pair) => pair.map((color) => color[channel]!))
      .filter((levels) =>
        levels.every((level) => level > USABLE_LEVELS[0] && level < USABLE_LEVELS[1]),
      )
      .map((levels) => levels[1]! / levels[0]!);
    return ratios.length < MIN_SAMPLE_COUNT ? 1 : median(ratios)!;
  });
  const exposure = median(gain)!;
  return mapChannels((channel) =>
    clamp(gain[channel]!, exposure / MAX_TINT_FACTOR, exposure * MAX_TINT_FACTOR),
  );
}

function brightenPhotos(projectors: Projector[], surfels: Surfel[]): Projector[] {
  const level = quantile(surfels, HIGHLIGHT_QUANTILE, (surfel) =>
    max(blendPhotos(projectors, surfel, "soft").color),
  )!;
  const factor = clamp((HIGHLIGHT_LEVEL / level) ** BRIGHTENING_EXPONENT, 1, MAX_BRIGHTENING);
  return projectors.map((projector) => ({
    ...projector,
    gain: scaleVector(projector.gain, factor),
  }));
}

/** Brings the photos to one exposure and one white balance. */
export function matchGains(projectors: Projector[], surfels: Surfel[]): Projector[] {
  const gains = projectors.map((projector) =>
    measureGain(projector, projectors[OBLIQUE]!, surfels),
  );
  const balance = estimateWhiteBalance(projectors.map(({ photo }) => photo.image));
  const matched = projectors.map((projector, index) => ({
    ...projector,
    gain: mapChannels(
      (channel) =>
        (balance[channel]! * gains[index]![channel]!) / mean(gains, (gain) => gain[channel])!,
    ),
  }));
  return brightenPhotos(matched, surfels);
}
