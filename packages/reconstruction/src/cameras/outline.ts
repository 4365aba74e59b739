import { polygonCentroid } from "d3-polygon";
import {
  getDiameter,
  getHalfPlanes,
  getMaskHull,
  samplePerimeter,
  type ConvexPolygon,
  type HalfPlane,
} from "../geometry/convex-polygon";
import type { Vector2 } from "../geometry/vector";
import type { Mask } from "../image/raster";

const SAMPLE_COUNT = 48;

/** The convex outline of the dish in one photo. */
export interface Outline {
  vertices: ConvexPolygon;
  edges: HalfPlane[];
  /** Evenly spaced points on the perimeter. */
  samples: Vector2[];
  center: Vector2;
  diameterPx: number;
}

export function createOutline(vertices: ConvexPolygon): Outline {
  return {
    vertices,
    edges: getHalfPlanes(vertices),
    samples: samplePerimeter(vertices, SAMPLE_COUNT),
    center: polygonCentroid(vertices),
    diameterPx: getDiameter(vertices),
  };
}

export function getMaskOutline(mask: Mask): Outline {
  return createOutline(getMaskHull(mask));
}
