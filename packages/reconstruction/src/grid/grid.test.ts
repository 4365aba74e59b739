import { expect, it } from "vitest";
import { blurImage } from "./blur-grid";
import { correlateLine } from "./correlate-line";
import {
  addObservation,
  computeAffinities,
  createObservations,
  interpolateGuided,
} from "./interpolate-guided";
import { computeSignedDistance } from "./signed-distance";
import { BLOCKED, EMPTY, FILLED, spreadPixels } from "./spread-pixels";

it("measures Euclidean distance, negative outside the covered region", () => {
  const data = new Float32Array(25).fill(1, 0, 1);
  expect(computeSignedDistance({ width: 5, height: 5, data }).data[3 * 5 + 4]).toBe(-5);
});

it("measures distance from both ends of a covered run", () => {
  const data = Float32Array.of(0, 0, 1, 1, 1, 1, 1, 0, 0);
  expect(Array.from(computeSignedDistance({ width: 9, height: 1, data }).data)).toEqual([
    -2, -1, 1, 2, 3, 2, 1, -1, -2,
  ]);
});

it("correlates a line whose length is not a multiple of four", () => {
  const sums = new Float64Array(6).fill(100);
  correlateLine(Float32Array.of(0, 1, 2, 3, 4, 5, 6), 1, Float64Array.of(10, 1), sums, 5);
  expect(Array.from(sums)).toEqual([112, 123, 134, 145, 156, 100]);
});

it("blurs a point into a Gaussian along both axes", () => {
  const point = new Float32Array(81).with(40, 1);
  const { data } = blurImage({ width: 9, height: 9, data: point }, 1);
  for (const neighbor of [39, 41, 31, 49]) {
    expect(data[neighbor]).toBeCloseTo(Math.exp(-0.5) / (2 * Math.PI), 3);
  }
});

it("interpolates up to a colour edge and not across it", () => {
  const row = [0, 0, 0, 255, 255, 255].flatMap((level) => [level, level, level]);
  const image = { width: 6, height: 2, data: new Uint8Array([...row, ...row]) };
  const observations = createObservations(12);
  addObservation(observations, 0, 1, 1);
  addObservation(observations, 5, 9, 1);
  const affinities = computeAffinities(image, (similarity) => similarity);
  const values = interpolateGuided(affinities, observations, new Float32Array(12), 30);
  expect(Array.from(values.subarray(0, 6), Math.round)).toEqual([1, 1, 1, 9, 9, 9]);
});

it("spreads pixels as far as a blocked one", () => {
  const values = [7, 0, 0, 0, 0];
  const data = new Uint8Array([FILLED, EMPTY, EMPTY, BLOCKED, EMPTY]);
  spreadPixels(
    { width: 5, height: 1, data },
    (source, target) => (values[target] = values[source]!),
  );
  expect(values).toEqual([7, 7, 7, 0, 0]);
});
