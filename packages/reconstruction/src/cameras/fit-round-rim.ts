import { least, mean, range } from "d3-array";
import { FRONT, OBLIQUE, TOP, type PerPhoto, type PhotoIndex } from "../calibration/calibration";
import { intersectLevelPlane, type Camera } from "../geometry/camera";
import { getCircumcircle, sampleCircle, type Circle } from "../geometry/circle";
import { clamp } from "../grid/sample-grid";
import type { CameraPrior } from "./camera-prior";
import { CONTACT_DISTANCE, findRimHeight, getOutlineDistance, RIM_SIGMA } from "./fit-rim";
import { getRobustCost, minimizeCost } from "./least-squares";
import type { Outline } from "./outline";
import type { Scene } from "./scene";

/** Three samples of an outline, this far apart, span a sixth and a third of it. */
const SAMPLE_STRIDES = [4, 8];
const LOSS_SCALE = 1;
// The fraction of the circle that must lie on each of two outlines. An oval plate has less.
const MIN_VISIBLE_RIM_SUPPORTS = [0.4, 0.4];
const MIN_HIDDEN_RIM_SUPPORTS = [0.2, 0.2];
/** The oblique photo shows more than half of a plate's rim, but not of the edge of a cake. */
const MIN_RAISED_RIM_SUPPORTS = [0.6, 0.35];
// Above the table, in dish widths.
const RAISED_RIM_HEIGHTS = range(0.02, 0.3, 0.015);
const HIDDEN_RIM_HEIGHTS = [0.01, 0.025, 0.04, 0.06, 0.08];

interface OutlineView {
  camera: Camera;
  outline: Outline;
}

function moveCircle(circle: Circle, [x = 0, z = 0, radius = 0, height = 0]: number[]): Circle {
  return {
    center: [circle.center[0] + x, circle.center[1] + z],
    radius: circle.radius + radius,
    height: circle.height + height,
  };
}

function listCandidates({ camera, outline }: OutlineView, height: number): Circle[] {
  const points = outline.samples
    .map((pixel) => intersectLevelPlane(camera, ...pixel, height))
    .filter((point) => point !== null);
  return SAMPLE_STRIDES.flatMap((stride) =>
    points.map((point, index) =>
      getCircumcircle(
        point,
        points.at(index - stride) ?? point,
        points.at(index - 2 * stride) ?? point,
      ),
    ),
  ).filter(({ radius }) => Number.isFinite(radius));
}

function getViewResiduals({ camera, outline }: OutlineView, circle: Circle): number[] {
  return sampleCircle(circle).map((point) => {
    const distance = getOutlineDistance(camera, outline, point);
    return clamp(distance, -CONTACT_DISTANCE, CONTACT_DISTANCE) / RIM_SIGMA;
  });
}

/** Fits a circle to `views`, starting from arcs of the first view's outline at `heights`. */
function fitOutlineCircle(
  views: OutlineView[],
  heights: number[],
  minSupports: number[],
): Circle | null {
  const getResiduals = (circle: Circle): number[] =>
    views.flatMap((view) => getViewResiduals(view, circle));
  const start = least(
    heights.flatMap((height) => listCandidates(views[0]!, height)),
    (candidate) => getRobustCost(getResiduals(candidate), LOSS_SCALE),
  );
  if (start === undefined) return null;
  const circle = minimizeCost(
    { parameterCount: 4, applyStep: moveCircle, getResiduals },
    start,
    LOSS_SCALE,
  );
  const supports = views.map((view) =>
    mean(getViewResiduals(view, circle), (residual) => Number(Math.abs(residual) < 1))!,
  );
  return supports.every((support, index) => support >= minSupports[index]!) ? circle : null;
}

function listViews(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  indices: PhotoIndex[],
): OutlineView[] {
  return indices.map((index) => ({ camera: cameras[index], outline: priors[index].outline }));
}

/** Whether a large part of the top photo's outline is an arc of one circle. */
export function isRoundFromAbove(topView: OutlineView): boolean {
  return fitOutlineCircle([topView], [0], MIN_VISIBLE_RIM_SUPPORTS) !== null;
}

/** Returns the round rim that forms the top photo's outline, or null if there is none. */
export function fitVisibleRim(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
): Circle | null {
  const views = listViews(priors, cameras, [TOP, OBLIQUE]);
  return fitOutlineCircle(views, [findRimHeight(priors, cameras)], MIN_VISIBLE_RIM_SUPPORTS);
}

/** Returns the round rim that the side photos alone show clearly, or null if there is none. */
export function fitRaisedRim(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  tableHeight: number,
): Circle | null {
  const heights = RAISED_RIM_HEIGHTS.map((height) => tableHeight + height);
  return fitOutlineCircle(
    listViews(priors, cameras, [OBLIQUE, FRONT]),
    heights,
    MIN_RAISED_RIM_SUPPORTS,
  );
}

/** Returns the circle that the outlines follow wherever they are sound, or null if there is none. */
export function fitRoundRim({
  priors,
  scene,
}: {
  priors: PerPhoto<CameraPrior>;
  scene: Scene;
}): Circle | null {
  const { cameras, rimHeight, tableHeight } = scene;
  const visibleRim = fitVisibleRim(priors, cameras);
  if (visibleRim !== null || rimHeight !== null || tableHeight === null) return visibleRim;
  // Tall food can hide the whole rim in the top photo.
  const heights = HIDDEN_RIM_HEIGHTS.map((height) => tableHeight + height);
  return fitOutlineCircle(
    listViews(priors, cameras, [OBLIQUE, FRONT]),
    heights,
    MIN_HIDDEN_RIM_SUPPORTS,
  );
}
