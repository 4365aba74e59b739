import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import type { PerPhoto } from "../calibration/calibration";
import type { Vector3 } from "../geometry/vector";
import { sampleVolume } from "../grid/volume";
import { frameView } from "../stereo/frame-view";
import {
  BALL,
  EMPTY_BOWL,
  renderViews,
  SMOOTH_SOUP,
  SOUP_LEVEL,
  type SyntheticDish,
} from "../test/synthetic-dish";
import { createTaskPool } from "../workers/task-pool";
import { traceRay } from "./trace-ray";

vi.setConfig({ testTimeout: 180_000 });

const pool = await createTaskPool(1);
afterAll(() => pool.close());

/** Returns a function that finds the surface of the shape that outlines and colours alone give. */
async function buildUnmeasuredShape(dish: SyntheticDish, elevationsDeg?: PerPhoto<number>) {
  const views = renderViews(dish, elevationsDeg).map(frameView);
  const vesselBody = await pool.run("findVessel", views);
  const volume = await pool.run("buildShape", { views, stereoPairs: [], vesselBody });
  return (origin: Vector3, direction: Vector3) =>
    traceRay((point) => sampleVolume(volume, point), origin, direction)![0];
}

describe("a plain bowl", () => {
  it("is hollow when it is empty", async () => {
    const measureDistance = await buildUnmeasuredShape(EMPTY_BOWL);
    expect(1 - measureDistance([0, 1, 0], [0, -1, 0])).toBeLessThan(0.1);
  });

  it("stays full when its soup has no features to match", async () => {
    const measureDistance = await buildUnmeasuredShape(SMOOTH_SOUP);
    expect(1 - measureDistance([0, 1, 0], [0, -1, 0])).toBeGreaterThan(SOUP_LEVEL - 0.05);
  });
});

describe("a ball photographed from one side and never from above", () => {
  let measureDistance: Awaited<ReturnType<typeof buildUnmeasuredShape>>;
  beforeAll(async () => {
    measureDistance = await buildUnmeasuredShape(BALL, [25, 45, 60]);
  });

  it("is round at the back", () => {
    expect(measureDistance([0, 0.45, -1], [0, 0, 1])).toBeCloseTo(0.5, 1);
  });

  it("is not hollowed out like a bowl", () => {
    expect(2 - measureDistance([0, 2, 0], [0, -1, 0])).toBeCloseTo(0.95, 1);
  });
});
