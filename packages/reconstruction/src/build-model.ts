import type { JobStage } from "@cloche/domain";
import type { Calibration } from "./calibration/calibration";
import { scaleVector } from "./geometry/vector";
import { scaleMesh } from "./mesh/scale-mesh";
import { getBounds } from "./mesh/triangle-mesh";
import type { TaskPool } from "./workers/task-pool";

export interface DishModel {
  glb: Uint8Array;
  usdz: Uint8Array;
  /** A square WebP with a transparent background. */
  poster: Uint8Array;
  widthM: number;
  heightM: number;
  triangleCount: number;
}

/** Runs the stages from stereo to export. Until export, the unit of length is the dish's width. */
export async function buildModel(
  { views: calibratedViews, dishWidthM }: Calibration,
  pool: TaskPool,
  onStage: (stage: JobStage) => void,
): Promise<DishModel> {
  const photos = calibratedViews.map((view) => ({
    ...view,
    camera: { ...view.camera, position: scaleVector(view.camera.position, 1 / dishWidthM) },
  }));

  onStage("stereo");
  const views = await Promise.all(photos.map((photo) => pool.run("frameView", photo)));
  const depthMaps = await Promise.all(
    views.map((_, referenceIndex) => pool.run("estimateDepth", { views, referenceIndex })),
  );

  onStage("shape");
  const unitMesh = await pool.run("buildMesh", { views, depthMaps });

  onStage("texture");
  const texture = await pool.run("bakeTexture", { mesh: unitMesh, photos, views });

  onStage("export");
  const mesh = scaleMesh(unitMesh, dishWidthM);
  const [files, poster] = await Promise.all([
    pool.run("exportModel", { mesh, texture }),
    pool.run("renderPoster", { mesh, texture }),
  ]);
  const heightM = getBounds(mesh.positions).max[1];
  return { ...files, poster, widthM: dishWidthM, heightM, triangleCount: mesh.indices.length / 3 };
}
