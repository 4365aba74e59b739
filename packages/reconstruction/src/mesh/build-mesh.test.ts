import { max, min, range } from "d3-array";
import { expect, it } from "vitest";
import { getDistance, getDotProduct, normalizeVector } from "../geometry/vector";
import { updateVolume, type Volume } from "../grid/volume";
import { buildMesh } from "./build-mesh";
import { measureWidth, scaleMesh } from "./scale-mesh";
import { getBounds, getVector } from "./triangle-mesh";

const volume: Volume = {
  size: [50, 50, 50],
  origin: [-1.25, -1.25, -1.25],
  spacing: 0.05,
  data: new Float32Array(50 ** 3),
};
// A unit sphere, and a crumb beside it.
updateVolume(volume, (point) =>
  Math.max(1.001 - Math.hypot(...point), 0.04 - getDistance(point, [1, 1, 1])),
);
const mesh = await buildMesh(volume);
const vertexIndices = range(mesh.positions.length / 3);

it("keeps the sphere's surface and drops the crumb", () => {
  const error = max(vertexIndices, (index) =>
    Math.abs(Math.hypot(...getVector(mesh.positions, index)) - 1),
  );
  expect(error).toBeLessThan(0.01);
});

it("is closed: each edge is used once in each direction", () => {
  const edges = Array.from(mesh.indices, (vertex, corner) => [
    vertex,
    mesh.indices[corner % 3 === 2 ? corner - 2 : corner + 1],
  ]);
  expect(edges.map((edge) => edge.toReversed().join()).sort()).toEqual(
    edges.map((edge) => edge.join()).sort(),
  );
});

it("has normals that point outwards", () => {
  const cosine = min(vertexIndices, (index) =>
    getDotProduct(
      getVector(mesh.normals, index),
      normalizeVector(getVector(mesh.positions, index)),
    ),
  );
  expect(cosine).toBeGreaterThan(0.99);
});

it("rests on the table once scaled", () => {
  expect(getBounds(scaleMesh(mesh, 0.3).positions).min[1]).toBe(0);
});

it("measures a rectangle's width along its diagonal", () => {
  expect(measureWidth(new Float32Array([0, 0, 0, 4, 0, 0, 4, 0, 3, 0, 0, 3]))).toBeCloseTo(5, 2);
});
