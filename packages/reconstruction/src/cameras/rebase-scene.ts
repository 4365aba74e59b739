import { mapPhotos, OBLIQUE, type PerPhoto } from "../calibration/calibration";
import { addScaledVector } from "../geometry/vector";
import type { CameraPrior } from "./camera-prior";
import type { Scene } from "./scene";
import { transferCamera } from "./transform-camera";

/** The oblique outline defines a scene's origin and unit. Converts `scene` after that changes. */
export function rebaseScene(
  scene: Scene,
  oldPriors: PerPhoto<CameraPrior>,
  newPriors: PerPhoto<CameraPrior>,
): Scene {
  const { camera: priorCamera, outline } = newPriors[OBLIQUE];
  const oblique = scene.cameras[OBLIQUE];
  const scale = oldPriors[OBLIQUE].outline.diameterPx / outline.diameterPx;
  const offset = addScaledVector(
    transferCamera(priorCamera, priorCamera, oblique).position,
    oblique.position,
    -scale,
  );
  return {
    cameras: mapPhotos(scene.cameras, (camera) => ({
      ...camera,
      position: addScaledVector(offset, camera.position, scale),
    })),
    rimHeight: null,
    tableHeight: scene.tableHeight === null ? null : offset[1] + scale * scene.tableHeight,
  };
}
