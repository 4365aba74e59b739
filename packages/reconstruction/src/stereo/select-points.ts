import { projectPoint } from "../geometry/camera";
import { addScaledVector, getDistance, getDotProduct, subtractVectors } from "../geometry/vector";
import type { Vector3 } from "../geometry/vector";
import { getVector } from "../mesh/triangle-mesh";
import { getPixelRay, type DepthMap } from "./estimate-depth";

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

/** Keeps the good matches on which two of the photos' depth maps agree. */
export function selectPoints(maps: DepthMap[]): SurfacePoint[] {
  const points: SurfacePoint[] = [];
  for (const [viewIndex, map] of maps.entries()) {
    map.costs.forEach((cost, pixel) => {
      if (cost > MAX_MATCH_COST) return;
      const position = getMapPoint(map, pixel);
      const normal = getVector(map.normals, pixel);
      if (maps.some((other) => other !== map && isConfirmedBy(other, position, normal))) {
        points.push({ position, normal, confidence: 1 - cost / MAX_MATCH_COST, viewIndex });
      }
    });
  }
  return points;
}
