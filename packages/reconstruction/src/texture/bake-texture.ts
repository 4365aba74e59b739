import { range } from "d3-array";
import { createMask, createRgbImage, type RgbImage } from "../image/raster";
import type { UnwrappedMesh } from "../mesh/triangle-mesh";
import type { TaskPool } from "../workers/task-pool";
import type { TexturePlan } from "./plan-texture";

const TEXTURE_SIZE_PX = 1440;
const TASK_ROW_COUNT = 180;

export async function bakeTexture(
  mesh: UnwrappedMesh,
  plan: TexturePlan,
  pool: TaskPool,
): Promise<RgbImage> {
  const texture = createRgbImage(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX);
  const coverage = createMask(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX);
  await Promise.all(
    range(0, TEXTURE_SIZE_PX, TASK_ROW_COUNT).map((firstRow) =>
      pool.run("bakeRows", { mesh, plan, texture, coverage, firstRow, rowCount: TASK_ROW_COUNT }),
    ),
  );
  await pool.run("padCharts", { texture, coverage });
  return texture;
}
