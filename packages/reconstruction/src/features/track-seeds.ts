import { greatest } from "d3-array";
import { FRONT, OBLIQUE, TOP, type PerPhoto } from "../calibration/calibration";
import type { CameraPrior } from "../cameras/camera-prior";
import { clipRayToHull, getTableHeightRange } from "../cameras/measure-dish";
import {
  findObservation,
  type Observation,
  type Scene,
  type TargetIndex,
  type Track,
} from "../cameras/scene";
import { triangulateTrack } from "../cameras/triangulate-track";
import { getRayDirection, intersectLevelPlane, projectPoint } from "../geometry/camera";
import {
  applyHomography,
  composeHomographies,
  createSimilarity,
  getTransferHomography,
  invertHomography,
  linearizeHomography,
} from "../geometry/homography";
import {
  addScaledVector,
  addVectors,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  UP,
  type Vector3,
} from "../geometry/vector";
import { alignPatch, PATCH_RADIUS } from "./align-patch";
import { isPatchInRegion, type FeatureImage } from "./feature-image";
import { searchPatch, type SearchResult } from "./search-patch";
import { getPatchHomography } from "./select-seeds";

/** In dish widths. */
const DEPTH_SPACING = 0.04;
const TRIANGULATED_DEPTH_MARGIN = 0.01;
/** In patch samples. A long search has less margin, which bounds its cost and its ambiguity. */
const MAX_SEARCH_RADIUS = 120;
const LONG_SEARCH_RADIUS = 20;
const LONG_SEARCH_MARGIN = 1;
const SHORT_SEARCH_MARGIN = 5;
/** A plane seen at less than about 6 degrees is too foreshortened to match. */
const MIN_FACING_COSINE = 0.1;
const MIN_CORRELATION = 0.65;
/** The best placement's dissimilarity must be below this fraction of its rival's. */
const MAX_AMBIGUITY = 0.7;

export interface SeedTrackingTask {
  images: PerPhoto<FeatureImage>;
  priors: PerPhoto<CameraPrior>;
  scene: Scene;
  seeds: Track[];
}

/** The part of a seed's ray on which its surface point must lie. */
type Segment = [near: Vector3, far: Vector3];

/** Searches along the image of `segment`, assuming a surface with `normal`. */
function searchSegment(
  { images, scene }: SeedTrackingTask,
  seed: Track,
  targetIndex: TargetIndex,
  segment: Segment,
  normal: Vector3,
): SearchResult | null {
  const camera = scene.cameras[targetIndex];
  const middle = scaleVector(addVectors(...segment), 0.5);
  const facing = getDotProduct(normal, normalizeVector(subtractVectors(camera.position, middle)));
  const [nearX, nearY, nearDepth] = projectPoint(camera, segment[0]);
  if (facing < MIN_FACING_COSINE || nearDepth <= 0) return null;

  const toSource = getPatchHomography(seed);
  const transfer = getTransferHomography(scene.cameras[OBLIQUE], camera, middle, normal);
  const toPlane = composeHomographies(transfer, toSource);
  const toTarget = seed.surface === "dish" ? linearizeHomography(toPlane) : toPlane;
  const [offsetX, offsetY] = applyHomography(invertHomography(toTarget), nearX, nearY);
  const alongLine = createSimilarity([0, 0], 1, Math.atan2(offsetY, offsetX));
  const radius = Math.min(Math.round(Math.hypot(offsetX, offsetY)), MAX_SEARCH_RADIUS);
  const margin = radius > LONG_SEARCH_RADIUS ? LONG_SEARCH_MARGIN : SHORT_SEARCH_MARGIN;
  const result = searchPatch(
    images[OBLIQUE].intensity,
    composeHomographies(toSource, alongLine),
    images[targetIndex].intensity,
    composeHomographies(toTarget, alongLine),
    [radius + margin, margin],
  );
  return { ...result, toTarget: composeHomographies(result.toTarget, invertHomography(alongLine)) };
}

function observeSeed(
  task: SeedTrackingTask,
  seed: Track,
  targetIndex: TargetIndex,
  segment: Segment,
): Observation | null {
  const { images, scene } = task;
  const [obliqueDirection, targetDirection] = [
    scene.cameras[OBLIQUE],
    scene.cameras[targetIndex],
  ].map(({ position }) => normalizeVector(position));
  const bisector = normalizeVector(addVectors(obliqueDirection!, targetDirection!));
  const region = seed.surface === "dish" ? "dish" : "background";
  const normals = region === "dish" ? [UP, bisector] : [UP];
  const results = normals.flatMap(
    (normal) => searchSegment(task, seed, targetIndex, segment, normal) ?? [],
  );
  const best = greatest(results, ({ correlation }) => correlation);
  if (best === undefined || best.correlation < MIN_CORRELATION) return null;
  if (1 - best.correlation > MAX_AMBIGUITY * (1 - best.rivalCorrelation)) return null;

  const { intensity, mask } = images[targetIndex];
  if (!isPatchInRegion(mask, region, best.toTarget, PATCH_RADIUS)) return null;
  const match = alignPatch(
    images[OBLIQUE].intensity,
    getPatchHomography(seed),
    intensity,
    best.toTarget,
  );
  return match && { targetIndex, ...match };
}

function narrowSegment(scene: Scene, seed: Track, observation: Observation): Segment {
  const ray = getRayDirection(scene.cameras[OBLIQUE], ...seed.pixel);
  const point = triangulateTrack(scene, { ...seed, observations: [observation] });
  return [
    addScaledVector(point, ray, -TRIANGULATED_DEPTH_MARGIN),
    addScaledVector(point, ray, TRIANGULATED_DEPTH_MARGIN),
  ];
}

/** The top photo is the easier match, so it comes first and narrows the search in the front photo. */
function trackSeed(task: SeedTrackingTask, seed: Track, segment: Segment): Track {
  const top = findObservation(seed, TOP) ?? observeSeed(task, seed, TOP, segment);
  const frontSegment = top === null ? segment : narrowSegment(task.scene, seed, top);
  const front = findObservation(seed, FRONT) ?? observeSeed(task, seed, FRONT, frontSegment);
  return { ...seed, observations: [top, front].filter((observation) => observation !== null) };
}

/** Adds the observations that `seeds` lack, searching only where the current cameras allow them. */
export function trackSeeds(task: SeedTrackingTask): Track[] {
  const { priors, scene, seeds } = task;
  const { cameras, tableHeight } = scene;
  const tableHeights =
    tableHeight === null ? getTableHeightRange(priors, cameras).toReversed() : [tableHeight];
  return seeds.flatMap((seed) => {
    const points =
      seed.surface === "dish"
        ? clipRayToHull(priors, cameras, OBLIQUE, seed.pixel, DEPTH_SPACING)
        : tableHeights
            .map((height) => intersectLevelPlane(cameras[OBLIQUE], ...seed.pixel, height))
            .filter((point) => point !== null);
    const track = points.length > 0 ? trackSeed(task, seed, [points[0]!, points.at(-1)!]) : seed;
    return track.observations.length > 0 ? [track] : [];
  });
}
