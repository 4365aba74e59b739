import { Group, Vector3, type Mesh } from "three";
import { cloneObject, createBlueberry, createLeaf, createRaspberry } from "./garnishes";
import { blendColors, getRamp, sampleNoise } from "./noise";
import { PLATE_HEIGHT, createPlate } from "./plate";
import { createRevolvedMesh } from "./revolved-mesh";

const PANCAKE_COUNT = 4;
const PANCAKE_THICKNESS = 1.45;
const STACK_HEIGHT = PLATE_HEIGHT + PANCAKE_COUNT * PANCAKE_THICKNESS;

/** Returns the syrup's coverage, from 0 to 1. It ignores height, so that drips span the stack. */
function getSyrupCoverage({ x, z }: Vector3, radius: number): number {
  const direction = new Vector3(x, 0, z).normalize();
  const reach =
    4 + getRamp(sampleNoise(direction, 2.3), 0, 0.5) * 4.5 + sampleNoise({ x, y: 0, z }, 0.5) * 1.2;
  return getRamp(radius, reach + 0.2, reach - 0.2);
}

function createPancake(index: number): Mesh {
  const noiseOffset = new Vector3(0, index * 11, 0);
  const pancake = createRevolvedMesh({
    profile: [
      [0, 0],
      [4.4, 0],
      [5.9, 0.1],
      [6.45, 0.5],
      [6.4, 1],
      [5.8, 1.38],
      [4.5, 1.48],
      [3, 1.5],
      [1.5, 1.5],
      [0, 1.5],
    ],
    segmentCount: 192,
    textureSize: 768,
    sampleSurface: ({ position, radius }) => {
      const point = position.clone().add(noiseOffset);
      const grain = sampleNoise(point, 4.5, 3);
      const browning = getRamp(radius + sampleNoise(point, 1, 4) * 0.5, 6.42, 5.8);
      const pore = getRamp(grain, 0.3, 0.6) * (1 - browning * 0.7);
      const syrup = getSyrupCoverage(position, radius);
      return {
        color: blendColors(
          0xf2d490,
          [0xcf8a32, browning],
          [
            0x9c5016,
            browning * getRamp(sampleNoise(point, 1.3, 4) + grain * 0.4 - radius * 0.08, -0.8, 0.2),
          ],
          [0xc8964a, pore],
        ).multiply(blendColors(0xffffff, [0xd08a38, syrup])),
        roughness: 0.8 - syrup * 0.68,
        bump: (grain * 0.3 - pore * 0.5) * (1 - syrup),
        displacement: sampleNoise(point, 1.1, 3) * 0.16 * (1 - browning * 0.8) + syrup * 0.08,
      };
    },
    deform: ({ position, radius }) => {
      const scale =
        1 - index * 0.015 + sampleNoise(position.clone().add(noiseOffset), 0.17, 2) * 0.09;
      position.multiply({ x: scale, y: 1, z: scale });
      position.y += sampleNoise({ x: position.x, y: index, z: position.z }, 0.2) * radius * 0.07;
    },
  });
  pancake.position.y = PLATE_HEIGHT + index * PANCAKE_THICKNESS;
  return pancake;
}

function createSyrupPool(): Mesh {
  return createRevolvedMesh({
    profile: [
      [0, 0],
      [6.6, 0],
      [7.2, 0.04],
      [6.9, 0.16],
      [6, 0.18],
      [0, 0.18],
    ],
    segmentCount: 96,
    textureSize: 64,
    sampleSurface: ({ radius }) => ({
      color: blendColors(0x8e430b, [0xcf8a2a, getRamp(radius, 6.4, 7.3)]),
      roughness: 0.1,
    }),
    deform: ({ position }) => position.multiplyScalar(1 + sampleNoise(position, 0.25) * 0.3),
  });
}

export function createPancakes(): Group {
  const blueberry = createBlueberry();
  const raspberry = createRaspberry();
  const mint = createLeaf(2.8);
  const berries: [berry: Mesh | Group, radius: number, azimuth: number, height: number][] = [
    [raspberry, 1.1, 0.4, STACK_HEIGHT + 0.9],
    [raspberry, 1.4, 2.5, STACK_HEIGHT + 0.9],
    [raspberry, 1.7, 4.6, STACK_HEIGHT + 0.9],
    [blueberry, 2.4, 1.35, STACK_HEIGHT + 0.7],
    [blueberry, 2.5, 5.7, STACK_HEIGHT + 0.7],
    [blueberry, 2.4, 3.55, STACK_HEIGHT + 0.7],
    [blueberry, 3.3, 0.3, STACK_HEIGHT + 0.7],
    [blueberry, 3.7, 2.2, STACK_HEIGHT + 0.7],
    [raspberry, 8.1, 0.75, 1.55],
    [raspberry, 8.2, 3.3, 1.55],
    [raspberry, 8.1, 5.2, 1.55],
    ...[0.45, 1.05, 1.25, 2.3, 3, 3.6, 4.9, 5.55].map((azimuth): [Mesh, number, number, number] => [
      blueberry,
      8.1 + Math.sin(azimuth * 9) * 0.5,
      azimuth,
      1.35,
    ]),
  ];
  return new Group().add(
    createPlate(22, 0xeeeae2),
    cloneObject(createSyrupPool(), [0, PLATE_HEIGHT, 0]),
    ...Array.from({ length: PANCAKE_COUNT }, (_, index) => createPancake(index)),
    ...berries.map(([berry, radius, azimuth, height], index) =>
      cloneObject(
        berry,
        new Vector3().setFromCylindricalCoords(radius, azimuth, height).toArray(),
        index * 2,
        Math.sin(index * 5) * 0.9,
      ),
    ),
    cloneObject(mint, [0, STACK_HEIGHT + 1.4, -0.2], 1.5, -0.35),
    cloneObject(mint, [0, STACK_HEIGHT + 1.4, -0.2], 3.7, -0.45),
  );
}
