import { greatest, median } from "d3-array";
import { polygonHull } from "d3-polygon";
import { getHalfPlanes, getPolygonDistance } from "../geometry/convex-polygon";
import { getDistance, type Vector2, type Vector3 } from "../geometry/vector";

import type { PhotoPaint } from "./blend-photos";
import { getProjectedColor, getVisibility, type Projector } from "./projector";
import { liftSurfel, type Surfel } from "./surfel";

/** Paints a region that no photo shows from a photographed region of the same shape and height. */
export interface Patch {
  target: Surfel;
  source: Surfel;
  projector: Projector;
  /** Turns or mirrors horizontal offsets from `target` into offsets from `source`; row-major. */
  matrix: [number, number, number, number];
}

interface PaintedSurfel {
  surfel: Surfel;
  lifted: Vector3;
  paint: PhotoPaint;
}

export const PATCH_RADIUS_WIDTHS = 0.13;
const PATCH_SPACING_WIDTHS = 0.55 * PATCH_RADIUS_WIDTHS;
const MAX_TARGET_QUALITY = 0.5;
const MIN_SOURCE_VISIBILITY = 0.2;
const MAX_HEIGHT_DIFFERENCE_WIDTHS = 0.012;
const MAX_NORMAL_Y_DIFFERENCE = 0.3;
/** A rim is copied from a rim, not from food at the same height. Further in, the limit widens. */
const MAX_RIM_INSET_DIFFERENCE_WIDTHS = 0.025;
const CANDIDATE_COUNT = 60;
const PROBE_COUNT = 48;
const PROBE_DEPTH_TOLERANCE_WIDTHS = 0.04;
const GLARE_MARGIN_LEVELS = 20;
const COLOR_TOLERANCE_LEVELS = 60;

/** Returns the place in the patch's source region that corresponds to `surfel`. */
export function transferSurfel(
  { target, source, matrix }: Patch,
  { position, normal }: Surfel,
): Surfel {
  const x = position[0] - target.position[0];
  const z = position[2] - target.position[2];
  return {
    position: [
      source.position[0] + matrix[0] * x + matrix[1] * z,
      source.position[1] + position[1] - target.position[1],
      source.position[2] + matrix[2] * x + matrix[3] * z,
    ],
    normal: [
      matrix[0] * normal[0] + matrix[1] * normal[2],
      normal[1],
      matrix[2] * normal[0] + matrix[3] * normal[2],
    ],
  };
}

/** Returns the rotation and the reflection that each turn one horizontal normal into the other. */
function listMatrices(target: Surfel, source: Surfel): Patch["matrix"][] {
  const targetAngle = Math.atan2(target.normal[2], target.normal[0]);
  const sourceAngle = Math.atan2(source.normal[2], source.normal[0]);
  const difference = sourceAngle - targetAngle;
  const sum = sourceAngle + targetAngle;
  return [
    [Math.cos(difference), -Math.sin(difference), Math.sin(difference), Math.cos(difference)],
    [Math.cos(sum), Math.sin(sum), Math.sin(sum), -Math.cos(sum)],
  ];
}

/**
 * Returns a cost of 0 or more. A good patch lands on well-photographed surface, repeats the colours
 * that are known, and has no highlight: its darkest channel stays near `typicalWhiteness`.
 */
function getProbeCost(
  patch: Patch,
  { surfel, paint }: PaintedSurfel,
  typicalWhiteness: number,
): number {
  const transferred = transferSurfel(patch, surfel);
  const visibility = getVisibility(patch.projector, transferred, PROBE_DEPTH_TOLERANCE_WIDTHS);
  const color = getProjectedColor(patch.projector, transferred.position);
  const glare = Math.max(
    0,
    Math.min(color[0], color[1], color[2]) - typicalWhiteness - GLARE_MARGIN_LEVELS,
  );
  const clarity = Math.sqrt(visibility) / (1 + glare / COLOR_TOLERANCE_LEVELS);
  const mismatch = Math.min(1, getDistance(paint.color, color) / COLOR_TOLERANCE_LEVELS);
  return (1 - paint.quality / 2) * (1 - clarity) + paint.quality * mismatch;
}

/** Returns the candidate with the lowest total cost. Most are ruled out after a few probes. */
function choosePatch(candidates: Patch[], probes: PaintedSurfel[]): Patch {
  const whiteness = median(candidates, ({ projector, source }) =>
    Math.min(...getProjectedColor(projector, source.position)),
  )!;
  let best = { patch: candidates[0]!, cost: Infinity };
  for (const patch of candidates) {
    let cost = 0;
    for (const probe of probes) {
      cost += getProbeCost(patch, probe, whiteness);
      if (cost >= best.cost) break;
    }
    if (cost < best.cost) best = { patch, cost };
  }
  return best.patch;
}

/** As `items.filter(predicate).slice(0, count)`, without testing the items after those. */
function selectFirst<Item>(
  items: Item[],
  count: number,
  predicate: (item: Item) => boolean,
): Item[] {
  const selected: Item[] = [];
  for (const item of items) {
    if (predicate(item)) selected.push(item);
    if (selected.length === count) break;
  }
  return selected;
}

/** Covers the surfels that `paints` shows poorly with overlapping patches. */
export function findPatches(
  projectors: Projector[],
  surfels: Surfel[],
  paints: PhotoPaint[],
): Patch[] {
  const painted = surfels.map((surfel, index) => ({
    surfel,
    lifted: liftSurfel(surfel),
    paint: paints[index]!,
  }));
  const edges = getHalfPlanes(
    polygonHull(surfels.map(({ position }): Vector2 => [position[0], position[2]]))!,
  );
  const getInset = ({ position }: Surfel): number =>
    -getPolygonDistance(edges, position[0], position[2]);
  const sources = surfels
    .map((source) => ({
      source,
      inset: getInset(source),
      projector: greatest(projectors, (projector) => getVisibility(projector, source))!,
    }))
    .filter(({ source, projector }) => getVisibility(projector, source) > MIN_SOURCE_VISIBILITY);
  const centers: Vector3[] = [];
  const patches: Patch[] = [];
  for (const { surfel: target, lifted, paint } of painted) {
    if (paint.quality > MAX_TARGET_QUALITY) continue;
    if (centers.some((center) => getDistance(center, lifted) < PATCH_SPACING_WIDTHS)) continue;
    centers.push(lifted);
    const targetInset = getInset(target);
    const candidates = selectFirst(
      sources,
      CANDIDATE_COUNT,
      ({ source, inset }) =>
        Math.abs(inset - targetInset) <
          MAX_RIM_INSET_DIFFERENCE_WIDTHS + Math.min(inset, targetInset) &&
        Math.abs(source.position[1] - target.position[1]) < MAX_HEIGHT_DIFFERENCE_WIDTHS &&
        Math.abs(source.normal[1] - target.normal[1]) < MAX_NORMAL_Y_DIFFERENCE,
    ).flatMap(({ source, projector }) =>
      listMatrices(target, source).map((matrix) => ({ target, source, projector, matrix })),
    );
    if (candidates.length === 0) continue;
    const probes = selectFirst(
      painted,
      PROBE_COUNT,
      (other) => getDistance(other.lifted, lifted) < PATCH_RADIUS_WIDTHS,
    );
    patches.push(choosePatch(candidates, probes));
  }
  return patches;
}
