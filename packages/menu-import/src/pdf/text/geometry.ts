/** An affine transform, in the order that PDF writes it. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];
export type Bounds = readonly [minX: number, minY: number, maxX: number, maxY: number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** Returns the transform that applies `inner`, then `outer`. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  return [
    outer[0] * inner[0] + outer[2] * inner[1],
    outer[1] * inner[0] + outer[3] * inner[1],
    outer[0] * inner[2] + outer[2] * inner[3],
    outer[1] * inner[2] + outer[3] * inner[3],
    outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
    outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
  ];
}

export function translateMatrix(matrix: Matrix, x: number, y: number): Matrix {
  return multiplyMatrices(matrix, [1, 0, 0, 1, x, y]);
}

export function isAxisAligned([a, b, c, d]: Matrix): boolean {
  return (b === 0 && c === 0) || (a === 0 && d === 0);
}

export function transformBounds(
  [minX, minY, maxX, maxY]: Bounds,
  [a, b, c, d, e, f]: Matrix,
): Bounds {
  return [
    Math.min(a * minX, a * maxX) + Math.min(c * minY, c * maxY) + e,
    Math.min(b * minX, b * maxX) + Math.min(d * minY, d * maxY) + f,
    Math.max(a * minX, a * maxX) + Math.max(c * minY, c * maxY) + e,
    Math.max(b * minX, b * maxX) + Math.max(d * minY, d * maxY) + f,
  ];
}

export function padBounds([minX, minY, maxX, maxY]: Bounds, padding: number): Bounds {
  return [minX - padding, minY - padding, maxX + padding, maxY + padding];
}

export function intersectBounds(a: Bounds, b: Bounds): Bounds {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

export function containsPoint(bounds: Bounds, x: number, y: number): boolean {
  return x >= bounds[0] && y >= bounds[1] && x <= bounds[2] && y <= bounds[3];
}
