import { expect, it } from "vitest";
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
