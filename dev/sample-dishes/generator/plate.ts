import type { Mesh } from "three";
import { blendColors, getRamp, sampleNoise } from "./noise";
import { createRevolvedMesh } from "./revolved-mesh";

/** Height of the surface that the food rests on. */
export const PLATE_HEIGHT = 0.6;

/** Creates a speckled stoneware plate with an unglazed rim. */
export function createPlate(diameter: number, glazeColor: number): Mesh {
  const rimRadius = diameter / 2;
  return createRevolvedMesh({
    profile: [
      [0, 0],
      [rimRadius - 4, 0],
      [rimRadius - 2.6, 0.04],
      [rimRadius - 0.9, 0.65],
      [rimRadius - 0.03, 1.4],
      [rimRadius - 0.15, 1.68],
      [rimRadius - 0.5, 1.55],
      [rimRadius - 1.3, 0.98],
      [rimRadius - 2.8, 0.63],
      [rimRadius - 4.2, PLATE_HEIGHT],
      [rimRadius / 3, PLATE_HEIGHT],
      [0, PLATE_HEIGHT],
    ],
    segmentCount: 128,
    textureSize: 1024,
    sampleSurface: ({ position, radius }) => {
      const rim = getRamp(
        radius + sampleNoise(position, 1.5, 3) * 0.15,
        rimRadius - 0.55,
        rimRadius - 0.2,
      );
      return {
        color: blendColors(
          glazeColor,
          [0xffffff, getRamp(sampleNoise(position, 0.5, 4), -0.3, 0.9) * 0.06],
          [0x4a3526, getRamp(sampleNoise(position, 5), 0.56, 0.7) * 0.8],
          [0x9a7148, rim],
        ),
        roughness: 0.28 + rim * 0.4,
      };
    },
  });
}
