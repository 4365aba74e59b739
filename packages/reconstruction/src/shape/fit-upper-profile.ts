import { blurAxis } from "../grid/blur-grid";
import { smoothStep } from "../grid/sample-grid";
import type { SurfacePoint } from "../stereo/select-points";
import { getHeightRange, PROFILE_STEP_WIDTHS, type Body } from "./body";

/** The upper side is fitted in rings of this width, from the outline inwards. */
export const RING_WIDTH_WIDTHS = 1 / 160;
export const WALL_THICKNESS_WIDTHS = 0.016;

const SECTOR_COUNT = 48;
const MIN_SECTOR_POINT_COUNT = 2;
const SUPPORT_TOLERANCE_WIDTHS = 0.006;
/** Food may cover the vessel, but nothing can be seen below it. */
const PIERCING_PENALTY = 2.5;
// Costs per dish width of height. A ring that is measured all round has a reward of 1.
const PRIOR_COST = 0.25;
const SLOPE_COST = 2;
const RISE_COST = 30;
const PROFILE_BLUR_RINGS = 0.8;

/** Returns, for each ring, the median measured height in each sector that has measurements. */
function collectRingHeights({ footprint }: Body, points: SurfacePoint[]): number[][] {
  const rings = Array.from({ length: Math.ceil(footprint.maxInset / RING_WIDTH_WIDTHS) }, () =>
    Array.from({ length: SECTOR_COUNT }, (): number[] => []),
  );
  const [centerX, centerZ] = [0, 1].map(
    (axis) =>
      footprint.outline.reduce((sum, { position }) => sum + position[axis]!, 0) /
      footprint.outline.length,
  );
  for (const { position } of points) {
    const ring = Math.floor(footprint.getInset(position[0], position[2]) / RING_WIDTH_WIDTHS);
    const turn = Math.atan2(position[0] - centerX!, position[2] - centerZ!) / (2 * Math.PI) + 0.5;
    rings[ring]?.[Math.floor(turn * SECTOR_COUNT)]?.push(position[1]);
  }
  return rings.map((sectors) =>
    sectors
      .filter((heights) => heights.length >= MIN_SECTOR_POINT_COUNT)
      .map((heights) => heights.sort((a, b) => a - b)[heights.length >> 1]!),
  );
}

function computeRingCosts(
  body: Body,
  ring: number,
  measuredHeights: number[],
  isHollow: boolean,
): Float32Array {
  const inset = Math.min(
    (ring + 0.5) * RING_WIDTH_WIDTHS,
    body.footprint.maxInset - RING_WIDTH_WIDTHS,
  );
  const top = getHeightRange(body, inset)[1];
  const innerWall = Math.max(
    getHeightRange(body, inset - WALL_THICKNESS_WIDTHS)[0],
    getHeightRange(body, inset - WALL_THICKNESS_WIDTHS / 2)[0] +
      WALL_THICKNESS_WIDTHS * Math.sqrt(3 / 4),
  );
  const bottom = inset < WALL_THICKNESS_WIDTHS ? top : Math.min(top, innerWall);
  return body.wallInsets.map((_, layer) => {
    const height = (layer + 1) * PROFILE_STEP_WIDTHS;
    let cost =
      1000 * Math.max(0, bottom - height, height - top) +
      (isHollow ? PRIOR_COST : -PRIOR_COST) * height;
    for (const measured of measuredHeights) {
      const gap = (height - measured) / SUPPORT_TOLERANCE_WIDTHS;
      cost += (PIERCING_PENALTY * smoothStep(0.5, 3, gap) - Math.exp(-gap * gap)) / SECTOR_COUNT;
    }
    return cost;
  });
}

/**
 * Returns the height of the body's upper side in each ring: the cheapest path, by dynamic
 * programming, through the measured points. Without points, a hollow body keeps to its wall and
 * any other fills the hull.
 */
export function fitUpperProfile(
  body: Body,
  points: SurfacePoint[],
  isHollow: boolean,
): Float32Array {
  const descentCost = SLOPE_COST * PROFILE_STEP_WIDTHS;
  const riseCost = (isHollow ? RISE_COST : SLOPE_COST) * PROFILE_STEP_WIDTHS;
  const getStepCost = (from: number, to: number): number =>
    to > from ? (to - from) * riseCost : (from - to) * descentCost;

  const pathCosts: Float32Array[] = [];
  for (const [ring, heights] of collectRingHeights(body, points).entries()) {
    const arrivals = pathCosts.at(-1)?.slice() ?? new Float32Array(body.wallInsets.length);
    for (let layer = 1; layer < arrivals.length; layer++) {
      arrivals[layer] = Math.min(arrivals[layer]!, arrivals[layer - 1]! + riseCost);
    }
    for (let layer = arrivals.length - 2; layer >= 0; layer--) {
      arrivals[layer] = Math.min(arrivals[layer]!, arrivals[layer + 1]! + descentCost);
    }
    const costs = computeRingCosts(body, ring, heights, isHollow);
    pathCosts.push(costs.map((cost, layer) => cost + arrivals[layer]!));
  }

  const profile = new Float32Array(pathCosts.length);
  let innerLayer: number | undefined;
  for (let ring = pathCosts.length - 1; ring >= 0; ring--) {
    const totals = pathCosts[ring]!.map(
      (cost, layer) => cost + getStepCost(layer, innerLayer ?? layer),
    );
    innerLayer = totals.indexOf(Math.min(...totals));
    profile[ring] = (innerLayer + 1) * PROFILE_STEP_WIDTHS;
  }
  blurAxis(profile, profile.length, 1, PROFILE_BLUR_RINGS);
  return profile;
}
