import type { JobStage } from "@cloche/domain";
import type { CalibratedView, Calibration } from "./calibration/calibration";
import { scaleVector } from "./geometry/vector";
import { scaleMesh } from "./mesh/scale-mesh";
import { getBounds, type ShadedMesh } from "./mesh/triangle-mesh";
import { checkResult } from "./quality/check-result";
import { renderPoster } from "./render/render-poster";
import type { FramedView } from "./stereo/frame-view";
import { measureDepth, type StereoPair } from "./stereo/measure-depth";
import { bakeTexture } from "./texture/bake-texture";
import type { TexturePlan } from "./texture/plan-texture";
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

export function scaleView(view: CalibratedView, scale: number): CalibratedView {
  return {
    ...view,
    camera: { ...view.camera, position: scaleVector(view.camera.position, scale) },
  };
}

interface PhotographedMesh {
  mesh: ShadedMesh;
  photos: CalibratedView[];
  views: FramedView[];
  stereoPairs: StereoPair[];
}

/** Projects the photos onto the mesh. Rejects with a `ReconstructionError` if they disagree. */
async function planCheckedTexture(
  { mesh, photos, views, stereoPairs }: PhotographedMesh,
  pool: TaskPool,
): Promise<TexturePlan> {
  const projectors = await Promise.all(
    views.map((view, index) => pool.run("createProjector", { mesh, photo: photos[index]!, view })),
  );
  const [plan, agreement] = await Promise.all([
    pool.run("planTexture", { mesh, projectors }),
    pool.run("measureAgreement", { projectors, stereoPairs }),
  ]);
  checkResult(agreement);
  return plan;
}

/** Runs the stages from stereo to export. Until export, the unit of length is the dish's width. */
export async function buildModel(
  calibration: Calibration,
  pool: TaskPool,
  onStage: (stage: JobStage) => void,
): Promise<DishModel> {
  const widthM = calibration.dishWidthM;
  const photos = calibration.views.map((view) => scaleView(view, 1 / widthM));

  onStage("stereo");
  const views = await Promise.all(photos.map((photo) => pool.run("frameView", photo)));
  const [stereoPairs, vesselBody] = await Promise.all([
    measureDepth(views, pool),
    pool.run("findVessel", views),
  ]);

  onStage("shape");
  const volume = await pool.run("buildShape", { views, stereoPairs, vesselBody });

  onStage("mesh");
  const surface = await pool.run("buildMesh", volume);
  const [unwrapped, plan] = await Promise.all([
    pool.run("unwrapMesh", surface),
    planCheckedTexture({ mesh: surface, photos, views, stereoPairs }, pool),
  ]);

  onStage("texture");
  const texture = await bakeTexture(unwrapped, plan, pool);

  onStage("export");
  const mesh = scaleMesh(unwrapped, widthM);
  const [files, poster] = await Promise.all([
    pool.run("exportModel", { mesh, texture }),
    renderPoster(mesh, texture, pool),
  ]);
  const heightM = getBounds(mesh.positions).max[1];
  return { ...files, poster, widthM, heightM, triangleCount: mesh.indices.length / 3 };
}
