import { NodeIO } from "@gltf-transform/core";
import { deviation, max, mean, rollup } from "d3-array";
import { validateBytes } from "gltf-validator";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { buildModel, scaleView, type DishModel } from "./build-model";
import { mapPhotos, TOP } from "./calibration/calibration";
import type { Vector3 } from "./geometry/vector";
import { getVector } from "./mesh/triangle-mesh";
import { CAKE_HEIGHT, CAKE_ON_PLATE, renderViews } from "./test/synthetic-dish";
import { createTaskPool } from "./workers/task-pool";

const WIDTH_M = 0.24;
// A whole build takes about ten CPU seconds.
vi.setConfig({ testTimeout: 300_000, hookTimeout: 300_000 });

const views = mapPhotos(renderViews(CAKE_ON_PLATE), (view) => scaleView(view, WIDTH_M));
const pool = await createTaskPool(1);
afterAll(() => pool.close());

describe("the model of a cake on a plate", () => {
  const onStage = vi.fn();
  let model: DishModel;
  let vertices: Vector3[];
  let textureJpeg: Uint8Array;

  beforeAll(async () => {
    model = await buildModel({ views, dishWidthM: WIDTH_M }, pool, onStage);
    const root = (await new NodeIO().readBinary(model.glb)).getRoot();
    const accessor = root.listMeshes()[0]!.listPrimitives()[0]!.getAttribute("POSITION")!;
    const positions = accessor.getArray() as Float32Array;
    vertices = Array.from({ length: accessor.getCount() }, (_, index) =>
      getVector(positions, index),
    );
    textureJpeg = root.listTextures()[0]!.getImage()!;
  });

  it("is valid glTF", async () => {
    const { issues } = await validateBytes(model.glb);
    expect(issues.messages.filter(({ severity }) => severity <= 1)).toEqual([]);
  });

  it("has the dish's width in metres", () => {
    expect(2 * max(vertices, ([x]) => x)!).toBeCloseTo(WIDTH_M, 3);
  });

  it("has the cake's height in metres", () => {
    expect(model.heightM).toBeCloseTo(CAKE_HEIGHT * WIDTH_M, 2);
  });

  it("has a rim that is round to within half a millimetre", () => {
    const radii = rollup(
      vertices,
      (sector) => max(sector, ([x, , z]) => Math.hypot(x, z)),
      ([x, , z]) => Math.floor((12 * Math.atan2(x, z)) / Math.PI),
    );
    expect(deviation(radii.values())).toBeLessThan(0.0005);
  });

  it("gives the cake a vertical back, which no photo shows", () => {
    const cakeVertices = vertices.filter(([, y]) => y > 0.1 * WIDTH_M);
    expect(max(cakeVertices, ([, , z]) => -z)).toBeCloseTo(0.12 * WIDTH_M, 2);
  });

  it("has none of the blue table in its texture", async () => {
    const levels = await sharp(textureJpeg).raw().toBuffer();
    const blueness = max(levels, (level, index) =>
      index % 3 === 2 ? level - levels[index - 2]! : 0,
    );
    expect(blueness).toBeLessThan(40);
  });

  it("leaves no part of its texture black", async () => {
    const { channels } = await sharp(textureJpeg).stats();
    expect(channels[0]!.min).toBeGreaterThan(40);
  });

  it("has a poster of the dish on a transparent background", async () => {
    const alphas = await sharp(model.poster).extractChannel("alpha").raw().toBuffer();
    expect(alphas[0]).toBe(0);
    expect(mean(alphas, (alpha) => Number(alpha === 255))).toBeGreaterThan(0.25);
  });

  it("reports its stages in order", () => {
    expect(onStage.mock.calls.flat()).toEqual(["stereo", "shape", "mesh", "texture", "export"]);
  });
});

it("refuses a model whose top camera is too close", async () => {
  const wrongViews = mapPhotos(views, (view, index) =>
    index === TOP ? scaleView(view, 0.6) : view,
  );
  await expect(
    buildModel({ views: wrongViews, dishWidthM: WIDTH_M }, pool, vi.fn()),
  ).rejects.toMatchObject({ code: "model_mismatch" });
});
