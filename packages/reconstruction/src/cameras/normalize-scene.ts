import { extent, mean } from "d3-array";
import { FRONT, mapPhotos, type PerPhoto } from "../calibration/calibration";
import type { Camera } from "../geometry/camera";
import { getDiameter } from "../geometry/convex-polygon";
import { scaleVector } from "../geometry/vector";
import type { CameraPrior } from "./camera-prior";
import { locateTopOutline, measureBaseDiameter } from "./measure-dish";
import { orbitCamera, translateCamera } from "./transform-camera";

/**
 * Moves `cameras` into the world frame: the table at y = 0, the dish centred on the Y axis
 * and `dishWidthM` across, and the front camera on +Z.
 */
export function normalizeScene(
  priors: PerPhoto<CameraPrior>,
  cameras: PerPhoto<Camera>,
  tableHeight: number,
  dishWidthM: number,
): PerPhoto<Camera> {
  const outlinePoints = locateTopOutline(priors, cameras);
  const centerX = mean(extent(outlinePoints, ([x]) => x))!;
  const centerZ = mean(extent(outlinePoints, ([, , z]) => z))!;
  const width = Math.max(
    getDiameter(outlinePoints.map(([x, , z]) => [x, z])),
    measureBaseDiameter(priors, cameras, [centerX, centerZ], tableHeight),
  );
  const scale = dishWidthM / width;
  const [frontX, , frontZ] = cameras[FRONT].position;
  const frontAzimuthRad = Math.atan2(frontX - centerX, frontZ - centerZ);
  return mapPhotos(cameras, (camera) => {
    const centered = translateCamera(camera, [-centerX, -tableHeight, -centerZ]);
    const turned = orbitCamera(centered, [0, -frontAzimuthRad, 0]);
    return { ...turned, position: scaleVector(turned.position, scale) };
  });
}
