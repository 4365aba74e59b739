import { expect, test } from "vitest";
import { mapPhotos } from "../calibration/calibration";
import { getDistance, scaleVector } from "../geometry/vector";
import { normalizeScene } from "./normalize-scene";
import { createCameras, createPriors, TABLE_HEIGHT } from "./test/plate-scene";
import { translateCamera } from "./transform-camera";

test("moves a turned and shifted scene into the world frame, in metres", () => {
  const dishWidthM = 0.3;
  const turned = createCameras([30, 40, 20]);
  const shifted = mapPhotos(turned, (camera) => translateCamera(camera, [0.1, 0, -0.05]));

  const cameras = normalizeScene(createPriors(turned), shifted, TABLE_HEIGHT, dishWidthM);

  for (const [index, camera] of createCameras([0, 10, -10]).entries()) {
    const expected = scaleVector(
      translateCamera(camera, [0, -TABLE_HEIGHT, 0]).position,
      dishWidthM,
    );
    expect(getDistance(cameras[index]!.position, expected)).toBeLessThan(0.003);
  }
});
