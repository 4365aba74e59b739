import { projectPoint } from "../geometry/camera";
import { addScaledVector, getDistance, getDotProduct, subtractVectors } from "../geometry/vector";
import type { Vector3 } from "../geometry/vector";
import { getVector } from "../mesh/triangle-mesh";
import { findComponents } from "../segmentation/find-components";
import type { DepthMap } from "./estimate-depth";
import { getPixelRay } from "./frame-view";
import type { StereoPair } from "./measure-depth";

/** A measured point on the dish. */
export interface SurfacePoint {
  position: Vector3;
  normal: Vector3;
  /** From 0 to 1. */
  confidence: number;
  /** The photo in which it was measured. */
  viewIndex: number;
}

const MAX_MATCH_COST = 0.4;
const MAX_PLANE_DISTANCE_PX = 0.8;
const MAX_POINT_DISTANCE_PX = 3;
const MIN_NORMAL_COSINE = 0.8;
/** Smaller islands of matches are mostly chance. */
const MIN_ISLAND_AREA_PX = 12;

function getMapPoint({ camera, depths }: DepthMap, pixel: number): Vector3 {
  return addScaledVector(camera.position, getPixelRay(camera, pixel), depths[pixel]!);
}

/** Whether `map` independently found the same piece of surface. */
function isConfirmedBy(map: DepthMap, position: Vector3, normal: Vector3): boolean {
  const { width, height, focalLengthPx } = map.camera;
  const [x, y, depth] = projectPoint(map.camera, position);
  if (x < 0 || y < 0 || x >= width || y >= height) return false;
  const pixel = Math.floor(y) * width + Math.floor(x);
  if (map.costs[pixel]! > MAX_MATCH_COST) return false;
  const other = getMapPoint(map, pixel);
  const pixelSize = depth / focalLengthPx;
  const planeDistance = Math.abs(getDotProduct(normal, subtractVectors(other, position)));
  return (
    planeDistance < MAX_PLANE_DISTANCE_PX * pixelSize &&
    getDistance(other, position) < MAX_POINT_DISTANCE_PX * pixelSize &&
    getDotProduct(normal, getVector(map.normals, pixel)) > MIN_NORMAL_COSINE
  );
}

function listConfirmedPoints(map: DepthMap, otherMap: DepthMap, viewIndex: number): SurfacePoint[] {
  const { width, height } = map.camera;
  const data = new Uint8Array(map.costs.length).map((_, pixel) =>
    Number(
      map.costs[pixel]! <= MAX_MATCH_COST &&
        isConfirmedBy(otherMap, getMapPoint(map, pixel), getVector(map.normals, pixel)),
    ),
  );
  return findComponents({ width, height, data }, 1)
    .filter(({ pixels }) => pixels.length >= MIN_ISLAND_AREA_PX)
    .flatMap(({ pixels }) => Array.from(pixels))
    .map((pixel) => ({
      position: getMapPoint(map, pixel),
      normal: getVector(map.normals, pixel),
      confidence: 1 - map.costs[pixel]! / MAX_MATCH_COST,
      viewIndex,
    }));
}

/** Keeps the good matches on which the pair's two depth maps agree. */
export function selectPoints({ viewIndices, maps }: StereoPair): SurfacePoint[] {
  return [
    ...listConfirmedPoints(maps[0], maps[1], viewIndices[0]),
    ...listConfirmedPoints(maps[1], maps[0], viewIndices[1]),
  ];
}
