import { Group, Raycaster, Vector3, type Mesh } from "three";
import { GOLDEN_ANGLE, cloneObject } from "./garnishes";
import { blendColors, getRamp, sampleNoise } from "./noise";
import { PLATE_HEIGHT, createPlate } from "./plate";
import { createRevolvedMesh } from "./revolved-mesh";

function createBun(profile: [number, number][], getBrowning: (height: number) => number): Mesh {
  return createRevolvedMesh({
    profile,
    segmentCount: 96,
    textureSize: 768,
    sampleSurface: ({ position }) => {
      const grain = sampleNoise(position, 5, 3);
      const browning =
        getBrowning(position.y) + sampleNoise(position, 0.6, 4) * 0.25 + grain * 0.08;
      return {
        color: blendColors(
          0xf0d69c,
          [0xd48a2c, getRamp(browning, 0, 0.4)],
          [0x97460f, getRamp(browning, 0.25, 1)],
        ),
        roughness: 0.8 - getRamp(browning, 0.1, 0.6) * 0.42,
        bump: grain * 0.22,
        displacement: sampleNoise(position, 0.35, 3) * 0.2,
      };
    },
  });
}

function createSesameBun(): Group {
  const bun = createBun(
    [
      [0, 0],
      [4, 0],
      [5.3, 0.15],
      [5.5, 1],
      [4.8, 2.5],
      [3.3, 3.55],
      [1.6, 3.98],
      [0, 4.08],
    ],
    (height) => height / 3.2,
  );
  const seed = createRevolvedMesh({
    profile: [
      [0, -0.18],
      [0.09, -0.1],
      [0.08, 0.05],
      [0, 0.2],
    ],
    segmentCount: 10,
    textureSize: 4,
    sampleSurface: () => ({ color: blendColors(0xf3dfb0), roughness: 0.5 }),
  });
  const group = new Group().add(bun);
  for (let index = 0; index < 170; index++) {
    const origin = new Vector3().setFromCylindricalCoords(
      0.36 * Math.sqrt(index),
      index * GOLDEN_ANGLE,
      9,
    );
    origin.add({ x: sampleNoise(origin, 7) * 0.8, y: 0, z: sampleNoise(origin, 9) * 0.8 });
    const [hit] = new Raycaster(origin, new Vector3(0, -1, 0)).intersectObject(bun);
    if (!hit?.normal) continue;
    const clone = cloneObject(seed, hit.point.toArray());
    clone.lookAt(hit.point.add(hit.normal));
    group.add(clone.rotateZ(index * index));
  }
  return group;
}

function createPatty(): Mesh {
  return createRevolvedMesh({
    profile: [
      [0, 0],
      [4, 0],
      [5.2, 0.2],
      [5.55, 0.7],
      [5.55, 1.3],
      [5.1, 1.85],
      [4, 1.95],
      [0, 1.95],
    ],
    segmentCount: 280,
    textureSize: 768,
    sampleSurface: ({ position }) => {
      const mince = sampleNoise(position, 2, 3);
      return {
        color: blendColors(0x6e3c1f, [
          0x2b140a,
          getRamp(mince + sampleNoise(position, 0.6), -0.35, 0.45),
        ]),
        roughness: 0.4,
        bump: sampleNoise(position, 8, 2) * 0.6,
        displacement: mince * 0.2 + sampleNoise(position, 0.5) * 0.25,
      };
    },
  });
}

function createCheeseSlice(): Mesh {
  return createRevolvedMesh({
    profile: [
      [0, 0],
      [3.5, 0],
      [4.7, 0],
      [5, 0.1],
      [4.7, 0.22],
      [3.5, 0.22],
      [0, 0.22],
    ],
    segmentCount: 128,
    textureSize: 128,
    sampleSurface: ({ position }) => ({
      color: blendColors(0xf29d12, [0xf8bd38, getRamp(sampleNoise(position, 0.6, 2), -0.4, 0.5)]),
      roughness: 0.35,
    }),
    deform: ({ position, radius, azimuth }) => {
      const squareRadius = radius / (Math.sin(azimuth) ** 12 + Math.cos(azimuth) ** 12) ** (1 / 12);
      const overhang = Math.max(0, squareRadius * 1.06 - 5.1);
      position.setFromCylindricalCoords(
        squareRadius * 1.06 - overhang ** 2 * 0.27 + position.y * overhang * 0.5,
        azimuth,
        position.y - overhang ** 1.8 * 0.46,
      );
    },
  });
}

function createLettuceLeaf(): Mesh {
  return createRevolvedMesh({
    profile: [
      [0, 0],
      [4.5, 0],
      [5.8, 0],
      [6.2, 0.03],
      [5.8, 0.07],
      [5.2, 0.07],
      [4.2, 0.07],
      [0, 0.07],
    ],
    segmentCount: 240,
    textureSize: 512,
    sampleSurface: ({ position, radius }) => ({
      color: blendColors(0xc3d972, [
        0x559a1e,
        getRamp(radius + sampleNoise(position, 1.2, 3) * 1.5, 4.4, 6.1),
      ]),
      roughness: 0.38,
      bump: sampleNoise(position, 3.5, 2) * 0.5,
    }),
    deform: ({ position, radius, azimuth }) => {
      const planePoint = position.clone().setY(0);
      const edge = getRamp(radius, 4.2, 6.4);
      const frill =
        Math.sin(azimuth * 15 + sampleNoise(planePoint, 0.35) * 9) * 0.3 +
        sampleNoise(planePoint, 1.3, 2) * 0.4;
      position.multiplyScalar(1 + sampleNoise(planePoint, 0.5, 3) * edge * 0.13);
      position.y += (frill - 0.15) * edge;
    },
  });
}

function createVegetableSlice(skinColor: number, fleshColor: number, thickness: number): Mesh {
  return createRevolvedMesh({
    profile: [
      [0, 0],
      [2.8, 0],
      [3.3, 0.03],
      [3.42, thickness / 2],
      [3.3, thickness - 0.03],
      [2.8, thickness],
      [0, thickness],
    ],
    segmentCount: 64,
    textureSize: 256,
    sampleSurface: ({ position, radius }) => ({
      color: blendColors(fleshColor, [
        skinColor,
        getRamp(radius + sampleNoise(position, 3, 2) * 0.15, 3.05, 3.3),
      ]),
      roughness: 0.22,
    }),
  });
}

export function createCheeseburger(): Group {
  const bottomBun = createBun(
    [
      [0, 0],
      [3.6, 0],
      [4.9, 0.2],
      [5.35, 1],
      [5.15, 1.85],
      [4, 2],
      [0, 2],
    ],
    (height) => 0.75 - height / 2.8,
  );
  const lettuce = createLettuceLeaf();
  const tomato = createVegetableSlice(0xcc1f0c, 0xe2492c, 0.7);
  const onion = createVegetableSlice(0x7a2159, 0xecd8e4, 0.4);
  const burger = new Group().add(
    createPlate(19, 0x2c5560),
    cloneObject(bottomBun, [0, PLATE_HEIGHT, 0]),
    cloneObject(lettuce, [0, 2.7, 0]),
    cloneObject(lettuce, [0.1, 2.95, -0.1], 2),
    cloneObject(createPatty(), [0, 3.05, 0], Math.PI),
    cloneObject(createCheeseSlice(), [0, 5.12, 0], 0.45),
    cloneObject(createSesameBun(), [0, 6.45, 0], Math.PI, 0.03),
  );
  for (const azimuth of [0.5, 2.6, 4.7]) {
    burger.add(
      cloneObject(
        tomato,
        new Vector3().setFromCylindricalCoords(2.2, azimuth, 5.36).toArray(),
        azimuth,
        0.03,
      ),
      cloneObject(
        onion,
        new Vector3().setFromCylindricalCoords(2, azimuth + 1, 6.04).toArray(),
        azimuth + 1,
        0.06,
      ),
    );
  }
  return burger;
}
