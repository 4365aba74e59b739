import { greatest, mean } from "d3-array";
import { intersectLevelPlane } from "../geometry/camera";
import { sampleCircle, type Circle } from "../geometry/circle";
import { addScaledVector, type Vector3 } from "../geometry/vector";
import { listOutline } from "../grid/list-outline";
import { smoothStep } from "../grid/sample-grid";
import type { FramedView } from "../stereo/frame-view";
import { createFreeFootprint, type Footprint } from "./footprint";
import { maximizeScore } from "./maximize-score";
import { getHullDistance, getSilhouetteDistance, getTopView, listHeights } from "./visual-hull";

const OUTLINE_POINT_COUNT = 120;
/** A circle is fitted with the loose tolerance first. */
const LOOSE_TOLERANCE_WIDTHS = 0.02;
const CONTACT_TOLERANCE_WIDTHS = 0.008;
const OUTSIDE_PENALTY = 1.5;
const HEIGHT_STEP_WIDTHS = 0.004;
const CIRCLE_HEIGHT_OFFSETS_WIDTHS = [-0.03, 0, 0.03, 0.06];
/** A free-form outline, such as a boat's, is not quite level. */
const OUTLINE_HEIGHT_OFFSETS_WIDTHS = [-0.04, -0.02, 0, 0.02, 0.04];
const MIN_HIDDEN_RIM_WIDTHS = 0.04;
const MIN_HIDING_HEIGHT_WIDTHS = 0.2;
const HIDDEN_RIM_HEIGHTS_WIDTHS = [0.02, 0.06, 0.1];
/** The near half of a hidden rim is on the front and oblique outlines. */
const MIN_HIDDEN_RIM_CONTACT = 0.8;

/**
 * Adds up, over the photos, the fraction of `points` that lies on the dish's outline, less a
 * penalty for those outside it.
 */
export function scoreContact(
  views: FramedView[],
  points: Vector3[],
  tolerance: number = CONTACT_TOLERANCE_WIDTHS,
): number {
  let score = 0;
  for (const view of views) {
    for (const point of points) {
      const distance = getSilhouetteDistance(view, point) / tolerance;
      score += Math.exp(-distance * distance) - OUTSIDE_PENALTY * smoothStep(0.5, 3, -distance);
    }
  }
  return score / Math.max(1, points.length);
}

/** Returns a function that projects the top photo's outline onto a level plane. */
export function createOutlineProjector(views: FramedView[]): (height: number) => Vector3[] {
  const { camera, silhouette } = getTopView(views);
  const outline = listOutline(silhouette, OUTLINE_POINT_COUNT);
  return (height) =>
    outline.map(
      ({ position }) => intersectLevelPlane(camera, ...position, height) ?? camera.position,
    );
}

/** Returns the top photo's outline, at the height where it best follows the other two outlines. */
export function findFreeRim(views: FramedView[]): Footprint {
  const topView = getTopView(views);
  const projectOutline = createOutlineProjector(views);
  const height = greatest(listHeights(views, HEIGHT_STEP_WIDTHS), (candidate) =>
    scoreContact(views, projectOutline(candidate)),
  )!;
  return createFreeFootprint(height, (x, z) => {
    const topDistance = getSilhouetteDistance(topView, [x, height, z]);
    let hullDistance = -Infinity;
    for (const offset of OUTLINE_HEIGHT_OFFSETS_WIDTHS) {
      hullDistance = Math.max(hullDistance, getHullDistance(views, [x, height + offset, z]));
    }
    return Math.min(topDistance, hullDistance + CONTACT_TOLERANCE_WIDTHS / 2);
  });
}

function getMeanRadius({ outline }: Footprint): number {
  return mean(outline, ({ position }) => Math.hypot(...position)) ?? 0.5;
}

/** Maximises `scoreContact` over the parameters of `createCircle`, from each of `starts`. */
function fitCircle(
  views: FramedView[],
  createCircle: (parameters: number[]) => Circle,
  starts: number[][],
): { circle: Circle; score: number } {
  const optima = starts.map((start) => {
    let optimum = { parameters: start, score: 0 };
    for (const tolerance of [LOOSE_TOLERANCE_WIDTHS, CONTACT_TOLERANCE_WIDTHS]) {
      const getScore = (parameters: number[]): number =>
        scoreContact(views, sampleCircle(createCircle(parameters)), tolerance);
      optimum = maximizeScore(getScore, optimum.parameters, tolerance, tolerance / 10);
    }
    return optimum;
  });
  const { parameters, score } = greatest(optima, (optimum) => optimum.score)!;
  return { circle: createCircle(parameters), score };
}

/** Returns the level circle near `freeRim` that follows the three outlines most closely. */
export function findRimCircle(views: FramedView[], freeRim: Footprint): Circle {
  const { position, forward } = getTopView(views).camera;
  const getScale = (height: number): number =>
    (position[1] - height) / (position[1] - freeRim.height);
  // Measured from the top camera's axis and scaled with its depth, so that changing the height
  // alone keeps the circle on the top photo's outline.
  const createCircle = ([x = 0, z = 0, radius = 0, height = 0]: number[]): Circle => {
    const scale = getScale(height);
    const axisPoint = addScaledVector(position, forward, (height - position[1]) / forward[1]);
    return {
      center: [axisPoint[0] + scale * x, axisPoint[2] + scale * z],
      radius: scale * radius,
      height,
    };
  };
  const meanRadius = getMeanRadius(freeRim);
  const starts = CIRCLE_HEIGHT_OFFSETS_WIDTHS.map((offset) => [
    0,
    0,
    meanRadius,
    freeRim.height + offset,
  ]);
  return fitCircle(views, createCircle, starts).circle;
}

/** Returns the rim of a plate that is wider than `food`, but hidden by it in the top photo. */
export function findHiddenRim(views: FramedView[], food: Footprint): Circle | null {
  if (food.height < MIN_HIDING_HEIGHT_WIDTHS) return null;
  const { circle, score } = fitCircle(
    views,
    ([x = 0, z = 0, radius = 0, height = 0]) => ({ center: [x, z], radius, height }),
    HIDDEN_RIM_HEIGHTS_WIDTHS.map((height) => [0, 0, 0.5, height]),
  );
  const isWider = circle.radius > getMeanRadius(food) + MIN_HIDDEN_RIM_WIDTHS;
  return isWider && circle.height < MIN_HIDING_HEIGHT_WIDTHS && score >= MIN_HIDDEN_RIM_CONTACT
    ? circle
    : null;
}
