import { greatest, mean } from "d3-array";
import type { Vector3 } from "../geometry/vector";
import { blurVolume } from "../grid/blur-grid";
import { sampleVolume, updateVolume, type DistanceField, type Volume } from "../grid/volume";
import type { FramedView } from "../stereo/frame-view";
import type { SurfacePoint } from "../stereo/select-points";
import { createDishVolume, getBoundsDistance } from "./ground-grid";
import { guessLooseFood } from "./guess-loose-food";
import { listOutlineRays } from "./outline-rays";
import { getHullDistance, measureHullHeight } from "./visual-hull";

/** Coarse levels round off the hull's corners, and fine ones add the measured detail. */
const LEVELS = [
  { spacingWidths: 1 / 36, iterationCount: 6 },
  { spacingWidths: 1 / 72, iterationCount: 3 },
  { spacingWidths: 1 / 144, iterationCount: 1 },
];
const BLUR_CELLS = 1;
/** Each blur is followed by a wide correction and a narrow one. */
const CORRECTION_RADII_CELLS = [5, 2.5];
/** Measured points are thinned to about one a cell, given that each covers this area. */
const POINT_AREA_SQUARE_WIDTHS = 1e-5;
/** The mean correction inflates the sides that have no anchors. Its weight, in anchors a cell. */
const PRESSURE_DENSITY = 0.15;
const OUTLIER_SCALE_CELLS = 1.5;

const HULL_MARGIN_WIDTHS = 0.002;

/** Adds to `volume` a smooth offset that moves its surface towards `anchors`. */
function pullSurface(volume: Volume, anchors: Vector3[], radiusCells: number): void {
  const { size, origin, spacing, data } = volume;
  const offsets = anchors.map((anchor) => -sampleVolume(volume, anchor));
  const pressureWeight = PRESSURE_DENSITY * radiusCells ** 2;
  const weights = new Float32Array(data.length).fill(pressureWeight);
  const sums = new Float32Array(data.length).fill(pressureWeight * (mean(offsets) ?? 0));
  anchors.forEach((anchor, anchorIndex) => {
    const [x, y, z] = anchor.map((value, axis) => (value - origin[axis]!) / spacing) as Vector3;
    const trust = 1 / (1 + (offsets[anchorIndex]! / (OUTLIER_SCALE_CELLS * spacing)) ** 2) ** 2;
    const rowEnd = Math.min(size[2], z + radiusCells);
    const layerEnd = Math.min(size[1], y + radiusCells);
    for (let row = Math.max(0, Math.ceil(z - radiusCells)); row < rowEnd; row++) {
      for (let layer = Math.max(0, Math.ceil(y - radiusCells)); layer < layerEnd; layer++) {
        const reachSquared = radiusCells ** 2 - (row - z) ** 2 - (layer - y) ** 2;
        const reach = Math.sqrt(Math.max(0, reachSquared));
        const columnEnd = Math.min(size[0], x + reach);
        for (let column = Math.max(0, Math.ceil(x - reach)); column < columnEnd; column++) {
          const index = (row * size[1] + layer) * size[0] + column;
          const falloff = (reachSquared - (column - x) ** 2) / radiusCells ** 2;
          weights[index]! += trust * falloff * falloff * falloff;
          sums[index]! += trust * falloff * falloff * falloff * offsets[anchorIndex]!;
        }
      }
    }
  });
  for (let index = 0; index < data.length; index++) data[index]! += sums[index]! / weights[index]!;
}

/**
 * Models food without a plate as a balloon inside the visual hull: it passes through the measured
 * points, touches every outline, and is evenly curved where no photo shows it.
 */
export function fitLooseFood(views: FramedView[], points: SurfacePoint[]): Volume {
  const height = measureHullHeight(views);
  const rays = views.flatMap((_, viewIndex) => listOutlineRays(views, viewIndex));
  const limit: DistanceField = (point) =>
    Math.min(getHullDistance(views, point) + HULL_MARGIN_WIDTHS, getBoundsDistance(point, height));
  const guess = guessLooseFood(views);
  let field: DistanceField = (point) => Math.min(guess(point), limit(point));
  const volumes = LEVELS.map(({ spacingWidths, iterationCount }) => {
    const volume = createDishVolume(spacingWidths, height);
    updateVolume(volume, field);
    field = (point) => sampleVolume(volume, point);
    const stride = Math.ceil(spacingWidths ** 2 / POINT_AREA_SQUARE_WIDTHS);
    const measured = points
      .filter((_, index) => index % stride === 0)
      .map(({ position }) => position);
    for (let iteration = 0; iteration < iterationCount; iteration++) {
      blurVolume(volume, BLUR_CELLS);
      for (const radiusCells of CORRECTION_RADII_CELLS) {
        const contacts = rays.map((ray) => greatest(ray, field)!);
        pullSurface(volume, [...measured, ...contacts], radiusCells);
      }
      updateVolume(volume, (point, value) =>
        value < -spacingWidths ? value : Math.min(value, limit(point)),
      );
    }
    return volume;
  });
  return volumes.at(-1)!;
}
