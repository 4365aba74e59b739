import { Group, Vector3 } from "three";
import { GOLDEN_ANGLE, cloneObject, createLeaf } from "./garnishes";
import { blendColors, getRamp, sampleNoise } from "./noise";
import { PLATE_HEIGHT, createPlate } from "./plate";
import { createRevolvedMesh, type SurfacePoint, type SurfaceSample } from "./revolved-mesh";

const MOZZARELLA_CENTRES = Array.from({ length: 11 }, (_, index) =>
  new Vector3().setFromCylindricalCoords(2.7 * Math.sqrt(index + 0.4), index * GOLDEN_ANGLE, 0.75),
);

function samplePizza({ position, radius }: SurfacePoint): SurfaceSample {
  const grain = sampleNoise(position, 5, 2);
  const blister = sampleNoise(position, 0.8, 4);
  const sauceEdge = radius + sampleNoise(position, 0.55, 4) * 0.9;
  const sauce = getRamp(sauceEdge, 11.6, 11.1);
  const mozzarellaDistance =
    Math.min(...MOZZARELLA_CENTRES.map((centre) => centre.distanceTo(position))) +
    sampleNoise(position, 0.42, 4) * 1.15;
  const mozzarella = getRamp(mozzarellaDistance, 1.95, 1.6) * sauce;
  const pulp = sampleNoise(position, 1.7, 3);

  const crustColor = blendColors(
    0xe9c98f,
    [0xc27c30, getRamp(sampleNoise(position, 0.4, 4) + (position.y - 1.3) * 0.5, -0.35, 0.5)],
    [0x7d3c14, getRamp(blister, 0.1, 0.45) * 0.85],
    [0x21130c, getRamp(blister + grain * 0.15, 0.36, 0.56)],
    [0xf4e8d0, getRamp(grain + sampleNoise(position, 0.3), 0.45, 1) * 0.5],
    [0xc2571c, getRamp(sauceEdge, 12.2, 11.2) * 0.8],
  );
  const sauceColor = blendColors(
    0xbb2c10,
    [0x861608, getRamp(pulp, 0.1, -0.6)],
    [0xdb6a1c, getRamp(mozzarellaDistance + grain * 0.4, 2.6, 1.6) * 0.8],
  );
  const mozzarellaColor = blendColors(
    0xf0cb7d,
    [0xf8efd6, getRamp(mozzarellaDistance, 1.8, 1.1)],
    [0xc27a2a, getRamp(pulp, 0.22, 0.62)],
  );
  const oregano = getRamp(sampleNoise(position, 3.7, 2), 0.56, 0.64) * sauce;
  return {
    color: blendColors(
      crustColor,
      [sauceColor, sauce],
      [mozzarellaColor, mozzarella],
      [0x37350f, oregano],
    ),
    roughness: 0.85 - sauce * 0.52,
    bump: grain * (0.4 - mozzarella * 0.33),
    displacement:
      (1 - sauce) *
        (sampleNoise(position, 0.33, 2) * 0.5 + blister * 0.16) *
        getRamp(position.y, 0.2, 1) +
      sauce * pulp * (0.13 - mozzarella * 0.08) +
      getRamp(mozzarellaDistance, 2.1, 1.1) * sauce * 0.2,
  };
}

export function createMargherita(): Group {
  const pizza = createRevolvedMesh({
    profile: [
      [0, 0],
      [8, 0],
      [12.3, 0.15],
      [13.8, 0.7],
      [14, 1.5],
      [13.2, 2.25],
      [12.1, 2.05],
      [11.1, 1.1],
      [9.8, 0.8],
      [8.2, 0.75],
      [6.6, 0.75],
      [5, 0.75],
      [3.4, 0.75],
      [1.7, 0.75],
      [0, 0.75],
    ],
    segmentCount: 420,
    textureSize: 1536,
    sampleSurface: samplePizza,
    deform: ({ position }) => position.multiplyScalar(1 + sampleNoise(position, 0.13) * 0.04),
  });
  pizza.position.y = PLATE_HEIGHT;

  const basil = createLeaf(4.6);
  return new Group().add(
    createPlate(32, 0xe9e4d8),
    pizza,
    cloneObject(basil, [0.2, 1.6, 0.1], 0.5, -0.12),
    cloneObject(basil, [0, 1.6, 0], 2.7, -0.16),
    cloneObject(basil, [-4.5, 1.55, 3], -0.4),
    cloneObject(basil, [4.4, 1.55, 5.8], 1.9),
    cloneObject(basil, [-3.6, 1.55, -4], 4.4),
    cloneObject(basil, [7, 1.55, -2], 3.5),
  );
}
