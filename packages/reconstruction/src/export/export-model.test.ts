import { randomLcg } from "d3-random";
import { strFromU8, unzipSync } from "fflate";
import { expect, it } from "vitest";
import { createRgbImage } from "../image/raster";
import { exportModel, MAX_GLB_BYTES } from "./export-model";

const mesh = {
  positions: new Float32Array([0, 0, 0, 0, 0, 0.2, 0.1, 0, 0]),
  normals: new Float32Array([0, 1, 0, 0, 1, 0, 0, 1, 0]),
  uvs: new Float32Array([0, 0, 0, 1, 1, 0.25]),
  indices: new Uint32Array([0, 1, 2]),
};
const texture = createRgbImage(1440, 1440);
const getRandom = randomLcg(0.5);
texture.data.set(texture.data.map(() => 256 * getRandom()));
const { glb, usdz } = await exportModel({ mesh, texture });
const usdzFiles = unzipSync(usdz);

it("keeps the GLB within its size limit for a texture of pure noise", () => {
  expect(glb.byteLength).toBeLessThanOrEqual(MAX_GLB_BYTES);
});

it("puts the scene first in the USDZ", () => {
  expect(Object.keys(usdzFiles)).toEqual(["dish.usda", "dish.jpg"]);
});

it("stores each USDZ file uncompressed at a multiple of 64 bytes", () => {
  const offsets = Object.values(usdzFiles).map((bytes) => Buffer.from(usdz).indexOf(bytes));
  expect(offsets.map((offset) => offset % 64)).toEqual([0, 0]);
});

it("moves the UV origin to the bottom left for USD", () => {
  expect(strFromU8(usdzFiles["dish.usda"]!)).toContain("primvars:st = [(0,1),(0,0),(1,0.75)]");
});
