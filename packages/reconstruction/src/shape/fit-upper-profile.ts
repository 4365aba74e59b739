import { mean, range } from "d3-array";
import { projectPoint } from "../geometry/camera";
import { blurAxis } from "../grid/blur-grid";
import { sampleColor, smoothStep } from "../grid/sample-grid";
import type { FramedView } from "../stereo/frame-view";
import type { SurfacePoint } from "../stereo/select-points";
import { getHeightRange, getWallInset, PROFILE_STEP_WIDTHS, type Body } from "./body";
import { createColorHistogram, getColorBin } from "./color-histogram";
import { findCheapestPath } from "./find-cheapest-path";
import { getInset } from "./footprint";
import { getTopView } from "./visual-hull";

/** The upper side is fitted in rings of this width, from the outline inwards. */
export const RING_WIDTH_WIDTHS = 1 / 160;
export const WALL_THICKNESS_WIDTHS = 0.016;

const SECTOR_COUNT = 48;
const MIN_SECTOR_POINT_COUNT = 2;
const SUPPORT_TOLERANCE_WIDTHS = 0.01;
const WALL_TOLERANCE_WIDTHS = 0.025;
const MIN_WALL_SECTOR_COUNT = 8;
const MIN_WALL_FRACTION = 0.85;
/**
 * Points on a bare vessel are scattered by reflections, so they also support it from further off.
 */
const BARE_TOLERANCE_WIDTHS = 0.07;
const BARE_SUPPORT = 0.6;
/** Food may cover the vessel, but nothing can be seen below it. */
const PIERCING_PENALTY = 2.5;
const PIERCING_DEPTHS_WIDTHS = [0.003, 0.018] as const;
// Costs per dish width of height. The outer ring, if measured all round, has a reward of 1.
const HOLLOW_COST = 0.3;
const DESCENT_COST = 1;
const OUT_OF_RANGE_COST = 1000;
const RISE_COST = 30;
/** The cost of climbing a wall of any height, such as that of a cup on its saucer. */
const MAX_STEP_COST = 3;
const RIM_RINGS = range(1, 9);
/** Further down a steep wall, the top photo may already show the soup. */
const MAX_RIM_DEPTH_WIDTHS = 0.05;
const MIN_RIM_COLOR_DENSITY = 5e-4;
const PROFILE_BLUR_RINGS = 0.8;

/** Returns, for each ring, the median measured height in each sector that has measurements. */
function collectRingHeights({ footprint }: Body, points: SurfacePoint[]): number[][] {
  const rings = Array.from({ length: Math.ceil(footprint.maxInset / RING_WIDTH_WIDTHS) }, () =>
    Array.from({ length: SECTOR_COUNT }, (): number[] => []),
  );
  const [centerX, centerZ] = footprint.center;
  for (const { position } of points) {
    const ring = Math.floor(getInset(footprint, position[0], position[2]) / RING_WIDTH_WIDTHS);
    const turn = Math.atan2(position[0] - centerX, position[2] - centerZ) / (2 * Math.PI) + 0.5;
    rings[ring]?.[Math.floor(turn * SECTOR_COUNT)]?.push(position[1]);
  }
  return rings.map((sectors) =>
    sectors
      .filter((heights) => heights.length >= MIN_SECTOR_POINT_COUNT)
      .map((heights) => heights.sort((a, b) => a - b)[heights.length >> 1]!),
  );
}

/** Returns the heights between which the upper side can lie: the empty vessel, and the hull. */
function getRingRange(body: Body, ring: number): [bottom: number, top: number] {
  const inset = Math.min(
    (ring + 0.5) * RING_WIDTH_WIDTHS,
    body.footprint.maxInset - RING_WIDTH_WIDTHS,
  );
  const top = getHeightRange(body, inset)[1];
  const innerWall = Math.max(
    getHeightRange(body, inset - WALL_THICKNESS_WIDTHS)[0],
    getHeightRange(body, inset - WALL_THICKNESS_WIDTHS / 2)[0] + WALL_THICKNESS_WIDTHS,
  );
  return [inset < WALL_THICKNESS_WIDTHS ? top : Math.min(top, innerWall), top];
}

/** Returns the colour bins that the top photo shows around a ring of the empty vessel. */
function listRingColors({ camera, image }: FramedView, body: Body, ring: number): number[] {
  const inset = (ring + 0.5) * RING_WIDTH_WIDTHS;
  const [height] = getRingRange(body, ring);
  return body.footprint.outline.map(({ position, inward }) => {
    const [x, y] = projectPoint(camera, [
      position[0] + inset * inward[0],
      height,
      position[1] + inset * inward[1],
    ]);
    return getColorBin(...sampleColor(image, x, y));
  });
}

/** Whether a ring's points confirm the wall that the outlines show, as on a tapering cake. */
function isOnSlopingWall(body: Body, ring: number, measuredHeights: number[]): boolean {
  const inset = (ring + 0.5) * RING_WIDTH_WIDTHS;
  const onWall = measuredHeights.filter(
    (height) =>
      height > body.footprint.height + MAX_RIM_DEPTH_WIDTHS &&
      inset - getWallInset(body, height) < WALL_TOLERANCE_WIDTHS,
  );
  return (
    onWall.length >= Math.max(MIN_WALL_SECTOR_COUNT, MIN_WALL_FRACTION * measuredHeights.length)
  );
}

/** `bareFraction` is the share of the ring that has the rim's colours. */
function computeRingCosts(
  body: Body,
  ring: number,
  measuredHeights: number[],
  bareFraction: number,
): Float32Array {
  const [bottom, top] = getRingRange(body, ring);
  const circumferenceFraction = 1 - (ring * RING_WIDTH_WIDTHS) / body.footprint.maxInset;
  const heights = isOnSlopingWall(body, ring, measuredHeights)
    ? new Array<number>(SECTOR_COUNT).fill(top)
    : measuredHeights;
  return body.wallInsets.map((_, layer) => {
    const height = (layer + 1) * PROFILE_STEP_WIDTHS;
    let cost =
      OUT_OF_RANGE_COST * Math.max(0, bottom - height, height - top) +
      HOLLOW_COST * bareFraction * height;
    for (const measured of heights) {
      const gap = height - measured;
      const bareSupport = BARE_SUPPORT * smoothStep(BARE_TOLERANCE_WIDTHS, 0, Math.abs(gap));
      const support =
        smoothStep(SUPPORT_TOLERANCE_WIDTHS, 0, Math.abs(gap)) + bareFraction * bareSupport;
      const piercing =
        PIERCING_PENALTY * smoothStep(PIERCING_DEPTHS_WIDTHS[0], PIERCING_DEPTHS_WIDTHS[1], gap);
      cost += ((piercing - support) * circumferenceFraction) / SECTOR_COUNT;
    }
    return cost;
  });
}

/**
 * Returns the height of the vessel's upper side in each ring: the cheapest path, by dynamic
 * programming, through the measured points. Without points, it follows the wall down for as long
 * as it has the rim's colours, and then stays level, as a smooth soup does.
 */
export function fitUpperProfile(
  views: FramedView[],
  body: Body,
  points: SurfacePoint[],
): Float32Array {
  const topView = getTopView(views);
  const rimRings = RIM_RINGS.filter((ring) => {
    const [bottom, top] = getRingRange(body, ring);
    return top - bottom < MAX_RIM_DEPTH_WIDTHS;
  });
  const rimColors = createColorHistogram(
    rimRings.flatMap((ring) => listRingColors(topView, body, ring)),
    1,
  );
  const ringCosts = collectRingHeights(body, points).map((heights, ring) => {
    const bareFraction = mean(listRingColors(topView, body, ring), (bin) =>
      Number(rimColors[bin]! > MIN_RIM_COLOR_DENSITY),
    );
    return computeRingCosts(body, ring, heights, bareFraction ?? 0);
  });
  const layers = findCheapestPath(ringCosts, {
    rise: RISE_COST * PROFILE_STEP_WIDTHS,
    descent: DESCENT_COST * PROFILE_STEP_WIDTHS,
    limit: MAX_STEP_COST,
  });
  const profile = Float32Array.from(layers, (layer) => (layer + 1) * PROFILE_STEP_WIDTHS);
  blurAxis(profile, profile.length, 1, PROFILE_BLUR_RINGS);
  return profile;
}
