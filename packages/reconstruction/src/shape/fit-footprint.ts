import { getRayDirection, intersectLevelPlane } from "../geometry/camera";
import { addScaledVector, type Vector2, type Vector3 } from "../geometry/vector";
import { listOutline } from "../grid/list-outline";
import { smoothStep } from "../grid/sample-grid";
import type { FramedView } from "../stereo/frame-view";
import { findWallInset } from "./fit-outer-wall";
import {
  createFreeFootprint,
  createRoundFootprint,
  type Circle,
  type Footprint,
} from "./footprint";
import { findBest, maximizeScore } from "./maximize-score";
import { getHullDistance, getSilhouetteDistance, getTopView, listHeights } from "./visual-hull";

const OUTLINE_POINT_COUNT = 120;
/** A rim is fitted with a loose tolerance first, and then with a tight one. */
const CONTACT_TOLERANCES_WIDTHS = [0.02, 0.007];
const OUTSIDE_PENALTY = 1.5;
const COARSE_HEIGHT_STEP_WIDTHS = 0.04;
const FINE_HEIGHT_STEP_WIDTHS = 0.004;
const ROUNDNESS_TOLERANCE_WIDTHS = 0.01;
const MIN_ROUND_FRACTION = 0.7;
const ROUND_WALL_INSIDE_FRACTION = 0.9;
/** A free-form outline, such as a boat's, is not quite level. */
const OUTLINE_HEIGHT_OFFSETS_WIDTHS = [-0.06, -0.04, -0.02, 0, 0.02, 0.04, 0.06];

/** High if `points` lie on the silhouettes' outlines, and negative if they lie outside them. */
export function scoreContact(views: FramedView[], points: Vector3[], tolerance: number): number {
  let score = 0;
  for (const view of views) {
    for (const point of points) {
      const distance = getSilhouetteDistance(view, point) / tolerance;
      score += Math.exp(-distance * distance) - OUTSIDE_PENALTY * smoothStep(0.5, 3, -distance);
    }
  }
  return score / Math.max(1, points.length);
}

export function listCirclePoints(circle: Circle): Vector3[] {
  const { outline } = createRoundFootprint(circle);
  return outline.map(({ position }) => [position[0], circle.height, position[1]]);
}

function projectOutline({ camera }: FramedView, outline: Vector2[], height: number): Vector3[] {
  return outline
    .map(([x, y]) => intersectLevelPlane(camera, x, y, height))
    .filter((point) => point !== null);
}

/** Finds the level circle that follows the outlines in all three photos most closely. */
function fitRimCircle(views: FramedView[], heights: number[]): Circle {
  const { camera } = getTopView(views);
  // Measured from the top camera's axis and scaled with its depth, so that changing the height
  // alone keeps the circle on the top photo's outline.
  const createCircle = ([x = 0, z = 0, radius = 0, height = 0]: number[]): Circle => {
    const depth = (height - camera.position[1]) / camera.forward[1];
    const scale = 1 - height / camera.position[1];
    const axisPoint = addScaledVector(camera.position, camera.forward, depth);
    return {
      center: [axisPoint[0] + scale * x, axisPoint[2] + scale * z],
      radius: scale * radius,
      height,
    };
  };
  const optima = heights.map((height) =>
    CONTACT_TOLERANCES_WIDTHS.reduce(
      ({ parameters }, tolerance) =>
        maximizeScore(
          (candidate) =>
            candidate[2]! ** 0.25 *
            scoreContact(views, listCirclePoints(createCircle(candidate)), tolerance),
          parameters,
          tolerance,
          tolerance / 10,
        ),
      { parameters: [0, 0, 0.5 / (1 - height / camera.position[1]), height], score: 0 },
    ),
  );
  return createCircle(findBest(optima, ({ score }) => score).parameters);
}

/** A fruit or a dome has no rim: its axis is that of the largest solid of revolution in the hull. */
function fitRevolutionAxis(views: FramedView[], heights: number[], start: Circle): Circle {
  const listCircles = ([x = 0, z = 0]: number[]): Circle[] => {
    const footprint = createRoundFootprint({ ...start, center: [x, z] });
    return heights.map((height) => ({
      center: [x, z],
      radius: start.radius - findWallInset(views, footprint, height, ROUND_WALL_INSIDE_FRACTION),
      height,
    }));
  };
  const getVolume = (center: number[]): number =>
    listCircles(center).reduce((sum, { radius }) => sum + radius ** 2, 0);
  const { parameters } = maximizeScore(getVolume, start.center, 0.016, 0.002);
  return findBest(listCircles(parameters), ({ radius }) => radius);
}

/** Returns the fraction of the top outline that a solid of revolution through `circle` explains. */
function measureRoundness(views: FramedView[], outline: Vector2[], circle: Circle): number {
  const footprint = createRoundFootprint(circle);
  const rings = listHeights(views, 2 * FINE_HEIGHT_STEP_WIDTHS).map((height) => ({
    height,
    inset: findWallInset(views, footprint, height, ROUND_WALL_INSIDE_FRACTION),
  }));
  rings.push({ height: circle.height, inset: 0 });
  const { camera } = getTopView(views);
  const explained = outline.filter(([x, y]) => {
    const ray = getRayDirection(camera, x, y);
    return rings.some(({ height, inset }) => {
      const point = addScaledVector(camera.position, ray, (height - camera.position[1]) / ray[1]);
      return Math.abs(footprint.getInset(point[0], point[2]) - inset) < ROUNDNESS_TOLERANCE_WIDTHS;
    });
  });
  return explained.length / outline.length;
}

function fitFreeFootprint(views: FramedView[], outline: Vector2[]): Footprint {
  const topView = getTopView(views);
  const height = findBest(listHeights(views, FINE_HEIGHT_STEP_WIDTHS), (candidate) =>
    scoreContact(views, projectOutline(topView, outline, candidate), ROUNDNESS_TOLERANCE_WIDTHS),
  );
  return createFreeFootprint(height, (x, z) => {
    const hullDistances = OUTLINE_HEIGHT_OFFSETS_WIDTHS.map((offset) =>
      getHullDistance(views, [x, height + offset, z]),
    );
    return Math.min(getSilhouetteDistance(topView, [x, height, z]), Math.max(...hullDistances));
  });
}

/** Returns an exact circle if the dish is round, and otherwise the outline in the top photo. */
export function fitFootprint(views: FramedView[]): { footprint: Footprint; isRound: boolean } {
  const outline = listOutline(getTopView(views).silhouette, OUTLINE_POINT_COUNT).map(
    ({ position }) => position,
  );
  const heights = listHeights(views, COARSE_HEIGHT_STEP_WIDTHS);
  const rim = fitRimCircle(views, heights);
  if (measureRoundness(views, outline, rim) >= MIN_ROUND_FRACTION) {
    return { footprint: createRoundFootprint(rim), isRound: true };
  }
  const equator = fitRevolutionAxis(views, heights, rim);
  if (measureRoundness(views, outline, equator) >= MIN_ROUND_FRACTION) {
    return { footprint: createRoundFootprint(equator), isRound: true };
  }
  return { footprint: fitFreeFootprint(views, outline), isRound: false };
}
