import { getRayDirection, type Camera } from "../geometry/camera";
import { addScaledVector, getDotProduct, normalizeVector, type Vector3 } from "../geometry/vector";
import { getVector } from "../mesh/triangle-mesh";
import { traceRay } from "../shape/trace-ray";
import { getHullDistance } from "../shape/visual-hull";
import { halveView, type FramedView } from "./frame-view";
import { MAX_COST, PatchMatcher } from "./patch-matcher";

/** The best-matching plane at each pixel of `camera`. */
export interface DepthMap {
  camera: Camera;
  /** 0 where there is no estimate. */
  depths: Float32Array;
  normals: Float32Array;
  costs: Float32Array;
}

export interface DepthTask {
  views: FramedView[];
  referenceIndex: number;
}

interface Level {
  sweepCount: number;
  /** One random change of the plane is tried at each of these scales; 1 is a new plane. */
  perturbationScales: number[];
}

/** From the coarsest level to the finest. */
const LEVELS: Level[] = [
  { sweepCount: 6, perturbationScales: [1, 1, 0.3, 0.1] },
  { sweepCount: 4, perturbationScales: [1, 0.25, 0.08] },
  { sweepCount: 2, perturbationScales: [0.15, 0.06] },
];
/** Photos further apart than about 65 degrees have too little surface in common. */
const MIN_SOURCE_COSINE = 0.42;
const HULL_MARGIN_WIDTHS = 0.012;
const NORMAL_PERTURBATION_FACTOR = 2.5;
/** Steps of a four-dimensional low-discrepancy sequence: even coverage, and repeatable results. */
const SEQUENCE_STEPS = [0.8566748839, 0.7338918566, 0.628706721, 0.5385972572];

export function getPixelRay(camera: Camera, pixel: number): Vector3 {
  return getRayDirection(
    camera,
    (pixel % camera.width) + 0.5,
    Math.floor(pixel / camera.width) + 0.5,
  );
}

/** Returns a value from -1 to 1. */
function getSequenceValue(index: number, dimension: number): number {
  const value = index * SEQUENCE_STEPS[dimension]!;
  return 2 * (value - Math.floor(value)) - 1;
}

function selectSources(views: FramedView[], reference: FramedView): FramedView[] {
  const getCosine = (view: FramedView): number =>
    getDotProduct(view.camera.forward, reference.camera.forward);
  return views
    .filter((view) => view !== reference)
    .sort((a, b) => getCosine(b) - getCosine(a))
    .filter((view, rank) => rank === 0 || getCosine(view) > MIN_SOURCE_COSINE);
}

/** Returns the part of each pixel's ray that lies inside the visual hull. */
function findDepthRanges(views: FramedView[], reference: FramedView): ([number, number] | null)[] {
  const others = views.filter((view) => view !== reference);
  const field = (point: Vector3): number => getHullDistance(others, point) + HULL_MARGIN_WIDTHS;
  const { camera, silhouette } = reference;
  return Array.from(silhouette.data, (distance, pixel) =>
    distance > 0 ? traceRay(field, camera.position, getPixelRay(camera, pixel)) : null,
  );
}

/** Runs PatchMatch with one plane for each pixel of `gridViews`, which have half the resolution. */
function matchLevel(
  { views, referenceIndex }: DepthTask,
  gridViews: FramedView[],
  { sweepCount, perturbationScales }: Level,
  coarseMap: DepthMap | undefined,
): DepthMap {
  const matcher = new PatchMatcher(
    views[referenceIndex]!,
    selectSources(views, views[referenceIndex]!),
  );
  const { camera } = gridViews[referenceIndex]!;
  const ranges = findDepthRanges(gridViews, gridViews[referenceIndex]!);
  const map: DepthMap = {
    camera,
    depths: new Float32Array(ranges.length),
    normals: new Float32Array(3 * ranges.length),
    costs: new Float32Array(ranges.length).fill(MAX_COST),
  };
  let sequenceIndex = 0;

  function tryPlane(pixel: number, depth: number, normal: Vector3): void {
    const range = ranges[pixel]!;
    if (!(depth >= range[0] && depth <= range[1])) return;
    const cost = matcher.computeCost(depth, normal);
    if (cost >= map.costs[pixel]!) return;
    map.costs[pixel] = cost;
    map.depths[pixel] = depth;
    for (let axis = 0; axis < 3; axis++) map.normals[3 * pixel + axis] = normal[axis]!;
  }

  function propagatePlane(pixel: number, source: DepthMap, sourcePixel: number): void {
    const sourceDepth = source.depths[sourcePixel];
    if (!sourceDepth) return;
    const normal = getVector(source.normals, sourcePixel);
    const planeOffset =
      sourceDepth * getDotProduct(normal, getPixelRay(source.camera, sourcePixel));
    tryPlane(pixel, planeOffset / getDotProduct(normal, getPixelRay(camera, pixel)), normal);
  }

  function perturbPlane(pixel: number, scale: number): void {
    const range = ranges[pixel]!;
    const index = ++sequenceIndex;
    const isNew = scale === 1 || map.depths[pixel] === 0;
    const depth = isNew ? (range[0] + range[1]) / 2 : map.depths[pixel]!;
    const depthRadius = isNew ? (range[1] - range[0]) / 2 : (scale * scale) / 2;
    // Most of a dish faces upwards or towards the camera.
    const normal = isNew
      ? addScaledVector([0, 1, 0], camera.forward, -0.5)
      : getVector(map.normals, pixel);
    const change: Vector3 = [
      getSequenceValue(index, 1),
      getSequenceValue(index, 2),
      getSequenceValue(index, 3),
    ];
    tryPlane(
      pixel,
      depth + depthRadius * getSequenceValue(index, 0),
      normalizeVector(
        addScaledVector(normal, change, Math.min(1, NORMAL_PERTURBATION_FACTOR * scale)),
      ),
    );
  }

  for (let sweep = 0; sweep < sweepCount; sweep++) {
    const direction = sweep % 2 === 0 ? 1 : -1;
    for (let step = 0; step < ranges.length; step++) {
      const pixel = direction === 1 ? step : ranges.length - 1 - step;
      if (!ranges[pixel]) continue;
      const column = pixel % camera.width;
      const row = Math.floor(pixel / camera.width);
      matcher.selectPixel(2 * column + 1, 2 * row + 1);
      if (!matcher.hasTexture()) continue;
      if (sweep === 0 && coarseMap) {
        propagatePlane(pixel, coarseMap, (row >> 1) * coarseMap.camera.width + (column >> 1));
      }
      propagatePlane(pixel, map, pixel - direction);
      propagatePlane(pixel, map, pixel - direction * camera.width);
      for (const scale of perturbationScales) perturbPlane(pixel, scale);
    }
  }
  return map;
}

/** Returns the reference view's depth maps, from the coarsest to half the view's resolution. */
export function estimateDepth({ views, referenceIndex }: DepthTask): DepthMap[] {
  const pyramid = [views];
  while (pyramid.length <= LEVELS.length) pyramid.unshift(pyramid[0]!.map(halveView));
  const maps: DepthMap[] = [];
  for (const [index, level] of LEVELS.entries()) {
    const task = { views: pyramid[index + 1]!, referenceIndex };
    maps.push(matchLevel(task, pyramid[index]!, level, maps.at(-1)));
  }
  return maps;
}
