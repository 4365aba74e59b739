import type { Vector3 } from "../geometry/vector";
import { getProjectedColor, getVisibility, type Projector } from "./projector";
import type { Surfel } from "./surfel";

const MIN_VISIBILITY = 0.2;
/** Darker values are mostly reflections and noise, and brighter ones are clipped. */
const USABLE_LEVELS = [60, 245] as const;
const MIN_SAMPLE_COUNT = 30;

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
  return mapChannels((channel) => {
    const ratios = colorPairs
      .map((pair) => pair.map((color) => color[channel]!))
      .filter((levels) =>
        levels.every((level) => level > USABLE_LEVELS[0] && level < USABLE_LEVELS[1]),
      )
      .map((levels) => levels[1]! / levels[0]!)
      .sort((a, b) => a - b);
    return ratios.length < MIN_SAMPLE_COUNT ? 1 : ratios[ratios.length >> 1]!;
  });
}

/** Brings the photos to their mean exposure and white balance. The second overlaps the others. */
export function matchGains(projectors: Projector[], surfels: Surfel[]): Projector[] {
  const gains = projectors.map((projector) => measureGain(projector, projectors[1]!, surfels));
  const mean = mapChannels(
    (channel) => gains.reduce((sum, gain) => sum + gain[channel]!, 0) / gains.length,
  );
  return projectors.map((projector, index) => ({
    ...projector,
    gain: mapChannels((channel) => gains[index]![channel]! / mean[channel]!),
  }));
}
