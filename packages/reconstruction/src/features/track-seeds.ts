import { greatest } from "d3-array";
import { FRONT, OBLIQUE, TOP, type PerPhoto } from "../calibration/calibration";
import type { CameraPrior } from "../cameras/camera-prior";
import { clipRayToHull, getTableHeightRange } from "../cameras/measure-dish";
import type { Observation, Scene, TargetIndex, Track } from "../cameras/scene";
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
  type Vector3,
} from "../geometry/vector";
import { alignPatch, PATCH_RADIUS } from "./align-patch";
import { isPatchInRegion, type FeatureView } from "./feature-view";
import { searchPatch, type SearchResult } from "./search-patch";
import type { Seed } from "./select-seeds";

const UP: Vector3 = [0, 1, 0];
/** In dish widths. */
const DEPTH_SPACING = 0.04;
const TRIANGULATED_DEPTH_MARGIN = 0.01;
const TABLE_HEIGHT_MARGIN = 0.02;
/** In patch samples. */
const MAX_SEARCH_RADIUS = 120;
/** A plane seen at less than about 6 degrees is too foreshortened to match. */
const MIN_FACING_COSINE = 0.1;
const MIN_CORRELATION = 0.65;
/** The best placement's dissimilarity must be below this fraction of its rival's. */
const MAX_AMBIGUITY = 0.7;

export interface SeedTrackingTask {
  views: PerPhoto<FeatureView>;
  priors: PerPhoto<CameraPrior>;
  scene: Scene;
  seeds: Seed[];
  /** How far from its predicted position a match may be, in patch samples. */
  searchMargin: number;
}

/** The part of a seed's ray on which its surface point must lie. */
type Segment = [Vector3, Vector3];

/** Searches along the image of `segment`, assuming a surface with `normal`. */
function searchSegment(
  { views, scene, searchMargin }: SeedTrackingTask,
  seed: Seed,
  targetIndex: TargetIndex,
  segment: Segment,
  normal: Vector3,
): SearchResult | null {
  const camera = scene.cameras[targetIndex];
  const middle = scaleVector(addVectors(...segment), 0.5);
  const facing = getDotProduct(normal, normalizeVector(subtractVectors(camera.position, middle)));
  const [nearX, nearY, nearDepth] = projectPoint(camera, segment[0]);
  if (facing < MIN_FACING_COSINE || nearDepth <= 0) return null;

  const toSource = createSimilarity(seed.pixel, seed.sampleSpacingPx);
  const transfer = getTransferHomography(scene.cameras[OBLIQUE], camera, middle, normal);
  const toPlane = composeHomographies(transfer, toSource);
  const toTarget = seed.region === "dish" ? linearizeHomography(toPlane) : toPlane;
  const [offsetX, offsetY] = applyHomography(invertHomography(toTarget), nearX, nearY);
  const angleRad = Math.atan2(offsetY, offsetX);
  const alongLine = createSimilarity([0, 0], 1, angleRad);
  const radius = Math.min(Math.round(Math.hypot(offsetX, offsetY)), MAX_SEARCH_RADIUS);
  const result = searchPatch(
    views[OBLIQUE].intensity,
    composeHomographies(toSource, alongLine),
    views[targetIndex].intensity,
    composeHomographies(toTarget, alongLine),
    [radius + searchMargin, radius > 20 ? Math.min(searchMargin, 2) : searchMargin],
  );
  return { ...result, toTarget: composeHomographies(result.toTarget, invertHomography(alongLine)) };
}

function observeSeed(
  task: SeedTrackingTask,
  seed: Seed,
  targetIndex: TargetIndex,
  segment: Segment,
): Observation | null {
  const { views, scene } = task;
  const bisector = normalizeVector(
    addVectors(
      normalizeVector(scene.cameras[OBLIQUE].position),
      normalizeVector(scene.cameras[targetIndex].position),
    ),
  );
  const normals = seed.region === "dish" ? [UP, bisector] : [UP];
  const results = normals.flatMap(
    (normal) => searchSegment(task, seed, targetIndex, segment, normal) ?? [],
  );
  const best = greatest(results, ({ correlation }) => correlation);
  if (best === undefined || best.correlation < MIN_CORRELATION) return null;
  if (1 - best.correlation > MAX_AMBIGUITY * (1 - best.rivalCorrelation)) return null;

  const { intensity, mask } = views[targetIndex];
  if (!isPatchInRegion(mask, seed.region, best.toTarget, PATCH_RADIUS)) return null;
  const toSource = createSimilarity(seed.pixel, seed.sampleSpacingPx);
  const match = alignPatch(views[OBLIQUE].intensity, toSource, intensity, best.toTarget);
  return match && { targetIndex, ...match };
}

function trackSeed(task: SeedTrackingTask, seed: Seed, initialSegment: Segment): Track {
  const track: Track = { pixel: seed.pixel, surface: seed.region, observations: [] };
  const ray = getRayDirection(task.scene.cameras[OBLIQUE], ...seed.pixel);
  let segment = initialSegment;
  // The top photo is the easier match, and it narrows the search in the front photo.
  for (const targetIndex of [TOP, FRONT] as const) {
    const observation = observeSeed(task, seed, targetIndex, segment);
    if (observation === null) continue;
    track.observations.push(observation);
    const point = triangulateTrack(task.scene, track);
    segment = [
      addScaledVector(point, ray, -TRIANGULATED_DEPTH_MARGIN),
      addScaledVector(point, ray, TRIANGULATED_DEPTH_MARGIN),
    ];
  }
  return track;
}

/** Finds `seeds` in the front and top photos, near where the current cameras allow them. */
export function trackSeeds(task: SeedTrackingTask): Track[] {
  const { priors, scene, seeds } = task;
  const { cameras, tableHeight } = scene;
  const [minHeight, maxHeight] = getTableHeightRange(priors, cameras);
  const tableHeights =
    tableHeight === null
      ? [maxHeight + TABLE_HEIGHT_MARGIN, minHeight - TABLE_HEIGHT_MARGIN]
      : [tableHeight];
  return seeds.flatMap((seed) => {
    const points =
      seed.region === "dish"
        ? clipRayToHull(priors, cameras, OBLIQUE, seed.pixel, DEPTH_SPACING)
        : tableHeights
            .map((height) => intersectLevelPlane(cameras[OBLIQUE], ...seed.pixel, height))
            .filter((point) => point !== null);
    if (points.length === 0) return [];
    const track = trackSeed(task, seed, [points[0]!, points.at(-1)!]);
    return track.observations.length > 0 ? [track] : [];
  });
}
