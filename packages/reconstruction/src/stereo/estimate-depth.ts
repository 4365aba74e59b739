import { resizeCamera, type Camera } from "../geometry/camera";
import { addScaledVector, getDotProduct, normalizeVector, type Vector3 } from "../geometry/vector";
import { createSharpPipeline, readRgbImage } from "../image/convert-image";
import { getVector } from "../mesh/triangle-mesh";
import { createHullTracer } from "../shape/visual-hull";
import { getPixelRay, halveView, type FramedView } from "./frame-view";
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
  sourceIndex: number;
}

interface Level {
  sweepCount: number;
  /** Whether to try an unrelated plane inside the visual hull at each visit of a pixel. */
  isExploring: boolean;
  /** The largest changes of depth and of the normal's components, one random change for each. */
  perturbations: [depthWidths: number, normal: number][];
}

/** From the coarsest level to the finest. */
const LEVELS: Level[] = [
  {
    sweepCount: 8,
    isExploring: true,
    perturbations: [
      [0.04, 0.7],
      [0.005, 0.25],
    ],
  },
  {
    sweepCount: 3,
    isExploring: true,
    perturbations: [
      [0.02, 0.6],
      [0.003, 0.2],
    ],
  },
  {
    sweepCount: 2,
    isExploring: false,
    perturbations: [
      [0.004, 0.4],
      [0.0015, 0.15],
    ],
  },
];
/**
 * The matcher reads the nearest pixel of an enlarged source, which is faster than interpolating.
 */
const SOURCE_ENLARGEMENT = 2;
/** Outlines match each other well, although they are different curves of the surface. */
const OUTLINE_MARGIN_PX = 2.5;
const HULL_MARGIN_WIDTHS = 0.012;
/** Steps of a four-dimensional low-discrepancy sequence: even coverage, and repeatable results. */
const SEQUENCE_STEPS = [0.8566748839, 0.7338918566, 0.628706721, 0.5385972572];

/** Returns a value from -1 to 1. */
function getSequenceValue(index: number, dimension: number): number {
  const value = index * SEQUENCE_STEPS[dimension]!;
  return 2 * (value - Math.floor(value)) - 1;
}

async function enlargeView(view: FramedView): Promise<Pick<FramedView, "camera" | "image">> {
  const image = await readRgbImage(
    createSharpPipeline(view.image).resize({
      width: SOURCE_ENLARGEMENT * view.image.width,
      kernel: "linear",
    }),
  );
  return { image, camera: resizeCamera(view.camera, image.width, image.height) };
}

/** Runs PatchMatch. `ranges` holds the depths allowed at each pixel of `camera`. */
function matchLevel(
  matcher: PatchMatcher,
  camera: Camera,
  ranges: ([number, number] | null)[],
  { sweepCount, isExploring, perturbations }: Level,
  coarseMap: DepthMap | undefined,
): DepthMap {
  const map: DepthMap = {
    camera,
    depths: new Float32Array(ranges.length),
    normals: new Float32Array(3 * ranges.length),
    costs: new Float32Array(ranges.length).fill(MAX_COST),
  };
  // Most of a dish faces upwards or towards the camera.
  const typicalNormal = addScaledVector([0, 1, 0], camera.forward, -0.5);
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
    const offset = sourceDepth * getDotProduct(normal, getPixelRay(source.camera, sourcePixel));
    tryPlane(pixel, offset / getDotProduct(normal, getPixelRay(camera, pixel)), normal);
  }

  function perturbPlane(
    pixel: number,
    depth: number,
    normal: Vector3,
    radii: [number, number],
  ): void {
    const index = ++sequenceIndex;
    const change: Vector3 = [
      getSequenceValue(index, 1),
      getSequenceValue(index, 2),
      getSequenceValue(index, 3),
    ];
    tryPlane(
      pixel,
      depth + radii[0] * getSequenceValue(index, 0),
      normalizeVector(addScaledVector(normal, change, radii[1])),
    );
  }

  for (let sweep = 0; sweep < sweepCount; sweep++) {
    const direction = sweep % 2 === 0 ? 1 : -1;
    for (let step = 0; step < ranges.length; step++) {
      const pixel = direction === 1 ? step : ranges.length - 1 - step;
      const range = ranges[pixel];
      if (!range || !matcher.selectPixel(pixel)) continue;
      if (sweep === 0 && coarseMap)
        propagatePlane(pixel, coarseMap, getParentPixel(pixel, camera.width));
      propagatePlane(pixel, map, pixel - direction);
      propagatePlane(pixel, map, pixel - direction * camera.width);
      if (isExploring)
        perturbPlane(pixel, (range[0] + range[1]) / 2, typicalNormal, [
          (range[1] - range[0]) / 2,
          1,
        ]);
      for (const radii of perturbations)
        perturbPlane(pixel, map.depths[pixel]!, getVector(map.normals, pixel), radii);
    }
  }
  return map;
}

/** Returns the index of `pixel` in an image of half the size. */
function getParentPixel(pixel: number, width: number): number {
  return (Math.floor(pixel / width) >> 1) * (width / 2) + ((pixel % width) >> 1);
}

/** Returns the reference view's depth map, at half the view's resolution. */
export async function estimateDepth({
  views,
  referenceIndex,
  sourceIndex,
}: DepthTask): Promise<DepthMap> {
  const pyramid = [{ reference: halveView(views[referenceIndex]!), source: views[sourceIndex]! }];
  while (pyramid.length < LEVELS.length) {
    pyramid.unshift({
      reference: halveView(pyramid[0]!.reference),
      source: halveView(pyramid[0]!.source),
    });
  }
  const traceRange = createHullTracer(views, referenceIndex, HULL_MARGIN_WIDTHS);
  let map: DepthMap | undefined;
  let ranges: ([number, number] | null)[] = [];
  for (const [index, { reference, source }] of pyramid.entries()) {
    const { camera, silhouette } = reference;
    const level = LEVELS[index]!;
    ranges = Array.from(silhouette.data, (distance, pixel) => {
      if (level.isExploring) return distance > 0 ? traceRange(getPixelRay(camera, pixel)) : null;
      return distance > OUTLINE_MARGIN_PX ? ranges[getParentPixel(pixel, camera.width)]! : null;
    });
    map = matchLevel(
      new PatchMatcher(reference, await enlargeView(source)),
      camera,
      ranges,
      level,
      map,
    );
  }
  return map!;
}
