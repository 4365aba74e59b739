import { addScaledVector, getDistance, getDotProduct, subtractVectors } from "../geometry/vector";
import type { Vector3 } from "../geometry/vector";
import { getVector } from "../mesh/triangle-mesh";
import { findComponents } from "../segmentation/find-components";
import type { DepthMap } from "./estimate-depth";
import { findPixel, getPixelRay } from "./frame-view";
import type { StereoPair } from "./measure-depth";

/** A measured point on the dish. */
export interface SurfacePoint {
  position: Vector3;
  /** From 0 to 1. */
  confidence: number;
  /** The photo in which it was measured. */
  viewIndex: number;
}

const MAX_MATCH_COST = 0.4;
const MAX_PLANE_DISTANCE_PX = 0.8;
const MAX_POINT_DISTANCE_PX = 3;
const MIN_NORMAL_COSINE = 0.8;

function getMapPoint({ camera, depths }: DepthMap, pixel: number): Vector3 {
  return addScaledVector(camera.position, getPixelRay(camera, pixel), depths[pixel]!);
}

/** Whether `map` independently found the same piece of surface. */
function isConfirmedBy(map: DepthMap, position: Vector3, normal: Vector3): boolean {
  const pixel = findPixel(map.camera, position);
  if (pixel < 0 || map.costs[pixel]! > MAX_MATCH_COST) return false;
  const other = getMapPoint(map, pixel);
  const pixelSize = map.depths[pixel]! / map.camera.focalLengthPx;
  const planeDistance = Math.abs(getDotProduct(normal, subtractVectors(other, position)));
  return (
    planeDistance < MAX_PLANE_DISTANCE_PX * pixelSize &&
    getDistance(other, position) < MAX_POINT_DISTANCE_PX * pixelSize &&
    getDotProduct(normal, getVector(map.normals, pixel)) > MIN_NORMAL_COSINE
  );
}

function listConfirmedPoints(
  map: DepthMap,
  otherMap: DepthMap,
  viewIndex: number,
  minIslandAreaPx: number,
): SurfacePoint[] {
  const { width, height } = map.camera;
  const data = new Uint8Array(map.costs.length).map((_, pixel) =>
    Number(
      map.costs[pixel]! <= MAX_MATCH_COST &&
        isConfirmedBy(otherMap, getMapPoint(map, pixel), getVector(map.normals, pixel)),
    ),
  );
  return findComponents({ width, height, data }, 1)
    .filter(({ pixels }) => pixels.length >= minIslandAreaPx)
    .flatMap(({ pixels }) => Array.from(pixels))
    .map((pixel) => ({
      position: getMapPoint(map, pixel),
      confidence: 1 - map.costs[pixel]! / MAX_MATCH_COST,
      viewIndex,
    }));
}

/**
 * Keeps the good matches on which the pair's two depth maps agree. Small islands are mostly chance.
 */
export function selectPoints(
  { viewIndices, maps }: StereoPair,
  minIslandAreaPx: number,
): SurfacePoint[] {
  return [
    ...listConfirmedPoints(maps[0], maps[1], viewIndices[0], minIslandAreaPx),
    ...listConfirmedPoints(maps[1], maps[0], viewIndices[1], minIslandAreaPx),
  ];
}
