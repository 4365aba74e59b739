import { polygonHull, polygonLength } from "d3-polygon";
import { vec2 } from "gl-matrix";
import type { Mask } from "../image/raster";
import type { Vector2 } from "./vector";

/** Vertices in counter-clockwise order on screen, where +y points down. */
export type ConvexPolygon = Vector2[];

/** The points with `normalX * x + normalY * y <= offset`. The normal has unit length. */
export interface HalfPlane {
  normalX: number;
  normalY: number;
  offset: number;
}

/** Returns the convex hull of the mask's pixel centres, which is empty for an empty mask. */
export function getMaskHull({ width, height, data }: Mask): ConvexPolygon {
  const points: Vector2[] = [];
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    const left = row.indexOf(1);
    if (left >= 0) points.push([left + 0.5, y + 0.5], [row.lastIndexOf(1) + 0.5, y + 0.5]);
  }
  return polygonHull(points) ?? [];
}

export function getHalfPlanes(polygon: ConvexPolygon): HalfPlane[] {
  return polygon.map((end, index) => {
    const start = polygon.at(index - 1)!;
    const length = vec2.distance(start, end);
    const normalX = (start[1] - end[1]) / length;
    const normalY = (end[0] - start[0]) / length;
    return { normalX, normalY, offset: normalX * end[0] + normalY * end[1] };
  });
}

/** Returns the distance of (`x`, `y`) outside the intersection of `halfPlanes`; negative inside. */
export function getPolygonDistance(halfPlanes: HalfPlane[], x: number, y: number): number {
  let distance = -Infinity;
  for (const { normalX, normalY, offset } of halfPlanes) {
    const edgeDistance = normalX * x + normalY * y - offset;
    if (edgeDistance > distance) distance = edgeDistance;
  }
  return distance;
}

/** Returns `pointCount` points at equal distances along the perimeter. */
export function samplePerimeter(polygon: ConvexPolygon, pointCount: number): Vector2[] {
  const spacing = polygonLength(polygon) / pointCount;
  const points: Vector2[] = [];
  let distance = spacing / 2;
  for (const [index, end] of polygon.entries()) {
    const start = polygon.at(index - 1)!;
    const length = vec2.distance(start, end);
    for (; distance < length; distance += spacing) {
      points.push(vec2.lerp([0, 0], start, end, distance / length) as Vector2);
    }
    distance -= length;
  }
  return points;
}

/** Returns the largest distance between two of `points`. */
export function getDiameter(points: Vector2[]): number {
  return Math.max(...points.map((a) => Math.max(...points.map((b) => vec2.distance(a, b)))));
}
